import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEIGHT, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { FlushRowsContext } from './contexts';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';
import useTextScale from './useTextScale';

const WORDS_WIDTH = 110;

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: HEIGHT.target },
  flush: {
    minHeight: HEIGHT.field,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    outlineOffset: -6,
  },
  // What trails drops below the words when they would be squeezed.
  content: { flex: 1, rowGap: SPACING.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%' },
});

// Starts with `icon` (in `tone`) or `leading`, ends with `value` and `trailing`; children go under the subtitle.
// Controls of its own belong in `actions`, which lies outside the pressable part.
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  actions,
  selected,
  onPress,
  chevron = !!onPress && !actions,
  children,
  ...rest
}) {
  const { colors } = useTheme();
  const flush = useContext(FlushRowsContext);
  const textScale = useTextScale();
  const Body = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress: () => onPress(),
    selected,
    shrink: !flush,
    activeStyle: flush && !selected && { backgroundColor: colors.field },
  };

  return (
    <Row gap="none" style={selected && { backgroundColor: colors.accentTint }}>
      <Body style={[styles.body, flush && styles.flush]} {...pressProps} {...rest}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Row wrap style={styles.content}>
          <Stack gap="xxs" style={[styles.words, { flexBasis: WORDS_WIDTH * textScale }]}>
            <Text variant="strong">{title}</Text>
            {!!subtitle && (
              <Text variant="label" tone="secondary">
                {subtitle}
              </Text>
            )}
            {children}
          </Stack>
          {(value != null || !!trailing) && (
            <Stack gap="xs" align="flex-end" style={[styles.end, value != null && { marginStart: 'auto' }]}>
              {value != null && <Text variant="strong">{value}</Text>}
              {trailing}
            </Stack>
          )}
        </Row>
        {chevron && <Icon name="chevron-forward" size="sm" color={colors.control} />}
      </Body>
      {!!actions && (
        <Row gap="none" style={flush && { paddingEnd: SPACING.sm }}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { describeStatus, TONE_ICONS } from '../../utils/status';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    paddingVertical: 3,
    paddingStart: 6,
    paddingEnd: SPACING.sm,
  },
});

// Takes a record's `status`, or its own `label`, `tone` and `icon`.
export default function StatusPill({ status, ...own }) {
  const {
    label,
    tone = 'neutral',
    icon = TONE_ICONS[tone],
  } = { ...(status && describeStatus(status)), ...own };
  const { tint, border } = useTheme().tone(tone);
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: tint, borderColor: border }]}>
        <Icon name={icon} size="xs" tone={tone} />
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

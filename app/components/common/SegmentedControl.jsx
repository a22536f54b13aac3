import { StyleSheet } from 'react-native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.lg - 1, borderWidth: 1, padding: SPACING.xxs },
  segment: {
    flexGrow: 1,
    minHeight: HEIGHT.target,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
});

// Switches between a few views of one screen. `options` are `{value, label}`; `label` names the control.
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors, shadows, isDark, tone } = useTheme();
  const raised = [{ backgroundColor: isDark ? tone('neutral').border : colors.card }, shadows.card];
  return (
    <Row
      wrap
      gap="none"
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.field, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && raised]}
          >
            <Text variant="strong" align="center" tone={selected ? undefined : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

import { StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { dotted, formatShortDay } from '../../utils/format';
import { Row, Text, Touchable, useTextScale } from '../common';

// On a narrower phone, seven days fit only by taking the card's padding too.
const ROOMY_WIDTH = 380;

const styles = StyleSheet.create({
  overGutter: { marginHorizontal: SPACING.xxs - SPACING.md },
  cell: {
    flex: 1,
    maxWidth: '25%',
    alignItems: 'center',
    minHeight: 68,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.sm,
  },
});

function linesOf({ employed, shift, holiday }) {
  if (!employed) return ['—'];
  if (shift) return [shift.start, shift.end].filter(Boolean);
  return [holiday ? 'Hol.' : 'Off'];
}

// It starts with the words that are shown, so that voice control finds the day by them.
const describeDay = (day) =>
  dotted([
    formatShortDay(day.date),
    linesOf(day).join(' – '),
    !day.employed && 'Not employed',
    day.holiday?.name,
    day.rostered && 'Rostered',
  ]);

// Days from `workOn`, side by side. One that the roster sets is tinted and bold. `owner` is whose they are, for a
// screen reader, and `onPress(index)` makes them buttons.
export default function ShiftStrip({ days, owner, onPress, style }) {
  const { colors } = useTheme();
  const { width } = useLayout();
  const minWidth = HEIGHT.target * useTextScale();
  const Cell = onPress ? Touchable : View;
  return (
    <Row wrap gap="xxs" align="stretch" style={[width < ROOMY_WIDTH && styles.overGutter, style]}>
      {days.map((day, index) => (
        <Cell
          key={day.date}
          aria-label={dotted([owner, describeDay(day)])}
          {...(onPress
            ? { onPress: () => onPress(index), disabled: !day.employed }
            : { role: 'img', accessible: true })}
          style={[
            styles.cell,
            { minWidth },
            !!day.shift && { backgroundColor: colors.field },
            day.rostered && { backgroundColor: colors.accentTint },
          ]}
        >
          <Text variant="caption" tone="secondary" align="center">
            {formatShortDay(day.date)}
          </Text>
          <Text
            variant="label"
            align="center"
            tone={(day.rostered && 'accent') || (day.shift ? undefined : 'secondary')}
            style={day.rostered && { fontWeight: '700' }}
          >
            {linesOf(day).join('\n')}
          </Text>
        </Cell>
      ))}
    </Row>
  );
}

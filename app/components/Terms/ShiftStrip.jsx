import { StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { dotted, formatShortDay } from '../../utils/format';
import { Row, Text, Touchable, useTextScale } from '../common';

const styles = StyleSheet.create({
  cell: {
    flex: 1,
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
  const minWidth = HEIGHT.target * useTextScale();
  const Cell = onPress ? Touchable : View;
  return (
    <Row wrap gap="xxs" align="stretch" style={style}>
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

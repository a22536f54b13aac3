import { StyleSheet, View } from 'react-native';
import { addMonths, daysBetween, isoWeekday, startOfMonth } from '../../../core/common/dates';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { formatLongDate, formatMonth, WEEKDAY_NAMES } from '../../utils/format';
import Pager from './Pager';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

// Rounded down, so that seven always fit on a line.
const COLUMN_PERCENT = 14.28;

const styles = StyleSheet.create({
  column: { width: `${COLUMN_PERCENT}%` },
  day: {
    minHeight: HEIGHT.field,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  joinsEarlier: { borderTopStartRadius: 0, borderBottomStartRadius: 0 },
  joinsLater: { borderTopEndRadius: 0, borderBottomEndRadius: 0 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
  number: { minWidth: 26, paddingVertical: SPACING.xs },
  // No fill, ring or accent, since each of those reads as a chosen day.
  today: { fontWeight: '800', textDecorationLine: 'underline' },
});

// The days of `month` (YYYY-MM), Monday first. `renderDay(date)` draws under a day's number and
// `describeDay(date)` says the same in words; `isMuted(date)` greys a day off. `selectedUntil` makes `selected` a range.
export default function MonthGrid({
  month,
  onMonthChange,
  today,
  selected,
  selectedUntil = selected,
  onSelect,
  renderDay,
  describeDay,
  isMuted,
}) {
  const { colors } = useTheme();
  const first = startOfMonth(month);
  const stepBy = (months) => () => onMonthChange(addMonths(month, months));
  const Day = onSelect ? Touchable : View;

  const drawDay = (_, index) => {
    const date = `${month}-${String(index + 1).padStart(2, '0')}`;
    const isSelected = Boolean(selected) && date >= selected && date <= selectedUntil;
    const isAlone = isSelected && selected === selectedUntil;
    const spoken = [formatLongDate(date), date === today && 'today', describeDay?.(date)];
    return (
      <Day
        key={date}
        {...(onSelect
          ? {
              selected: isSelected,
              onPress: () => onSelect(date),
              activeStyle: !isSelected && { backgroundColor: colors.field },
            }
          : { accessible: true })}
        style={[
          styles.column,
          styles.day,
          { borderColor: isAlone ? colors.accent : 'transparent' },
          isSelected && { backgroundColor: colors.accentTint },
          isSelected && date !== selected && styles.joinsEarlier,
          isSelected && date !== selectedUntil && styles.joinsLater,
          index === 0 && { marginStart: `${(isoWeekday(first) - 1) * COLUMN_PERCENT}%` },
        ]}
      >
        <Text style={styles.unseen}>{spoken.filter(Boolean).join(', ')}</Text>
        <Stack aria-hidden gap="xxs" align="center">
          <Text
            variant="label"
            align="center"
            tone={isMuted?.(date) ? 'secondary' : undefined}
            style={[styles.number, date === today && [styles.today, { color: colors.text }]]}
          >
            {index + 1}
          </Text>
          {renderDay?.(date)}
        </Stack>
      </Day>
    );
  };

  return (
    <Stack gap="sm">
      <Pager title={formatMonth(month)} unit="month" onPrevious={stepBy(-1)} onNext={stepBy(1)} />
      <Row aria-hidden gap="none">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" tone="secondary" align="center" style={styles.column}>
            {name.slice(0, 2)}
          </Text>
        ))}
      </Row>
      <Row wrap gap="none" align="stretch" style={{ rowGap: SPACING.xxs }}>
        {Array.from({ length: daysBetween(first, startOfMonth(addMonths(month, 1))) }, drawDay)}
      </Row>
    </Stack>
  );
}

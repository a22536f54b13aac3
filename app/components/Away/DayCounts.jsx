import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { formatLongDate, formatShortDay } from '../../utils/format';
import { Icon, Text, Touchable } from '../common';
import GridLine from './GridLine';

// Below this, seven days of 44 points fit only if they reach the screen's edges.
const INSET_FROM = 360;
const CAPPED = { align: 'center', maxFontSizeMultiplier: 1.3 };

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACING.lg },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: 6, borderRadius: RADIUS.sm },
  today: { textDecorationLine: 'underline', fontWeight: '700' },
  count: { lineHeight: 20 },
  thousands: { fontSize: 10 },
  holiday: { marginVertical: 1 },
});

// It starts with what the day shows, so that voice control finds it.
const describe = ({ date, holiday, away, pending }) =>
  [
    formatShortDay(date),
    away !== undefined && `${away} away`,
    pending > 0 && `${pending} pending`,
    formatLongDate(date),
    holiday,
  ]
    .filter(Boolean)
    .join(', ');

// The grid's heading: each date and how many are away on it. A day has only its `date` until the counts arrive.
export default function DayCounts({ days, today, selected, onSelect }) {
  const { colors } = useTheme();
  const { width } = useLayout();
  const label = (
    <Text variant="label" tone="secondary">
      People away each day
    </Text>
  );
  return (
    <GridLine label={label} style={width < INSET_FROM && styles.edgeToEdge}>
      {days.map((day) => {
        const [weekday, number] = formatShortDay(day.date).split(' ');
        const isSelected = day.date === selected;
        const ink = isSelected && { color: colors.onButton };
        return (
          <Touchable
            key={day.date}
            aria-label={describe(day)}
            selected={isSelected}
            onPress={() => onSelect(day.date)}
            style={[styles.day, isSelected && { backgroundColor: colors.button }]}
            activeStyle={!isSelected && { backgroundColor: colors.border }}
          >
            {day.holiday ? (
              <Icon name="sunny" size="xs" tone="info" color={ink.color} style={styles.holiday} />
            ) : (
              <Text {...CAPPED} variant="caption" tone="secondary" style={ink}>
                {weekday}
              </Text>
            )}
            <Text {...CAPPED} variant="label" style={[day.date === today && styles.today, ink]}>
              {number}
            </Text>
            <Text
              {...CAPPED}
              variant={day.away > 99 ? 'caption' : 'strong'}
              tone={day.away ? 'accent' : 'secondary'}
              style={[styles.count, day.away > 999 && styles.thousands, ink]}
            >
              {day.away === 0 ? '–' : (day.away ?? '\u00A0')}
            </Text>
          </Touchable>
        );
      })}
    </GridLine>
  );
}

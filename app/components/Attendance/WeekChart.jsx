import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { formatMinutes, formatNumber, WEEKDAY_NAMES } from '../../utils/format';
import { Row, Stack, Text } from '../common';

const TALLEST = 64;
const ORDINARY_DAY_MINUTES = 8 * 60;

const totalOf = (day) => day.minutes + day.proposedMinutes;

// A bar for each day: settled hours, with those awaiting review on top.
export default function WeekChart({ days, today }) {
  const { colors, tone } = useTheme();
  const scale = TALLEST / Math.max(ORDINARY_DAY_MINUTES, ...days.map(totalOf));
  const summary = days
    .map((day, index) => `${WEEKDAY_NAMES[index]} ${formatMinutes(totalOf(day))}`)
    .join(', ');
  const track = {
    width: '100%',
    maxWidth: 32,
    height: TALLEST,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.field,
  };
  return (
    <Row accessible role="img" aria-label={`Hours by day: ${summary}`} gap="sm" align="flex-end">
      {days.map((day, index) => (
        <Stack key={day.date} grow gap="xs" align="center">
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {totalOf(day) > 0 ? formatNumber((totalOf(day) / 60).toFixed(1)) : ' '}
          </Text>
          <View style={track}>
            <View style={{ height: day.proposedMinutes * scale, backgroundColor: tone('warning').border }} />
            <View style={{ height: day.minutes * scale, backgroundColor: colors.accent }} />
          </View>
          <Text
            variant="caption"
            tone={day.date === today ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {WEEKDAY_NAMES[index].slice(0, 3)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { formatDate } from '../../utils/format';
import { Stack, Text } from '../common';

// A leaf of a tear-off calendar. It is decoration: the row beside it gives the date in words.
export default function DateTile({ date, tone = 'neutral' }) {
  const { tint } = useTheme().tone(tone);
  const [day, month] = formatDate(date).split(' ');
  return (
    <Stack
      aria-hidden
      gap="none"
      align="center"
      justify="center"
      style={{ width: 44, height: 46, borderRadius: RADIUS.md, backgroundColor: tint }}
    >
      <Text variant="caption" tone={tone} allowFontScaling={false} style={{ fontSize: 11, lineHeight: 13 }}>
        {month.toUpperCase()}
      </Text>
      <Text variant="heading" allowFontScaling={false}>
        {day}
      </Text>
    </Stack>
  );
}

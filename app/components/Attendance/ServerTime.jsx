import useServerTime from '../../hooks/attendance/useServerTime';
import { Stack, Text } from '../common';

export default function ServerTime() {
  const time = useServerTime();
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="caption" tone="secondary">
        Server time
      </Text>
      <Text variant="heading">{time ?? '––:––:––'}</Text>
    </Stack>
  );
}

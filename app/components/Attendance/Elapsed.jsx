import useTicker from '../../hooks/attendance/useTicker';
import { formatMinutes } from '../../utils/format';
import { Text } from '../common';

const LARGE = { fontSize: 44, lineHeight: 50, letterSpacing: -1 };

// The time worked so far: today's finished shifts and the one that is running, whose seconds tick.
export default function Elapsed({ clock, large = false }) {
  const { minutes, running, now } = clock;
  useTicker(running ? 1000 : 60_000);
  const seconds = running ? Math.max(0, Math.floor((now() - running.at) / 1000)) : 0;
  const worked = formatMinutes(minutes + Math.floor(seconds / 60));
  return (
    <Text
      role="timer"
      aria-label={`${worked} worked`}
      variant="display"
      maxFontSizeMultiplier={1.3}
      style={large && LARGE}
    >
      {worked}
      {!!running && (
        <Text variant={large ? 'title' : 'heading'} tone="secondary">
          {` ${String(seconds % 60).padStart(2, '0')}s`}
        </Text>
      )}
    </Text>
  );
}

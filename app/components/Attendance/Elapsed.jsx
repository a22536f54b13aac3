import { SECOND_MS } from '../../../core/common/dates';
import useClockReading from '../../hooks/useClockReading';
import { formatMinutes } from '../../utils/format';
import { Text } from '../common';

const LARGE = { fontSize: 44, lineHeight: 50, letterSpacing: -1 };

// The time worked so far: today's finished shifts and the one that is running, whose seconds tick.
export default function Elapsed({ clock, large = false }) {
  const { minutes, running, clockOffsetMs } = clock;
  const sinceClockIn = () => (running ? Math.max(0, Date.now() + clockOffsetMs - running.at) : 0);
  const seconds = useClockReading(() => Math.floor(sinceClockIn() / SECOND_MS), SECOND_MS);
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

// A span is `{from, to}` in milliseconds. Hours are counted between whole minutes, as a clock shows them,
// so that 09:00 to 17:00 is always 8 hours and the parts of a total add up.
import { MINUTE_MS } from '../../common/dates.js';

const wholeMinutes = (ms) => Math.floor(ms / MINUTE_MS);

/** `to` is null for a correction of an open shift's start. */
export const spanOfCorrection = ({ inAt, outAt }) => ({
  from: Date.parse(inAt),
  to: outAt && Date.parse(outAt),
});

export const minutesIn = ({ from, to }) => Math.max(0, wholeMinutes(to) - wholeMinutes(from));

export const overlaps = (one, other) =>
  minutesIn({ from: Math.max(one.from, other.from), to: Math.min(one.to, other.to) }) > 0;

/** The minutes of a span that lie in none of the `counted` ones, which are in order of their start. */
export function minutesOutside(span, counted) {
  let minutes = 0;
  let reached = span.from;
  for (const { from, to } of counted) {
    if (from >= span.to) break;
    minutes += minutesIn({ from: reached, to: from });
    reached = Math.max(reached, from, to);
  }
  return minutes + minutesIn({ from: reached, to: span.to });
}

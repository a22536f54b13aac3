import { formatDay, formatMinutes } from '../../utils/format';

const IN = { label: 'Clocked in', tone: 'success', icon: 'radio-button-on' };
const OUT = { label: 'Clocked out', tone: 'neutral', icon: 'radio-button-off' };
const UNKNOWN = { label: 'Status not known', tone: 'neutral', icon: 'help-circle' };

// Longer than this after midnight, a shift was more likely forgotten than worked.
const LIKELY_SHIFT_MS = 12 * 3_600_000;

function describeFinished({ day, today, lastOutTime, breakMinutes }) {
  if (!lastOutTime) return 'You have not clocked in today.';
  const when = day === today ? 'today' : `in the shift of ${formatDay(day)}`;
  const less = breakMinutes > 0 ? `, after an unpaid break of ${formatMinutes(breakMinutes)}` : '';
  return `Worked ${when}${less}. You clocked out at ${lastOutTime}.`;
}

/** How a person's standing is shown: its `pill`, a `line` under the timer, and the `next` type of event. */
export default function describeStanding(clock) {
  const { isKnown, standing, running, today, now } = clock;
  if (!isKnown) return { pill: UNKNOWN, line: 'You can still clock in or out.', next: 'in' };
  if (!running) return { pill: OUT, line: describeFinished(clock), next: 'in' };
  const isOvernight = standing === 'overnight';
  const place = running.siteName ? ` at ${running.siteName}` : '';
  return {
    pill: IN,
    line: `Since ${running.inTime}${running.inDate < today ? ' yesterday' : ''}${place}`,
    next: isOvernight && now - running.at > LIKELY_SHIFT_MS ? 'in' : 'out',
  };
}

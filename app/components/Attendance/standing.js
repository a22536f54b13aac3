const IN = { label: 'Clocked in', tone: 'success', icon: 'radio-button-on' };
const OUT = { label: 'Clocked out', tone: 'neutral', icon: 'radio-button-off' };
const UNKNOWN = { label: 'Status not known', tone: 'neutral', icon: 'help-circle' };

// Longer than this after midnight, a shift was more likely forgotten than worked.
const LIKELY_SHIFT_MS = 12 * 3_600_000;

/** How a person's standing is shown: its `pill`, a `line` under the timer, and the `next` type of event. */
export default function describeStanding({ isKnown, standing, running, lastOutTime, now }) {
  if (!isKnown) return { pill: UNKNOWN, line: 'You can still clock in or out.', next: 'in' };
  if (!running) {
    const line = lastOutTime
      ? `Worked today. You clocked out at ${lastOutTime}.`
      : 'You have not clocked in today.';
    return { pill: OUT, line, next: 'in' };
  }
  const isOvernight = standing === 'overnight';
  const place = running.siteName ? ` at ${running.siteName}` : '';
  return {
    pill: IN,
    line: `Since ${running.inTime}${isOvernight ? ' yesterday' : ''}${place}`,
    next: isOvernight && now - running.at > LIKELY_SHIFT_MS ? 'in' : 'out',
  };
}

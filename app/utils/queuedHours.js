// Puts the punches that still wait on the device into a timesheet, as hours that await review.
import { workedOn } from '../../core/attendance/rules/days';
import { totalOf } from '../../core/attendance/rules/pairs';
import { LONGEST_CORRECTION_MINUTES } from '../../core/attendance/rules/review';
import { minutesIn } from '../../core/attendance/rules/spans';
import { workDayAmong } from '../../core/attendance/rules/workDays';
import { addDays, toInstant } from '../../core/common/dates';

function workDayIn(days, date, time) {
  const [last, own, next] = [-1, 0, 1].map(
    (offset) => days.find((day) => day.date === addDays(date, offset))?.shift,
  );
  return workDayAmong({ last, own, next }, date, time);
}

const opening = (days, { id, at, date, time }) => ({
  id,
  day: workDayIn(days, date, time),
  inAt: toInstant(at),
  inDate: date,
  inTime: time,
  outAt: null,
  status: 'queued',
  minutes: 0,
  proposedMinutes: 0,
  flags: [],
});

function closing(pair, { at, date, time }) {
  const proposed = { from: Date.parse(pair.inAt), to: at };
  const end = { outAt: toInstant(at), outDate: date, outTime: time };
  const flags = pair.flags.filter((flag) => flag !== 'missing_clock_out');
  return { ...pair, ...end, status: 'queued', proposed, proposedMinutes: minutesIn(proposed), flags };
}

function queuedPairs(days, queued) {
  const stored = days.flatMap(({ date, pairs }) => pairs.map((pair) => ({ ...pair, day: date })));
  const storedIds = new Set(stored.flatMap(({ inEventId, outEventId }) => [inEventId, outEventId]));
  const pairs = new Map();
  let last = stored.at(-1);
  for (const event of queued.filter(({ id }) => !storedIds.has(id))) {
    if (event.type === 'in') last = opening(days, event);
    else if (last && !last.outAt) last = closing(last, event);
    if (last?.status === 'queued') pairs.set(last.id, last);
  }
  // A clock-out of a later week would otherwise close a shift that was forgotten in this one.
  return [...pairs.values()].filter(({ proposedMinutes }) => proposedMinutes <= LONGEST_CORRECTION_MINUTES);
}

/** `queued` are the device's events, oldest first. */
export default function withQueuedHours(sheet, queued) {
  if (!sheet || queued.length === 0) return sheet;
  const pairs = queuedPairs(sheet.days, queued);
  const days = sheet.days.map((day) => {
    const own = pairs.filter((pair) => pair.day === day.date);
    return {
      ...day,
      pairs: [...day.pairs.filter(({ id }) => !own.some((pair) => pair.id === id)), ...own],
      proposedMinutes: day.proposedMinutes + workedOn({ scheduled: day.shift }, own).proposedMinutes,
      flags: day.flags.filter((flag) => flag !== 'absent' || own.length === 0),
    };
  });
  return { ...sheet, days, proposedMinutes: totalOf(days, 'proposedMinutes') };
}

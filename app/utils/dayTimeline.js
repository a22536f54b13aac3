// A person's day as stretches of time, in minutes from the midnight that begins it on their own clock.
import { daysBetween, MINUTE_MS, timeAtOffset } from '../../core/common/dates';
import { minutesOfDay, shiftMinutes } from '../../core/company/rules/shifts';

const OFFICE_DAY = { from: 8 * 60, to: 18 * 60 };
const INTERVALS = 3;
const KINDS = { awaiting_review: 'waiting', open: 'running' };

export function timelineOf({ date, shift, scheduledMinutes, pairs, openShift }, now) {
  const minuteOf = (onDate, time) => daysBetween(date, onDate) * 24 * 60 + minutesOfDay(time);
  const stretchOf = ({ inAt, inDate, inTime, outDate, outTime }, kind) => {
    const from = minuteOf(inDate, inTime);
    const elapsed = Math.max(0, (now - Date.parse(inAt)) / MINUTE_MS);
    return { from, to: outTime ? minuteOf(outDate, outTime) : from + elapsed, kind };
  };
  const counted = pairs.filter(
    (pair) => pair.minutes + pair.proposedMinutes > 0 || (!openShift && pair.status === 'open'),
  );
  const start = shift && minutesOfDay(shift.start);
  return {
    scheduled:
      shift && scheduledMinutes !== 0 ? { from: start, to: start + (shiftMinutes(shift) ?? 0) } : null,
    worked: [
      ...counted.map((pair) => stretchOf(pair, KINDS[pair.status] ?? 'settled')),
      ...(openShift ? [stretchOf(openShift, 'running')] : []),
    ],
  };
}

/** One axis of whole hours that holds all these timelines, with evenly spaced `labels`. */
export function axisOf(timelines) {
  const stretches = timelines.flatMap(({ scheduled, worked }) =>
    scheduled ? [scheduled, ...worked] : worked,
  );
  const first = stretches.reduce((earliest, { from }) => Math.min(earliest, from), OFFICE_DAY.from);
  const last = stretches.reduce((latest, { to }) => Math.max(latest, to), OFFICE_DAY.to);
  const from = Math.floor(first / 60) * 60;
  const step = Math.ceil((last - from) / 60 / INTERVALS) * 60;
  const labels = Array.from({ length: INTERVALS + 1 }, (_, index) => from + index * step).map((minute) => ({
    minute,
    text: timeAtOffset(0, minute),
  }));
  return { from, to: from + step * INTERVALS, labels };
}

// The times of a correction: what they mean, whether they can be a shift, and which shifts they overlap.
import { addDays, describeDate, HOUR_MS } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { localDate, localTime, momentsAt } from '../runtime/zone.js';
import { dueOn, readCalendarAround, workDayOf } from './dueTimes.js';
import { pairUp, readShifts } from './records.js';
import { LONGEST_CORRECTION_MINUTES } from './rules/review.js';
import { CLOCK_TOLERANCE_MS } from './rules/sequence.js';
import { minutesIn, overlaps } from './rules/spans.js';

// Nobody knows when a forgotten shift ended. Times that start later than this after it are another shift's.
const USUAL_SHIFT_MS = 8 * HOUR_MS;

/** An end that reads as it did keeps its moment, which the clock alone cannot name in the hour that repeats. */
function spanOnClock(timezone, given, present) {
  const readsAs = (ms, date, time) => localDate(timezone, ms) === date && localTime(timezone, ms) === time;
  const { date, inTime = localTime(timezone, present.from), outTime } = given;
  const from =
    present && readsAs(present.from, date, inTime) ? present.from : momentsAt(timezone, date, inTime)[0];
  if (!outTime) return { from, to: present.to };

  const dates = outTime < inTime ? [date, addDays(date, 1)] : [date];
  if (present?.to && dates.some((one) => readsAs(present.to, one, outTime))) return { from, to: present.to };
  return {
    from,
    to: dates.flatMap((one) => momentsAt(timezone, one, outTime)).find((ms) => ms > from) ?? from,
  };
}

const spanOfInstants = ({ inAt, outAt }, present) => ({
  from: inAt ? Date.parse(inAt) : present.from,
  to: outAt ? Date.parse(outAt) : present.to,
});

/** The names of the two ends in a request, for its errors. */
export const fieldsOf = (given) =>
  given.date ? { start: 'inTime', end: 'outTime' } : { start: 'inAt', end: 'outAt' };

/** The span that `given` asks for. An end that it leaves out stays as in `present`, the shift's span until now. */
export function requireSpan(ctx, given, { timezone, present, fields = fieldsOf(given) }) {
  const span = given.date ? spanOnClock(timezone, given, present) : spanOfInstants(given, present);
  const latest = ctx.now + CLOCK_TOLERANCE_MS;
  const refuse = (message) =>
    invalid({ [given.outTime || given.outAt ? fields.end : fields.start]: message });
  if (span.to !== null && span.to <= span.from) throw refuse('The end must be after the start.');
  if (minutesIn({ from: span.from, to: span.to ?? ctx.now }) > LONGEST_CORRECTION_MINUTES) {
    throw span.to === null
      ? invalid({ [fields.end]: 'Say when this shift ended.' })
      : refuse('A shift can be at most 24 hours long.');
  }
  if ((span.to ?? span.from) > latest) throw refuse('This time has not come yet.');
  return span;
}

function spansOf({ worked, proposed, missing }, now) {
  const reach = worked && (worked.to ?? (missing ? worked.from + USUAL_SHIFT_MS : now));
  // Once its end has been asked for, a shift without a clock-out reaches no further.
  const clocked = worked && !(worked.to === null && proposed) && { from: worked.from, to: reach };
  return [clocked, proposed].filter(Boolean);
}

/** The person's pairs whose clocked, corrected or requested times overlap the span. */
export async function findOverlapping(ctx, employeeId, span, timezone) {
  const shifts = await readShifts(ctx, employeeId, localDate(timezone, span.from));
  const whole = { from: span.from, to: span.to ?? ctx.now };
  return pairUp(ctx, shifts).filter((pair) => spansOf(pair, ctx.now).some((own) => overlaps(own, whole)));
}

/** Whether a pair has hours, or is still running. */
export const holdsTime = ({ settled, proposed, worked, missing, removed }) =>
  Boolean(settled ?? proposed) || (worked.to === null && !missing && !removed);

export function requireNoOtherShift(overlapping, shiftId, field) {
  const other = overlapping.find((pair) => pair.shift.id !== shiftId && holdsTime(pair));
  if (!other) return;
  const began = `${localTime(other.timezone, other.start)} on ${describeDate(localDate(other.timezone, other.start))}`;
  throw invalid(
    {
      [field]: `These times overlap another shift, which began at ${began}. Correct or remove that one first.`,
    },
    'overlapping_shift',
  );
}

/** The day of a correction, and what is due on it. A shift whose start is left alone stays on its day. */
export async function placeCorrection(ctx, employee, { span, timezone, present }) {
  const calendar = await readCalendarAround(ctx, employee, span.from);
  return dueOn(
    ctx,
    calendar,
    span.from === present?.from ? present.day : workDayOf(calendar, timezone, span.from),
  );
}

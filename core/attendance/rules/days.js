// A day's figures, from its pairs, what `workOn` answers for it and its approved `leave`.
import { totalOf } from './pairs.js';
import { predatesSchedules } from './shifts.js';
import { minutesIn } from './spans.js';

const LONGEST_WITHOUT_BREAK_MINUTES = 6 * 60;

const spanOf = ({ settled, proposed }) => settled ?? proposed;

/** What is left to take off for the break, after the time that was clocked out between these pairs. */
function breakWithin(pairs, breakMinutes) {
  const clocked = totalOf(pairs, 'minutes') + totalOf(pairs, 'proposedMinutes');
  if (breakMinutes === 0 || clocked <= LONGEST_WITHOUT_BREAK_MINUTES) return 0;
  const spans = pairs.map(spanOf);
  const whole = {
    from: Math.min(...spans.map(({ from }) => from)),
    to: Math.max(...spans.map(({ to }) => to)),
  };
  const owed = Math.max(0, breakMinutes - (minutesIn(whole) - clocked));
  return Math.min(owed, clocked - LONGEST_WITHOUT_BREAK_MINUTES);
}

// Such hours may have been paid, so a schedule that is back-dated over them takes no break off.
const keepsItsMinutes = ({ settled, shift }) =>
  settled && predatesSchedules(shift.approved ?? shift.clockOut);

/** `minutes` is settled, after `breakMinutes` came off. `proposedMinutes` is what approving the rest would add. */
export function workedOn(work, pairs) {
  const scheduledBreak = pairs.some(keepsItsMinutes) ? 0 : (work.scheduled?.breakMinutes ?? 0);
  const settledPairs = pairs.filter(({ settled }) => settled);
  const breakMinutes = breakWithin(settledPairs, scheduledBreak);
  const furtherBreak = breakWithin(pairs.filter(spanOf), scheduledBreak) - breakMinutes;
  return {
    minutes: totalOf(pairs, 'minutes') - breakMinutes,
    proposedMinutes: totalOf(pairs, 'proposedMinutes') - furtherBreak,
    breakMinutes,
  };
}

/** Whether a break could come off these pairs at all. If not, `workedOn` needs no schedule. */
export const mayOweBreak = (pairs) => breakWithin(pairs.filter(spanOf), Infinity) > 0;

/** The share of the shift that a half holiday and leave have left to be worked: 1, 0.5 or 0. */
function shareDue({ shift, part }, leave) {
  const halves = (part === 'full' ? ['am', 'pm'] : [part]).filter((half) => !leave?.[half]);
  return halves.length / 2 / shift.leaveDays;
}

/** `span` is the scheduled shift's. `hasEnds` says whether the person's schedule gives any shift an end. */
function scheduledMinutesOf({ work, leave, span, hasEnds }) {
  const { shift, scheduled } = work;
  if (!shift) return scheduled?.end || hasEnds ? 0 : null;
  if (!shift.end) return null;
  return Math.round((minutesIn(span) - shift.breakMinutes) * shareDue(work, leave));
}

const showsWork = (pair) => Boolean(spanOf(pair)) || (pair.worked?.to === null && !pair.removed);

/** Whether a shift with an end has neither work nor leave. It is an absence once its day is over. */
export const isUnattended = ({ work, leave }, pairs) =>
  Boolean(work.shift?.end) && !leave && !pairs.some(showsWork);

/** On a half holiday the half that is due is ordinary work. Without a scheduled end, all of the day is. */
function holidayMinutesOf({ holiday, partOff, shift }, minutes, extraMinutes) {
  if (!holiday) return 0;
  return partOff && shift ? (extraMinutes ?? 0) : minutes;
}

export function figuresOf(facts, pairs) {
  const { work } = facts;
  const { minutes, proposedMinutes, breakMinutes } = workedOn(work, pairs);
  const scheduledMinutes = scheduledMinutesOf(facts);
  const extraMinutes = scheduledMinutes === null ? null : Math.max(0, minutes - scheduledMinutes);
  return {
    minutes,
    proposedMinutes,
    breakMinutes,
    scheduledMinutes,
    extraMinutes,
    lateMinutes: totalOf(pairs, 'lateMinutes'),
    restDayMinutes: work.scheduled || work.holiday ? 0 : minutes,
    holidayMinutes: holidayMinutesOf(work, minutes, extraMinutes),
  };
}

export const FIGURES = [
  'minutes',
  'proposedMinutes',
  'breakMinutes',
  'scheduledMinutes',
  'extraMinutes',
  'lateMinutes',
  'restDayMinutes',
  'holidayMinutes',
];

/** The sums of some days' figures. One that is null on every day is null. */
export const totalsOf = (days) =>
  Object.fromEntries(
    FIGURES.map((figure) => [
      figure,
      days.every((day) => day[figure] === null) ? null : totalOf(days, figure),
    ]),
  );

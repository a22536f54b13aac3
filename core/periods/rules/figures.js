// Figures are `{minutes: 480, [leaveTypeId]: 0.5}`, without those that are 0. An entry is `{date, figures}`: a day as
// it was closed, or a later difference from that.
import { groupBy } from '../../common/lists.js';

const MINUTE_FIGURES = [
  'scheduledMinutes',
  'minutes',
  'extraMinutes',
  'restDayMinutes',
  'holidayMinutes',
  'lateMinutes',
];

export const TIME_FIGURES = [...MINUTE_FIGURES, 'absentDays'];

export const isLeaveFigure = (name) => !TIME_FIGURES.includes(name);

/** The API's name for a figure's adjustment: `adjustmentMinutes`, `adjustmentLateMinutes`. */
export const adjustmentOf = (name) => `adjustment${name[0].toUpperCase()}${name.slice(1)}`;

const keeping = (figures, isKept) => Object.fromEntries(Object.entries(figures).filter(isKept));

const hasFigures = ({ figures }) => Object.keys(figures).length > 0;

export function sumOf(list) {
  const sum = {};
  for (const figures of list) {
    for (const name of Object.keys(figures)) sum[name] = (sum[name] ?? 0) + figures[name];
  }
  return sum;
}

export const sumOfEntries = (entries) => sumOf(entries.map(({ figures }) => figures));

function entryOf(day, leave) {
  const figures = {};
  for (const name of MINUTE_FIGURES) if (day[name]) figures[name] = day[name];
  if (day.absent) figures.absentDays = 1;
  for (const { date, leaveTypeId, days } of leave) {
    if (date === day.date) figures[leaveTypeId] = (figures[leaveTypeId] ?? 0) + days;
  }
  return { date: day.date, figures };
}

/** One person's entries, from their `days` of hours and their approved `leave` on those dates. */
export const entriesOf = ({ days, leave }) => days.map((day) => entryOf(day, leave)).filter(hasFigures);

const awaitsDecision = ({ pairs }) => pairs.some(({ pending, shift }) => pending ?? shift.pending);

/**
 * The entries that bring those `recorded` up to the present. A waiting correction unsettles its shift, but hours that
 * were paid are not taken back for that: the day is adjusted once, when the correction is decided.
 */
export function adjustmentsOf({ days, leave }, recorded) {
  const recordedOn = groupBy(recorded, ({ date }) => date);
  return days
    .map((day) => {
      const { date, figures } = entryOf(day, leave);
      for (const [name, value] of Object.entries(sumOfEntries(recordedOn.get(date) ?? []))) {
        figures[name] = (figures[name] ?? 0) - value;
      }
      const keepsHours = awaitsDecision(day) && !(figures.minutes > 0);
      return {
        date,
        figures: keeping(figures, ([name, value]) => value !== 0 && (!keepsHours || isLeaveFigure(name))),
      };
    })
    .filter(hasFigures);
}

/** The API's form of `{own, adjustment, hasSchedule}`. Without a scheduled end there are no scheduled or extra minutes. */
export function describeTotals({ own, adjustment, hasSchedule }, leaveTypes) {
  const described = {};
  for (const name of TIME_FIGURES) {
    described[name] = own[name] ?? 0;
    described[adjustmentOf(name)] = adjustment[name] ?? 0;
  }
  if (!hasSchedule) Object.assign(described, { scheduledMinutes: null, extraMinutes: null });
  described.leave = leaveTypes
    .filter(({ id }) => id in own || id in adjustment)
    .map(({ id, name }) => ({
      leaveTypeId: id,
      name,
      days: own[id] ?? 0,
      adjustmentDays: adjustment[id] ?? 0,
    }));
  return described;
}

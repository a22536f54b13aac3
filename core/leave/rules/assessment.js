import { datesWithin, describeDate, yearOf } from '../../common/dates.js';
import { spellOn, workOn } from '../../company/rules/calendar.js';
import { balanceOf, findOverdrawn, withoutRequest, withRequest } from './balance.js';
import { firstDayOf, lastDayOf } from './days.js';
import { countDays, findClash, listDates, toPeriod } from './slots.js';
import { describeClash, describeShortfall } from './wording.js';

/**
 * For each year that a request draws on, its `days` there and what remains `without` and `with` it.
 * They are judged on the request's own dates, so carried days that will have expired by then do not count.
 */
export function effectOf(ledger, type, request, today) {
  const years = [...new Set(request.dates.map(({ date }) => yearOf(date)))];
  return years.map((year) => {
    const dates = datesWithin(request.dates, firstDayOf(year), lastDayOf(year));
    const asOf = dates.at(-1).date > today ? dates.at(-1).date : today;
    const remaining = (version) => balanceOf(version, type, year, asOf).available;
    return {
      year,
      days: countDays(dates),
      without: remaining(withoutRequest(ledger, request.id)),
      with: remaining(withRequest(ledger, request)),
    };
  });
}

/** Why the ledger cannot take this request, new or recounted, as `{code, field, message}`; or null. */
export function findConflict(ledger, types, request) {
  const typeOf = ({ leaveTypeId }) => types.find(({ id }) => id === leaveTypeId);
  const clash = findClash(withoutRequest(ledger, request.id).requests, request.dates);
  if (clash) {
    const message = describeClash(clash, typeOf(clash).name);
    return { code: 'overlapping_leave', field: 'startDate', message, requestId: clash.id };
  }
  const overdrawn = findOverdrawn({
    before: ledger,
    after: withRequest(ledger, request),
    type: typeOf(request),
    fromYear: yearOf(request.startDate),
  });
  if (!overdrawn) return null;
  const drawsOnYear = request.dates.some(({ date }) => yearOf(date) === overdrawn.year);
  return {
    code: 'insufficient_balance',
    field: 'endDate',
    message: describeShortfall(overdrawn, drawsOnYear),
  };
}

function findFault(calendar, type, { startDate, dates }) {
  if (dates.length === 0) {
    return { code: 'no_working_days', field: 'endDate', message: 'These dates hold no working day.' };
  }
  const half = dates.find(({ date, part }) => part !== workOn(calendar, date).part);
  if (half && !type.allowHalfDay) {
    const field = half.date === startDate ? 'startHalf' : 'endHalf';
    return { code: 'invalid', field, message: `${type.name} is taken in whole days.` };
  }
  return null;
}

function findOutsideEmployment({ spells }, request) {
  const spell =
    spellOn(spells, request.startDate) ?? spells.find(({ joinDate }) => joinDate > request.startDate);
  const { joinDate, endDate } = spell ?? spells.at(-1);
  if (joinDate && request.startDate < joinDate) {
    const message = `Leave cannot start before the join date, ${describeDate(joinDate)}.`;
    return { code: 'invalid', field: 'startDate', message };
  }
  if (endDate && request.endDate > endDate) {
    const message = `Leave cannot run past the last day of employment, ${describeDate(endDate)}.`;
    return { code: 'invalid', field: 'endDate', message };
  }
  return null;
}

/**
 * Counts a new request and says whether it can be made. The form and the server both ask this.
 * A planner is `{ledger, types, calendar}`.
 */
export function assessRequest(planner, type, asked) {
  const { ledger, types, calendar } = planner;
  const period = toPeriod(asked);
  const dates = listDates(period, calendar);
  const request = { leaveTypeId: type.id, status: 'pending', ...period, days: countDays(dates), dates };
  const problem =
    findOutsideEmployment(calendar, request) ??
    findFault(calendar, type, request) ??
    findConflict(ledger, types, request);
  return { request, problem };
}

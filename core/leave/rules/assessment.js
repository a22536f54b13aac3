import { datesWithin, describeDate } from '../../common/dates.js';
import { spellOn } from '../../company/rules/calendar.js';
import { accountOf } from './account.js';
import { balanceOf, eligibleFrom } from './balance.js';
import { total, totalDays } from './days.js';
import { typeIn, withoutRequest, withRequest } from './ledger.js';
import { findOverdrawn } from './overdraft.js';
import { isOffered, needsEventDate, periodOf, periodOn } from './policy.js';
import {
  countDays,
  countedPart,
  findOverlapping,
  listDates,
  TAKEN_STATUSES,
  toPeriod,
  withoutSlots,
} from './slots.js';
import { eventDateOf, typesDrawnOn } from './spendings.js';
import { describeClash, describeShortfall } from './wording.js';

/** The approved leave that a request lies over, and gives back when it is approved. */
export function findDisplaced(ledger, request) {
  if (!typeIn(ledger, request.leaveTypeId).displacesLeave) return [];
  return findOverlapping(ledger.requests, request.dates).filter(
    ({ leaveTypeId, status }) => leaveTypeId !== request.leaveTypeId && TAKEN_STATUSES.includes(status),
  );
}

/** The ledger as it is once a request is approved. */
const withApproved = (ledger, request) =>
  findDisplaced(ledger, request).reduce(
    (result, other) => withRequest(result, { ...other, dates: withoutSlots(other.dates, request.dates) }),
    withRequest(ledger, request),
  );

function effectOnEvent(after, period, request) {
  const event = accountOf(after, period).events.find(({ date }) => date === eventDateOf(request));
  const [days, left] = [countDays(request.dates), total(event.days, -totalDays(event.spendings))];
  const cost = totalDays(event.spendings.filter((spending) => spending.request === request));
  const { type, year } = period;
  return {
    leaveTypeId: type.id,
    name: type.name,
    year,
    yearName: null,
    days,
    without: total(left, cost),
    with: left,
  };
}

/**
 * For each type and year that a request draws on, its `days` there and what remains `without` and `with` it.
 * They are judged on the request's own dates, so days that will have expired by then do not count.
 */
export function effectOf(ledger, request, today) {
  const [before, after] = [withoutRequest(ledger, request.id), withApproved(ledger, request)];
  const ownType = typeIn(ledger, request.leaveTypeId);
  const { alsoCountsAgainstId } = periodOn(ledger, ownType, request.startDate).policy;
  return [ownType, typeIn(ledger, alsoCountsAgainstId)].filter(Boolean).flatMap((type) => {
    const ofEvent = type.earning === 'per_event' && periodOn(ledger, type, eventDateOf(request));
    if (ofEvent && accountOf(after, ofEvent).events.length > 0)
      return [effectOnEvent(after, ofEvent, request)];
    const effects = [];
    for (let rest = request.dates; rest.length > 0;) {
      const { year, from, to } = periodOn(ledger, type, rest[0].date);
      const dates = datesWithin(rest, from, to);
      const when = { year, asOf: dates.at(-1).date > today ? dates.at(-1).date : today };
      const { leaveTypeId, name, yearName, available } = balanceOf(after, type, when);
      const without = balanceOf(before, type, when).available;
      effects.push({ leaveTypeId, name, year, yearName, days: countDays(dates), without, with: available });
      rest = rest.slice(dates.length);
    }
    return effects;
  });
}

const findShortfall = (before, after, type) =>
  typesDrawnOn(before, type)
    .map(({ id }) => findOverdrawn(before, after, id))
    .find(Boolean);

/** Why the ledger cannot take this request, new or recounted, as `{code, field, message}`; or null. */
export function findConflict(ledger, request) {
  const held = ledger.requests.find(({ id }) => id === request.id)?.dates ?? [];
  // Leave gives way only at an approval, so a recount of approved leave displaces nothing.
  const isPending = request.status === 'pending';
  const displaced = isPending ? findDisplaced(ledger, request) : [];
  const clash = findOverlapping(ledger.requests, withoutSlots(request.dates, held)).find(
    (other) => !displaced.includes(other),
  );
  if (clash) {
    const message = describeClash(clash, typeIn(ledger, clash.leaveTypeId).name);
    return { code: 'overlapping_leave', field: 'startDate', message, requestId: clash.id };
  }
  const after = (isPending ? withApproved : withRequest)(ledger, request);
  const overdrawn = findShortfall(ledger, after, typeIn(ledger, request.leaveTypeId));
  if (!overdrawn) return null;
  const { period, shortfall: days } = overdrawn;
  return {
    code: 'insufficient_balance',
    field: 'endDate',
    message: describeShortfall(overdrawn, request),
    shortfall: { leaveTypeId: period.type.id, year: period.year, days },
  };
}

/** The first later date, up to the end of next year, by which all of a request's days will have been earned. */
function findDateThatFits(ledger, type, request) {
  if (type.earning === 'per_event') return undefined;
  const candidates = typesDrawnOn(ledger, type).flatMap((drawnOn) => {
    const period = periodOn(ledger, drawnOn, request.startDate);
    const next = periodOf(ledger, drawnOn, period.year + 1, period.spell);
    return [
      ...accountOf(ledger, period).grant.risesOn(),
      next.from,
      ...accountOf(ledger, next).grant.risesOn(),
    ];
  });
  const fitsOn = (date) => {
    const dates = request.dates.map(({ part }) => ({ date, part }));
    return !findShortfall(
      ledger,
      withRequest(ledger, { ...request, startDate: date, endDate: date, dates }),
      type,
    );
  };
  return candidates
    .filter((date) => date > request.startDate && spellOn(ledger.calendar.spells, date))
    .sort()
    .find(fitsOn);
}

function withDateThatFits(ledger, type, request, problem) {
  const fitsFrom = problem?.code === 'insufficient_balance' && findDateThatFits(ledger, type, request);
  if (!fitsFrom) return problem;
  return { ...problem, fitsFrom, message: `${problem.message} It would fit from ${describeDate(fitsFrom)}.` };
}

/** Refuses dates that hold no day, or half a day of a type that is taken in whole ones. */
function findFault(calendar, type, { startDate, dates }) {
  if (dates.length === 0) {
    return { code: 'no_working_days', field: 'endDate', message: 'These dates hold no working day.' };
  }
  const half =
    !type.allowHalfDay && dates.find(({ date, part }) => part !== countedPart(calendar, type, date));
  if (!half) return null;
  const field = half.date === startDate ? 'startHalf' : 'endHalf';
  return { code: 'invalid', field, message: `${type.name} is taken in whole days.` };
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

function findIneligible(ledger, type, { startDate }) {
  if (!isOffered(ledger, type, startDate)) {
    const message = `${type.name} is offered only to some of the staff. Choose another type.`;
    return { code: 'invalid', field: 'leaveTypeId', message };
  }
  const fitsFrom = eligibleFrom(type, spellOn(ledger.calendar.spells, startDate));
  if (!fitsFrom || startDate >= fitsFrom) return null;
  const months = type.waitMonths === 1 ? 'month' : `${type.waitMonths} months`;
  const message = `${type.name} cannot be taken in the first ${months} of service. It can be taken from ${describeDate(fitsFrom)}.`;
  return { code: 'not_yet_eligible', field: 'startDate', message, fitsFrom };
}

function findEventProblem(ledger, type, { eventDate }) {
  const refuse = (message) => ({ code: 'invalid', field: 'eventDate', message });
  if (!needsEventDate(type)) return eventDate ? refuse(`${type.name} is not given for an event.`) : null;
  if (!eventDate) return refuse('Give the date of the event that this leave is for.');
  const { policy } = periodOn(ledger, type, eventDate);
  return needsEventDate(policy)
    ? null
    : refuse(`${type.name} was not yet given for each event on that date.`);
}

/** Counts a new request and says whether it can be made. The form and the server both ask this. */
export function assessRequest(ledger, type, asked) {
  const { calendar } = ledger;
  const period = toPeriod(asked);
  const dates = listDates(period, calendar, type);
  const eventDate = asked.eventDate ?? null;
  const request = {
    leaveTypeId: type.id,
    status: 'pending',
    ...period,
    eventDate,
    days: countDays(dates),
    dates,
  };
  const problem =
    findOutsideEmployment(calendar, request) ??
    findIneligible(ledger, type, request) ??
    findFault(calendar, type, request) ??
    findEventProblem(ledger, type, request) ??
    withDateThatFits(ledger, type, request, findConflict(ledger, request));
  return { request, problem };
}

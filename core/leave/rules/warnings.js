import { daysBetween, describeDate, describeDates } from '../../common/dates.js';
import { distinct } from '../../common/lists.js';
import { findDisplaced } from './assessment.js';
import { describeDays } from './days.js';
import { entitlementOf, typeIn } from './ledger.js';
import { periodOn } from './policy.js';
import { countDays, withoutSlots } from './slots.js';

function warnOfLeaving({ fullName, endDate }, request, today) {
  if (!endDate) return null;
  const leaving = `${fullName}'s last day ${endDate < today ? 'was' : 'is'} ${describeDate(endDate)}.`;
  return request.endDate > endDate ? `${leaving} This leave runs past it.` : leaving;
}

function warnOfPassedDates({ dates }, today) {
  const passed = countDays(dates.filter(({ date }) => date <= today));
  if (passed === 0) return null;
  const state = dates.at(-1).date < today ? 'The dates of this leave have passed' : 'This leave has begun';
  return `${state}. Approving gives back ${describeDays(passed)} that may have been taken.`;
}

/** Each event has its own allowance, so a second date for the same event would double it. */
function warnOfOtherEvents({ requests }, { leaveTypeId, eventDate }) {
  const isNear = (date) => date && date !== eventDate && Math.abs(daysBetween(date, eventDate)) <= 365;
  const others = requests.filter(
    (other) => eventDate && other.leaveTypeId === leaveTypeId && isNear(other.eventDate),
  );
  const dates = distinct(others.map((other) => other.eventDate)).sort();
  return dates.length > 0 ? `They also have this leave for an event on ${describeDates(dates)}.` : null;
}

function warnOfStartingBalance(ledger, { leaveTypeId, startDate }) {
  const { takenBefore } = entitlementOf(ledger, periodOn(ledger, typeIn(ledger, leaveTypeId), startDate));
  if (!takenBefore || startDate >= takenBefore.on) return null;
  return `Their starting balance of ${describeDate(takenBefore.on)} is taken to include leave before that date. If it left this leave out, ask an admin to adjust the balance.`;
}

const describeDisplaced = (ledger, request) =>
  findDisplaced(ledger, request).map(({ leaveTypeId, dates }) => {
    const days = countDays(dates) - countDays(withoutSlots(dates, request.dates));
    return `Approving gives back ${describeDays(days)} of ${typeIn(ledger, leaveTypeId).name}.`;
  });

/** What whoever decides a request, or its cancellation, should know. */
export function warningsOf(employee, ledger, request, today) {
  const leaving = warnOfLeaving(employee, request, today);
  if (request.status === 'cancel_pending')
    return [warnOfPassedDates(request, today), leaving].filter(Boolean);
  if (request.status !== 'pending') return [];
  return [
    leaving,
    warnOfOtherEvents(ledger, request),
    warnOfStartingBalance(ledger, request),
    ...describeDisplaced(ledger, request),
  ].filter(Boolean);
}

/** What whoever decides days in lieu should know. `shift` is the person's on the date worked, if they had one. */
export const creditWarningsOf = (employee, credit, shift, today) =>
  [
    warnOfLeaving(employee, credit, today),
    shift && 'This was one of their usual working days.',
    credit.expiresOn < today && 'The time for taking these days has passed.',
  ].filter(Boolean);

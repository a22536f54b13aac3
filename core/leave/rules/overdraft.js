import { yearOf } from '../../common/dates.js';
import { distinct } from '../../common/lists.js';
import { accountOf } from './account.js';
import { typeIn } from './ledger.js';
import { periodOf } from './policy.js';
import { eventDateOf, requestsOn } from './spendings.js';

function yearsInUse(ledger, type) {
  const years = ledger.entitlements.filter((row) => row.leaveTypeId === type.id).map(({ year }) => year);
  // A date lies in the leave year that starts in its own calendar year, or in the one before.
  for (const request of requestsOn(ledger, type)) {
    for (let year = yearOf(request.startDate) - 1; year <= yearOf(request.endDate); year += 1)
      years.push(year);
    years.push(yearOf(eventDateOf(request)) - 1, yearOf(eventDateOf(request)));
  }
  return distinct(years).sort((one, other) => one - other);
}

/** The periods that have records and that the ledger covers. It always holds every event. */
function periodsInUse(ledger, type) {
  const opening = type.earning === 'per_event' ? undefined : ledger.openings[type.id];
  const isCovered = (year, spell) =>
    !opening || spell > opening.spell || (spell === opening.spell && year >= opening.year);
  const years = yearsInUse(ledger, type);
  return ledger.calendar.spells.flatMap((_, spell) =>
    years.filter((year) => isCovered(year, spell)).map((year) => periodOf(ledger, type, year, spell)),
  );
}

/**
 * The account of the first period of a type that a change to the ledger overdraws.
 * One that was already overdrawn, as a leaver's can be, only may not get worse.
 */
export function findOverdrawn(before, after, leaveTypeId) {
  const shortfallBefore = ({ year, spell }) =>
    accountOf(before, periodOf(before, typeIn(before, leaveTypeId), year, spell)).shortfall;
  return periodsInUse(after, typeIn(after, leaveTypeId))
    .map((period) => accountOf(after, period))
    .find(({ period, shortfall }) => shortfall > 0 && shortfall > shortfallBefore(period));
}

import { nameYear } from '../../common/years.js';
import { accountOf } from './account.js';
import { total, totalDays } from './days.js';
import { findPeriod, isOffered } from './policy.js';
import { monthsAfter } from './service.js';

const isPending = ({ request }) => request?.status === 'pending';

/** The first date that can be taken in a spell, for a type with a waiting time; or null. */
export const eligibleFrom = ({ waitMonths }, { joinDate }) =>
  waitMonths && joinDate ? monthsAfter(joinDate, waitMonths) : null;

/** Leave from before it was kept here has no dates, so nobody can say how much of it was taken by such a day. */
function isBeforeRecords({ period, entitlement, spendings }, date) {
  const { takenBefore, leaveTypeId } = entitlement;
  if (takenBefore?.days) return date < takenBefore.on;
  return period.to < period.type.madeOn && !leaveTypeId && spendings.length === 0;
}

/**
 * One type's balance as it stands on a date. Every figure in the product comes from here, and docs/leave.md says what
 * each means. `when` is `{asOf, year?, yearOffset?}`, as for `findPeriod`.
 */
export function balanceOf(ledger, type, when) {
  const { asOf } = when;
  const period = findPeriod(ledger, type, when);
  const { policy, from, to } = period;
  const account = accountOf(ledger, period);
  const { grant, adjusted, carried, credits, spendings } = account;

  const unspent = account.expiring.filter(({ left }) => left > 0);
  const leftOf = (isCounted) => total(...unspent.filter(isCounted).map(({ left }) => left));
  const lapsing = leftOf(({ expiresOn }) => expiresOn <= to);
  const expired = leftOf(({ expiresOn }) => expiresOn <= to && expiresOn < asOf);
  const nextExpiry = unspent.find(({ expiresOn }) => expiresOn >= asOf)?.expiresOn;

  const granted = grant.grantedOn(asOf);
  const credited = totalDays(credits);
  const entitled = total(granted, adjusted, credited);
  const pending = totalDays(spendings.filter(isPending));
  const taken = total(totalDays(spendings), -pending);

  const soFar = ({ date }) => date <= asOf;
  const addedSoFar = total(adjusted, totalDays(credits.filter(soFar)));
  const earned = total(grant.earnedBy(asOf), addedSoFar);
  const spentSoFar = spendings.filter(soFar);
  const heldSoFar = totalDays(spentSoFar);
  const limited = (...days) => (policy.unlimited ? null : total(...days));
  const waitEnds = eligibleFrom(type, period);

  return {
    leaveTypeId: type.id,
    name: type.name,
    year: period.year,
    yearName: nameYear(period),
    from,
    to,
    unlimited: policy.unlimited,
    earning: policy.earning,
    grantSource: grant.source,
    continuingDays: grant.continuingDays ?? null,
    granted,
    adjusted,
    credited,
    entitled,
    earned: limited(earned),
    carried,
    carriedFixed: account.entitlement.carriedDays !== null,
    expired,
    expiring: leftOf(({ expiresOn }) => expiresOn === nextExpiry),
    expiresOn: nextExpiry ?? account.carryExpiresOn,
    taken,
    pending,
    available: limited(entitled, carried, -expired, -taken, -pending),
    beforePending: limited(entitled, carried, -expired, -taken),
    lasting: limited(grant.grantedOn(to), adjusted, credited, carried, -lapsing, -taken, -pending),
    usable: limited(grant.usableBy(asOf), addedSoFar, carried, -expired, -heldSoFar),
    accrued:
      policy.earning === 'per_event' || isBeforeRecords(account, asOf)
        ? null
        : limited(earned, carried, -expired, -heldSoFar, totalDays(spentSoFar.filter(isPending))),
    eligibleFrom: waitEnds > asOf ? waitEnds : null,
  };
}

/** Whether a balance says anything, if only that it is 0. */
export const hasFigures = ({ grantSource, adjusted, credited, carried, taken, pending }) =>
  Boolean(
    !['none', 'unlimited'].includes(grantSource) || adjusted || credited || carried || taken || pending,
  );

/** Whether a balance is a limit, as for sick leave, whose unused days are not owed to anyone. */
export const isAllowance = ({ earning, granted }) => earning === 'fixed' && granted > 0;

/** Whether a type is in use and for this person, on the date of a balance's year that is nearest to `asOf`. */
export function isOnOffer(ledger, type, { from, to }, asOf) {
  const earliest = [asOf, from, ledger.calendar.spells[0].joinDate ?? from].sort().at(-1);
  return type.active && isOffered(ledger, type, earliest < to ? earliest : to);
}

/** The balance of each type that the person is offered, and of any other for the years in which they used it. */
export const balancesOf = (ledger, when) =>
  ledger.types
    .map((type) => balanceOf(ledger, type, when))
    .filter(
      (balance, index) =>
        balance.taken > 0 ||
        balance.pending > 0 ||
        isOnOffer(ledger, ledger.types[index], balance, when.asOf),
    );

import { accountOf, wasNotYetHired } from './account.js';
import { balanceOf, isOnOffer } from './balance.js';
import { total, totalDays } from './days.js';
import { findPeriod, periodOf } from './policy.js';

/** What a year's end carries and loses for one person and type; or null where they have nothing of it by then. */
export function yearEndOf(ledger, type, when) {
  const period = findPeriod(ledger, type, when);
  const { earning, carryCapDays } = period.policy;
  // Nobody loses by not having been sick.
  if (earning === 'per_event' || (earning === 'fixed' && !carryCapDays)) return null;
  const account = accountOf(ledger, period);
  const balance = balanceOf(ledger, type, { asOf: period.to });
  const hasLeft = period.endDate && period.endDate <= period.to;
  if (hasLeft || wasNotYetHired(ledger, account) || !isOnOffer(ledger, type, period, period.to)) return null;
  if (!balance.granted && !balance.adjusted && !balance.carried && !balance.lasting) return null;

  const next = accountOf(ledger, periodOf(ledger, type, period.year + 1, period.spell));
  const carried = total(next.carried, totalDays(account.leaves.credits));
  return {
    leaveTypeId: type.id,
    name: type.name,
    year: period.year,
    yearName: balance.yearName,
    endsOn: period.to,
    hasEnded: period.to < when.asOf,
    available: balance.lasting,
    pending: balance.pending,
    carried,
    carriedFixed: next.entitlement.carriedDays !== null,
    expiresOn: next.carryExpiresOn,
    lost: Math.max(0, total(balance.lasting, -carried)),
  };
}

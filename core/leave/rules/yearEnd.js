import { balanceOf, findEntitlement, findOverdrawn, isClosed, termsOf, withEntitlement } from './balance.js';

/**
 * What closing `year` does for one person and type, or null where they have nothing of it.
 * Closing fixes the year's entitled days, expiry date and cap, so later edits of the type leave it alone.
 * `entitlement` is the row to store, or null when it is already so or would overdraw the next year.
 */
export function planYearEnd(ledger, type, year, addedInYear) {
  const old = balanceOf(ledger, type, year);
  if (!old.granted && !old.adjusted && !old.carried) return null;

  const current = findEntitlement(ledger, type.id, year);
  // With no join date and no trace in the year, someone added after it is taken for a new hire.
  if (!ledger.joinDate && addedInYear > year && !current && !old.taken && !old.pending) return null;

  const cap = type.carryCapDays ?? 0;
  const closed = withEntitlement(ledger, type.id, year, {
    entitledDays: old.granted,
    closedCapDays: cap,
    closedExpiresOn: isClosed(current) ? current.closedExpiresOn : termsOf(type, year).carryExpiresOn,
  });
  const lowersCap = isClosed(current) && cap < current.closedCapDays;
  const overdrawn = lowersCap
    ? findOverdrawn({ before: ledger, after: closed, type, fromYear: year })
    : undefined;
  const next = balanceOf(overdrawn ? ledger : closed, type, year + 1);
  const isDone = current?.closedCapDays === cap;
  return {
    overdrawn,
    entitlement: isDone || overdrawn ? null : findEntitlement(closed, type.id, year),
    figures: {
      leaveTypeId: type.id,
      name: type.name,
      available: old.lasting,
      pending: old.pending,
      carried: next.carried,
      carriedFixed: next.carriedFixed,
      expiresOn: next.expiresOn,
      isDone,
    },
  };
}

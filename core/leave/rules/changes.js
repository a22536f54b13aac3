// What an admin can change in one person's balance. A change has a `leaveTypeId`, perhaps a `year`, and one of:
//   entitledDays, continuing, carriedDays, carriedFixed   as PUT /leave/entitlements takes them, and a grant's `prorate`
//   adjustment                                            `{days, reason, date, byName}`
//   daysLeft or daysTaken, with `on`                      where the person stood when the company began to keep leave here
import { accountOf, costBefore } from './account.js';
import { balanceOf } from './balance.js';
import { total, totalDays } from './days.js';
import { continuingDaysOf, prorate } from './earning.js';
import { entitlementOf, withEntitlement } from './ledger.js';

function grantFields(ledger, period, { entitledDays, continuing, ...options }) {
  if (entitledDays === undefined) return {};
  if (!continuing) {
    const days = options.prorate ? prorate(entitledDays, period) : entitledDays;
    return { entitledDays: days, ...(continuing === false && { rate: null }) };
  }
  const isNew = continuingDaysOf(ledger, period) !== entitledDays;
  return { entitledDays: null, ...(isNew && { rate: { days: entitledDays } }) };
}

function carryFields(ledger, period, change) {
  if (change.carriedDays === undefined && change.carriedFixed === undefined) return {};
  const { carried, entitlement } = accountOf(ledger, period);
  const { carriedDays = carried } = change;
  // Sending back the figure that stands is not typing one.
  const isFixed = change.carriedFixed ?? (entitlement.carriedDays !== null || carriedDays !== carried);
  return { carriedDays: isFixed ? carriedDays : null };
}

/** Days left are stored as the days taken that they imply, so that a later last day or change of week still counts. */
function startFields(ledger, period, { daysLeft, daysTaken, on }) {
  if (daysLeft === undefined && daysTaken === undefined) return {};
  if (daysLeft === null || daysTaken === null) return { takenBefore: null };
  const untouched = withEntitlement(ledger, period, { takenBefore: null });
  const account = accountOf(untouched, period);
  if (daysLeft === undefined) {
    const besides = totalDays(
      account.spendings.filter(({ date }) => date >= period.type.madeOn && date < on),
    );
    // When they were taken is not known, so they are counted first, and spend carried days before those expire.
    return { takenBefore: { on, date: period.from, days: daysTaken, daysLeft: null, besides } };
  }

  const stored = entitlementOf(ledger, period).takenBefore;
  if (stored?.on === on && stored.daysLeft === daysLeft) return {};
  const { usable } = balanceOf(untouched, period.type, { asOf: on });
  return {
    takenBefore: { on, date: on, days: total(usable, -daysLeft), daysLeft, besides: costBefore(account, on) },
  };
}

/** The ledger after a change. */
export const withChange = (ledger, period, change) =>
  withEntitlement(ledger, period, {
    ...grantFields(ledger, period, change),
    ...carryFields(ledger, period, change),
    ...startFields(ledger, period, change),
    ...(change.adjustment && {
      adjustments: [...entitlementOf(ledger, period).adjustments, change.adjustment],
    }),
  });

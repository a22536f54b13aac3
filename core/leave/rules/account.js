// An account is one period settled: its dated grants, with each spending paid out of them.
import { byText } from '../../common/lists.js';
import { isDate, yearOf } from '../../common/dates.js';
import { hasYear, total, totalDays } from './days.js';
import { grantOf } from './earning.js';
import { entitlementOf } from './ledger.js';
import { isOffered, periodOf } from './policy.js';
import { daysForEvent, eventsOf, spendingsOf } from './spendings.js';

export const NOTHING_BROUGHT = { days: 0, credits: [] };

export const byDate = (one, other) => Number(one.date > other.date) - Number(one.date < other.date);

/** A year that was closed by hand, as earlier versions did, keeps the cap and expiry date that it was closed with. */
const isClosed = ({ closedCapDays }) => closedCapDays !== null;

/** The most that a period carries into the next. */
export function carryCapOf(ledger, period) {
  const { type, policy, to, joinDate, endDate } = period;
  const entitlement = entitlementOf(ledger, period);
  if (!hasYear(policy) || (endDate && endDate <= to)) return 0;
  if (isClosed(entitlement)) return entitlement.closedCapDays;
  if (!policy.carryCapDays || to < type.madeOn || joinDate > to || !isOffered(ledger, policy, to)) return 0;
  return policy.carryCapDays;
}

/** With no join date and no trace in a year, someone who was added after it is taken for a new hire. */
export const wasNotYetHired = (ledger, { period, entitlement, spendings }) =>
  !period.joinDate && ledger.addedOn > period.to && !entitlement.leaveTypeId && spendings.length === 0;

function carryExpiryOf({ from, to, policy }, entitlement) {
  const monthDay = isClosed(entitlement) ? entitlement.closedExpiresOn : policy.carryExpiresOn;
  if (!monthDay) return null;
  const year = yearOf(from) + (monthDay < from.slice(5) ? 1 : 0);
  const date = monthDay === '02-29' && !isDate(`${year}-02-29`) ? `${year}-02-28` : `${year}-${monthDay}`;
  return date <= to ? date : null;
}

/** The days in lieu of a period's spell that are still valid when it starts, or are worked by its end. */
export const creditsOf = ({ credits }, { type, from, to, joinDate, endDate }) =>
  credits.filter(
    ({ leaveTypeId, workedOn, expiresOn }) =>
      leaveTypeId === type.id &&
      expiresOn >= from &&
      workedOn <= to &&
      !(workedOn < joinDate || workedOn > endDate || from > endDate),
  );

/** What the year before leaves to a period: `days` up to its cap, and days in lieu that have not expired. */
export function broughtInto(ledger, period) {
  const { type, year, spell, from } = period;
  const opening = ledger.openings[type.id];
  if (opening?.year === year && opening.spell === spell) return opening;
  const before = periodOf(ledger, type, year - 1, spell);
  const hasCredits = creditsOf(ledger, period).some(({ workedOn }) => workedOn < from);
  // eslint-disable-next-line no-use-before-define -- Each year's account rests on the one before.
  return hasCredits || carryCapOf(ledger, before) > 0 ? accountOf(ledger, before).leaves : NOTHING_BROUGHT;
}

/** Pays from the days that expire first, and answers what is left to pay. */
function payFrom(expiring, { date, days }) {
  let owed = days;
  for (const grant of expiring) {
    if (date < grant.date || date > grant.expiresOn) continue;
    const paid = Math.min(grant.left, owed);
    grant.left = total(grant.left, -paid);
    owed = total(owed, -paid);
  }
  return owed;
}

/** Days that the year's end would take expire before days in lieu that outlive it, so they pay in their place. */
function spareOutliving(outliving, surplus) {
  let spared = 0;
  for (const grant of [...outliving].reverse()) {
    const days = Math.min(total(grant.days, -grant.left), total(surplus, -spared));
    grant.left = total(grant.left, days);
    spared = total(spared, days);
  }
  return spared;
}

/** What the leave before a date cost that date's balance: nothing, where its days would have expired by then. */
export function costBefore({ spendings, expiring }, on) {
  const lapsed = expiring
    .filter(({ expiresOn }) => expiresOn < on)
    .map((grant) => ({ ...grant, left: grant.days }));
  const earlier = spendings.filter(({ date }) => date < on);
  return total(...earlier.map((spending) => payFrom(lapsed, spending)));
}

/**
 * The days of a starting balance that no request accounts for. Earlier leave, beyond the days that were counted
 * `besides` the figure when it was given, is part of the figure. Days left stand however much of it is recorded.
 */
function undatedDaysOf({ on, days, daysLeft, besides = 0 }, { spendings, expiring }) {
  const rest = (recorded) => total(days, -Math.max(0, total(recorded, -besides)));
  return daysLeft === null
    ? Math.max(0, rest(totalDays(spendings.filter(({ date }) => date < on))))
    : rest(costBefore({ spendings, expiring }, on));
}

function settleYear(ledger, period) {
  const entitlement = entitlementOf(ledger, period);
  const grant = grantOf(ledger, period);
  const brought = broughtInto(ledger, period);
  const carried = entitlement.carriedDays ?? brought.days;
  const carryExpiresOn = carried > 0 ? carryExpiryOf(period, entitlement) : null;
  const credits = [
    ...brought.credits,
    ...creditsOf(ledger, period).filter(({ workedOn }) => workedOn >= period.from),
  ].map(({ id, workedOn, expiresOn, days }) => ({ id, date: workedOn, expiresOn, days, left: days }));
  const expiring = [
    ...(carryExpiresOn
      ? [{ date: period.from, expiresOn: carryExpiresOn, days: carried, left: carried }]
      : []),
    ...credits,
  ].sort(byText('expiresOn'));

  // More days left at the start than the policy gives are an addition, and fewer are leave taken.
  const { takenBefore } = entitlement;
  const spendings = spendingsOf(ledger, period).sort(byDate);
  const undated = takenBefore ? undatedDaysOf(takenBefore, { spendings, expiring }) : 0;
  const adjusted = total(totalDays(entitlement.adjustments), Math.max(0, -undated));
  if (undated > 0) {
    spendings.push({ date: takenBefore.date, days: undated, request: null });
    spendings.sort(byDate);
  }

  const besidesGrant = total(adjusted, carryExpiresOn ? 0 : carried);
  let [drawn, usable, tooEarly] = [0, -Infinity, 0];
  for (const spending of spendings) {
    const owed = payFrom(expiring, spending);
    drawn = total(drawn, owed);
    // Only a `fixed` rate can fall, so otherwise what was usable at an earlier date need not be asked again.
    if (owed === 0 || !spending.request || (drawn <= usable && period.policy.earning !== 'fixed')) continue;
    usable = total(grant.usableBy(spending.date), besidesGrant);
    tooEarly = Math.max(tooEarly, total(drawn, -usable));
  }

  const cap = wasNotYetHired(ledger, { period, entitlement, spendings }) ? 0 : carryCapOf(ledger, period);
  const outliving = expiring.filter(({ expiresOn }) => expiresOn > period.to);
  const unspent = total(grant.grantedOn(period.to), besidesGrant, -drawn);
  const left = total(unspent, -spareOutliving(outliving, Math.max(0, total(unspent, -cap))));
  return {
    period,
    entitlement,
    grant,
    adjusted,
    undated,
    carried,
    carryExpiresOn,
    credits,
    expiring,
    events: [],
    spendings,
    shortfall: Math.max(0, tooEarly, -left),
    leaves: {
      days: Math.max(0, Math.min(cap, left)),
      credits: outliving
        .filter((credit) => credit.left > 0)
        .map(({ id, date, expiresOn, left: days }) => ({ id, workedOn: date, expiresOn, days })),
    },
  };
}

const withoutYear = (ledger, period, source, grantedOn) => ({
  period,
  entitlement: { ...entitlementOf(ledger, period), carriedDays: null, adjustments: [], takenBefore: null },
  grant: { source, grantedOn, earnedBy: grantedOn, usableBy: grantedOn, risesOn: () => [] },
  adjusted: 0,
  undated: 0,
  carried: 0,
  carryExpiresOn: null,
  credits: [],
  expiring: [],
  events: [],
  spendings: [],
  shortfall: 0,
  leaves: NOTHING_BROUGHT,
});

function settleEvents(ledger, period) {
  const events = eventsOf(ledger, period);
  const grantedOn = (date) => (events.length > 0 ? totalDays(events) : daysForEvent(ledger, period, date));
  return Object.assign(withoutYear(ledger, period, 'default', grantedOn), {
    events,
    spendings: events.flatMap(({ spendings }) => spendings).sort(byDate),
    shortfall: total(...events.map(({ days, spendings }) => Math.max(0, totalDays(spendings) - days))),
  });
}

function settle(ledger, period) {
  const { unlimited, earning } = period.policy;
  if (!unlimited) return earning === 'per_event' ? settleEvents(ledger, period) : settleYear(ledger, period);
  return Object.assign(
    withoutYear(ledger, period, 'unlimited', () => 0),
    { spendings: spendingsOf(ledger, period).sort(byDate) },
  );
}

// A ledger never changes, so each year of a chain is settled once for it.
const settled = new WeakMap();

/**
 * A period's account. Among its keys:
 *
 *   expiring   carried days with an expiry date and days in lieu, soonest first, each with what is `left` unspent
 *   shortfall  by how many days it is overdrawn: at the year's end, or on a date by which too little was earned
 *   leaves     what it leaves to the next year
 */
export function accountOf(ledger, period) {
  if (!settled.has(ledger)) settled.set(ledger, new Map());
  const accounts = settled.get(ledger);
  const key = `${period.year} ${period.spell} ${period.type.id}`;
  if (!accounts.has(key)) accounts.set(key, settle(ledger, period));
  return accounts.get(key);
}

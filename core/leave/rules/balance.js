// A ledger is one person's `{joinDate, endDate, earlierSpells, entitlements, requests}`, with only the requests that hold days.
import { isDate, yearOf } from '../../common/dates.js';
import { firstDayOf, lastDayOf, prorate, total } from './days.js';
import { dayShare } from './slots.js';

export const findEntitlement = ({ entitlements }, leaveTypeId, year) =>
  entitlements.find((row) => row.year === year && row.leaveTypeId === leaveTypeId);

export const isClosed = (entitlement) => (entitlement?.closedCapDays ?? null) !== null;

/** The spell of employment that a year's balance is about: the last to have begun by its end. */
function spellOf(ledger, year) {
  const spells = [...ledger.earlierSpells, ledger];
  const index = Math.max(
    0,
    spells.findLastIndex(({ joinDate }) => (joinDate ?? '') <= lastDayOf(year)),
  );
  const { joinDate, endDate } = spells[index];
  return {
    joinDate,
    isRehire: index > 0 && yearOf(joinDate) === year,
    isInGap: index < spells.length - 1 && yearOf(endDate) < year,
  };
}

/** Days that the admin typed are kept, whatever the year before has left. */
function takesCarry(ledger, leaveTypeId, year) {
  const typed = findEntitlement(ledger, leaveTypeId, year)?.carriedDays ?? null;
  const carries = typed === null && findEntitlement(ledger, leaveTypeId, year - 1)?.closedCapDays > 0;
  return carries && !spellOf(ledger, year).isRehire;
}

/** A type's `defaultDays` and `carryExpiresOn` as they stood in a year: an edit leaves past years alone. */
export const termsOf = (type, year) => type.earlierTerms.find(({ until }) => year <= until) ?? type;

function expiryDate(type, entitlement, year) {
  const monthDay = isClosed(entitlement) ? entitlement.closedExpiresOn : termsOf(type, year).carryExpiresOn;
  if (!monthDay) return null;
  return monthDay === '02-29' && !isDate(`${year}-02-29`) ? `${year}-02-28` : `${year}-${monthDay}`;
}

function daysHeld(ledger, leaveTypeId, year, expiresOn) {
  const { joinDate, isRehire } = spellOf(ledger, year);
  const [from, to] = [isRehire ? joinDate : firstDayOf(year), lastDayOf(year)];
  const held = { taken: 0, pending: 0, untilExpiry: 0 };
  for (const request of ledger.requests) {
    if (request.leaveTypeId !== leaveTypeId) continue;
    for (const { date, part } of request.dates) {
      if (date < from || date > to) continue;
      held[request.status === 'pending' ? 'pending' : 'taken'] += dayShare(part);
      if (expiresOn && date <= expiresOn) held.untilExpiry += dayShare(part);
    }
  }
  return held;
}

function grantOf(ledger, type, entitlement, year) {
  if (type.unlimited) return { grantSource: 'unlimited', granted: 0 };
  if ((entitlement?.entitledDays ?? null) !== null)
    return { grantSource: 'own', granted: entitlement.entitledDays };
  const { defaultDays } = termsOf(type, year);
  if (defaultDays === null) return { grantSource: 'none', granted: 0 };
  const { joinDate, isInGap } = spellOf(ledger, year);
  return { grantSource: 'default', granted: isInGap ? 0 : prorate(defaultDays, joinDate, year) };
}

/**
 * One type's balance for a year, as it stands on the date `asOf`. Every figure in the product comes from here.
 *
 * `available` is `entitled + carried - expired - taken - pending`. `lasting` is what will be left once
 * unspent carried days have expired: it may not fall below 0, and it is what the year end carries.
 */
export function balanceOf(ledger, type, year, asOf = lastDayOf(year)) {
  const entitlement = type.unlimited ? undefined : findEntitlement(ledger, type.id, year);
  const { grantSource, granted } = grantOf(ledger, type, entitlement, year);
  const adjusted = total(...(entitlement?.adjustments ?? []).map(({ days }) => days));

  let carried = entitlement?.carriedDays ?? 0;
  if (!type.unlimited && takesCarry(ledger, type.id, year)) {
    const cap = findEntitlement(ledger, type.id, year - 1).closedCapDays;
    carried = Math.max(0, Math.min(cap, balanceOf(ledger, type, year - 1).lasting));
  }

  const expiresOn = carried > 0 ? expiryDate(type, entitlement, year) : null;
  const { taken, pending, untilExpiry } = daysHeld(ledger, type.id, year, expiresOn);
  const lapsing = expiresOn ? Math.max(0, total(carried, -untilExpiry)) : 0;
  const expired = expiresOn && asOf > expiresOn ? lapsing : 0;
  const left = (...changes) =>
    type.unlimited ? null : total(granted, adjusted, carried, -taken, ...changes);

  return {
    leaveTypeId: type.id,
    name: type.name,
    year,
    unlimited: type.unlimited,
    grantSource,
    granted,
    adjusted,
    entitled: total(granted, adjusted),
    carried,
    carriedFixed: (entitlement?.carriedDays ?? null) !== null,
    expired,
    expiring: total(lapsing, -expired),
    expiresOn,
    taken,
    pending,
    available: left(-expired, -pending),
    beforePending: left(-expired),
    lasting: left(-lapsing, -pending),
  };
}

export const hasFigures = ({ entitled, carried, taken, pending }) =>
  Boolean(entitled || carried || taken || pending);

/** Every active type's balance, and a retired type's for the years in which it was used. */
export const balancesOf = (ledger, types, year, asOf) =>
  types
    .map((type) => balanceOf(ledger, type, year, asOf))
    .filter((balance, index) => types[index].active || balance.taken > 0 || balance.pending > 0);

function yearsInUse({ entitlements, requests }, leaveTypeId) {
  const years = new Set();
  for (const row of entitlements) if (row.leaveTypeId === leaveTypeId) years.add(row.year);
  for (const request of requests) {
    if (request.leaveTypeId !== leaveTypeId) continue;
    for (let year = yearOf(request.startDate); year <= yearOf(request.endDate); year += 1) years.add(year);
  }
  return [...years].sort((one, other) => one - other);
}

/**
 * The balance of the first year, from `fromYear` on, that a change to the ledger or the type overdraws.
 * A year that was already overdrawn, as a returning leaver's can be, only may not get worse.
 */
export function findOverdrawn({ before, after = before, type, typeAfter = type, fromYear }) {
  if (typeAfter.unlimited) return undefined;
  return yearsInUse(after, type.id)
    .filter((year) => year >= fromYear)
    .map((year) => balanceOf(after, typeAfter, year))
    .find(({ year, lasting }) => lasting < 0 && lasting < (balanceOf(before, type, year).lasting ?? 0));
}

export const withoutRequest = (ledger, id) => ({
  ...ledger,
  requests: ledger.requests.filter((request) => request.id !== id),
});

/** The ledger with this request added, or put in place of its earlier self. */
export const withRequest = (ledger, request) => ({
  ...ledger,
  requests: [...withoutRequest(ledger, request.id).requests, request],
});

const BLANK_ENTITLEMENT = {
  id: null,
  entitledDays: null,
  carriedDays: null,
  adjustments: [],
  closedCapDays: null,
  closedExpiresOn: null,
};

/** The ledger with these fields of one type's year changed. */
export function withEntitlement(ledger, leaveTypeId, year, changes) {
  const current = findEntitlement(ledger, leaveTypeId, year);
  const others = ledger.entitlements.filter((row) => row !== current);
  const changed = { ...BLANK_ENTITLEMENT, ...current, leaveTypeId, year, ...changes };
  return { ...ledger, entitlements: [...others, changed] };
}

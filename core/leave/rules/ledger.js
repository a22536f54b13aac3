// A ledger is all that one person's balances are worked out from. It is never changed in place.
//   employeeId, addedOn   who and, if they have no join date, when their record was made
//   leavesOn              their last day, if they have one and have not left yet
//   types                 the company's leave types
//   calendar              at least its spells, terms, company and schedules: see company/rules/calendar.js
//   entitlements          what admins have set for a type and year
//   requests, credits     the leave that holds days, and the days in lieu that were approved
//   openings              by type id, `{year, spell, days, credits}`: what is brought into the first year that the
//                         ledger covers. Without one, the ledger holds the type's whole history

/** A planner is a ledger as the API sends it, with a whole calendar. */
export const ledgerOf = ({ ledger, types, calendar }) => ({ ...ledger, types, calendar });

export const typeIn = ({ types }, id) => types.find((type) => type.id === id);

const findRow = ({ entitlements }, { type, year }) =>
  entitlements.find((row) => row.year === year && row.leaveTypeId === type.id);

const BLANK_ENTITLEMENT = {
  id: null,
  entitledDays: null,
  carriedDays: null,
  adjustments: [],
  rate: null,
  takenBefore: null,
  closedCapDays: null,
  closedExpiresOn: null,
};

/** What was set for a period. A rehire starts afresh, even within the year in which they left. */
export function entitlementOf(ledger, period) {
  const row = findRow(ledger, period);
  return row?.spell === period.spell ? row : BLANK_ENTITLEMENT;
}

export function withEntitlement(ledger, period, changes) {
  const { type, year, spell } = period;
  const replaced = findRow(ledger, period);
  const key = { id: replaced?.id ?? null, leaveTypeId: type.id, year, spell };
  const others = ledger.entitlements.filter((row) => row !== replaced);
  return { ...ledger, entitlements: [...others, { ...entitlementOf(ledger, period), ...key, ...changes }] };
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

export const withType = (ledger, type) => ({
  ...ledger,
  types: ledger.types.map((other) => (other.id === type.id ? type : other)),
});

/** The ledger with another `joinDate` or `endDate` for the present spell. */
export function withSpell(ledger, changes) {
  const { spells } = ledger.calendar;
  const changed = [...spells.slice(0, -1), { ...spells.at(-1), ...changes }];
  return { ...ledger, calendar: { ...ledger.calendar, spells: changed } };
}

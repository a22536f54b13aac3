// A leave type holds its present policy. Its `earlierTerms` are the policies that it had before, oldest first, each
// with the date on which it was `replacedOn`. A year follows the policy that held on its last day.
import { yearOf } from '../../common/dates.js';
import { ANNIVERSARY, NEW_YEAR, yearAround } from '../../common/years.js';
import { termOn } from '../../company/rules/terms.js';

export const EARNINGS = ['upfront', 'monthly', 'fixed', 'per_event'];

/** The fields that decide a balance, and so are kept for past years. */
const BLANK_POLICY = {
  unlimited: false,
  defaultDays: null,
  carryCapDays: null,
  carryExpiresOn: null,
  yearStartsOn: NEW_YEAR,
  earning: 'upfront',
  serviceSteps: [],
  scaleByWorkdays: true,
  rounding: 'half',
  alsoCountsAgainstId: null,
  offeredTo: null,
};

const POLICY_FIELDS = Object.keys(BLANK_POLICY);

export const scalesByDefault = (earning) => earning === 'upfront' || earning === 'monthly';

export const needsEventDate = ({ earning, unlimited }) => earning === 'per_event' && !unlimited;

export const inServiceOrder = (steps) => [...steps].sort((one, other) => one.afterMonths - other.afterMonths);

/** A new type, with a default for each field that is not given. */
export const newType = (fields, today) => ({
  allowHalfDay: false,
  requiresAttachment: false,
  active: true,
  waitMonths: 0,
  countsCalendarDays: false,
  displacesLeave: false,
  creditLastsMonths: null,
  ...BLANK_POLICY,
  scaleByWorkdays: scalesByDefault(fields.earning ?? BLANK_POLICY.earning),
  madeOn: today,
  earlierTerms: [],
  ...fields,
});

const policyIn = (fields) =>
  Object.fromEntries(POLICY_FIELDS.filter((field) => field in fields).map((field) => [field, fields[field]]));

/** The policy in force on a date. That is the type's own, unless an upgrade has put off a part of it. */
export const policyOn = (type, date) => type.earlierTerms.find(({ replacedOn }) => date < replacedOn) ?? type;

/** Those of `fields` that would change a balance. */
export const changedPolicyFields = (type, fields, today) =>
  Object.keys(policyIn(fields)).filter((field) =>
    [type, policyOn(type, today)].some(
      (held) => JSON.stringify(held[field]) !== JSON.stringify(fields[field]),
    ),
  );

/** The type after an edit. Years that have ended keep the policy that they had. */
export function editType(type, fields, today) {
  if (changedPolicyFields(type, fields, today).length === 0) return { ...type, ...fields };
  const past = type.earlierTerms.filter(({ replacedOn }) => replacedOn <= today);
  const hasHeld = (past.at(-1)?.replacedOn ?? type.madeOn) < today;
  const earlierTerms = [
    ...past,
    ...(hasHeld ? [{ ...policyIn(policyOn(type, today)), replacedOn: today }] : []),
    ...type.earlierTerms.slice(past.length).map((terms) => ({ ...terms, ...policyIn(fields) })),
  ];
  return { ...type, ...fields, earlierTerms };
}

// Every balance asks for the same few years many times over.
const spans = new Map();

function spanOf(year, { yearStartsOn }, joinDate) {
  const key = `${year} ${yearStartsOn === ANNIVERSARY ? joinDate?.slice(5) : yearStartsOn}`;
  if (!spans.has(key)) spans.set(key, yearAround(`${year}-12-31`, yearStartsOn, joinDate));
  return spans.get(key);
}

/** Years before the type was made follow its first year, so that mending a new type mends it throughout. */
const policyOf = (type, year, joinDate) =>
  type.earlierTerms.find(
    (terms) =>
      yearOf(terms.replacedOn) > year &&
      spanOf(year, terms, joinDate).to < terms.replacedOn &&
      yearAround(type.madeOn, terms.yearStartsOn, joinDate).to < terms.replacedOn,
  ) ?? type;

/**
 * A period is one leave year of one type within one spell of employment, which `spell` numbers. It starts where the
 * year before ended, so the year in which `yearStartsOn` changes is longer or shorter than the others.
 */
export function periodOf({ calendar }, type, year, spell) {
  const { joinDate, endDate } = calendar.spells[spell];
  const policy = policyOf(type, year, joinDate);
  const before = policyOf(type, year - 1, joinDate);
  const span = spanOf(year, policy, joinDate);
  const { from } = before.yearStartsOn === policy.yearStartsOn ? span : spanOf(year, before, joinDate);
  return { type, policy, year, from, to: span.to, spell, joinDate, endDate };
}

const lastSpellBegun = ({ spells }, date) =>
  Math.max(
    0,
    spells.findLastIndex(({ joinDate }) => (joinDate ?? date) <= date),
  );

/** The period that leave on a date draws on. */
export function periodOn(ledger, type, date) {
  const spell = lastSpellBegun(ledger.calendar, date);
  const period = periodOf(ledger, type, yearOf(date), spell);
  return period.from <= date ? period : periodOf(ledger, type, period.year - 1, spell);
}

/**
 * The period of a `year`, or else the one that lies `yearOffset` years from the date `asOf`.
 * Of two spells in a year that does not hold `asOf`, it is the later one's.
 */
export function findPeriod(ledger, type, { asOf, year, yearOffset = 0 }) {
  const present = periodOn(ledger, type, asOf);
  const wanted = year ?? present.year + yearOffset;
  if (wanted === present.year) return present;
  const periods = ledger.calendar.spells.map((_, spell) => periodOf(ledger, type, wanted, spell));
  return periods.findLast(({ joinDate, to }) => (joinDate ?? to) <= to) ?? periods[0];
}

/** Whether a type or a policy is for this person on a date. One that names nobody is for everyone. */
export function isOffered({ employeeId, calendar }, { offeredTo }, date) {
  if (!offeredTo) return true;
  const { regionIds = [], departmentIds = [], employeeIds = [] } = offeredTo;
  return (
    employeeIds.includes(employeeId) ||
    regionIds.includes(termOn(calendar.terms, 'regionId', date)) ||
    departmentIds.includes(termOn(calendar.terms, 'departmentId', date))
  );
}

import { describeDate } from '../common/dates.js';
import { can, isWorking } from '../common/permissions.js';
import { ALWAYS, changeEachTerm, changeTerms, termsOn } from '../company/rules/terms.js';

/** Only the last four characters of a national ID are ever stored. */
const maskNationalId = (nationalId) =>
  nationalId ? `••••${[...nationalId.replace(/[\s-]/g, '')].slice(-4).join('')}` : null;

/** Turns fields as they are sent into fields as they are stored. */
export function toStoredFields({ nationalId, email, siteIds, permissions, ...rest }) {
  return {
    ...rest,
    ...(email !== undefined && { email: email && email.toLowerCase() }),
    ...(permissions !== undefined && { permissions: [...new Set(permissions)].sort() }),
    ...(siteIds !== undefined && { siteIds: [...new Set(siteIds)] }),
    ...(nationalId !== undefined && { nationalIdMasked: maskNationalId(nationalId) }),
  };
}

export { isWorking };

/** The terms of someone who is in no region or department, and works the company's week. */
export const NO_TERMS = {
  regionId: null,
  departmentId: null,
  scheduleId: null,
  workdays: null,
  workStart: null,
};

/** A person follows a schedule or a week of their own, so setting either ends the other. */
function weekAfter(held, { scheduleId, workdays, workStart }) {
  if (scheduleId) return { scheduleId, workdays: null, workStart: null };
  const keptUnlessGiven = (field, value) => (value === undefined ? (held[field] ?? null) : value);
  return {
    scheduleId: workdays || workStart ? null : keptUnlessGiven('scheduleId', scheduleId),
    workdays: keptUnlessGiven('workdays', workdays),
    workStart: keptUnlessGiven('workStart', workStart),
  };
}

/**
 * Turns the fields of `NO_TERMS` among `fields` into the person's new `terms`, which are left out if nothing changes.
 * `effectiveFrom` is a date or `ALWAYS`.
 */
export function withDatedTerms(before, fields, effectiveFrom, today) {
  const { regionId, departmentId, scheduleId, workdays, workStart, ...undated } = fields;
  const week = { scheduleId, workdays, workStart };
  let terms = changeEachTerm(before.terms, { regionId, departmentId }, effectiveFrom);
  if (Object.values(week).some((value) => value !== undefined)) {
    const held = termsOn(terms, effectiveFrom === ALWAYS ? today : effectiveFrom);
    terms = changeTerms(terms, weekAfter(held, week), effectiveFrom);
  }
  return JSON.stringify(terms) === JSON.stringify(before.terms) ? undated : { ...undated, terms };
}

/** Every spell of employment, as `{joinDate, endDate}`. The last is the present one. */
export const spellsOf = ({ earlierSpells, joinDate, endDate }) => [...earlierSpells, { joinDate, endDate }];

/** What a person types to sign in. */
export const signInNameOf = ({ email, employeeNumber }) => email ?? employeeNumber;

/** How a report's CSV file starts each row about a person. */
export const PERSON_HEADER = ['Employee number', 'Name', 'Email'];

export const personCells = ({ employeeNumber, fullName, email }) => [employeeNumber, fullName, email];

/** Employee numbers that differ only in case are one number. */
export const numberKey = (employeeNumber) => employeeNumber.normalize('NFKC').toLowerCase();

/** The last day of someone who leaves without one being named. */
export const defaultEndDate = ({ endDate, joinDate }, today) =>
  endDate ?? (joinDate > today ? joinDate : today);

const LEAVER_ACCESS = { active: false, documentsOnly: true };

/** The employee with the access that they have on a date: from the day after their end date, documents only. */
export const withAccessOn = (employee, date) =>
  isWorking(employee) && employee.endDate && employee.endDate < date
    ? { ...employee, ...LEAVER_ACCESS }
    : employee;

/**
 * Adds what a change of access implies: a leaver has an end date, someone who returns has none, and someone who is
 * given one that has passed is a leaver.
 */
export function withImpliedChanges(before, fields, today) {
  const changes = {
    ...(fields.active !== undefined && { documentsOnly: false }),
    // Otherwise ending a leaver's access to documents would give back all the rest.
    ...(fields.documentsOnly && { active: false }),
    ...fields,
  };
  const after = { ...before, ...changes };
  if (isWorking(after) && fields.endDate && fields.endDate < today) return { ...changes, ...LEAVER_ACCESS };
  if (isWorking(before) === isWorking(after)) return changes;
  return isWorking(after)
    ? { endDate: null, ...changes }
    : { ...changes, endDate: defaultEndDate(after, today) };
}

/** A company always has one of these, so that no date can leave it without an admin. */
export const staysAdmin = (employee) => can(employee, 'admin') && !employee.endDate;

export const LAST_ADMIN = 'This is the last active admin with no end date. Make someone else an admin first.';

export const OWN_PARTICULARS =
  "Changes to your own particulars go through approval like anyone's. Use the Me tab, or ask another admin.";

const PARTICULARS = ['fullName', 'email', 'phone', 'address', 'dateOfBirth', 'nationalIdMasked'];

export const changesParticulars = (before, after) =>
  PARTICULARS.some((field) => before[field] !== after[field]);

const PRIVATE_FIELDS = ['phone', 'address', 'dateOfBirth', 'nationalId'];

/** No rule compares these fields with another person's. */
export const concernsNobodyElse = (fields) =>
  Object.keys(fields).every((field) => PRIVATE_FIELDS.includes(field));

export const EMAIL_TAKEN = 'Someone else in the company has this email.';

/** Dates that contradict each other or today, as `{field: message}`. A field that changes takes the blame. */
export function findDateProblems(before, after, today) {
  const { dateOfBirth, joinDate, endDate } = after;
  const changes = (field) => after[field] !== before[field];
  const problems = {};
  if (joinDate && dateOfBirth && joinDate <= dateOfBirth) {
    if (changes('joinDate')) problems.joinDate = 'Must be after the date of birth.';
    else problems.dateOfBirth = 'Must be before the join date.';
  }
  if (changes('dateOfBirth') && dateOfBirth > today) problems.dateOfBirth = 'Cannot be in the future.';
  if (joinDate && endDate && endDate < joinDate) {
    if (changes('endDate')) problems.endDate = 'Cannot be before the join date.';
    else problems.joinDate = 'Cannot be after the end date.';
  }
  const lastSpell = after.earlierSpells?.at(-1);
  if (lastSpell && !(joinDate > lastSpell.endDate)) {
    problems.joinDate = `Must be after ${describeDate(lastSpell.endDate)}, when their last spell ended.`;
  }
  if (!endDate && !isWorking(after)) problems.endDate = 'A leaver needs an end date.';
  return problems;
}

/**
 * What forbids turning `before` into `after`, as `{field: message}`. The form and the import each look up the
 * `facts` in their own way: `today`, `callerId`, who has the email (`emailHolder`), who has or had the number
 * (`numberHolder`), the `approver`, whether that `closesLoop`, and the company's `sites`.
 */
export function findEmployeeProblems(before, after, facts) {
  const { today, callerId, emailHolder, numberHolder, approver, closesLoop, sites } = facts;
  const isSomeoneElse = (holder) => holder && holder.id !== after.id;
  const problems = findDateProblems(before, after, today);
  if (after.id === callerId && after.endDate !== before.endDate) {
    problems.endDate = 'Nobody sets or clears their own end date. Ask another admin.';
  }
  if (!signInNameOf(after)) {
    const field = before.email || !before.employeeNumber ? 'email' : 'employeeNumber';
    problems[field] = 'Give an email or an employee number, to sign in with.';
  }
  if (isSomeoneElse(emailHolder)) problems.email = EMAIL_TAKEN;
  if (isSomeoneElse(numberHolder)) {
    problems.employeeNumber = `This number was given to ${numberHolder.fullName}, and is never reused.`;
  }
  if (after.approverId && after.approverId !== before.approverId) {
    if (!isWorking(approver)) problems.approverId = 'Choose someone who is on the staff.';
    else if (closesLoop) problems.approverId = 'Nobody can be their own approver, directly or round a loop.';
  }
  const isAllowed = (id) =>
    before.siteIds.includes(id) || sites.some((site) => site.id === id && site.active);
  if (!after.siteIds.every(isAllowed)) problems.siteIds = "Choose among the company's sites that are in use.";
  return problems;
}

/** The path that opens activation with everything but the password filled in. */
export const invitePath = ({ companyCode, person, code }) =>
  `/app/activate?companyCode=${encodeURIComponent(companyCode)}&email=${encodeURIComponent(signInNameOf(person))}&code=${code}`;

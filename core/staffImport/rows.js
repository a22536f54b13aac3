// A plan's row is an entry with the employee `before` (null for a new hire) and `after`, and these sets of values:
// `stored` now, `imported` last time, `given` by the file, and those of the file that are `passedOver`.
import { ALWAYS } from '../company/rules/terms.js';
import { blankEmployee } from '../people/records.js';
import { isWorking, numberKey, withDatedTerms } from '../people/rules.js';
import { withTitles } from './fields.js';
import { identify } from './roster.js';
import { contactMeant, contactWanted, mergeValues, valuesOf } from './values.js';

export const refuse = (row, problems) => row.errors.push(...withTitles(problems));

/** Notes in `claims` that the row is this person, email and number, unless an earlier one is. */
function claim(claims, row, isCertain) {
  const { id, email, employeeNumber } = row.after;
  const keys = { byId: id, byEmail: email, byNumber: employeeNumber && numberKey(employeeNumber) };
  for (const [kind, key] of Object.entries(keys).filter(([, given]) => given)) {
    const earlier = claims[kind].get(key);
    if (earlier) {
      row.errors.push(`Line ${earlier.line} has the same person, email or number.`);
      return;
    }
    if (isCertain) claims[kind].set(key, row);
  }
}

function givenValues(row, groups) {
  const { emergencyName, emergencyRelationship, emergencyPhone, departmentId, regionId, scheduleId, ...own } =
    row.fields;
  const { ids, problems } = groups.resolve(row.fields, row.stored);
  refuse(row, problems);
  const contact = { name: emergencyName, relationship: emergencyRelationship, phone: emergencyPhone };
  return {
    ...own,
    ...ids,
    ...(row.hasHalfName && row.before && { fullName: undefined }),
    emergencyContact: contactWanted(contact, row.stored.emergencyContact),
  };
}

/** What is missing or contradictory in a row whose cells could all be read. */
function findGaps({ after, status, fields }, { email, emergencyContact: contact }, today) {
  const problems = {};
  if (!after.fullName)
    problems.fullName = 'A new employee needs one. If this row is not a person, remove it.';
  // The form takes an address on an office network, but in a sheet it is one that was cut short.
  if (email && !/@.+\./.test(email)) problems.email = 'Enter an email address such as name@company.com.';
  if (contact && !(contact.name && contact.phone))
    problems[contact.name ? 'emergencyPhone' : 'emergencyName'] =
      'A contact needs a name and a phone number.';
  if (status === 'left' && !after.endDate && !fields.endDate)
    problems.endDate =
      'This row says that they have left. Give their last day, or end their employment on their own page.';
  if (status === 'current' && fields.endDate < today)
    problems.endDate =
      'This has passed, but the status says that they are on the staff. Correct one of the two.';
  return problems;
}

/** A row that is left out is not checked either, so that old records cannot hold up the file. */
const leftOut = (row, note) => ({ ...row, note, errors: [], manager: undefined, entitlements: [] });

export function planRow(ctx, entry, { roster, claims, groups, effectiveFrom, termsDate, overwrite }) {
  const { person, problems } = identify(roster, entry);
  const base = person ?? blankEmployee(ctx);
  const imported = roster.imported.get(base.id);
  const contact = contactMeant(roster.contacts.get(base.id), entry.fields.emergencyName, imported);
  const row = {
    ...entry,
    errors: [...entry.errors],
    leave: { taken: [], kept: [] },
    before: person ?? null,
    base,
    after: base,
    contact,
    stored: valuesOf(base, contact, termsDate),
    imported,
    passedOver: {},
  };
  const isSettled = entry.needs.length === 0;
  if (person && !isWorking(person) && isSettled) return leftOut(row, 'Has left, so nothing is changed.');
  const hasNoEnd = !entry.fields.endDate && !entry.faultyFields.includes('endDate');
  if (!person && !problems && entry.status === 'left' && hasNoEnd && isSettled) {
    const { fullName = null, email = null, employeeNumber = null } = entry.fields;
    const after = { ...base, fullName, email, employeeNumber, active: false };
    return leftOut({ ...row, after }, 'Has left, with no end date, so is not added.');
  }

  refuse(row, problems);
  row.given = givenValues(row, groups);
  const { taken, passedOver } = mergeValues(row.given, {
    stored: row.stored,
    imported: row.imported,
    overwrite,
  });
  const { emergencyContact, ...fields } = taken;
  const dated = withDatedTerms(base, fields, person ? effectiveFrom : ALWAYS, ctx.today);
  Object.assign(row, { after: { ...base, ...dated }, newContact: emergencyContact, passedOver });
  if (!problems && entry.errors.length === 0) refuse(row, findGaps(row, taken, ctx.today));
  claim(claims, row, !problems);
  return row;
}

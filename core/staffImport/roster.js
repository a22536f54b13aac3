import { everyPage, pagedList } from '../database/paging.js';
import { listGivenNumbers } from '../people/numbers.js';
import { toEmployee } from '../people/records.js';
import { isWorking, numberKey } from '../people/rules.js';
import { readEmergencyContacts } from '../profile/emergencyContacts.js';
import { quote } from './cells.js';
import { nameWords } from './names.js';
import { readImportedValues } from './records.js';

const listEveryone = pagedList(
  (db, p) => db.selectFrom('employees').selectAll().where('companyId', '=', p.companyId),
  { toItem: toEmployee },
);

export const everyone = (ctx) => everyPage(ctx, listEveryone, { companyId: ctx.company.id });

// What a spreadsheet makes of a number that is all digits: 0012 and 12.0 are 12.
const withoutZeros = (key) => /^0*(\d+)([.,]00?)?$/.exec(key)?.[1] ?? key;

/**
 * Everyone the company has had: `byId`, `byEmail`, `byNumber` for every number ever given, and `byImportedEmail` for
 * the email that the last import saw. By id it also has their `imported` values and emergency `contacts`.
 */
export async function readRoster(ctx) {
  const roster = { byId: new Map(), byEmail: new Map(), byNumber: new Map(), paddedForms: new Map() };
  for await (const people of everyone(ctx)) {
    for (const person of people) {
      roster.byId.set(person.id, person);
      if (person.email) roster.byEmail.set(person.email, person);
    }
  }
  for (const { number, employeeId } of await listGivenNumbers(ctx)) {
    roster.byNumber.set(number, roster.byId.get(employeeId));
    const bare = withoutZeros(number);
    if (bare !== number) roster.paddedForms.set(bare, [...(roster.paddedForms.get(bare) ?? []), number]);
  }
  const ids = [...roster.byId.keys()];
  const imported = await readImportedValues(ctx, ids);
  const byImportedEmail = new Map();
  for (const [id, { email }] of imported) if (email) byImportedEmail.set(email, roster.byId.get(id));
  return { ...roster, imported, byImportedEmail, contacts: await readEmergencyContacts(ctx, ids) };
}

/** Whether `readRoster` would still answer the same. Nobody is ever deleted, and no number taken back. */
export async function isRosterCurrent(ctx, { byId, byNumber, contacts }) {
  for await (const people of everyone(ctx)) {
    if (people.some((person) => JSON.stringify(person) !== JSON.stringify(byId.get(person.id)))) return false;
  }
  const contactsNow = await readEmergencyContacts(ctx, [...byId.keys()]);
  if (JSON.stringify([...contactsNow]) !== JSON.stringify([...contacts])) return false;
  return (await listGivenNumbers(ctx)).length === byNumber.size;
}

/** Words that say whose number this one could be, but for its leading zeros; undefined if nobody's. */
export function describeLookalike({ byNumber, paddedForms }, number) {
  const key = numberKey(number);
  const bare = withoutZeros(key);
  const holder = byNumber.get(key);
  if (holder && key !== bare) return undefined;
  const other = [bare, ...(paddedForms.get(bare) ?? [])].find(
    (form) => (byNumber.get(form) ?? holder) !== holder,
  );
  return (
    other &&
    `${quote(number)} differs only in leading zeros from ${quote(other)}, which was given to ${byNumber.get(other).fullName}. Spreadsheets drop such zeros.`
  );
}

/** The key of a row's number, with any zeros put back that the owner of the row's email has. */
function keyOfNumber({ byNumber }, number, emailHolder) {
  const key = numberKey(number);
  const own = numberKey(emailHolder?.employeeNumber ?? number);
  return withoutZeros(own) === key && (byNumber.get(key) ?? emailHolder) === emailHolder ? own : key;
}

/** Case, accents and order aside, as it is now or as last imported. Half a name need only fit. */
function hasNameOf({ imported }, person, { fields, hasHalfName }) {
  const words = new Set(nameWords(fields.fullName ?? ''));
  return [person.fullName, imported.get(person.id)?.fullName].some((name) => {
    const known = new Set(nameWords(name ?? ''));
    return (
      words.size > 0 &&
      [...words].every((word) => known.has(word)) &&
      (hasHalfName || words.size === known.size)
    );
  });
}

/** An older sheet still has the email that someone has since changed. Under another name, it is a new hire's. */
function findEmailHolder(roster, entry) {
  const { email, fullName } = entry.fields;
  const earlier = roster.byImportedEmail.get(email);
  return (
    roster.byEmail.get(email) ??
    (earlier && (!fullName || hasNameOf(roster, earlier, entry)) ? earlier : undefined)
  );
}

/** The `person` that a row is (none for a new hire), or the `problems` that leave it in doubt. */
export function identify(roster, entry) {
  const { fields } = entry;
  const { employeeNumber, email } = fields;
  const emailHolder = findEmailHolder(roster, entry);
  const key = employeeNumber && keyOfNumber(roster, employeeNumber, emailHolder);
  const numberHolder = roster.byNumber.get(key);
  const isConfirmed = emailHolder && emailHolder === numberHolder;
  const lookalike = key && !isConfirmed && describeLookalike(roster, employeeNumber);
  if (lookalike) {
    const remedy =
      'Format the column as text and type the number again. If this is someone else, add them by hand and give their email here.';
    return { problems: { employeeNumber: `${lookalike} ${remedy}` } };
  }
  const person = numberHolder ?? emailHolder;
  if (!person) return {};

  const { fullName } = person;
  const refuse = (message) => ({ problems: { [numberHolder ? 'employeeNumber' : 'email']: message } });
  if (emailHolder && emailHolder !== person) {
    return refuse(`This number belongs to ${fullName}, but the email belongs to ${emailHolder.fullName}.`);
  }
  if (!isWorking(person) && !hasNameOf(roster, person, entry)) {
    return refuse(`This belongs to ${fullName}, who has left. Rehire them, or give a new hire their own.`);
  }
  if (key && (person.employeeNumber ? numberKey(person.employeeNumber) !== key : !emailHolder)) {
    return refuse(
      numberHolder
        ? `This number was once ${fullName}'s, and is never reused.`
        : `This belongs to ${fullName}, whose number is ${quote(person.employeeNumber)}, not ${quote(employeeNumber)}.`,
    );
  }
  // A mistyped number would hand this person's account and pay documents to someone else.
  if (email && !emailHolder && fields.fullName && !hasNameOf(roster, person, entry)) {
    return refuse(
      `This belongs to ${fullName}, but the name and the email are both different. Check the number. If it is the same person, change their email on their own page first.`,
    );
  }
  return { person };
}

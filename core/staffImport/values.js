// A person's values are all that a sheet can say of them, leave aside, in one flat record.
import { termsOn } from '../company/rules/terms.js';
import { NO_TERMS } from '../people/rules.js';
import { INVISIBLE } from './cells.js';
import { personKey } from './names.js';

const UNSTATED_RELATIONSHIP = 'Not stated';

export function valuesOf(person, contact, date) {
  const { employeeNumber, fullName, email, phone, dateOfBirth, joinDate, role, approverId, siteIds } = person;
  const { address, jobTitle, endDate, terms } = person;
  return {
    employeeNumber,
    fullName,
    email,
    phone,
    dateOfBirth,
    joinDate,
    role,
    approverId,
    siteIds,
    address,
    jobTitle,
    endDate,
    ...NO_TERMS,
    ...termsOn(terms, date),
    emergencyContact: contact
      ? { name: contact.name, relationship: contact.relationship, phone: contact.phone }
      : null,
  };
}

export const isSame = (one, other) =>
  one === other || (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

// A spreadsheet takes 0412345678 and +6581234567 for numbers, and saves them without their first character.
const isCutShort = (phone, stored) => /^\+?\d+$/.test(stored) && stored.replace(/^\+?0*/, '') === phone;

const plain = (text) => text.normalize().replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

/** Whether a cell says what is stored, if in another way. */
function saysTheSame(field, given, stored) {
  if (isSame(given, stored)) return true;
  if (!stored) return false;
  if (field === 'siteIds') return isSame(given.toSorted(), stored.toSorted());
  // A row is found by its number, which can then differ only in case or zeros.
  if (field === 'employeeNumber') return true;
  if (field === 'phone' && isCutShort(given, stored)) return true;
  return typeof given === 'string' && plain(given) === plain(stored);
}

const differences = (given, stored) =>
  Object.entries(given).filter(
    ([field, value]) => value !== undefined && !saysTheSame(field, value, stored[field]),
  );

/** The contact that a row speaks of: the one that it names, or else the one last imported, or else the first. */
export function contactMeant(contacts, name, imported) {
  const named = (wanted) =>
    contacts?.find((contact) => wanted && personKey(contact.name) === personKey(wanted));
  return named(name) ?? named(imported?.emergencyContact?.name) ?? contacts?.[0];
}

/** The contact as a row would have it. Someone new takes nothing over from the `stored` one. */
export function contactWanted(given, stored) {
  if (!Object.values(given).some(Boolean)) return undefined;
  const isStored = stored && personKey(given.name ?? stored.name) === personKey(stored.name);
  const base = isStored ? stored : { name: null, relationship: UNSTATED_RELATIONSHIP, phone: null };
  return { ...base, ...Object.fromEntries(differences(given, base)) };
}

/**
 * Parts what a row would change into the values that are `taken` and those `passedOver`, because the field was changed
 * in the product since it was `imported`.
 */
export function mergeValues(given, { stored, imported = {}, overwrite }) {
  const [taken, passedOver] = [{}, {}];
  for (const [field, value] of differences(given, stored)) {
    const isNewer = field in imported && !isSame(imported[field], stored[field]);
    (isNewer && !overwrite ? passedOver : taken)[field] = value;
  }
  return { taken, passedOver };
}

/** What the next import compares with. A change made in the product stays one until a file agrees or overwrites it. */
export function nextImportedValues({ values, imported = {}, given, passedOver, leave }) {
  const unsettled = Object.entries(imported).filter(
    ([field]) => given[field] === undefined || field in passedOver,
  );
  const figures = leave.taken.map(({ key, days }) => [key, days]);
  return { ...values, ...Object.fromEntries([...unsettled, ...figures]) };
}

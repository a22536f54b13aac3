// A change is `{section, before, after}`, where `section` is a built-in one or the id of one of the company's own.
// For a contact or family member, `after` has the row's `id` unless it adds one, and `remove: true` if it removes it.
import { isBlank, valueOf } from '../common/customFields.js';

export const SECTION_FIELDS = {
  particulars: ['fullName', 'email', 'phone', 'address', 'dateOfBirth', 'nationalId'],
  emergency: ['name', 'relationship', 'phone'],
  family: ['name', 'relationship', 'dateOfBirth'],
};

export const SECTION_NAMES = {
  particulars: 'Personal particulars',
  emergency: 'Emergency contacts',
  family: 'Family members',
};

export const FIELD_LABELS = {
  fullName: 'Full name',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  dateOfBirth: 'Date of birth',
  nationalId: 'National ID',
  name: 'Name',
  relationship: 'Relationship',
};

export const PROFILE_FLOW = {
  module: 'profile',
  defaultRule: 'admin',
  sections: Object.keys(SECTION_FIELDS),
};

export const FAMILY_RELATIONSHIPS = ['spouse', 'child', 'parent', 'sibling', 'other'];

export const MOST_RELATIVES_IN_SECTION = 30;

export const MOST_SECTIONS_IN_USE = 30;

export const EXPIRY_NOTICE_DAYS = 60;

export const PROOF_REQUIRED = 'Attach a document that shows this.';

export const isBuiltIn = (section) => Object.hasOwn(SECTION_FIELDS, section);

export const listsRelatives = (section) => section === 'emergency' || section === 'family';

const orNull = (value) => (isBlank(value) ? null : value);

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, orNull(valueOf(record, field))]));

/** An employee's particulars under the names that a request uses. The national ID is the masked one. */
export const particularsOf = (employee) =>
  pickFields({ ...employee, nationalId: employee.nationalIdMasked }, SECTION_FIELDS.particulars);

export const rowIdOf = ({ section, after }) => (listsRelatives(section) ? after.id : undefined);

export function actionOf({ section, after }) {
  if (!listsRelatives(section)) return 'edit';
  if (after.remove) return 'remove';
  return after.id ? 'edit' : 'add';
}

/** The fields that a change touches. A removal touches them all. */
export const fieldsOf = ({ section, after }) =>
  isBuiltIn(section)
    ? SECTION_FIELDS[section].filter((field) => after.remove || field in after)
    : Object.keys(after);

/** Cuts what was sent down to what differs from `current`, which is absent for an addition. Empty is null. */
export function toChange(section, current, sent) {
  const asked = { section, after: sent };
  const row = rowIdOf(asked) ? { id: sent.id } : {};
  const fields = fieldsOf(asked);
  const [old, wanted] = [current ?? {}, sent].map((record) => pickFields(record, fields));
  if (actionOf(asked) === 'remove')
    return { section, before: { ...row, ...old }, after: { ...row, remove: true } };

  // Two national IDs can end alike, and the rest of the old one is not known.
  const isNewId = (field) => section === 'particulars' && field === 'nationalId' && wanted[field];
  const changed = fields.filter(
    (field) => isNewId(field) || String(wanted[field] ?? '') !== String(old[field] ?? ''),
  );
  return {
    section,
    before: current ? { ...row, ...pickFields(old, changed) } : {},
    after: { ...row, ...pickFields(wanted, changed) },
  };
}

/** The change that holds a field of a section (no `rowId`) or of one relative. */
export const findPendingOn = (pendingChanges, { section, rowId, field }) =>
  pendingChanges.find(
    (change) =>
      change.section === section &&
      actionOf(change) !== 'add' &&
      rowIdOf(change) === rowId &&
      fieldsOf(change).includes(field),
  );

/** Whether the person's `later` changes have already asked for all that this one did. */
export function wasAskedAgain(change, later) {
  if (later.some(({ resendOfId }) => resendOfId === change.id)) return true;
  const { section } = change;
  const standing = later.filter(
    (other) => other.section === section && ['pending', 'approved'].includes(other.status),
  );
  return actionOf(change) === 'add'
    ? standing.some((other) => actionOf(other) === 'add' && other.relativeName === change.relativeName)
    : fieldsOf(change).every((field) => findPendingOn(standing, { section, rowId: rowIdOf(change), field }));
}

/** A line for each field that changes. `hasMoved` says that its `current` value is no longer the `before`. */
export const compareFields = (change) =>
  fieldsOf(change).map((field) => {
    const [before, current, after] = [change.before, change.current ?? change.before, change.after].map(
      (values) => valueOf(values, field) ?? null,
    );
    return { field, before, current, after, hasMoved: Boolean(change.movedFields?.includes(field)) };
  });

const MASK = '••••';

export const isMasked = (value) => typeof value === 'string' && value.startsWith(MASK);

/** The last four characters would give away a date, a choice or a short value, so those show none. */
export function maskValue({ type }, value) {
  const characters = [...String(value).replace(/[\s-]/g, '')];
  const showsEnd = (type === 'text' || type === 'number') && characters.length > 4;
  return MASK + (showsEnd ? characters.slice(-4).join('') : '');
}

/** Those of `values` that belong to `fields`, with the sensitive ones masked unless they may be `whole`. */
export const shownValues = (fields, values, { whole = false } = {}) =>
  Object.fromEntries(
    fields
      .filter(({ key }) => Object.hasOwn(values, key))
      .map((field) => {
        const value = values[field.key];
        return [field.key, field.sensitive && !whole && value !== null ? maskValue(field, value) : value];
      }),
  );

/** A section's fields, with those that were removed and that earlier changes still name. */
export const everyFieldOf = ({ fields, formerFields }) => [...fields, ...formerFields];

export const hasSensitive = (fields) => fields.some(({ sensitive }) => sensitive);

/** The words for a change as the API shows it, where one to an own section has its `sectionName` and `fields`. */
export const sectionNameOf = ({ section, sectionName }) => sectionName ?? SECTION_NAMES[section];

export const labelIn = (change, key) =>
  isBuiltIn(change.section) ? FIELD_LABELS[key] : change.fields.find((field) => field.key === key).label;

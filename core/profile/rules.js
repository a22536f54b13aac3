// A change is `{section, before, after}`. For a contact or family member, `after` has the row's `id`
// unless it adds one, and `remove: true` if it removes it.

export const SECTION_FIELDS = {
  particulars: ['fullName', 'email', 'phone', 'address', 'dateOfBirth', 'nationalId'],
  emergency: ['name', 'relationship', 'phone'],
  family: ['name', 'relationship', 'dateOfBirth'],
};

export const PROFILE_FLOW = {
  module: 'profile',
  defaultRule: 'admin',
  sections: Object.keys(SECTION_FIELDS),
};

export const FAMILY_RELATIONSHIPS = ['spouse', 'child', 'parent', 'sibling', 'other'];

export const MOST_RELATIVES_IN_SECTION = 30;

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/** An employee's particulars under the names that a request uses. The national ID is the masked one. */
export const particularsOf = (employee) =>
  pickFields({ ...employee, nationalId: employee.nationalIdMasked }, SECTION_FIELDS.particulars);

export function actionOf({ section, after }) {
  if (after.remove) return 'remove';
  return section === 'particulars' || after.id ? 'edit' : 'add';
}

/** The fields that a change touches. A removal touches them all. */
export const fieldsOf = ({ section, after }) =>
  SECTION_FIELDS[section].filter((field) => after.remove || field in after);

/** Cuts what was sent down to what differs from `current`, which is absent for an addition. Empty is null. */
export function toChange(section, current, sent) {
  const row = sent.id ? { id: sent.id } : {};
  if (sent.remove) {
    return {
      section,
      before: { ...row, ...pickFields(current, SECTION_FIELDS[section]) },
      after: { ...row, remove: true },
    };
  }
  const changed = SECTION_FIELDS[section].filter(
    (field) => field in sent && (sent[field] || null) !== (current?.[field] || null),
  );
  return {
    section,
    before: current ? { ...row, ...pickFields(current, changed) } : {},
    after: { ...row, ...Object.fromEntries(changed.map((field) => [field, sent[field] || null])) },
  };
}

/** The pending change that holds a field of the particulars (no `rowId`) or of one row. */
export const findPendingOn = (pendingChanges, { section, rowId, field }) =>
  pendingChanges.find(
    (change) =>
      change.section === section &&
      actionOf(change) !== 'add' &&
      change.after.id === rowId &&
      fieldsOf(change).includes(field),
  );

/** A line for each field that changes. `hasMoved` says that its `current` value is no longer the `before`. */
export const compareFields = (change) =>
  fieldsOf(change).map((field) => {
    const before = change.before[field] ?? null;
    const current = change.current ? change.current[field] : before;
    return { field, before, current, after: change.after[field] ?? null, hasMoved: current !== before };
  });

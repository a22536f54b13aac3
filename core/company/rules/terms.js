// Terms are facts that can change: a person's region, a region's zone, a schedule's days. They are kept as a list of
// `{from, ...fields}`, earliest first. An entry holds only what changes on its date, so a back-dated change of one
// field is not hidden by a later change of another. The first entry's `from` may be null: from the beginning.

/** In place of a date, for mending a mistake: the value replaces every one that the field has had. */
export const ALWAYS = 'always';

const holdsOn = ({ from }, date) => from === null || from <= date;

/** One field's value on a date, or null. */
export function termOn(terms, field, date) {
  for (let index = terms.length - 1; index >= 0; index -= 1) {
    if (terms[index][field] !== undefined && holdsOn(terms[index], date)) return terms[index][field];
  }
  return null;
}

/** Every field that has been given a value by a date. */
export function termsOn(terms, date) {
  const { from, ...fields } = Object.assign({}, ...terms.filter((entry) => holdsOn(entry, date)));
  return fields;
}

/** The values that a field takes from one date to another, without null. */
export const valuesWithin = (terms, field, from, to) =>
  [
    termOn(terms, field, from),
    ...terms.filter((entry) => entry.from > from && entry.from <= to).map((entry) => entry[field]),
  ].filter(Boolean);

const isSame = (one, other) => JSON.stringify(one ?? null) === JSON.stringify(other ?? null);

const without = (entry, fields) =>
  Object.fromEntries(Object.entries(entry).filter(([key]) => !Object.hasOwn(fields, key)));

const byDate = (one, other) => ((one.from ?? '') < (other.from ?? '') ? -1 : 1);

/**
 * The terms with `fields`, which are kept together, set from a date until their next change. Setting what already
 * held the day before removes that date's change of them.
 */
export function changeTerms(terms, fields, effectiveFrom) {
  const from = effectiveFrom === ALWAYS ? null : effectiveFrom;
  const others = terms.map((entry) =>
    from === null || entry.from === from ? without(entry, fields) : entry,
  );
  const held = termsOn(others, from ?? '');
  const isNew = Object.entries(fields).some(([field, value]) => !isSame(held[field], value));
  return [
    ...others.filter((entry) => entry.from !== from),
    { from, ...others.find((entry) => entry.from === from), ...(isNew && fields) },
  ]
    .filter((entry) => Object.keys(entry).length > 1)
    .sort(byDate);
}

/** As `changeTerms`, for fields that each change by themselves. Those that are undefined are left alone. */
export const changeEachTerm = (terms, fields, effectiveFrom) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .reduce((changed, [field, value]) => changeTerms(changed, { [field]: value }, effectiveFrom), terms);

/** Where two versions of some terms first differ, in the audit log's `{field: {from, to}}` form. */
export function describeTermsChange(before, after) {
  for (const date of [...before, ...after].map(({ from }) => from ?? '').sort()) {
    const [was, is] = [termsOn(before, date), termsOn(after, date)];
    const changes = Object.keys({ ...was, ...is })
      .filter((field) => !isSame(was[field], is[field]))
      .map((field) => [field, { from: was[field] ?? null, to: is[field] ?? null }]);
    if (changes.length > 0) {
      return { ...Object.fromEntries(changes), ...(date && { effectiveFrom: { from: null, to: date } }) };
    }
  }
  return {};
}

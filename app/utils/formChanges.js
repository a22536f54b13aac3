export const differ = (one, other) => JSON.stringify(one) !== JSON.stringify(other);

/** The entries of `current` that differ from any of `earlier`. */
export const changesFrom = (current, ...earlier) =>
  Object.fromEntries(
    Object.entries(current).filter(([name, value]) => earlier.some((other) => differ(value, other[name]))),
  );

/**
 * A form's values once its record has changed from `saved` to `record`: what was edited stays, and the rest follows.
 * `clashes` names the fields that both changed. `unanswered` was sent from here, and may be what changed the record.
 */
export function followRecord({ values, saved, record, unanswered = saved }) {
  const edited = changesFrom(values, saved, unanswered);
  const clashes = Object.keys(edited).filter((name) =>
    [saved, unanswered, values].every((known) => differ(record[name], known[name])),
  );
  return { values: { ...record, ...edited }, clashes };
}

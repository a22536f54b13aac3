export const distinct = (list) => [...new Set(list)];

/** A map from each key to its items, in their order. `Map.groupBy` is in neither Node 20 nor Hermes. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A comparison for `sort`, by the text under `key`. */
export const byText = (key) => (one, other) => one[key].localeCompare(other[key]);

/** A comparison for `sort` of `{active, name}`: by name, with retired ones last. */
export const inUseFirst = (one, other) => other.active - one.active || one.name.localeCompare(other.name);

/** A list of the API that is always answered whole. */
export const onlyPage = (items) => ({ items, nextCursor: null });

/** The first texts of a list, and then "and 3 more" if any are left out. */
export const firstFew = (texts, most) =>
  texts.length > most ? [...texts.slice(0, most), `and ${texts.length - most} more`] : texts;

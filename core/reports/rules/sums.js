// Adds entries up into rows. Money is a BigInt of minor units until it is shown, so no sum of it can overflow.
import { byText } from '../../common/lists.js';
import { fromMinor } from '../../common/money.js';
import { total } from '../../leave/rules/days.js';

/** Rows of `{key, first, ...figures}`, where `first` is the row's first entry. `add` is called with each batch. */
export function createTally(figures, keyOf) {
  const names = Object.keys(figures);
  const rows = new Map();
  return {
    add(entries) {
      for (const entry of entries) {
        const key = keyOf(entry);
        const known = rows.get(key);
        const row = known ?? { key, first: entry };
        for (const name of names) row[name] = known ? row[name] + entry[name] : entry[name];
        if (!known) rows.set(key, row);
      }
      return this;
    },
    rows: () => [...rows.values()],
  };
}

const SHOWN = {
  days: (days) => total(days),
  money: fromMinor,
  minutes: Number,
  count: Number,
};

/** A row's figures as the API gives them. With no row they are all zero. */
export const showFigures = (figures, row, currency) =>
  Object.fromEntries(
    Object.entries(figures).map(([name, { unit }]) => [name, SHOWN[unit](row?.[name] ?? 0, currency)]),
  );

/** Sorts rows in place, by `name` or a figure. Equal figures are in name order, and months go by their dates. */
export function sortRows(rows, { by, sort, direction }) {
  const sign = direction === 'asc' ? 1 : -1;
  const [byName, byKey] = [byText('name'), byText('key')];
  const inNameOrder = (one, other) => (by !== 'month' && byName(one, other)) || byKey(one, other);
  if (sort === 'name') return rows.sort((one, other) => sign * inNameOrder(one, other));
  return rows.sort((one, other) => sign * total(Number(one[sort] - other[sort])) || inNameOrder(one, other));
}

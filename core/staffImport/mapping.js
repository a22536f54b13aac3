// Which field each column fills: as the admin says now, or else as the company said before, or else as suggested.
import { invalid } from '../common/errors.js';
import { distinct, groupBy } from '../common/lists.js';
import { isBlank, quote, shorten } from './cells.js';
import { FIELD_TITLES } from './fields.js';
import { suggestMeaning } from './suggestions.js';

const SAMPLES = 3;
const [GIVEN, REMEMBERED] = [-2, -1];
const NAME_PARTS = ['firstName', 'middleName', 'lastName'];

/** Each column has a `name` of its own, by which a mapping refers to it. */
function columnsOf(header, body) {
  const names = new Set();
  return header.cells
    .map((text, index) => {
      const title = text.replace(/\s+/g, ' ') || `Column ${index + 1}`;
      let name = title;
      for (let count = 2; names.has(name); count += 1) name = `${title} (${count})`;
      names.add(name);
      const texts = body.map(({ cells }) => cells[index]).filter((cell) => !isBlank(cell));
      return { name, header: text, index, texts };
    })
    .filter((column) => column.header || column.texts.length > 0);
}

function requireSoundMapping(given, columns, fields) {
  for (const [name, field] of given) {
    if (!columns.some((column) => column.name === name))
      throw invalid({ mapping: `This sheet has no column ${quote(name)}.` });
    if (field !== null && !fields.has(field)) throw invalid({ mapping: `${quote(field)} is not a field.` });
  }
}

/** One column fills a slot. Between equals, the admin must choose. */
function withoutRivals(columns, fields) {
  const rivals = groupBy(columns, ({ field }) => fields.get(field)?.slot);
  return [...rivals.values()]
    .flatMap((group) => {
      const best = Math.min(...group.map(({ rank }) => rank));
      const isTied = group.filter(({ rank }) => rank === best).length > 1;
      return group.map((column) =>
        column.field && (isTied || column.rank > best)
          ? { ...column, field: null, isOpen: column.rank === best }
          : column,
      );
    })
    .sort((one, other) => one.index - other.index);
}

/** Half a name must not replace a whole one. */
function withoutSpareNames(columns) {
  const has = (wanted) => columns.some(({ field }) => field === wanted);
  const areSpare =
    has('fullName') || !(columns.some(({ isOpen }) => isOpen) || (has('firstName') && has('lastName')));
  return columns.map((column) =>
    areSpare && NAME_PARTS.includes(column.field) ? { ...column, field: null } : column,
  );
}

/**
 * The `fields` that can be filled, and the `columns`, each with its `field` or null. One that `isOpen` waits for the
 * admin. `given` and `remembered` are maps from a column's name to a field or null.
 */
export function mapColumns({ header, body }, { given, remembered, leaveFields, groups }) {
  const plainFields = Object.entries(FIELD_TITLES).map(([field, title]) => ({ field, title, slot: field }));
  const fields = new Map([...plainFields, ...leaveFields].map((entry) => [entry.field, entry]));
  const columns = columnsOf(header, body);
  requireSoundMapping(given, columns, fields);

  // Suggestions are settled among themselves first, so that taking a field from one column gives it to no other.
  const sheet = { columns, body, leaveFields, groups };
  const suggested = columns.map((column) => ({ ...column, field: null, ...suggestMeaning(column, sheet) }));
  const meant = withoutSpareNames(withoutRivals(suggested, fields)).map((column) => {
    const [choices, rank] = given.has(column.name) ? [given, GIVEN] : [remembered, REMEMBERED];
    const field = choices.get(column.name);
    return field === null || fields.has(field) ? { ...column, field, rank, isOpen: false } : column;
  });
  return { fields, columns: withoutRivals(meant, fields) };
}

export const describeColumn = ({ name, field, isOpen = false, texts }) => ({
  name,
  field,
  needsField: isOpen && texts.length > 0,
  samples: distinct(texts).slice(0, SAMPLES).map(shorten),
});

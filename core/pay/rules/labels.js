// The labels that mark whose a statement is, and where their values stand.
// A page is rows of cells, `{text, left, right, line, height}`, where `line` is the height above the page's foot.

const OWNER = String.raw`(?:employee|staff|empl?\.?|worker|associate|personnel)(?:['’]?s)?`;
const OF_OWNER = String.raw`of\s+(?:the\s+)?employee(?:\s*/\s*specified senior citizen)?`;
const NUMBER = String.raw`(?:number|no|#)`;

// A `reference` is often the employee number, and often payroll's own: it can prove, but never contradicts.
const LABELS = {
  number: [
    String.raw`${OWNER}[\s._-]*(?:(?:id|code)(?:\s+${NUMBER})?|${NUMBER})`,
    String.raw`no\.?\s*(?:kakitangan|pekerja)(?:\s*/\s*no\.?(?:\s*gaji)?)?`,
  ],
  reference: [
    String.raw`(?:(?:works|staff no\.?)\s*/\s*)?(?:payroll|works|control|clock|badge)\s*(?:${NUMBER}|id)`,
    String.raw`${OWNER}\s+ref(?:erence)?\.?(?:\s+${NUMBER})?`,
  ],
  email: [String.raw`(?:${OWNER}\s+|work\s+)?e-?mail(?:\s+(?:address|id))?`],
  namePart: [
    String.raw`(?:${OWNER}\s+)?(?:(?:first|given|last|family)\s*name|surname|forename)(?:s|\(s\))?(?:\s+(?:and|or)\s+initials?)?`,
  ],
  name: [
    String.raw`(?:full\s+)?name(?:\s+and\s+\w+)?\s+${OF_OWNER}(?:\s+as per nric\s*/\s*fin)?`,
    String.raw`${OWNER}\s+(?:full\s+)?name(?:,?\s+(?:and\s+)?address(?:,?\s+and zip code)?)?`,
    String.raw`(?:full\s+)?name|(?:employee|payee|paid to)(?=\s*:)`,
    String.raw`nama(?=\s*(?::|$))|nama\s+(?:penuh\s+)?pekerja(?:\s*/\s*pesara)?|nama\s+penuh`,
  ],
  taxId: [
    String.raw`(?:${OWNER}\s+)?(?:social security|national insurance|ni|ic|tax\s+(?:file|ref\.?|reference))\s+${NUMBER}`,
    String.raw`(?:${OWNER}\s+)?(?:(?:tax|national)\s+id|ssn|tin|nino|nric(?:\s*/\s*fin)?|pan)(?:\s+${NUMBER}\.?)?(?:\s+${OF_OWNER})?`,
  ],
};

// "Employer's tax ID" and "Bank name" mark somebody else.
const SOMEONE_ELSES =
  /(employer|company|payer|deductor|manager|supervisor|approver|contact|hr|payroll)(['’]?s)?\s+$/i;
const AFTER_A_WORD = /[\p{L}'’]\s+$/u;
const STARTS_WITH_OWNER = new RegExp(`^${OWNER}`, 'i');
// What numbers a box on a form, as in "d Control number". Such a box holds its value below its caption.
export const BOX_MARK = /^(\d{1,2}\p{L}?|\p{L})\s+/u;
const ITEM_MARK = /^(\(?(\d{1,2}\p{L}?|\p{L})[.)]?\s+)?$/u;
const CAPTION = /\p{L}\s*:$|^(designation|department|position|date|signature)\b/iu;
const FILLER = /^(?:[\s.:#=_…*-]|\(\D*?\))+/;
// In points: how far below its label a value may stand, or one value of a list below the last.
const REACH = 40;
const BOX_EDGE = 10;
const WRAPPED_LINE = 0.75;

export const withoutFiller = (text) => text.replace(FILLER, '');

/** Finds the standard labels and, as the kind `typed`, the admin's own label for the number. */
export function labelPattern(typedLabel) {
  const typed = (typedLabel ?? '')
    .normalize('NFKC')
    .replace(/[\s.:]+$/, '')
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    .replace(/\s+/g, '\\s*');
  const kinds = Object.entries({ ...(typed && { typed: [typed] }), ...LABELS }).map(
    ([kind, patterns]) => `(?<${kind}>${patterns.join('|')})`,
  );
  return new RegExp(`(?<![\\p{L}\\p{N}@.])(?:${kinds.join('|')})(?!(?<=\\p{L})[\\p{L}@])`, 'giu');
}

/** Tells a label from the same words in a sentence, such as "Quote your employee number when you call". */
function isLabel({ kind, label, before, after }) {
  if (kind !== 'typed' && SOMEONE_ELSES.test(before)) return false;
  if (kind.startsWith('name') && !ITEM_MARK.test(before) && AFTER_A_WORD.test(before)) {
    if (!STARTS_WITH_OWNER.test(label)) return false;
  }
  const rest = withoutFiller(after);
  if (/^[\s.]*[:#=]/.test(after) || (!kind.startsWith('name') && /^\S*[\d@]/.test(rest))) return true;
  return ITEM_MARK.test(before) && !/^(\p{Ll}|[,/]|(OF|AND|Of|And)\b)/u.test(rest);
}

function labelsIn(text, pattern) {
  return [...text.matchAll(pattern)]
    .map(({ 0: label, index, groups }) => ({
      kind: Object.keys(groups).find((kind) => groups[kind]),
      label,
      before: text.slice(Math.max(index - 40, 0), index),
      after: text.slice(index + label.length, index + label.length + 250),
      index,
    }))
    .filter(isLabel);
}

export const overlaps = (one, other) => one.left < other.right && one.right > other.left;

/** The next cell to the right. Beside a caption that wraps, it stands between two lines. */
const cellBeside = (rows, row, cell) =>
  rows
    .slice(Math.max(row - 1, 0), row + 2)
    .flat()
    .filter(({ left, line }) => left > cell.left && Math.abs(line - cell.line) < WRAPPED_LINE * cell.height)
    .sort((one, other) => one.left - other.left)[0];

/** The cells under one, each within reach of the last. */
function* cellsBelow(rows, row, top) {
  let above = top;
  for (let next = row + 1; next < rows.length && above.line - rows[next][0].line <= REACH; next += 1) {
    const cell = rows[next].find((other) => overlaps(top, other));
    if (cell) yield cell;
    above = cell ?? above;
  }
}

/**
 * Each label on a page, with the texts that may be its value: `inline` after it in its own cell, or else `beside` it
 * and the column `below` it.
 */
export function findLabels(rows, pattern) {
  const labels = new Map(rows.flat().map((cell) => [cell, labelsIn(cell.text, pattern)]));
  const valueIn = (cell) =>
    cell && !CAPTION.test(cell.text) && withoutFiller(cell.text.slice(0, labels.get(cell)[0]?.index));
  function* valuesBelow(row, top) {
    for (const cell of cellsBelow(rows, row, top)) yield valueIn(cell);
  }

  return rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) =>
      labels.get(cell).map(({ kind, label, index, before, after }, turn, all) => {
        const next = all[turn + 1];
        const inline = withoutFiller(next ? cell.text.slice(index + label.length, next.index) : after);
        // "NRIC / FIN" after a label and its colon, on a printed form, only says more about what belongs below.
        const isCaption = !next && /^(nric|fin)\b/i.test(inline);
        if ((inline && !isCaption) || next) return { kind, label, inline };
        const isBox = BOX_MARK.test(before) && !after.includes(':');
        // A box reaches to the next one, and its value may be in the middle.
        const span = isBox
          ? { ...cell, right: Math.max(cell.right, (cells[column + 1]?.left ?? 0) - BOX_EDGE) }
          : cell;
        return {
          kind,
          label,
          beside: isBox ? '' : valueIn(cellBeside(rows, row, cell)),
          below: ITEM_MARK.test(before) ? valuesBelow(row, span) : [],
        };
      }),
    ),
  );
}

// What a page or a file says about whose it is: its `fields`, which are labels with their values, and its `mentions`
// of employees anywhere else.
import { fold, hasLetter, isInitial, nameWords } from './directory.js';
import { findLabels, labelPattern, overlaps, withoutFiller } from './labels.js';
import { findPlaces } from './places.js';

const EMAIL = /(?<![\p{L}\p{N}._%+'-])[\p{L}\p{N}._%+'-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*/gu;
// Whoever follows these words issued the statement, or manages its owner.
const ASIDE =
  /\b(quer(y|ies)|questions?|[ei]nquir(y|ies)|contact|signed|signatory|signature|pegawai|(prepared|issued|approved|certified|authori[sz]ed) by|report(s|ing) to|approver|supervisor|manager(?=\s*(:|name|$)))\b/i;
// A form prints these under the line on which its issuer signs.
const UNDER_A_SIGNATURE = /\b(signatory|signature|authori[sz]ed person)\b/i;
const LONGEST_CAPTION = 30;

function readEmail(directory, text) {
  const [value] = fold(text).match(EMAIL) ?? [];
  return value && { value, ids: [directory.ownerOfEmail(value) ?? []].flat() };
}

function readNumber(directory, given, { standsAlone }) {
  const text = fold(given);
  // "12,500.00" and "12/04/2026" are not employee 12, nor is the caption "1 Wages, tips" employee 1.
  if (
    /^\d+([,.]\d{2,3}\b|([/.-])\d+\2\d{4})/.test(text) ||
    (standsAlone && /^\d+\p{L}?\.?\s+\p{L}/u.test(text))
  )
    return undefined;
  const [match] = directory.findNumbers(text.slice(0, 80));
  const [token] = /^\S*\d\S*|^\p{L}{1,4} \d+$/u.exec(text) ?? [''];
  const value = token.replace(/[,;.)]+$/, '');
  if (match?.start !== 0) return value && { value, ids: [] };
  return { value: value.length > match.end ? value : match.phrase, ids: match.ids };
}

function readName(directory, text) {
  const words = nameWords(text);
  if (!words.some((word) => !/\d/.test(word))) return undefined;
  return { value: [...words].sort().join(' '), words, isLikely: words.some(directory.isNameWord) };
}

function readTaxId(_, text) {
  const [value] = /^(?:\S{1,3}\s)?\S*\d\S*(?:\s\d+)*/.exec(fold(text)) ?? [];
  return value && { value: value.replace(/[\s-]/g, '') };
}

/** A place that was pointed to may hold an email, or a number among other words. */
const readPointed = (directory, text) =>
  readEmail(directory, text) ??
  (readNumber(directory, text, {}) || readNumber(directory, text.replace(/^.*?(?=[\p{L}\d-]*\d)/u, ''), {}));

const READERS = {
  number: readNumber,
  reference: readNumber,
  typed: readNumber,
  email: readEmail,
  name: readName,
  namePart: readName,
  taxId: readTaxId,
};

const isAlike = (one, other) => one.ids?.length > 0 || Math.abs(one.value.length - other.value.length) <= 2;

function valuesOf(directory, { kind, inline, beside, below, isPointed }) {
  const reader = isPointed && kind === 'number' ? readPointed : READERS[kind];
  const read = (text) =>
    (text && reader(directory, text, { standsAlone: inline === undefined })) || undefined;
  if (inline !== undefined) return [read(inline)];
  if (kind.startsWith('name')) {
    // A name looks like any caption, so the staff list tells which of the two is the value.
    const [under] = below;
    const candidates = [read(beside), read(under)];
    return [candidates.find((one) => one?.isLikely) ?? candidates.find(Boolean)];
  }
  if (read(beside)) return [read(beside)];
  // A label that heads a list has a value for each line.
  const listed = [];
  for (const text of below) {
    const one = read(text);
    if (!one || (listed.length > 0 && kind !== 'email' && !isAlike(one, listed[0]))) break;
    listed.push(one);
  }
  return listed.length > 0 ? listed : [undefined];
}

const toFields = (directory, found) =>
  valuesOf(directory, found).map(({ value = '', ids = [], words = [] } = {}) => ({
    kind: found.kind === 'typed' ? 'number' : found.kind,
    label: found.label,
    isPointed: found.kind === 'typed' || Boolean(found.isPointed),
    value,
    ids,
    words,
    key: `${nameWords(found.label).join('')} ${value}`,
  }));

function mentionsInRow(directory, cells, rowAbove = [], rowsBelow = []) {
  const texts = cells.map(({ text }) => fold(text));
  const wordsOfCells = texts.map((text) => nameWords(text.includes('@') ? text.replace(EMAIL, '0') : text));
  // A name may run across neighbouring boxes, so the row is read as a whole.
  const words = wordsOfCells.flatMap((some, column) =>
    some.filter((word) => !isInitial(word)).map((word) => ({ word, column })),
  );

  function mention(kind, ids, column, opening) {
    const cell = cells[column];
    const captions = [cells[column - 1], rowAbove.find((other) => overlaps(cell, other))].filter(
      (other) => other?.text.length <= LONGEST_CAPTION && !/:\s*\S/.test(other.text),
    );
    const before = texts[column].slice(0, Math.max(texts[column].indexOf(opening), 0) || undefined);
    const isAside = [
      wordsOfCells[column][0] === opening ? '' : before,
      ...captions.map(({ text }) => text),
    ].some((text) => ASIDE.test(text));
    const signs = rowsBelow
      .flat()
      .some(
        (other) =>
          overlaps(cell, other) &&
          cell.line - other.line <= 2 * cell.height &&
          UNDER_A_SIGNATURE.test(other.text),
      );
    return { kind, ids, isAside: isAside || signs, key: `${kind} ${ids[0]} ${Math.round(cell.left)}` };
  }

  return [
    ...directory
      .findNames(words.map(({ word }) => word))
      // A name of one word may be just a word, and many people share an initial and a surname.
      .map(({ ids, start, length }) =>
        mention(length > 1 ? 'name' : 'shortName', ids, words[start].column, words[start].word),
      ),
    ...wordsOfCells.flatMap((some, column) => {
      const ids = directory.findInitialled(some);
      return ids.length > 0 ? mention('shortName', ids, column, some[0]) : [];
    }),
    ...texts.flatMap((text, column) =>
      ((text.includes('@') && text.match(EMAIL)) || []).flatMap((email) => {
        const id = directory.ownerOfEmail(email);
        return id ? { ...mention('email', [id], column, email), value: email } : [];
      }),
    ),
  ];
}

/** The numbers and emails in a file's or folder's name. One of digits alone is not `isSure`: it may be a year. */
function findInName(directory, name, kind) {
  const text = fold(name).replace(/\.pdf$/, '');
  // "ann.lee@acme.com" may be somebody other than the "lee@acme.com" who is on the staff.
  const isPartOfAddress = ({ phrase, start, end }) =>
    phrase.includes('@') && (/\p{L}\.$/u.test(text.slice(0, start)) || /^\.\p{L}/u.test(text.slice(end)));
  return directory
    .findNumbersAndEmails(text)
    .filter((match) => !isPartOfAddress(match))
    .map(({ phrase, ids, start }) => ({
      kind,
      ids,
      value: phrase,
      isSure: hasLetter(phrase),
      // Payroll programs open a file's name with the number.
      isLeading: start === 0 && !/^(19|20)\d\d$/.test(phrase),
      key: `${kind} ${phrase}`,
    }));
}

/** Returns a function from `{pages, name?, folder?}` to their marks. `layout` is what an admin pointed to. */
export function createMarkReader(directory, { numberLabel, layout } = {}) {
  const pattern = labelPattern(numberLabel);
  const tidy = (rows) =>
    rows
      .map((cells) =>
        cells
          .map((cell) => ({ ...cell, text: cell.text.normalize('NFKC').trim() }))
          .filter(({ text }) => withoutFiller(text) || /\p{L}/u.test(text)),
      )
      .filter((cells) => cells.length > 0);

  return ({ pages, pageCount = pages.length, isLocked, name = '', folder }) => {
    const tidied = pages.map(tidy);
    return {
      isLocked,
      unreadPages: pageCount - pages.length,
      hasText: tidied.some((rows) =>
        rows.some((cells) => cells.some(({ text }) => /[\p{L}\p{N}]/u.test(text))),
      ),
      fields: tidied
        .flatMap((rows) => [...findPlaces(rows, layout ?? []), ...findLabels(rows, pattern)])
        .flatMap((found) => toFields(directory, found)),
      mentions: tidied.flatMap((rows) =>
        rows.flatMap((cells, row) =>
          mentionsInRow(directory, cells, rows[row - 1], rows.slice(row + 1, row + 3)),
        ),
      ),
      inName: [...findInName(directory, name, 'file'), ...findInName(directory, folder ?? '', 'folder')],
    };
  };
}

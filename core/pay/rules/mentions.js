// Whom a text or a file's name mentions. A text is rows of cells, `{text, left, right}`, as laid out on the page.
import { distinct } from '../../common/lists.js';
import { fold, hasLetter, wordsAround } from './directory.js';

const STANDARD_LABELS = String.raw`(?:employee|staff)[\s._-]*(?:number|no|id)(?:\s+(?:number|no))?(?!\p{L})|(?:employee|staff)\s*#`;
const EMAIL = /(?<![\p{L}\p{N}._%+'-])[\p{L}\p{N}._%+'-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*/gu;
const AFTER_LABEL = /^[\s.:#=_()-]+/;
// Nothing, or what numbers a box on a form: "d", "12a.".
const BOX_MARK = /^((\d{1,2}\p{L}?|\p{L})[.)]?\s)?$/u;
const ROWS_TO_FIRST_VALUE = 3;
// What follows these words in a cell is about whoever issued the statement, not about its owner.
const ASIDE =
  /\b(quer(y|ies)|questions?|[ei]nquir(y|ies)|please contact|contact us|signed|signatory|signature|(prepared|issued|approved|authori[sz]ed) by|manager:).*/;

const idsOf = (matches) => distinct(matches.flatMap(({ ids }) => ids));

export function labelPattern(typedLabel) {
  const typed = fold(typedLabel ?? '')
    .replace(/[\s.:]+$/, '')
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    .replace(/\s+/g, '\\s*');
  const labels = typed ? `${typed}(?!(?<=\\p{L})\\p{L})|${STANDARD_LABELS}` : STANDARD_LABELS;
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${labels})`, 'gu');
}

/** The number with which a text starts: `{ids}` for an employee's, `{unknown}` for anybody else's. */
function numberAtStart(directory, given) {
  const text = given.replace(AFTER_LABEL, '').slice(0, 250);
  const [match] = directory.findNumbers(text);
  // "12,500.00" and "12/04/2026" are not employee 12.
  if (match?.start === 0 && !/^[.,:/-]\d/.test(text.slice(match.end))) {
    return { ids: match.ids };
  }
  const unknown = /^\S*\d\S*|^\p{L}{1,4} \d+$/u.exec(text)?.[0];
  return unknown && { ids: [], unknown };
}

/** Another cell is a label's value unless it is itself a numbered caption, such as "1 Wages, tips". */
function numberInCell(directory, cell) {
  const number = cell && numberAtStart(directory, cell.text);
  const isCaption = number && /^\d+\p{L}?\.?\s+\p{L}/u.test(cell.text);
  return isCaption ? undefined : number;
}

/** Every number in the column under a label, down to the next caption: a list of staff has many. */
function numbersBelow(directory, rowsBelow, label) {
  const numbers = [];
  for (const [distance, cells] of rowsBelow.entries()) {
    if (numbers.length === 0 && distance >= ROWS_TO_FIRST_VALUE) break;
    const cell = cells.find(({ left, right }) => left < label.right && right > label.left);
    if (!cell || (numbers.length > 0 && cell.text.includes('total'))) continue;
    const number = numberInCell(directory, cell);
    const isAmountOrDate = numbers.length > 0 && /\d[.,/]\d/.test(number?.unknown);
    if (!number || isAmountOrDate) break;
    numbers.push(number);
  }
  return numbers;
}

/** A label's value follows it in its cell, or in the next cell, or stands below it, as in a table. */
function numbersAfterLabel(directory, rows, { row, column, start, rest }) {
  const label = rows[row][column];
  if (rest.replace(AFTER_LABEL, '')) return numberAtStart(directory, rest) ?? [];
  // In a cell that holds several headings there is no telling which value below is whose.
  const isOwnCell = BOX_MARK.test(label.text.slice(0, start));
  return (
    numberInCell(directory, rows[row][column + 1]) ??
    (isOwnCell ? numbersBelow(directory, rows.slice(row + 1), label) : [])
  );
}

const toMention = (text, match) => ({ ids: match.ids, isDistinctive: true, ...wordsAround(text, match) });

const findEmails = (directory, text) =>
  [...text.matchAll(EMAIL)].flatMap(({ 0: email, index: start }) => {
    const id = directory.ownerOfEmail(email);
    return id ? toMention(text, { ids: [id], start, end: start + email.length }) : [];
  });

/**
 * `numbers` (after a label) and `emails` identify people; `unknown` are labelled numbers of nobody on the staff.
 * `names` and `codes` (unlabelled numbers with a letter in them) only ever confirm, suggest or raise doubt.
 * `issuers` are mentioned only as whom to ask, or as who signed.
 * `mentions` are each name, email and code, with the words around it.
 */
export function findInText(directory, pageRows, labels = labelPattern()) {
  const rows = pageRows.map((cells) =>
    cells
      .map((cell) => ({ ...cell, text: fold(cell.text) }))
      .filter(({ text }) => text.replace(AFTER_LABEL, '')),
  );
  const labelled = rows.flatMap((cells, row) =>
    cells.flatMap(({ text }, column) =>
      [...text.matchAll(labels)].flatMap((label) =>
        numbersAfterLabel(directory, rows, {
          row,
          column,
          start: label.index,
          rest: text.slice(label.index + label[0].length),
        }),
      ),
    ),
  );
  const joined = (partOf) => rows.map((cells) => cells.map((cell) => partOf(cell.text)).join(' ')).join('\n');
  const text = joined((cell) => cell);
  const withoutEmails = text.replace(EMAIL, ' @ ');
  // Each has the list of the people who share that name.
  const names = directory
    .findNames(withoutEmails)
    .map(({ ids, phrase, before, after }) => ({ ids, isDistinctive: phrase.includes(' '), before, after }));
  const emails = findEmails(directory, text);
  const codes = directory
    .findNumbers(withoutEmails)
    .filter(({ phrase }) => hasLetter(phrase) && /\d/.test(phrase))
    .map((code) => toMention(withoutEmails, code));
  const body = joined((cell) => cell.replace(ASIDE, ''));
  const mentioned = idsOf([...emails, ...names]);
  const inBody =
    body === text
      ? mentioned
      : idsOf([...findEmails(directory, body), ...directory.findNames(body.replace(EMAIL, ' @ '))]);
  return {
    hasText: /[\p{L}\p{N}]/u.test(text),
    numbers: idsOf(labelled),
    unknown: distinct(labelled.flatMap(({ unknown }) => unknown ?? [])),
    emails: idsOf(emails),
    issuers: mentioned.filter((id) => !inBody.includes(id)),
    names,
    codes: idsOf(codes),
    mentions: [...names, ...emails, ...codes],
  };
}

/** `sure` people are named beyond doubt. The `unsure` count only if the text holds their name too. */
export function findInFileName(directory, name) {
  const text = fold(name).replace(/\.pdf$/, '');
  // "ann.lee@acme.com" may be somebody other than the "lee@acme.com" who is on the staff.
  const isPartOfAddress = ({ phrase, start, end }) =>
    phrase.includes('@') && (/\p{L}\.$/u.test(text.slice(0, start)) || /^\.\p{L}/u.test(text.slice(end)));
  const isSure = (match) => hasLetter(match.phrase) && !isPartOfAddress(match);
  const matches = directory.findNumbersAndEmails(text);
  const unsure = matches.filter((match) => !isSure(match));
  return {
    sure: idsOf(matches.filter(isSure)),
    unsure: idsOf(unsure),
    // A name that opens with the number, as payroll programs write it; a year is too likely a coincidence.
    leading: idsOf(unsure.filter(({ start, phrase }) => start === 0 && !/^(19|20)\d\d$/.test(phrase))),
  };
}

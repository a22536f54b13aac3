// Matches a batch: sets aside what the form prints for everyone, judges each page or file, and joins pages.
import { distinct, groupBy } from '../../common/lists.js';
import { heldBack } from './problems.js';
import { judge, numbersOf } from './proof.js';

// What stands the same on this many people's statements is a manager's or a signatory's.
const RECURS_FROM = 3;
const ALWAYS_OWN = ['number', 'reference', 'namePart'];

const marksOf = ({ fields, mentions, inName }) => [...fields, ...mentions, ...inName];

/** A mark's key with its turn, so that a signatory who is on a page twice is overlooked only once. */
function keysOf(marks) {
  const turns = new Map();
  return new Map(
    marksOf(marks).map((mark) => {
      turns.set(mark.key, (turns.get(mark.key) ?? 0) + 1);
      return [mark, `${mark.key} ${turns.get(mark.key)}`];
    }),
  );
}

/** Tells one person's statement from the next, for counting. A page with no number or tax id is the last one's. */
function statementKeys(texts) {
  const valuesOf = (fields) => fields.map(({ value }) => value).join('');
  const own = texts.map(
    (text) =>
      valuesOf(numbersOf(text)) ||
      valuesOf(text.fields.filter(({ kind }) => kind === 'reference' || kind === 'taxId')),
  );
  if (new Set(own.filter(Boolean)).size < 2) return texts.map((text, index) => own[index] || index + 1);
  let last;
  return own.map((key) => {
    last = key || last;
    return last;
  });
}

/**
 * What most statements have alike, such as the signatory's name or the employer's email, is part of the form: it
 * neither proves nor casts doubt. A number never is, since a blank one marks a stranger's statement.
 */
function withoutForm(texts) {
  const keys = texts.map(keysOf);
  const statements = new Set();
  const seenOn = new Map();
  for (const [index, statement] of statementKeys(texts).entries()) {
    for (const key of statement ? keys[index].values() : []) {
      statements.add(statement);
      seenOn.set(key, (seenOn.get(key) ?? new Set()).add(statement));
    }
  }
  const emails = groupBy(
    texts.flatMap(({ mentions }) => distinct(mentions.flatMap(({ value }) => value ?? []))),
    (email) => email,
  );

  return texts.map((text, index) => {
    const timesSeen = (mark) => seenOn.get(keys[index].get(mark))?.size ?? 0;
    const isOwn = (mark) =>
      ALWAYS_OWN.includes(mark.kind) ||
      timesSeen(mark) < RECURS_FROM ||
      timesSeen(mark) <= statements.size / 2;
    return {
      ...text,
      fields: text.fields.filter(isOwn),
      inName: text.inName.filter(isOwn),
      mentions: text.mentions.filter(isOwn).map((mention) => ({
        ...mention,
        recurs: timesSeen(mention) >= RECURS_FROM,
        isUnique: emails.get(mention.value)?.length === 1,
      })),
    };
  });
}

const personOf = (verdict) => verdict.employeeId ?? verdict.suggestedEmployeeId;

/** Two tax ids under one name are two people, though only one of them is on the staff list. */
function judgeAll(directory, texts, unnamedCode) {
  const verdicts = texts.map((text) => judge(directory, { ...text, unnamedCode }));
  const taxIds = groupBy(
    texts.flatMap(({ fields }, index) =>
      fields
        .filter(({ kind, value }) => kind === 'taxId' && value)
        .map(({ label, value }) => ({ id: personOf(verdicts[index]), label, value })),
    ),
    ({ id }) => id,
  );
  const hasTwoTaxIds = (id) => {
    const [first, ...rest] = taxIds.get(id) ?? [];
    return rest.some(({ label, value }) => label === first.label && value !== first.value);
  };
  return verdicts.map((verdict) =>
    verdict.problemCode === 'suggested' && hasTwoTaxIds(personOf(verdict))
      ? { ...verdict, ...heldBack('namesakes', directory.nameOf(personOf(verdict))) }
      : verdict,
  );
}

/** `files` are the marks of each file. Returns one verdict for each, in order. */
export const matchFiles = (directory, files) => judgeAll(directory, withoutForm(files), 'unnamed_file');

/**
 * One file for a chosen person: its `proof`, or else the `problem`. It `isSomeoneElses` where the text speaks against
 * them, rather than saying too little.
 */
export function matchSingle(directory, file, chosenId) {
  const verdict = judge(directory, { ...withoutForm([file])[0], unnamedCode: 'unnamed_file', chosenId });
  const otherIds = verdict.peopleIds.filter((id) => id !== chosenId);
  if (verdict.employeeId === chosenId)
    return { proof: verdict.proof, problem: null, isSomeoneElses: false, otherIds };
  const problem =
    otherIds.length > 0 && verdict.peopleIds.length === 1
      ? `It points to ${directory.nameOf(otherIds[0])}.`
      : verdict.problem;
  const isSomeoneElses =
    otherIds.length > 0 || ['several_statements', 'name_and_text_differ'].includes(verdict.problemCode);
  return { proof: null, problem, isSomeoneElses, otherIds };
}

/** Groups pages into statements: one that says whose it is, then that person's next pages and any with no label. */
function findStatements(texts, verdicts) {
  const statements = [];
  for (const [index, verdict] of verdicts.entries()) {
    const { hasText, fields, mentions } = texts[index];
    const head = statements.at(-1)?.[0];
    const isPlain =
      hasText &&
      fields.length === 0 &&
      mentions.every(({ isAside, ids }) => isAside || ids.includes(head && personOf(head)));
    const page = { ...verdict, number: index + 1, isPlain, opens: hasText && !isPlain };
    const isTheirs = verdict.employeeId && verdict.employeeId === head?.employeeId;
    if (isTheirs || (isPlain && head?.opens)) statements.at(-1).push(page);
    else statements.push([page]);
  }
  return statements;
}

/** The greatest length that more than half of the statements reach. */
function usualLength(statements) {
  const lengths = statements.filter(([{ opens }]) => opens).map(({ length }) => length);
  return lengths.sort((a, b) => a - b)[Math.floor((lengths.length - 1) / 2)];
}

/** `pages` are the marks of each page of one PDF. Returns entries with `firstPage` and `lastPage`. */
export function matchPages(directory, pages, { unnamedPagesFollow = false } = {}) {
  const texts = withoutForm(pages);
  const statements = findStatements(texts, judgeAll(directory, texts, 'unnamed_page'));
  const longest = unnamedPagesFollow ? usualLength(statements) : 1;
  const entries = [];
  for (const statement of statements) {
    for (const [offset, { number, isPlain, opens, ...verdict }] of statement.entries()) {
      const before = entries.at(-1);
      const follows = verdict.employeeId
        ? verdict.employeeId === before?.employeeId
        : offset > 0 && offset < longest;
      const goesOn =
        verdict.problemCode === 'no_name' &&
        verdict.suggestedEmployeeId === (before?.employeeId ?? before?.continuesFor);
      const continuation = goesOn && {
        ...heldBack('suggested', 'It repeats the number of the page before, without the name.'),
        continuesFor: verdict.suggestedEmployeeId,
      };
      if (follows) before.lastPage = number;
      else entries.push({ ...verdict, ...continuation, firstPage: number, lastPage: number });
    }
  }
  return entries;
}

// Finds employees in a text. Each search is a map look-up, so its cost does not depend on their number.

const WORD = /[\p{L}\p{N}\p{M}]+/gu;

// Forms print these between the parts of a name: "Surname Novak Forenames Eli".
const NAME_CAPTIONS = new Set([
  'surname',
  'forename',
  'forenames',
  'first',
  'last',
  'name',
  'or',
  'initials',
]);

export const fold = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Pd}/gu, '-')
    .toLowerCase();

export const hasLetter = (text) => /\p{L}/u.test(text);

const wordsOf = (text) => [...text.matchAll(WORD)].map((word) => [word.index, word.index + word[0].length]);

// Far enough to pass a row of figures.
const CONTEXT_LENGTH = 200;
const CONTEXT_WORDS = 2;

const plainWords = (text) => (text.match(WORD) ?? []).filter((word) => !/\d/.test(word));

/** The nearest words `before` and `after` a part of a text, leaving out the figures, which vary. */
export const wordsAround = (text, { start, end }) => ({
  before: plainWords(text.slice(Math.max(start - CONTEXT_LENGTH, 0), start)).slice(-CONTEXT_WORDS),
  after: plainWords(text.slice(end, end + CONTEXT_LENGTH)).slice(0, CONTEXT_WORDS),
});

/** A table of phrases that are found only whole: no letter or digit may touch them. */
function phraseTable(entries) {
  const people = new Map();
  const longestFrom = new Map();
  for (const [phrase, person] of entries) {
    const words = wordsOf(phrase);
    if (words.length === 0) continue;
    const key = phrase.slice(words[0][0], words.at(-1)[1]);
    const opening = phrase.slice(...words[0]);
    if (!people.has(key)) people.set(key, new Set());
    people.get(key).add(person);
    longestFrom.set(opening, Math.max(longestFrom.get(opening) ?? 0, words.length));
  }

  // The longest phrase wins: "ann.lee@acme.com" is not also "lee@acme.com", nor "Mary Ann Lee" "Ann Lee".
  return (text) => {
    const words = wordsOf(text);
    const found = [];
    for (const [index, [start, firstEnd]] of words.entries()) {
      const reach = longestFrom.get(text.slice(start, firstEnd)) ?? 0;
      const end = words
        .slice(index, index + reach)
        .findLast((word) => people.has(text.slice(start, word[1])))?.[1];
      if (end > (found.at(-1)?.end ?? 0)) {
        const phrase = text.slice(start, end);
        found.push({ phrase, start, end, ids: [...people.get(phrase)] });
      }
    }
    return found;
  };
}

const nameWords = (text) =>
  (fold(text).normalize('NFD').replace(/\p{M}/gu, '').match(WORD) ?? []).filter(
    (word) => !NAME_CAPTIONS.has(word),
  );

/** "Eli Jan Novak" is also printed "Novak, Eli Jan". */
function spellingsOf({ id, fullName }) {
  const words = nameWords(fullName);
  const orders = words.every(hasLetter) ? [words, [...words.slice(-1), ...words.slice(0, -1)]] : [words];
  return orders.map((order) => [order.join(' '), id]);
}

const withoutPadding = (number) => number.replace(/(?<!\d)0+(?=\d)/g, '');

/** `employees` are `{id, fullName, email, employeeNumber}`. Finders take folded text and answer its matches. */
export function createDirectory(employees) {
  const numbers = employees
    .filter(({ employeeNumber }) => employeeNumber)
    .map(({ id, employeeNumber }) => [fold(employeeNumber), id]);
  const emails = employees.map(({ id, email }) => [fold(email), id]);
  const findSpellings = phraseTable(employees.flatMap(spellingsOf));
  const names = new Map(employees.map(({ id, fullName }) => [id, fullName]));
  const owners = new Map(emails);
  const numberOf = new Map(numbers.map(([number, id]) => [id, number]));
  return {
    findNumbers: phraseTable(numbers),
    findNumbersAndEmails: phraseTable([...numbers, ...emails]),
    findNames(text) {
      const words = nameWords(text).join(' ');
      return findSpellings(words).map((match) => ({ ...match, ...wordsAround(words, match) }));
    },
    ownerOfEmail: (email) => owners.get(email),
    hasNumber: (id) => numberOf.has(id),
    /** Spreadsheets drop leading zeros, so "0042" in a PDF may be the "42" of the staff list. */
    differsOnlyInZeros: (id, number) =>
      numberOf.has(id) && withoutPadding(numberOf.get(id)) === withoutPadding(number),
    nameOf: (id) => names.get(id),
  };
}

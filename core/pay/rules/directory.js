// Finds employees in a text. Each search is a map lookup, so its cost does not depend on their number.

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
// Chinese and Japanese names have no spaces, so each character is a word.
const NAME_WORD = /\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{N}])+/gu;
const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'mx', 'dr']);
// Unicode does not take these apart into a letter and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

export const fold = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Pd}/gu, '-')
    .toLowerCase();

export const hasLetter = (text) => /\p{L}/u.test(text);

export const nameWords = (text) =>
  fold(text)
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[øłđıßæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .match(NAME_WORD) ?? [];

export const isInitial = (word) => word.length === 1 && /\p{Ll}/u.test(word);

const inAnyOrder = (words) => [...words].sort().join(' ');

function addTo(map, key, id) {
  if (!map.has(key)) map.set(key, []);
  if (map.get(key).at(-1) !== id) map.get(key).push(id);
}

const spansOf = (text) => [...text.matchAll(WORD)].map((word) => [word.index, word.index + word[0].length]);

/** Finds `[phrase, id]` entries only whole: no letter or digit may touch them. */
function phraseFinder(entries) {
  const people = new Map();
  let mostWords = 0;
  for (const [phrase, id] of entries) {
    const spans = spansOf(phrase);
    if (spans.length > 0) addTo(people, phrase.slice(spans[0][0], spans.at(-1)[1]), id);
    mostWords = Math.max(mostWords, spans.length);
  }

  // The longest phrase wins: "HR-7-B" is not also "HR-7".
  return (text) => {
    const spans = spansOf(text);
    const found = [];
    for (const [index, [start]] of spans.entries()) {
      const end = spans
        .slice(index, index + mostWords)
        .findLast((span) => people.has(text.slice(start, span[1])))?.[1];
      if (end > (found.at(-1)?.end ?? 0)) {
        const phrase = text.slice(start, end);
        found.push({ phrase, start, end, ids: people.get(phrase) });
      }
    }
    return found;
  };
}

function nameIndex(employees) {
  const [spellings, initialled, partsOf, known] = [new Map(), new Map(), new Map(), new Set()];
  let mostWords = 0;
  for (const { id, fullName } of employees) {
    const parts = nameWords(fullName).filter((word) => !isInitial(word));
    if (parts.length === 0) continue;
    partsOf.set(id, parts);
    parts.forEach((word) => known.add(word));
    mostWords = Math.max(mostWords, parts.length);
    addTo(spellings, inAnyOrder(parts), id);
    if (parts.length > 2) addTo(spellings, inAnyOrder([parts[0], parts.at(-1)]), id);
    for (let from = 1; from < parts.length; from += 1)
      addTo(initialled, [parts[0][0], ...parts.slice(from)].join(' '), id);
  }

  /** The names among words that hold no initials, as `{ids, start, length}`. The longest wins. */
  function findNames(words) {
    const found = [];
    for (let start = 0; start < words.length; start += 1) {
      let length = 0;
      while (length < mostWords && known.has(words[start + length])) length += 1;
      while (length > 0 && !spellings.has(inAnyOrder(words.slice(start, start + length)))) length -= 1;
      if (length > 0) {
        found.push({ ids: spellings.get(inAnyOrder(words.slice(start, start + length))), start, length });
        start += length - 1;
      }
    }
    return found;
  }

  /** Whom words that are nothing but initials and a surname, such as "Mr E J Novak", may mean. */
  function findInitialled(words) {
    const initial = words.find(isInitial);
    const surname = words.filter((word) => !isInitial(word) && !TITLES.has(word));
    return (initial && initialled.get([initial, ...surname].join(' '))) || [];
  }

  const namesIn = (words) => findNames(words.filter((word) => !isInitial(word)));

  return {
    findNames,
    findInitialled,
    namesIn,
    isNameWord: (word) => known.has(word),
    /** Whether the words at a name's label are this person's name, perhaps with a middle name or a job title. */
    isNameOf(id, words) {
      const found = namesIn(words).filter(({ length }) => length > 1);
      if (found.length > 0) return found.every(({ ids }) => ids.includes(id));
      const parts = partsOf.get(id) ?? [];
      return (words.includes(parts[0]) && words.includes(parts.at(-1))) || findInitialled(words).includes(id);
    },
  };
}

const withoutPadding = (number) => number.replace(/(?<!\d)0+(?=\d)/g, '');

/** `employees` are `{id, fullName, email, employeeNumber}`. Numbers and emails are sought in folded text. */
export function createDirectory(employees) {
  const listed = (key) => employees.filter((one) => one[key]).map((one) => [fold(one[key]), one.id]);
  const [numbers, emails] = [listed('employeeNumber'), listed('email')];
  const names = new Map(employees.map(({ id, fullName }) => [id, fullName]));
  const owners = new Map(emails);
  const numberOf = new Map(numbers.map(([number, id]) => [id, number]));
  return {
    ...nameIndex(employees),
    findNumbers: phraseFinder(numbers),
    findNumbersAndEmails: phraseFinder([...numbers, ...emails]),
    ownerOfEmail: (email) => owners.get(email),
    hasNumber: (id) => numberOf.has(id),
    /** Spreadsheets drop leading zeros, so "0042" in a PDF may be the "42" of the staff list. */
    differsOnlyInZeros: (id, number) => withoutPadding(numberOf.get(id)) === withoutPadding(number),
    nameOf: (id) => names.get(id),
  };
}

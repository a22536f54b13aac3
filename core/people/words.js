// Folding is done here, not in SQL, so that both databases find the same people.

const LONGEST_WORD = 40;
const MOST_WORDS = 24;

// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ł: 'l', ı: 'i', ς: 'σ' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// A word starts after punctuation and, since Chinese names have no spaces, at each of their characters.
const WORD = /[\u3400-\u9fff]|[\p{L}\p{N}][^\s\p{P}\p{S}\u3400-\u9fff]*/gu;

/** Without case or accents. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);

const tokensOf = (text) => fold(text).match(/[\p{L}\p{N}][^\s,;()"]*/gu) ?? [];

function toWord(token) {
  const word = token.replace(/['’]/g, '');
  return word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join('') : word;
}

/** Each word runs to the end of its token: "li.wu@x.com" gives itself, "wu@x.com", "x.com" and "com". */
const tailsOf = (token) => [...token.matchAll(WORD)].map(({ index }) => toWord(token.slice(index)));

/** What finds this person, sorted. A search matches the start of any of them. */
export function wordsOf({ fullName, email, employeeNumber }) {
  const digits = /\d+$/.exec(employeeNumber ?? '')?.[0] ?? '';
  const texts = [`${employeeNumber ?? ''} ${digits} ${digits.replace(/^0+/, '')}`, fullName, email ?? ''];
  const words = texts.flatMap((text) => tokensOf(text).flatMap(tailsOf).slice(0, MOST_WORDS));
  return [...new Set(words)].sort();
}

/** No search term starts with this, so the words that do are a range of their own: one a person, in name order. */
export const NAME_MARK = '!';

export const nameWordOf = ({ fullName }) => toWord(NAME_MARK + tokensOf(fullName).join(NAME_MARK));

/** The words of a search, longest first, since that one usually matches the fewest people. */
export const termsOf = (search) =>
  tokensOf(search)
    .map((token) => toWord(token.replace(/\.$/, '')))
    .sort((one, other) => other.length - one.length);

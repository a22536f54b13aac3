// `employeeWords` has a row for each word of each person, so a search reads one range of it and stops at a page.
import { sql } from 'kysely';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { insertRows } from '../database/rows.js';
import { NAME_MARK, nameWordOf, termsOf, wordsOf } from './words.js';

const MOST_TERMS = 6;
const LAST_CHARACTER = '\u{10FFFF}';

const deleteWord = prepared((db, p) =>
  db
    .deleteFrom('employeeWords')
    .where('companyId', '=', p.companyId)
    .where('word', '=', p.word)
    .where('employeeId', '=', p.employeeId),
);

function sharedLength(word, previous = '') {
  let length = 0;
  while (length < word.length && word[length] === previous[length]) length += 1;
  return length;
}

/** All that a person is found by. It takes long enough for an import to work it out before its transaction. */
export const searchWordsOf = (employee) => [nameWordOf(employee), ...wordsOf(employee)];

// A term no longer than `sharedLength` also matches the person's previous word, so they are listed there, once.
function wordRowsOf(employee, words = searchWordsOf(employee)) {
  const allWords = ` ${words.join(' ')}`;
  return words.map((word, index) => ({
    companyId: employee.companyId,
    word,
    employeeId: employee.id,
    sharedLength: sharedLength(word, words[index - 1]),
    allWords,
  }));
}

const changesWords = ({ before, after }) =>
  ['fullName', 'email', 'employeeNumber'].some((field) => before?.[field] !== after[field]);

/** Follows `[{before, after, searchWords?}]`, where `before` is null for a new hire. */
export async function updateWords(ctx, staffChanges) {
  const changed = staffChanges.filter(changesWords);
  for (const row of changed.flatMap(({ before }) => (before ? wordRowsOf(before) : [])))
    await deleteWord(ctx, row);
  await insertRows(
    ctx,
    'employeeWords',
    changed.flatMap(({ after, searchWords }) => wordRowsOf(after, searchWords)),
  );
}

const fetchMatches = (shape, otherTermCount) =>
  prepared((db, p) => {
    let matches = db
      .selectFrom('employeeWords')
      .innerJoin('employees', 'employees.id', 'employeeId')
      .select('word')
      .where('employeeWords.companyId', '=', p.companyId)
      .where(sql`("word", "employeeId")`, '>', sql`(${sql.val(p.afterWord)}, ${sql.val(p.afterId)})`)
      .where('word', '<', p.end)
      .where('sharedLength', '<', p.length);
    for (let index = 0; index < otherTermCount; index += 1) {
      // "Contains", in a form that both databases know and that has no wildcards to escape.
      matches = matches.where(sql`replace("allWords", ${sql.val(p[index])}, '')`, '<>', sql.ref('allWords'));
    }
    return shape(matches, p).orderBy('word').orderBy('employeeId').limit(rowLimit(p.limit));
  });

/**
 * A list of the company's people, to be called with a query of `search`, `limit`, `cursor` and any slots.
 * `shape(query, slots)` selects from and narrows a query over `employees`.
 * With a search it is in word order. Without one it is in name order, unless the query says `newestFirst`.
 */
export function searchableList(shape, toItem = (row) => row) {
  const listNewest = pagedList(
    (db, p) => shape(db.selectFrom('employees').where('employees.companyId', '=', p.companyId), p),
    { toItem, idColumn: 'employees.id' },
  );
  const fetchers = Array.from({ length: MOST_TERMS }, (_, count) => fetchMatches(shape, count));

  return async (ctx, { search, limit = DEFAULT_PAGE_SIZE, cursor, newestFirst, ...slots }) => {
    const companyId = ctx.company.id;
    if (!search && newestFirst) return listNewest(ctx, { ...slots, companyId, limit, cursor });
    const [term, ...others] = search ? termsOf(search).slice(0, MOST_TERMS) : [NAME_MARK];
    if (!term) return toPage([], limit);

    const [lastId, lastWord] = cursor?.split(' ') ?? [];
    const [afterId, afterWord] = lastWord?.startsWith(term) ? [lastId, lastWord] : ['', term];
    const rows = await fetchers[others.length](ctx, {
      ...slots,
      ...others.map((other) => ` ${other}`),
      companyId,
      afterWord,
      afterId,
      end: term + LAST_CHARACTER,
      length: term.length,
      limit: limit + 1,
    });
    return toPage(
      rows,
      limit,
      ({ word, ...row }) => toItem(row),
      ({ id, word }) => `${id} ${word}`,
    );
  };
}

// Where a payroll program prints the number and the name, as an admin pointed out. It is kept for each kind and form.
import { invalid } from '../common/errors.js';
import { requireEntryInReview } from './entries.js';
import { listEntries } from './records.js';
import { describeLayout } from './rules/places.js';

// Enough to tell the form's captions from one person's details, also where a statement has several pages.
const ENTRIES_COMPARED = 12;
const LONGEST_TEXT_SHOWN = 60;

const keyOf = (ctx, { kind, formName }) => ({
  companyId: ctx.company.id,
  kind,
  formName: formName?.toLowerCase() ?? '',
});

export const parseLayout = (stored) => (stored ? JSON.parse(stored) : null);

export async function findLayout(ctx, what) {
  const row = await ctx.db
    .selectFrom('payLayouts')
    .select('layout')
    .where((eb) => eb.and(keyOf(ctx, what)))
    .executeTakeFirst();
  return parseLayout(row?.layout);
}

/** A `layout` of null forgets it. */
export async function rememberLayout(ctx, what, layout) {
  const key = keyOf(ctx, what);
  await ctx.db
    .deleteFrom('payLayouts')
    .where((eb) => eb.and(key))
    .execute();
  if (layout) {
    await ctx.db
      .insertInto('payLayouts')
      .values({ ...key, layout: JSON.stringify(layout) })
      .execute();
  }
}

async function firstPagesOf(ctx, entries) {
  const tool = await ctx.services.loadTool('payFiles');
  return tool.readFirstPages(
    ctx.services.fileStore,
    entries.map(({ fileId }) => fileId),
  );
}

/** The text of an entry's first page, as rows of `{index, text}` to point at. */
export async function readEntryText(ctx, params) {
  const { entry } = await requireEntryInReview(ctx, params);
  const [rows] = await firstPagesOf(ctx, [entry]);
  const indexes = new Map(rows.flat().map((cell, index) => [cell, index]));
  const toCell = (cell) => ({
    index: indexes.get(cell),
    text: cell.text.slice(0, LONGEST_TEXT_SHOWN).trim(),
  });
  return { rows: rows.map((cells) => cells.map(toCell)) };
}

/** `number` and `name` are indexes from `readEntryText`. */
export async function learnLayout(ctx, id, { entryId, number, name }) {
  const { entry } = await requireEntryInReview(ctx, { id, entryId });
  const others = (await listEntries(ctx, id))
    .filter((other) => other.fileId && other.id !== entryId)
    .sort((one, other) => Math.abs(one.position - entry.position) - Math.abs(other.position - entry.position))
    .slice(0, ENTRIES_COMPARED);
  const [rows, ...otherPages] = await firstPagesOf(ctx, [entry, ...others]);
  const cells = rows.flat();
  if ([number, ...name].some((index) => !cells[index]))
    throw invalid({ pointed: 'Point at text that is on the page.' });
  return describeLayout(rows, { number: cells[number], name: name.map((index) => cells[index]) }, otherPages);
}

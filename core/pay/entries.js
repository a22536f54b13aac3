// What an admin does to the entries of a batch in review.
import { conflict, invalid, notFound } from '../common/errors.js';
import { findRow, insertRow, updateRow } from '../database/rows.js';
import { linkTo } from '../files/links.js';
import { PDF } from '../files/rules.js';
import { findEmployee } from '../people/records.js';
import { addMadeFiles } from './batchFiles.js';
import { pagesOf, requireBatch, requireBatchInReview } from './records.js';
import { heldBack } from './rules/problems.js';

async function requireEntry(ctx, { id, entryId }) {
  const entry = await findRow(ctx, 'payBatchEntries', entryId);
  if (entry?.batchId !== id) throw notFound('entry');
  return entry;
}

/** An entry that has a PDF to look at. */
export async function requireEntryInReview(ctx, params) {
  const entry = await requireEntry(ctx, params);
  const batch = await requireBatchInReview(ctx, params.id);
  if (!entry.fileId) throw conflict(entry.problem);
  return { entry, batch };
}

export async function changeEntry(ctx, params, { employeeId = null, dropped = false }) {
  const entry = await requireEntry(ctx, params);
  await requireBatchInReview(ctx, params.id);
  if (employeeId) {
    if (dropped) throw invalid({ dropped: 'Either assign it or drop it.' });
    if (!entry.fileId) throw conflict(entry.problem);
    if (!(await findEmployee(ctx, employeeId)))
      throw invalid({ employeeId: 'Choose one of your employees.' });
  }
  const proof = employeeId === entry.employeeId ? entry.proof : null;
  await updateRow(ctx, 'payBatchEntries', entry.id, { employeeId, dropped, proof });
  ctx.audit({ subjectId: employeeId ?? entry.employeeId, recordId: params.id });
}

/** With `unchecked`, it accepts the files that have no readable text instead. */
export async function acceptSuggestions(ctx, id, { unchecked } = {}) {
  await requireBatchInReview(ctx, id);
  await ctx.db
    .updateTable('payBatchEntries')
    .set(({ ref }) => ({ employeeId: ref('suggestedEmployeeId') }))
    .where('batchId', '=', id)
    .where('problemCode', '=', unchecked ? 'unchecked' : 'suggested')
    .where('employeeId', 'is', null)
    .where('dropped', '=', 0)
    .execute();
}

export async function linkToEntry(ctx, params) {
  const entry = await requireEntry(ctx, params);
  const { status } = await requireBatch(ctx, params.id);
  if (status !== 'ready' || !entry.fileId) throw notFound('file');
  return linkTo(ctx, { id: entry.fileId, name: entry.name, mediaType: PDF });
}

/** Before the transaction: makes one file of the page, and one of the entry's other pages. */
export async function cutPageOut(ctx, params, { page }) {
  const { entry } = await requireEntryInReview(ctx, params);
  const pages = pagesOf(entry);
  if (!pages.includes(page)) throw invalid({ page: 'Choose one of this entry’s pages.' });
  if (pages.length === 1) throw invalid({ page: 'This is its only page. Drop the entry instead.' });
  const tool = await ctx.services.loadTool('payFiles');
  const { files } = await tool.takePageOut(ctx.services.fileStore, entry.fileId, pages.indexOf(page));
  return { files, sourceId: entry.fileId };
}

/** The page becomes an entry of its own, held back, next to the one that it left. */
export async function takePageOut(ctx, params, { page }, { files, sourceId }) {
  const { entry, batch } = await requireEntryInReview(ctx, params);
  if (entry.fileId !== sourceId) throw conflict('Someone has just changed this entry. Look at it again.');
  const [rest, taken] = files;
  const wasFirst = pagesOf(entry)[0] === page;
  const position = wasFirst ? entry.position : entry.position + 1;
  const holding = (pages, { id }) => ({
    fileId: id,
    pages,
    ...(batch.split && { firstPage: pages[0], lastPage: pages.at(-1) }),
  });

  await addMadeFiles(ctx, batch, files);
  await ctx.db
    .updateTable('payBatchEntries')
    .set((eb) => ({ position: eb('position', '+', 1) }))
    .where('batchId', '=', batch.id)
    .where('position', '>=', position)
    .execute();
  const kept = pagesOf(entry).filter((other) => other !== page);
  await updateRow(ctx, 'payBatchEntries', entry.id, {
    ...holding(kept, rest),
    ...(wasFirst && { proof: null }),
  });
  await insertRow(ctx, 'payBatchEntries', {
    id: ctx.newId(),
    companyId: batch.companyId,
    batchId: batch.id,
    position,
    name: entry.name,
    folder: entry.folder,
    ...holding([page], taken),
    ...heldBack('taken_out'),
    dropped: false,
  });
  ctx.audit({ subjectId: entry.employeeId, recordId: batch.id });
}

export async function removeUnrecordedFiles(ctx, { files }) {
  if (await findRow(ctx, 'files', files[0].id)) return;
  for (const { id } of files) await ctx.services.fileStore.remove(id);
}

// What an admin does to a batch: start it, match it again, and publish or discard it.
import { conflict, invalid, tooLarge } from '../common/errors.js';
import { inMegabytes, LIMITS } from '../common/limits.js';
import { insertRow, updateRow } from '../database/rows.js';
import { PDF, ZIP } from '../files/rules.js';
import { scheduleJob } from '../runtime/jobs.js';
import {
  failBatchesHolding,
  holdForBatch,
  requireUnpublishedFiles,
  shredFiles,
  sourceIdsOf,
} from './batchFiles.js';
import { currentDocuments, modeRequired, publishDocuments } from './documents.js';
import { findLayout, rememberLayout } from './layouts.js';
import { describeWhat, listEntries, requireBatch, requireBatchInReview } from './records.js';
import { documentsOf, replacedBy } from './rules/review.js';

const WORK_DUE = { problem: null, done: 0 };

const scheduleWork = (ctx, batchId) => scheduleJob(ctx, 'workOnPayBatch', { batchId }, { key: batchId });

const sourceField = (index) => `fileIds.${index}`;

/** Refuses what can be known without unpacking anything, and answers how many files there are to read. */
export async function checkSources(ctx, { fileIds, split }) {
  const tool = await ctx.services.loadTool('payFiles');
  if (new Set(fileIds).size < fileIds.length) throw invalid({ fileIds: 'Name each file once.' });
  const files = await requireUnpublishedFiles(ctx, fileIds, sourceField);
  const stray = files.findIndex(({ mediaType }) => mediaType !== PDF && mediaType !== ZIP);
  if (stray >= 0)
    throw invalid({ [sourceField(stray)]: `“${files[stray].name}” is not a PDF or a ZIP.` }, 'not_pdf');
  if (split && (files.length > 1 || files[0].mediaType !== PDF)) {
    throw invalid({ fileIds: 'To split, give one combined PDF and nothing else.' });
  }
  if (split && files[0].size > LIMITS.pdfToSplitBytes) {
    throw tooLarge(
      `A PDF to split can be at most ${inMegabytes(LIMITS.pdfToSplitBytes)}. Export it in parts.`,
    );
  }
  return { total: split ? 0 : await tool.countFiles(ctx.services.fileStore, files) };
}

export async function startBatch(ctx, body, { total }) {
  const [first, ...more] = await requireUnpublishedFiles(ctx, body.fileIds, sourceField);
  const batch = await insertRow(ctx, 'payBatches', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    ...describeWhat(body),
    name: more.length > 0 ? `${more.length + 1} files` : first.name,
    fileIds: body.fileIds,
    split: body.split ?? false,
    unnamedPagesFollow: body.unnamedPagesFollow ?? false,
    numberLabel: body.numberLabel || null,
    layout: await findLayout(ctx, body),
    status: 'reading',
    total,
    ...WORK_DUE,
    createdAt: ctx.instant,
    createdBy: ctx.caller.id,
  });
  await holdForBatch(ctx, batch, body.fileIds);
  await scheduleWork(ctx, batch.id);
  return batch.id;
}

async function forgetEntries(ctx, batch) {
  await shredFiles(ctx, batch, sourceIdsOf(batch));
  await ctx.db.deleteFrom('payBatchEntries').where('batchId', '=', batch.id).execute();
}

/** Matches afresh, with other options, with places that the admin `pointed` to, or after the staff list has been put right. */
export async function rereadBatch(ctx, id, { pointed, forgetLayout, ...options }, learned) {
  const batch = await requireBatchInReview(ctx, id);
  if (pointed || forgetLayout) await rememberLayout(ctx, batch, learned.layout);
  const layout = await findLayout(ctx, batch);
  await forgetEntries(ctx, batch);
  await holdForBatch(ctx, batch, sourceIdsOf(batch));
  await updateRow(ctx, 'payBatches', id, { ...options, layout, status: 'reading', ...WORK_DUE });
  await scheduleWork(ctx, id);
}

export async function discardBatch(ctx, id) {
  const batch = await requireBatch(ctx, id);
  if (batch.status === 'published') throw conflict('This batch is published. Withdraw it instead.');
  await forgetEntries(ctx, batch);
  await ctx.db.deleteFrom('payBatches').where('id', '=', id).execute();
  return { id };
}

async function requireRoomFor(ctx, batch, employeeIds) {
  const existing = await currentDocuments(ctx, batch, employeeIds);
  if (batch.mode) return existing;
  if (existing.size > 0) {
    throw modeRequired(
      `${existing.size} of these people already have a document for this period. Choose whether to replace or add.`,
    );
  }
  if (new Set(employeeIds).size < employeeIds.length) {
    throw modeRequired(
      'Someone has more than one document in this batch. Drop the extra ones, or choose to add them all.',
    );
  }
  return existing;
}

/** The one transaction that makes a batch visible, and puts everything else of it out of reach. */
export async function commitBatch(ctx, batch, deliveries) {
  const { id, mode, publishedBy } = batch;
  const existing = await requireRoomFor(
    ctx,
    batch,
    deliveries.map(({ employeeId }) => employeeId),
  );
  const publishedIds = deliveries.map(({ fileId }) => fileId);
  await failBatchesHolding(ctx, sourceIdsOf(batch), id);
  const replacedFor = (employeeId) => (mode === 'replace' ? replacedBy(batch, existing.get(employeeId)) : []);
  await publishDocuments(ctx, { what: batch, replacedFor, batchId: id, publishedBy }, deliveries);
  await shredFiles(ctx, batch, publishedIds);
  const count = deliveries.length;
  await updateRow(ctx, 'payBatches', id, {
    status: 'published',
    problem: null,
    mode,
    publishedBy,
    publishedAt: ctx.instant,
    done: count,
    total: count,
  });
  ctx.audit({
    kind: 'pay',
    action: 'pay_batch_published',
    actorId: publishedBy,
    recordId: id,
    changes: { documents: { from: null, to: count } },
  });
}

/** Publishes at once, unless pages that the admin assigned must first be joined in the background. */
export async function publishBatch(ctx, id, { mode = null }) {
  const batch = { ...(await requireBatchInReview(ctx, id)), mode, publishedBy: ctx.caller.id };
  const documents = documentsOf(await listEntries(ctx, id));
  // Only a batch that was read before matching took proof has entries with no list of pages.
  if (documents.flat().some(({ pages }) => pages === null))
    throw conflict('This batch was matched before proof was required. Match it again first.', 'match_again');
  if (documents.length === 0)
    throw conflict('Nothing in this batch is matched to an employee.', 'nothing_matched');
  const total = documents.filter((parts) => parts.length > 1).length;
  if (total === 0) {
    await commitBatch(ctx, batch, documents.flat());
    return;
  }
  await requireRoomFor(
    ctx,
    batch,
    documents.map(([{ employeeId }]) => employeeId),
  );
  await updateRow(ctx, 'payBatches', id, {
    status: 'publishing',
    mode,
    publishedBy: ctx.caller.id,
    total,
    ...WORK_DUE,
  });
  await scheduleWork(ctx, id);
}

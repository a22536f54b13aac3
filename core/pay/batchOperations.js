import { flag, pageQuery, queryOf } from '../common/fields.js';
import { checkSources, discardBatch, publishBatch, rereadBatch, startBatch } from './batches.js';
import {
  listBatchDocuments,
  listBatchEntries,
  listBatches,
  listMissing,
  readBatch,
  readEntry,
} from './batchViews.js';
import {
  acceptSuggestions,
  changeEntry,
  cutPageOut,
  linkToEntry,
  removeUnrecordedFiles,
  takePageOut,
} from './entries.js';
import { learnLayout, readEntryText } from './layouts.js';
import {
  acceptanceQuery,
  batchSchema,
  entriesQuery,
  entryQuery,
  entrySchema,
  pageSchema,
  publishSchema,
  rereadSchema,
  withdrawalSchema,
} from './schemas.js';
import { previewBatchWithdrawal, withdrawBatch } from './withdrawals.js';

/** A write to a batch that answers the batch, without its entries if asked. */
const changingBatch = (change) => ({
  method: 'POST',
  query: queryOf({ entries: flag() }),
  async run(ctx, { params, query, body, prepared }) {
    await change(ctx, params.id, body ?? query, prepared);
    return readBatch(ctx, params.id, query);
  },
});

export const batchOperations = [
  {
    method: 'GET',
    path: '/pay-batches',
    summary: 'List batches of pay documents',
    query: pageQuery(),
    run: (ctx, { query }) => listBatches(ctx, { ...query, companyId: ctx.company.id }),
  },
  {
    method: 'POST',
    path: '/pay-batches',
    summary: 'Start matching PDFs, ZIPs or one combined PDF to employees',
    action: 'pay_batch_uploaded',
    status: 201,
    body: batchSchema,
    prepare: (ctx, { body }) => checkSources(ctx, body),
    run: async (ctx, { body, prepared }) => readBatch(ctx, await startBatch(ctx, body, prepared)),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id',
    summary: 'A batch, with its progress and entries',
    query: queryOf({ entries: flag() }),
    run: (ctx, { params, query }) => readBatch(ctx, params.id, query),
  },
  {
    method: 'DELETE',
    path: '/pay-batches/:id',
    summary: 'Discard a batch that is not published',
    action: 'pay_batch_discarded',
    run: (ctx, { params }) => discardBatch(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/entries',
    summary: 'A batch’s entries, a page at a time, with their people',
    query: entriesQuery,
    run: (ctx, { params, query }) => listBatchEntries(ctx, params.id, query),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/entries/:entryId',
    summary: 'An entry, with the way to its neighbours in the review',
    query: entryQuery,
    run: (ctx, { params, query }) => readEntry(ctx, params, query),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/entries/:entryId/text',
    summary: 'The text of an entry’s first page, to point at',
    run: (ctx, { params }) => readEntryText(ctx, params),
  },
  {
    method: 'POST',
    path: '/pay-batches/:id/entries/:entryId/take-out',
    summary: 'Take a page out of an entry, and hold it back',
    action: 'pay_batch_page_taken_out',
    body: pageSchema,
    prepare: (ctx, { params, body }) => cutPageOut(ctx, params, body),
    async run(ctx, { params, body, prepared }) {
      await takePageOut(ctx, params, body, prepared);
      return readEntry(ctx, params);
    },
    cleanUp: (ctx, { prepared }) => removeUnrecordedFiles(ctx, prepared),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/withdrawal',
    summary: 'What withdrawing a batch would do now',
    run: (ctx, { params }) => previewBatchWithdrawal(ctx, params.id),
  },
  {
    method: 'PUT',
    path: '/pay-batches/:id/entries/:entryId',
    summary: 'Assign an entry to an employee, or drop it',
    action: 'pay_batch_match_changed',
    body: entrySchema,
    async run(ctx, { params, body }) {
      await changeEntry(ctx, params, body);
      return readEntry(ctx, params);
    },
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/entries/:entryId/link',
    summary: 'A link to an entry’s PDF, while the batch is in review',
    run: (ctx, { params }) => linkToEntry(ctx, params),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/missing',
    summary: 'The people whom a batch leaves without a document',
    query: pageQuery(),
    run: (ctx, { params, query }) => listMissing(ctx, params.id, query),
  },
  {
    method: 'GET',
    path: '/pay-batches/:id/documents',
    summary: 'What a batch published, and who opened it',
    query: pageQuery({ opened: flag() }),
    run: (ctx, { params, query }) => listBatchDocuments(ctx, params.id, query),
  },
  {
    path: '/pay-batches/:id/accept-suggestions',
    summary:
      'Assign every entry whose problem is "suggested", or else "unchecked", to its suggested employee',
    action: 'pay_batch_suggestions_accepted',
    ...changingBatch(acceptSuggestions),
    query: acceptanceQuery,
  },
  {
    path: '/pay-batches/:id/reread',
    summary: 'Match a batch afresh',
    action: 'pay_batch_rematched',
    body: rereadSchema,
    prepare: async (ctx, { params, body }) => ({
      layout: body.pointed && (await learnLayout(ctx, params.id, body.pointed)),
    }),
    ...changingBatch(rereadBatch),
  },
  {
    path: '/pay-batches/:id/publish',
    summary: 'Publish the matched entries, all or none',
    action: 'pay_batch_confirmed',
    body: publishSchema,
    ...changingBatch(publishBatch),
  },
  {
    path: '/pay-batches/:id/withdraw',
    summary: 'Withdraw every document of a batch',
    action: 'pay_batch_withdrawn',
    body: withdrawalSchema,
    ...changingBatch(withdrawBatch),
  },
].map((operation) => ({ ...operation, access: 'payroll' }));

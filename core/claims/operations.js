import { pageQuery } from '../common/fields.js';
import { lockCaller } from '../runtime/locks.js';
import { listAllowances } from './allowances.js';
import { copyToDraft, deleteDraft, readByKey, saveDraft, saveDraftByKey } from './drafts.js';
import { financeOperations } from './financeOperations.js';
import { claimApproval, submitClaim, withdrawClaim } from './lifecycle.js';
import { describeClaim, listOwnClaims } from './reading.js';
import { requireDraft, requireOwnClaim, requireVisibleClaim } from './records.js';
import {
  allowanceQuery,
  claimListQuery,
  claimSchema,
  submissionSchema,
  templateChangeSchema,
  templateListQuery,
  templateSchema,
} from './schemas.js';
import {
  changeTemplate,
  createTemplate,
  listTemplates,
  listVersions,
  requireTemplate,
  withPass,
} from './templates.js';

export { auditActions } from './wording.js';

export const approvalKinds = { claim: claimApproval };

const ownWrite = { access: 'employee', lock: lockCaller };

const templateOperations = [
  {
    method: 'GET',
    path: '/claims/templates',
    summary: 'List claim templates',
    access: 'employee',
    query: templateListQuery,
    run: (ctx, { query }) => listTemplates(ctx, query),
  },
  {
    method: 'POST',
    path: '/claims/templates',
    summary: 'Add a claim template',
    action: 'claim_template_added',
    access: 'admin',
    status: 201,
    body: templateSchema,
    run: (ctx, { body }) => createTemplate(ctx, body),
  },
  {
    method: 'GET',
    path: '/claims/templates/:id',
    summary: 'A claim template as it is now',
    access: 'employee',
    run: async (ctx, { params }) => withPass(ctx, await requireTemplate(ctx, params.id)),
  },
  {
    method: 'PUT',
    path: '/claims/templates/:id',
    summary: 'Save a new version of a claim template',
    action: 'claim_template_changed',
    access: 'admin',
    body: templateChangeSchema,
    run: (ctx, { params, body }) => changeTemplate(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/claims/templates/:id/versions',
    summary: "A template's versions, each with what it changed",
    access: 'admin',
    query: pageQuery(),
    run: (ctx, { params, query }) => listVersions(ctx, params.id, query),
  },
];

export const operations = [
  ...templateOperations,
  ...financeOperations,
  {
    method: 'GET',
    path: '/claims',
    summary: "The caller's claims",
    access: 'employee',
    query: claimListQuery,
    run: (ctx, { query }) => listOwnClaims(ctx, query),
  },
  {
    method: 'GET',
    path: '/claims/allowances',
    summary: "What is left of the caller's yearly limits",
    access: 'employee',
    query: allowanceQuery,
    run: (ctx, { query }) => listAllowances(ctx, query),
  },
  {
    ...ownWrite,
    method: 'POST',
    path: '/claims',
    summary: 'Start a draft claim',
    action: 'claim_draft_saved',
    status: 201,
    body: claimSchema,
    run: (ctx, { body }) => saveDraft(ctx, body),
  },
  {
    method: 'GET',
    path: '/claims/drafts/:key',
    summary: "The caller's claim with this draft key, if there is one",
    access: 'employee',
    run: (ctx, { params }) => readByKey(ctx, params.key),
  },
  {
    ...ownWrite,
    method: 'PUT',
    path: '/claims/drafts/:key',
    summary: "Start or replace the draft with a key of the caller's choosing",
    action: 'claim_draft_saved',
    body: claimSchema,
    run: (ctx, { params, body }) => saveDraftByKey(ctx, params.key, body),
  },
  {
    method: 'GET',
    path: '/claims/:id',
    summary: 'A claim with its template, items and trail',
    access: 'employee',
    run: async (ctx, { params }) => describeClaim(ctx, await requireVisibleClaim(ctx, params.id)),
  },
  {
    ...ownWrite,
    method: 'PUT',
    path: '/claims/:id',
    summary: 'Replace a draft claim',
    action: 'claim_draft_saved',
    body: claimSchema,
    run: async (ctx, { params, body }) =>
      saveDraft(ctx, body, { draft: requireDraft(await requireOwnClaim(ctx, params.id)) }),
  },
  {
    ...ownWrite,
    method: 'DELETE',
    path: '/claims/:id',
    summary: 'Delete a draft claim',
    action: 'claim_draft_deleted',
    run: (ctx, { params }) => deleteDraft(ctx, params.id),
  },
  {
    ...ownWrite,
    method: 'POST',
    path: '/claims/:id/submit',
    summary: 'Submit a draft claim',
    action: 'claim_submitted',
    body: submissionSchema,
    run: async (ctx, { params, body }) => submitClaim(ctx, await requireOwnClaim(ctx, params.id), body),
  },
  {
    ...ownWrite,
    method: 'POST',
    path: '/claims/:id/withdraw',
    summary: 'Withdraw a pending claim',
    action: 'claim_withdrawn',
    run: (ctx, { params }) => withdrawClaim(ctx, params.id),
  },
  {
    ...ownWrite,
    method: 'POST',
    path: '/claims/:id/copy',
    summary: 'Copy a rejected or withdrawn claim into a new draft',
    action: 'claim_copied',
    status: 201,
    run: (ctx, { params }) => copyToDraft(ctx, params.id),
  },
];

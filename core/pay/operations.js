import { CODE_USED } from '../accounts/index.js';
import { flag, queryOf } from '../common/fields.js';
import { lockCaller } from '../runtime/locks.js';
import { exportQuery } from '../runtime/exports.js';
import { batchOperations } from './batchOperations.js';
import { countDeliveries, listDeliveries } from './deliveries.js';
import { exportDeliveries } from './deliveryExport.js';
import { findHold, holdAfterReset, resetApproval } from './holds.js';
import {
  linkToDocument,
  listNewDocuments,
  listOwnDocuments,
  openLinkedDocument,
  readConsent,
  requireOwnDocument,
  setConsent,
} from './inbox.js';
import { checkDocument, previewDocument, publishDocument } from './publishOne.js';
import {
  consentSchema,
  deliveriesQuery,
  documentSchema,
  ownDocumentsQuery,
  periodQuery,
  withdrawalSchema,
} from './schemas.js';
import { previewDocumentWithdrawal, withdrawDocument } from './withdrawals.js';

export { jobs } from './batchWork.js';

export { auditActions } from './wording.js';

export const approvalKinds = { password_reset: resetApproval };

export const listeners = { [CODE_USED]: holdAfterReset };

export const homeSection = async (ctx) => ({ newDocuments: await listNewDocuments(ctx) });

export const operations = [
  {
    method: 'GET',
    path: '/pay-documents',
    summary: 'Your own pay slips and tax statements',
    access: 'signedIn',
    query: ownDocumentsQuery,
    run: (ctx, { query }) => listOwnDocuments(ctx, query),
  },
  {
    method: 'POST',
    path: '/pay-documents',
    summary: 'Publish one document',
    action: 'pay_document_published',
    access: 'payroll',
    status: 201,
    query: queryOf({ dryRun: flag() }),
    body: documentSchema,
    preview: (ctx, { body }) => previewDocument(ctx, body),
    prepare: (ctx, { body }) => checkDocument(ctx, body),
    run: (ctx, { body }) => publishDocument(ctx, body),
  },
  {
    method: 'GET',
    path: '/pay-documents/:id',
    summary: 'One of your documents',
    access: 'signedIn',
    run: (ctx, { params }) => requireOwnDocument(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/pay-documents/:id/link',
    summary: 'A link to one of your documents, which lives 60 seconds',
    access: 'signedIn',
    run: (ctx, { params }) => linkToDocument(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/pay-documents/:id/content',
    summary: 'A document, by its signed link',
    access: 'anyone',
    signedLink: true,
    run: (ctx, { params }) => openLinkedDocument(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/pay-documents/:id/withdrawal',
    summary: 'What withdrawing a document would do now',
    access: 'payroll',
    run: (ctx, { params }) => previewDocumentWithdrawal(ctx, params.id),
  },
  {
    method: 'POST',
    path: '/pay-documents/:id/withdraw',
    summary: 'Withdraw a document',
    action: 'pay_document_withdrawn',
    access: 'payroll',
    body: withdrawalSchema,
    run: (ctx, { params, body }) => withdrawDocument(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/pay-hold',
    summary: 'Whether your documents are closed until a password reset is confirmed',
    access: 'signedIn',
    run: async (ctx) => ({ isClosed: Boolean(await findHold(ctx, ctx.caller.id)) }),
  },
  {
    method: 'GET',
    path: '/pay-consent',
    summary: 'Your consent to electronic delivery',
    access: 'signedIn',
    run: readConsent,
  },
  {
    method: 'PUT',
    path: '/pay-consent',
    summary: 'Give or withdraw your consent to electronic delivery',
    action: 'delivery_consent_given',
    access: 'signedIn',
    body: consentSchema,
    lock: lockCaller,
    run: (ctx, { body }) => setConsent(ctx, body),
  },
  {
    method: 'GET',
    path: '/pay-deliveries',
    summary: 'The delivery report of a period, person by person',
    access: 'payroll',
    query: deliveriesQuery,
    run: (ctx, { query }) => listDeliveries(ctx, query),
  },
  {
    method: 'GET',
    path: '/pay-deliveries/counts',
    summary: 'The totals of the delivery report',
    access: 'payroll',
    query: periodQuery,
    run: (ctx, { query }) => countDeliveries(ctx, query),
  },
  {
    method: 'GET',
    path: '/pay-deliveries/export',
    summary: 'The delivery report as CSV or XLSX',
    access: 'payroll',
    query: exportQuery(periodQuery.fields),
    run: (ctx, { query }) => exportDeliveries(ctx, query),
  },
  ...batchOperations,
];

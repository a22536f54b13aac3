import { pageQuery } from '../common/fields.js';
import { downloadCsv, downloadReceipts } from './exportFiles.js';
import {
  createExport,
  describeExport,
  listApproved,
  listExports,
  markPaid,
  requireExport,
  summarizeApproved,
  unmarkPaid,
} from './finance.js';
import { approvedListQuery, exportSchema, paymentSchema, periodQuery } from './schemas.js';

export const financeOperations = [
  {
    method: 'GET',
    path: '/claims/approved',
    summary: 'Claims approved in a period',
    access: 'admin',
    query: approvedListQuery,
    run: (ctx, { query }) => listApproved(ctx, query),
  },
  {
    method: 'GET',
    path: '/claims/approved/summary',
    summary: 'The count and total of claims approved in a period',
    access: 'admin',
    query: periodQuery,
    run: (ctx, { query }) => summarizeApproved(ctx, query),
  },
  {
    method: 'GET',
    path: '/claims/exports',
    summary: 'List exports of claims',
    access: 'admin',
    query: pageQuery(),
    run: (ctx, { query }) => listExports(ctx, query),
  },
  {
    method: 'POST',
    path: '/claims/exports',
    summary: 'Fix the claims approved in a period as an export',
    action: 'Exported claims',
    access: 'admin',
    status: 201,
    body: exportSchema,
    run: (ctx, { body }) => createExport(ctx, body),
  },
  {
    method: 'GET',
    path: '/claims/exports/:id',
    summary: 'An export of claims',
    access: 'admin',
    run: async (ctx, { params }) => describeExport(ctx, await requireExport(ctx, params.id)),
  },
  {
    method: 'GET',
    path: '/claims/exports/:id/csv',
    summary: "An export's items as CSV",
    access: 'admin',
    run: (ctx, { params }) => downloadCsv(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/claims/exports/:id/receipts',
    summary: "An export's receipts as a ZIP",
    access: 'admin',
    run: (ctx, { params }) => downloadReceipts(ctx, params.id),
  },
  {
    method: 'POST',
    path: '/claims/exports/:id/payment',
    summary: "Mark an export's claims as paid",
    action: 'Marked claims as paid',
    access: 'admin',
    body: paymentSchema,
    run: (ctx, { params, body }) => markPaid(ctx, params.id, body.paidOn),
  },
  {
    method: 'DELETE',
    path: '/claims/exports/:id/payment',
    summary: "Undo the marking of an export's claims as paid",
    action: 'Marked claims as not paid',
    access: 'admin',
    run: (ctx, { params }) => unmarkPaid(ctx, params.id),
  },
];

import { date, id, lastDate, pageQuery, text } from '../common/fields.js';
import { exportQuery } from '../runtime/exports.js';
import { exportAuditLog, listAuditLog, readAuditEntry } from './log.js';

const FILTERS = { personId: id(), kind: text(), from: date(), to: lastDate('from'), search: text() };

// What a migration could not turn into a code keeps its words.
export const auditActions = { verbatim: (details) => details.text };
export const trailNotes = auditActions;

// Reading is all that the product can do to the log: each write adds its own rows.
export const operations = [
  {
    method: 'GET',
    path: '/audit-log',
    summary: 'Who changed what, and when',
    access: 'admin',
    query: pageQuery(FILTERS),
    run: (ctx, { query }) => listAuditLog(ctx, query),
  },
  {
    method: 'GET',
    path: '/audit-log/export',
    summary: 'The audit log as a table, with the same filters',
    access: 'admin',
    query: exportQuery(FILTERS),
    run: (ctx, { query }) => exportAuditLog(ctx, query),
  },
  {
    method: 'GET',
    path: '/audit-log/:id',
    summary: 'An audit entry, with the request that it is about',
    access: 'admin',
    run: (ctx, { params }) => readAuditEntry(ctx, params.id),
  },
];

import { id, pageQuery, text } from '../common/fields.js';
import { listAuditLog } from './log.js';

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
    query: pageQuery({ personId: id(), kind: text() }),
    run: (ctx, { query }) => listAuditLog(ctx, query),
  },
];

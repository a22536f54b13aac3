import { date, id, queryOf } from '../common/fields.js';
import { previewRecount, runRecount } from './recount.js';
import { recountSchema } from './schemas.js';

export const calendarOperations = [
  {
    method: 'GET',
    path: '/leave/recount',
    summary: 'Open and future requests whose days differ under the present calendar',
    access: 'admin',
    query: queryOf({ employeeId: id(), since: date() }),
    run: (ctx, { query }) => previewRecount(ctx, query),
  },
  {
    method: 'POST',
    path: '/leave/recount',
    summary: 'Recount those requests, or the named ones among them',
    action: 'leave_recounted',
    access: 'admin',
    body: recountSchema,
    run: (ctx, { body }) => runRecount(ctx, body),
  },
];

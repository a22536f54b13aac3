import { preparedOne } from '../database/prepared.js';

const selectEnds = preparedOne((db, p) => {
  const closed = db
    .selectFrom('periods')
    .where('companyId', '=', p.companyId)
    .where('status', '=', 'closed')
    .limit(1);
  return db.selectNoFrom([
    closed.select('startDate').orderBy('id').as('from'),
    closed.select('endDate').orderBy('id', 'desc').as('to'),
  ]);
});

/** `{from, to}` of all the closed payroll periods, which leave no gaps. Both are null where there is none. */
export const readClosedDates = (ctx) => selectEnds(ctx, { companyId: ctx.company.id });

import { groupBy } from '../common/lists.js';
import { preparedForIds } from '../database/idLists.js';
import { pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder, requireRow } from '../database/rows.js';

const decode = decoder({ json: ['leaveTypes', 'totals'] });

const toPeriod = ({ startDate, endDate, ...row }) => decode({ ...row, from: startDate, to: endDate });

export const requirePeriod = async (ctx, id) => toPeriod(await requireRow(ctx, 'periods', id, 'period'));

const periodsWith = (db, { companyId }, status) =>
  db.selectFrom('periods').where('companyId', '=', companyId).where('status', '=', status);

export const pageOfPeriods = pagedList((db, p) => periodsWith(db, p, p.status).selectAll(), {
  toItem: toPeriod,
});

const selectClosed = prepared((db, p) =>
  periodsWith(db, p, 'closed')
    .select(['id', 'companyId', 'startDate as from', 'endDate as to', 'closedAt'])
    .orderBy('id'),
);

/** Earliest first, without their figures. */
export const listClosedPeriods = (ctx) => selectClosed(ctx, { companyId: ctx.company.id });

const rowsOf = (db, p) =>
  db
    .selectFrom('periodRows')
    .select(['id', 'employeeId', 'employeeNumber', 'fullName', 'email', 'content'])
    .where('periodId', '=', p.periodId);

const BY_NAME = {
  oldestFirst: true,
  toItem: ({ id, content, ...person }) => Object.assign(person, JSON.parse(content)),
};

export const pageOfRows = pagedList(rowsOf, BY_NAME);

export const pageOfAdjustedRows = pagedList((db, p) => rowsOf(db, p).where('adjusted', '=', 1), BY_NAME);

/** Makes a reader of a map from each of some people's ids to their entries. */
function entriesReader(narrow) {
  const select = preparedForIds((db, p, ids) =>
    narrow(
      db.selectFrom('periodDays').select(['employeeId', 'entries']).where('employeeId', 'in', ids),
      p,
      db,
    ),
  );
  return async (ctx, ids, values) => {
    const blocksOf = groupBy(await select(ctx, ids, values), ({ employeeId }) => employeeId);
    return new Map(
      ids.map((id) => [id, (blocksOf.get(id) ?? []).flatMap(({ entries }) => JSON.parse(entries))]),
    );
  };
}

/** What the period `periodId` holds: its adjustments, and then its own days. */
export const readEntriesIn = entriesReader((query, p) =>
  query.where('periodId', '=', p.periodId).orderBy('datesOfId'),
);

/** What the closed periods together hold for the dates of the period `id`. */
export const readEntriesAbout = entriesReader((query, p, db) =>
  query
    .where('periodId', 'in', periodsWith(db, p, 'closed').select('id').where('id', '>=', p.id))
    .where('datesOfId', '=', p.id),
);

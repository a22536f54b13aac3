// Removes selfies and positions once they are older than the company's periods. Times, sites and flags stay.
import { addDays, DAY_MS } from '../common/dates.js';
import { toCompany } from '../company/records.js';
import { everyPage, pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { discardFiles } from '../files/sweep.js';
import { localDate } from '../runtime/zone.js';

const listCompanies = pagedList((db) => db.selectFrom('companies').selectAll());

export const listEveryoneIds = pagedList(
  (db, p) => db.selectFrom('employees').select('id').where('companyId', '=', p.companyId),
  { toItem: ({ id }) => id },
);

const holding = (column, p) => (query) =>
  query.where('employeeId', '=', p.employeeId).where('day', '<', p.before).where(column, 'is not', null);

const selectHolding = (column) => (db, p) =>
  db.selectFrom('clockEvents').select(column).$call(holding(column, p));

const findFirst = (column) => preparedOne((db, p) => selectHolding(column)(db, p).limit(1));

const selectSelfies = prepared(selectHolding('photoFileId'));

const detachSelfies = prepared((db, p) =>
  db.updateTable('clockEvents').set({ photoFileId: null }).$call(holding('photoFileId', p)),
);

/** `span` is `{employeeId, before}`, where `before` is the first date that is kept. */
export async function removeSelfies(ctx, span) {
  const fileIds = (await selectSelfies(ctx, span)).map(({ photoFileId }) => photoFileId);
  await detachSelfies(ctx, span);
  await discardFiles(ctx, span.employeeId, fileIds);
}

export const removePositions = prepared((db, p) =>
  db.updateTable('clockEvents').set({ lat: null, lng: null, accuracyM: null }).$call(holding('lat', p)),
);

const PERIODS = [
  { setting: 'selfiesKeptDays', findOld: findFirst('photoFileId'), remove: removeSelfies },
  { setting: 'positionsKeptDays', findOld: findFirst('lat'), remove: removePositions },
];

const selectCompany = preparedOne((db, p) => db.selectFrom('companies').selectAll().where('id', '=', p.id));

async function applyPeriod({ reading, write, signal }, company, { setting, findOld, remove }) {
  const before = addDays(localDate(company.timezone, reading().now), -company[setting]);
  async function removeUnlessChanged(ctx, span) {
    // An admin who mistyped the period may have put it right meanwhile.
    if ((await selectCompany(ctx, company))[setting] === company[setting]) await remove(ctx, span);
  }
  for await (const ids of everyPage(reading(), listEveryoneIds, { companyId: company.id })) {
    for (const employeeId of ids) {
      if (signal.aborted) throw signal.reason;
      const span = { employeeId, before };
      if (await findOld(reading(), span))
        await write((ctx) => removeUnlessChanged(ctx, span), { company, personId: employeeId });
      await reading().pause();
    }
  }
}

export const applyRetention = {
  everyMs: DAY_MS,
  async run(job) {
    const ctx = job.reading();
    for await (const rows of everyPage(ctx, listCompanies, {})) {
      for (const company of rows.map((row) => toCompany(row, ctx.now))) {
        for (const period of PERIODS.filter(({ setting }) => company[setting]))
          await applyPeriod(job, company, period);
      }
    }
  },
};

// Other people's trails, audit entries and balances hold a name as it was then, and stored answers hold whole records.
// Finding those means reading the company's history, so a job does it after the erasure.
import { distinct } from '../common/lists.js';
import { everyPage, pagedList } from '../database/paging.js';
import { listEveryoneIds } from './retention.js';
import { planRewrites, rewriteJson } from './storedJson.js';

const PEOPLE_PER_PASS = 5;
const ROWS_PER_PASS = 500;

const NAME_KEY = /^(name|from|to|\w+Name)$/;

/** The `names` and `emails` that someone has had. Those that a colleague has now are left, as they may mean that one. */
export async function readIdentifiers({ db, company }, employee) {
  const entries = await db
    .selectFrom('auditEntries')
    .select('changes')
    .where('subjectId', '=', employee.id)
    .where('changes', 'is not', null)
    .execute();
  const changes = entries.map((entry) => JSON.parse(entry.changes));

  async function ownValuesOf(field) {
    const values = distinct(
      [employee[field], ...changes.map((change) => change[field]?.from)].filter(Boolean),
    );
    if (values.length === 0) return [];
    const shared = await db
      .selectFrom('employees')
      .select(field)
      .where('companyId', '=', company.id)
      .where('id', '<>', employee.id)
      .where(field, 'in', values)
      .execute();
    return values.filter((value) => !shared.some((other) => other[field] === value));
  }
  return { names: await ownValuesOf('fullName'), emails: await ownValuesOf('email') };
}

const idsOf = (build) => pagedList(build, { toItem: ({ id }) => id, oldestFirst: true });

const ofCompany = (table) =>
  idsOf((db, p) => db.selectFrom(table).select('id').where('companyId', '=', p.companyId));

const byPerson = (table, column) => ({ table, column, list: listEveryoneIds, limit: PEOPLE_PER_PASS });

const byRow = (table, list) => ({ table, column: 'id', list, limit: ROWS_PER_PASS });

const HOLDING_NAMES = [
  byPerson('approvals', 'requesterId'),
  byPerson('leaveEntitlements', 'employeeId'),
  byRow('auditEntries', ofCompany('auditEntries')),
  byRow('leaveBalanceChanges', ofCompany('leaveBalanceChanges')),
];

const STORED_ANSWERS = byRow(
  'idempotencyKeys',
  idsOf((db) => db.selectFrom('idempotencyKeys').select('id')),
);

const listBatchIds = ofCompany('payBatches');

/** Reads without a lock, and takes one only for a page that has something to change. */
async function rewriteAll({ reading, write, signal }, { table, column, list, limit }, revise) {
  const ctx = reading();
  for await (const ids of everyPage(ctx, list, { companyId: ctx.company.id }, limit)) {
    if (signal.aborted) throw signal.reason;
    const page = [table, (eb) => eb(column, 'in', ids), revise];
    if (ids.length > 0 && (await planRewrites(ctx, ...page)).length > 0)
      await write((inside) => rewriteJson(inside, ...page));
  }
}

/** A batch is named after its file, and an entry that was held back says whose names are in it. */
async function renameInBatch({ db }, id, { names, standIn }) {
  for (const name of names) {
    const replacing = (column) => (eb) => ({
      [column]: eb.fn('replace', [column, eb.val(name), eb.val(standIn)]),
    });
    await db.updateTable('payBatches').set(replacing('name')).where('id', '=', id).execute();
    await db
      .updateTable('payBatchEntries')
      .set(replacing('problem'))
      .where('batchId', '=', id)
      .where('problem', 'is not', null)
      .execute();
  }
}

/** An answer about the person is emptied. Its key stays, so that a repeat of the request still does nothing. */
function answerWithout({ id, names, emails, fileIds, standIn }) {
  const marks = new Set([id, ...emails, ...fileIds]);
  const isTheirs = (value) =>
    value && typeof value === 'object' ? Object.values(value).some(isTheirs) : marks.has(value);
  return (key, value) => {
    if (key === '') return isTheirs(value) && !value.erasedAt ? {} : value;
    const mayName = typeof value === 'string' && (key === 'text' || NAME_KEY.test(key));
    return mayName ? names.reduce((text, name) => text.replaceAll(name, standIn), value) : value;
  };
}

export const eraseMentions = {
  async run(job) {
    const { names, standIn } = job.input;
    const withoutName = (key, value) => (names.includes(value) && NAME_KEY.test(key) ? standIn : value);
    for (const place of HOLDING_NAMES) await rewriteAll(job, place, withoutName);

    const ctx = job.reading();
    for await (const batchIds of everyPage(ctx, listBatchIds, { companyId: ctx.company.id })) {
      for (const batchId of batchIds) await job.write((inside) => renameInBatch(inside, batchId, job.input));
    }

    await rewriteAll(job, STORED_ANSWERS, answerWithout(job.input));
  },
};

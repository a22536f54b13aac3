// Erasing a leaver keeps their dates, days, hours and amounts, and removes whatever says who they were.
import { listOpenItems } from '../approvals/index.js';
import { conflict, invalid } from '../common/errors.js';
import { isWorking } from '../common/permissions.js';
import { discardFiles } from '../files/sweep.js';
import { requireUnerased } from '../people/records.js';
import { storeStaffChanges } from '../people/store.js';
import { fold } from '../people/words.js';
import { scheduleJob } from '../runtime/jobs.js';
import { readIdentifiers } from './mentions.js';
import { removePositions, removeSelfies } from './retention.js';
import { rewriteJson } from './storedJson.js';

const AFTER_EVERY_DATE = '9999';

const PERSONAL_FIELDS = [
  'fullName',
  'email',
  'employeeNumber',
  'jobTitle',
  'phone',
  'address',
  'dateOfBirth',
  'nationalIdMasked',
];

/** Tables whose rows go, with the column that names the person. */
const DELETED = {
  calendarFeeds: 'employeeId',
  credentials: 'id',
  deputies: 'id',
  expiries: 'employeeId',
  importedValues: 'employeeId',
  mailOptOuts: 'employeeId',
  notices: 'employeeId',
  outbox: 'employeeId',
  payConsents: 'id',
  payDocuments: 'employeeId',
  payHolds: 'id',
  profileChanges: 'employeeId',
  relatives: 'employeeId',
  sectionValues: 'employeeId',
};

/** Tables whose rows stay, with what their free text and files become. */
const BLANKED = {
  claims: { description: null, remark: null, values: '{}' },
  leaveCredits: { reason: '' },
  leaveRequests: { reason: '', remark: null, attachmentId: null },
  timeCorrections: { reason: '', remark: null },
};

const BLANK_ITEM = { description: '', values: null, receiptFileId: null, receiptKey: null };

const FILE_COLUMNS = {
  leaveRequests: 'attachmentId',
  payDocuments: 'fileId',
  profileChanges: 'attachmentId',
};

const FREE_TEXT_KEYS = ['description', 'reason', 'refusal', 'remark'];

const withoutFreeText = (key, value) =>
  FREE_TEXT_KEYS.includes(key) && typeof value === 'string' ? '' : value;

const claimIdsOf = (db, id) => db.selectFrom('claims').select('id').where('employeeId', '=', id);

const batchIdsOf = ({ db, company }) =>
  db.selectFrom('payBatches').select('id').where('companyId', '=', company.id);

const isEntryFor = (id) => (eb) =>
  eb('employeeId', '=', id).or(eb('employeeId', 'is', null).and('suggestedEmployeeId', '=', id));

async function requireNothingOpen(ctx, employee) {
  const { db } = ctx;
  const { id } = employee;
  if (isWorking(employee)) throw conflict('Only someone who has left can be erased.');
  if ((await listOpenItems(ctx, id)).length > 0)
    throw conflict('A request of theirs is still waiting. Have it decided first.');
  if (
    await claimIdsOf(db, id).where('status', '=', 'approved').where('paidOn', 'is', null).executeTakeFirst()
  )
    throw conflict('An approved claim of theirs is not marked as paid. Export it and mark it as paid first.');
  const inReview = db
    .selectFrom('payBatchEntries')
    .select('id')
    .where('batchId', 'in', batchIdsOf(ctx).where('status', 'in', ['ready', 'publishing']))
    .where(isEntryFor(id));
  if (await inReview.executeTakeFirst())
    throw conflict('A batch in review holds a pay document of theirs. Publish or discard it first.');
}

async function listFileIds({ db }, id) {
  const queries = [
    ...Object.entries(FILE_COLUMNS).map(([table, column]) =>
      db.selectFrom(table).select(`${column} as fileId`).where('employeeId', '=', id),
    ),
    db.selectFrom('claimItems').select('receiptFileId as fileId').where('claimId', 'in', claimIdsOf(db, id)),
    db
      .selectFrom('files')
      .select('id as fileId')
      .where('uploaderId', '=', id)
      .where('unusedSince', 'is not', null),
  ];
  const rows = await Promise.all(queries.map((query) => query.execute()));
  return rows.flat().flatMap(({ fileId }) => fileId ?? []);
}

async function eraseRecords(ctx, id) {
  const { db } = ctx;
  for (const [table, column] of Object.entries(DELETED))
    await db.deleteFrom(table).where(column, '=', id).execute();
  for (const [table, blanks] of Object.entries(BLANKED))
    await db.updateTable(table).set(blanks).where('employeeId', '=', id).execute();
  await db
    .deleteFrom('employeeNumbers')
    .where('companyId', '=', ctx.company.id)
    .where('employeeId', '=', id)
    .execute();
  await db.deleteFrom('approvals').where('requesterId', '=', id).where('itemType', '=', 'profile').execute();
  await db
    .updateTable('payBatchEntries')
    .set({ name: 'Erased', folder: null, problem: null, proof: null })
    .where('batchId', 'in', batchIdsOf(ctx))
    .where(isEntryFor(id))
    .execute();

  const ofTheirClaims = (eb) => eb('claimId', 'in', claimIdsOf(db, id));
  await db.updateTable('claimItems').set(BLANK_ITEM).where(ofTheirClaims).execute();
  await rewriteJson(ctx, 'claimItems', ofTheirClaims, withoutFreeText);
  await rewriteJson(ctx, 'approvals', (eb) => eb('requesterId', '=', id), withoutFreeText);
  await rewriteJson(ctx, 'leaveEntitlements', (eb) => eb('employeeId', '=', id), withoutFreeText);
  const itemIds = db.selectFrom('approvals').select('itemId').where('requesterId', '=', id);
  await rewriteJson(ctx, 'leaveBalanceChanges', (eb) => eb('id', 'in', itemIds), withoutFreeText);
}

/** Each entry stays, and still says who did what and when. */
async function eraseAuditValues(ctx, id) {
  const aboutThem = (eb) => eb('subjectId', '=', id);
  await ctx.db
    .updateTable('auditEntries')
    .set({ changes: null })
    .where(aboutThem)
    .where('kind', '=', 'profile')
    .execute();
  const isPersonal = (key) => PERSONAL_FIELDS.includes(key) || FREE_TEXT_KEYS.includes(key);
  await rewriteJson(ctx, 'auditEntries', aboutThem, (key, value) => (isPersonal(key) ? undefined : value));
}

export async function eraseLeaver(ctx, id, { fullName: typedName }) {
  const before = await requireUnerased(ctx, id);
  await requireNothingOpen(ctx, before);
  if (fold(typedName) !== fold(before.fullName))
    throw invalid({ fullName: `Type ${before.fullName} to confirm.` });

  const standIn = `Former employee ${id.slice(-4).toUpperCase()}`;
  const fileIds = await listFileIds(ctx, id);
  await scheduleJob(ctx, 'eraseMentions', { ...(await readIdentifiers(ctx, before)), id, fileIds, standIn });

  const after = {
    ...before,
    ...Object.fromEntries(PERSONAL_FIELDS.map((field) => [field, null])),
    fullName: standIn,
    active: false,
    documentsOnly: false,
    erasedAt: ctx.instant,
  };
  await storeStaffChanges(ctx, [{ before, after, action: 'employee_erased', audit: { changes: null } }]);
  await eraseRecords(ctx, id);
  await ctx.db
    .updateTable('periodRows')
    .set({ fullName: standIn, email: null, employeeNumber: null })
    .where('employeeId', '=', id)
    .execute();
  await eraseAuditValues(ctx, id);
  await discardFiles(ctx, id, fileIds);
  for (const remove of [removeSelfies, removePositions])
    await remove(ctx, { employeeId: id, before: AFTER_EVERY_DATE });
  return after;
}

import { pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder, requireRow } from '../database/rows.js';
import { pickFields, SECTION_FIELDS } from './rules.js';

const toProfileChange = decoder({ json: ['before', 'after'] });

const selectRelatives = prepared((db, p) =>
  db.selectFrom('relatives').selectAll().where('employeeId', '=', p.employeeId).orderBy('id'),
);

const changesOf = (db, p) =>
  db.selectFrom('profileChanges').selectAll().where('employeeId', '=', p.employeeId);

const selectPending = prepared((db, p) => changesOf(db, p).where('status', '=', 'pending').orderBy('id'));

const selectLater = prepared((db, p) => changesOf(db, p).where('id', '>', p.id));

const selectApplied = prepared((db, p) =>
  db
    .selectFrom('profileChanges')
    .selectAll()
    .where('companyId', '=', p.companyId)
    .where('status', '=', 'approved')
    .where('decidedAt', '>=', p.start)
    .where('decidedAt', '<', p.end),
);

export const listLaterChanges = async (ctx, change) => (await selectLater(ctx, change)).map(toProfileChange);

export const listAppliedChanges = async (ctx, span) => (await selectApplied(ctx, span)).map(toProfileChange);

export const listChanges = pagedList(changesOf, { toItem: toProfileChange });

export const listPendingChanges = async (ctx, employeeId) =>
  (await selectPending(ctx, { employeeId })).map(toProfileChange);

export const requireChange = async (ctx, id) =>
  toProfileChange(await requireRow(ctx, 'profileChanges', id, 'request'));

/** An employee's rows of both sections: `{emergency, family}`. */
export async function readRelatives(ctx, employeeId) {
  const rows = await selectRelatives(ctx, { employeeId });
  const inSection = (section) =>
    rows
      .filter((row) => row.section === section)
      .map((row) => pickFields(row, ['id', 'employeeId', ...SECTION_FIELDS[section]]));
  return { emergency: inSection('emergency'), family: inSection('family') };
}

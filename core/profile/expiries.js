// Dates that run out. Each one of the present staff is mirrored in a row whose id starts with the date, so that
// Home reads the few that are near from an index. Only this file writes those rows.
import { valueOf } from '../common/customFields.js';
import { addDays } from '../common/dates.js';
import { can, isWorking } from '../common/permissions.js';
import { forIds } from '../database/idLists.js';
import { everyPage, pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { insertRows } from '../database/rows.js';
import { working } from '../people/records.js';
import { EXPIRY_NOTICE_DAYS } from './rules.js';
import { listValuesIn, readSectionsOf } from './values.js';

const SHOWN_ON_HOME = 5;

const expiryFieldsOf = ({ fields, active = true }) => (active ? fields.filter(({ expiry }) => expiry) : []);

const rowsFor = (ctx, section, { employeeId, values }) =>
  expiryFieldsOf(section)
    .map(({ key, label }) => ({ label, date: valueOf(values, key) }))
    .filter(({ date }) => date)
    .map((expiry) => ({
      id: `${expiry.date}_${ctx.newId()}`,
      companyId: ctx.company.id,
      employeeId,
      sectionId: section.id,
      sectionName: section.name,
      ...expiry,
    }));

const ofPerson = (db, p) => db.deleteFrom('expiries').where('employeeId', '=', p.employeeId);
const deleteOfPerson = prepared(ofPerson);
const deleteOfValues = prepared((db, p) => ofPerson(db, p).where('sectionId', '=', p.sectionId));
const deleteOfSection = prepared((db, p) =>
  db.deleteFrom('expiries').where('companyId', '=', p.companyId).where('sectionId', '=', p.id),
);

async function addRows(ctx, section, records) {
  const staff = await forIds(
    ctx,
    records.map(({ employeeId }) => employeeId),
    (ids) => ctx.db.selectFrom('employees').select('id').where('id', 'in', ids).$call(working),
  );
  const staffIds = new Set(staff.map(({ id }) => id));
  const rows = records
    .filter(({ employeeId }) => staffIds.has(employeeId))
    .flatMap((record) => rowsFor(ctx, section, record));
  await insertRows(ctx, 'expiries', rows);
}

export async function followValues(ctx, section, record) {
  if (expiryFieldsOf(section).length === 0) return;
  await deleteOfValues(ctx, record);
  await addRows(ctx, section, [record]);
}

export async function followSection(ctx, before, after) {
  const mirrored = (section) =>
    JSON.stringify(expiryFieldsOf(section).map(({ key, label }) => [section.name, key, label]));
  if (mirrored(before) === mirrored(after)) return;
  await deleteOfSection(ctx, after);
  for await (const records of everyPage(ctx, listValuesIn, { sectionId: after.id }))
    await addRows(ctx, after, records);
}

export async function followStaff(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    if (!before || isWorking(before) === isWorking(after)) continue;
    const employeeId = after.id;
    await deleteOfPerson(ctx, { employeeId });
    if (!isWorking(after)) continue;
    const sections = await readSectionsOf(ctx, employeeId);
    const rows = sections.flatMap((section) => rowsFor(ctx, section, { employeeId, values: section.values }));
    await insertRows(ctx, 'expiries', rows);
  }
}

const nearBy = (column) =>
  pagedList(
    (db, p) =>
      db
        .selectFrom('expiries')
        .innerJoin('employees', 'employees.id', 'employeeId')
        .select(['expiries.id', 'employeeId', 'fullName', 'sectionId', 'sectionName', 'label', 'date'])
        .where(`expiries.${column}`, '=', p[column])
        .where('expiries.id', '<', p.tooFar),
    { idColumn: 'expiries.id', oldestFirst: true },
  );

const nearOfPerson = nearBy('employeeId');
const nearOfCompany = nearBy('companyId');

const tooFar = ({ today }) => addDays(today, EXPIRY_NOTICE_DAYS + 1);

/** The staff's dates that have run out or soon will, earliest first. */
export const listExpiries = (ctx, query) =>
  nearOfCompany(ctx, { ...query, companyId: ctx.company.id, tooFar: tooFar(ctx) });

export async function homeSection(ctx) {
  const [own, ofStaff] = await Promise.all([
    nearOfPerson(ctx, { employeeId: ctx.caller.id, tooFar: tooFar(ctx) }),
    can(ctx.caller, 'admin') && listExpiries(ctx, { limit: SHOWN_ON_HOME }),
  ]);
  return { expiries: own.items, ...(ofStaff && { staffExpiries: ofStaff.items }) };
}

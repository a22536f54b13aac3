// What payroll must copy: every change that was applied to a profile, one row for each field, in order of time.
import { readDeciderIds } from '../approvals/index.js';
import { addDays, daysBetween, eachDate, toInstant } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { distinct } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { dateColumn, exportDownload } from '../runtime/exports.js';
import { localDate, localTime, momentAt } from '../runtime/zone.js';
import { listAppliedChanges } from './records.js';
import { actionOf, compareFields, hasSensitive, labelIn, sectionNameOf } from './rules.js';
import { showChanges } from './views.js';

const MOST_DAYS = 366;

const COLUMNS = [
  ...PERSON_HEADER,
  dateColumn('Applied on'),
  'Time',
  'Section',
  'Relative',
  'Change',
  'Field',
  'Old value',
  'New value',
  'Approved by',
  'Entered by',
];

const ACTIONS = { add: 'Added', edit: 'Changed', remove: 'Removed' };

const selectEdits = prepared((db, p) =>
  db
    .selectFrom('auditEntries')
    .select(['id', 'at', 'actorId', 'subjectId', 'changes'])
    .where('companyId', '=', p.companyId)
    .where('action', '=', 'employee_changed')
    .where('at', '>=', p.start)
    .where('at', '<', p.end),
);

/** An admin's edit of the employee record, or an import's, in the shape of a change to particulars. */
function editAsChange({ id, at, actorId, subjectId, changes }) {
  const { nationalIdMasked: nationalId, ...others } = JSON.parse(changes) ?? {};
  const fields = Object.entries({ ...others, ...(nationalId && { nationalId }) });
  const side = (name) => Object.fromEntries(fields.map(([field, change]) => [field, change[name]]));
  return {
    id,
    employeeId: subjectId,
    section: 'particulars',
    before: side('from'),
    after: side('to'),
    enteredBy: actorId,
    decidedAt: at,
  };
}

async function readChangesOn(ctx, date) {
  const [start, end] = [date, addDays(date, 1)].map((day) => toInstant(momentAt(ctx.company.timezone, day)));
  const day = { companyId: ctx.company.id, start, end };
  const [requests, edits] = await Promise.all([listAppliedChanges(ctx, day), selectEdits(ctx, day)]);
  return [...(await showChanges(ctx, requests, { whole: true })), ...edits.map(editAsChange)].sort(
    (one, other) => (one.decidedAt + one.id < other.decidedAt + other.id ? -1 : 1),
  );
}

async function toRows(ctx, changes) {
  const requestIds = changes.filter(({ enteredBy }) => !enteredBy).map(({ id }) => id);
  const deciderIds = await readDeciderIds(ctx, requestIds);
  const personIds = [...deciderIds.values(), ...changes.map((one) => [one.employeeId, one.enteredBy])].flat();
  const found = await forIds(ctx, distinct(personIds.filter(Boolean)), (ids) =>
    ctx.db
      .selectFrom('employees')
      .select(['id', 'employeeNumber', 'fullName', 'email'])
      .where('id', 'in', ids),
  );
  const people = new Map(found.map((person) => [person.id, person]));
  const nameOf = (id) => people.get(id)?.fullName ?? null;
  const { timezone } = ctx.company;

  return changes.flatMap((change) =>
    compareFields(change).map(({ field, before, after }) => [
      ...personCells(people.get(change.employeeId)),
      localDate(timezone, Date.parse(change.decidedAt)),
      localTime(timezone, Date.parse(change.decidedAt)),
      sectionNameOf(change),
      change.relativeName ?? null,
      ACTIONS[actionOf(change)],
      labelIn(change, field),
      before,
      after,
      (deciderIds.get(change.id) ?? []).map(nameOf).join('; '),
      nameOf(change.enteredBy),
    ]),
  );
}

async function* batchesOf(ctx, days) {
  for (const changes of days) yield await toRows(ctx, changes);
}

/** The changes are read before the answer starts, so that the audit log names all whose sensitive values it holds. */
export async function exportChanges(ctx, { from, to, format }) {
  if (daysBetween(from, to) >= MOST_DAYS)
    throw invalid({ to: `Export at most ${MOST_DAYS} days at a time.` });
  const days = [];
  for (const date of eachDate(from, to)) {
    days.push(await readChangesOn(ctx, date));
    await ctx.pause();
  }
  const details = { from, to };
  ctx.audit({ action: 'profile_changes_exported', details });
  const sensitive = days.flat().filter(({ fields = [] }) => hasSensitive(fields));
  for (const subjectId of distinct(sensitive.map(({ employeeId }) => employeeId)))
    ctx.audit({ action: 'sensitive_values_exported', subjectId, details });
  const sheets = [{ name: 'Changes', columns: COLUMNS, batches: batchesOf(ctx, days) }];
  return exportDownload(ctx, { name: `Profile changes ${from} to ${to}`, format, sheets });
}

import { findCredentials, hasOpenCode, issueCode } from './credentials.js';
import { canBeMailed, CODES_REQUESTED, mailInvites } from './mailedCodes.js';
import { canSignIn } from './sessions.js';
import { conflict } from '../common/errors.js';
import { everyPage, pagedList } from '../database/paging.js';
import { preparedOne } from '../database/prepared.js';
import { chunksOf } from '../database/rows.js';
import { exportDownload } from '../runtime/exports.js';
import { requireEmployee, working } from '../people/records.js';
import { invitePath } from '../people/rules.js';

const COLUMNS = ['Employee number', 'Full name', 'Email', 'Company code', 'One-time code', 'Link'];
const PEOPLE_BETWEEN_PAUSES = 200;

/** A first code resets nothing, so the admin has one to hand over even where another is mailed. */
export async function inviteNewHire(ctx, employee) {
  const inviteCode = await issueCode(ctx, employee.id);
  const mailed = canBeMailed(ctx, employee) && canSignIn(employee);
  if (mailed) await ctx.emit(CODES_REQUESTED, { employeeIds: [employee.id], purpose: 'invite' });
  return { inviteCode, mailed };
}

export async function invite(ctx, id, { keepOpenCode, handOver }) {
  const employee = await requireEmployee(ctx, id);
  if (!canSignIn(employee)) {
    throw conflict('This person is deactivated. Reactivate them, or give them access to documents, first.');
  }
  if (keepOpenCode && hasOpenCode(ctx, await findCredentials(ctx, id))) {
    throw conflict('This person has a code that is still unused.', 'code_open');
  }
  if (handOver || !canBeMailed(ctx, employee)) return { inviteCode: await issueCode(ctx, id), mailed: false };
  await mailInvites(ctx, [id]);
  ctx.audit({ action: 'code_mailed' });
  return { inviteCode: null, mailed: true };
}

const notActivated = (db, p) =>
  db
    .selectFrom('employees')
    .leftJoin('credentials', 'credentials.id', 'employees.id')
    .where('companyId', '=', p.companyId)
    .where('passwordHash', 'is', null)
    .$call(working);

const countAmong = (narrow) =>
  preparedOne((db, p) =>
    narrow(notActivated(db, p)).select(({ fn }) => [
      fn.countAll().as('notActivated'),
      fn.countAll().filterWhere('codeExpiresAt', '>=', p.now).as('withOpenCode'),
    ]),
  );

const countAll = countAmong((query) => query);
const countWithoutEmail = countAmong((query) => query.where('email', 'is', null));

export const countInvites = (ctx, { withoutEmail } = {}) =>
  (withoutEmail ? countWithoutEmail : countAll)(ctx, { companyId: ctx.company.id, now: ctx.now });

const listNotActivated = pagedList(
  (db, p) =>
    notActivated(db, p).select(['employees.id', 'employeeNumber', 'fullName', 'email', 'codeExpiresAt']),
  { idColumn: 'employees.id' },
);

/** Codes for those of the staff who have no password, so these can never reset one. */
export async function issueCodes(ctx, { replaceOpenCodes, withoutEmail, serverUrl = '' }) {
  const { id: companyId, code: companyCode } = ctx.company;
  const batches = [];
  for await (const people of everyPage(ctx, listNotActivated, { companyId }, PEOPLE_BETWEEN_PAUSES)) {
    const rows = [];
    for (const person of people) {
      const { id, employeeNumber, fullName, email, codeExpiresAt } = person;
      if ((codeExpiresAt >= ctx.now && !replaceOpenCodes) || (withoutEmail && email)) continue;
      const code = await issueCode(ctx, id);
      const link = serverUrl.replace(/\/$/, '') + invitePath({ companyCode, person, code });
      rows.unshift({ employeeNumber, fullName, email, companyCode, code, link });
      ctx.audit({ action: 'code_issued', subjectId: id, recordId: id });
    }
    batches.unshift(rows);
  }
  return batches.flat();
}

export async function inviteMany(ctx, { format, ...options }) {
  const rows = (await issueCodes(ctx, options)).map(Object.values);
  return exportDownload(ctx, {
    name: `invites-${ctx.today}`,
    format,
    sheets: [{ name: 'Invites', columns: COLUMNS, batches: chunksOf(rows, PEOPLE_BETWEEN_PAUSES) }],
  });
}

/** Mails a code to those of the staff who have no password. `notMailed` counts those whom mail cannot reach. */
export async function inviteManyByMail(ctx, { replaceOpenCodes = false }) {
  const counts = { mailed: 0, notMailed: 0 };
  for await (const people of everyPage(
    ctx,
    listNotActivated,
    { companyId: ctx.company.id },
    PEOPLE_BETWEEN_PAUSES,
  )) {
    const uninvited = people.filter((person) => replaceOpenCodes || !hasOpenCode(ctx, person));
    const ids = uninvited.filter((person) => canBeMailed(ctx, person)).map(({ id }) => id);
    await mailInvites(ctx, ids);
    for (const id of ids) ctx.audit({ subjectId: id, recordId: id });
    counts.mailed += ids.length;
    counts.notMailed += uninvited.length - ids.length;
  }
  if (counts.mailed === 0) ctx.unchanged();
  return counts;
}

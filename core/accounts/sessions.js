import { DAY_MS, HOUR_MS } from '../common/dates.js';
import { notSignedIn } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { describeCompany, findCompanyById, toCompany } from '../company/records.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { withPresentTerms } from '../people/calendars.js';
import { toEmployee } from '../people/records.js';
import { withAccessOn } from '../people/rules.js';
import { localDate } from '../runtime/zone.js';

export const SESSION_LIFE_MS = 30 * DAY_MS;

// Noting every use would make each read a write.
const NOTE_USE_EVERY_MS = HOUR_MS;

const holderOfSession = (db, p) =>
  db
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .where('sessions.id', '=', p.sessionId);

const findHolder = preparedOne((db, p) => holderOfSession(db, p).selectAll('employees').select('lastUsedAt'));

const findCompany = preparedOne((db, p) =>
  holderOfSession(db, p).innerJoin('companies', 'companies.id', 'employees.companyId').selectAll('companies'),
);

const deleteSession = prepared((db, p) => db.deleteFrom('sessions').where('id', '=', p.sessionId));

const deleteOtherSessions = prepared((db, p) =>
  db.deleteFrom('sessions').where('employeeId', '=', p.employeeId).where('id', '<>', p.keptId),
);

/** A leaver with documents-only access can still sign in. */
export const canSignIn = (employee) => can(employee, 'signedIn');

/** A job stores the end of employment after midnight, but access must not wait for it. */
async function asOfNow(ctx, employee, company) {
  const person = await withPresentTerms(ctx, employee, company);
  return person.endDate ? withAccessOn(person, localDate(person.timezone, ctx.now)) : person;
}

export async function readIdentity(ctx, sessionId) {
  const [row, companyRow] = await Promise.all([
    findHolder(ctx, { sessionId }),
    findCompany(ctx, { sessionId }),
  ]);
  if (!row || !companyRow || !canSignIn(row) || ctx.now - row.lastUsedAt > SESSION_LIFE_MS)
    throw notSignedIn();
  const { lastUsedAt, ...employee } = row;
  const company = toCompany(companyRow, ctx.now);
  return { sessionId, lastUsedAt, company, caller: await asOfNow(ctx, toEmployee(employee), company) };
}

export async function authenticate(ctx, token) {
  if (!token) throw notSignedIn();
  const { crypto, database } = ctx.services;
  const identity = await readIdentity(ctx, crypto.digest(token));
  if (ctx.now - identity.lastUsedAt > NOTE_USE_EVERY_MS) {
    // A read neither waits for this write nor fails with it; the next request tries again.
    const { sessionId } = identity;
    database
      .write({ exclusive: sessionId }, (connection) =>
        updateRow({ connection }, 'sessions', sessionId, { lastUsedAt: ctx.now }),
      )
      .catch(() => {});
  }
  return identity;
}

/** Signs the person in, and makes them the context's caller. */
export async function startSession(ctx, company, employee) {
  const token = ctx.services.randomToken();
  const sessionId = ctx.services.crypto.digest(token);
  await insertRow(ctx, 'sessions', { id: sessionId, employeeId: employee.id, lastUsedAt: ctx.now });
  ctx.actAs({ caller: await asOfNow(ctx, employee, company), company, sessionId });
  return { token, signOutKey: sessionId, employee: ctx.caller, company: describeCompany(ctx) };
}

export const endSession = (ctx) => deleteSession(ctx, ctx);

/** The key ends a session and opens nothing, so a device that signs out offline keeps it in place of the token. */
export async function findSessionByKey(ctx, { body: { signOutKey } }) {
  const holder = await findHolder(ctx, { sessionId: signOutKey });
  return { holder, company: holder && (await findCompanyById(ctx, holder.companyId)) };
}

export async function revokeSession(ctx, { body, prepared: { holder, company } }) {
  ctx.actAs({ caller: holder, company, sessionId: body.signOutKey });
  if (holder) await endSession(ctx);
  else ctx.unchanged();
  return {};
}

export const endSessionsOf = (ctx, employeeId, keptId = '') =>
  deleteOtherSessions(ctx, { employeeId, keptId });

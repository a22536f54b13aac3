import { DAY_MS, HOUR_MS } from '../common/dates.js';
import { notSignedIn } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { describeCompany, toCompany } from '../company/records.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { toEmployee } from '../people/records.js';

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

export async function readIdentity(ctx, sessionId) {
  const [row, company] = await Promise.all([findHolder(ctx, { sessionId }), findCompany(ctx, { sessionId })]);
  if (!row || !company || !canSignIn(row) || ctx.now - row.lastUsedAt > SESSION_LIFE_MS) throw notSignedIn();
  const { lastUsedAt, ...employee } = row;
  return { sessionId, lastUsedAt, caller: toEmployee(employee), company: toCompany(company) };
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
  ctx.actAs({ caller: employee, company, sessionId });
  return { token, employee, company: describeCompany(company, ctx.now) };
}

export const endSession = (ctx) => deleteSession(ctx, ctx);

export const endSessionsOf = (ctx, employeeId, keptId = '') =>
  deleteOtherSessions(ctx, { employeeId, keptId });

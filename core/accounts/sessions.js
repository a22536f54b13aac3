import { DAY_MS } from '../common/dates.js';
import { notSignedIn } from '../common/errors.js';
import { COMPANY_COLUMNS, describeCompany, toCompany } from '../company/records.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { EMPLOYEE_COLUMNS, toEmployee } from '../people/records.js';

export const SESSION_LIFE_MS = 30 * DAY_MS;

const COMPANY_ALIASES = COMPANY_COLUMNS.map((column) => [column, `company_${column}`]);
const EMPLOYEE_ALIASES = EMPLOYEE_COLUMNS.map((column) => [column, column]);

const findSession = preparedOne((db, p) =>
  db
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .innerJoin('companies', 'companies.id', 'employees.companyId')
    .selectAll('employees')
    .select(['lastUsedAt', ...COMPANY_ALIASES.map(([column, alias]) => `companies.${column} as ${alias}`)])
    .where('sessions.id', '=', p.sessionId),
);

const deleteSession = prepared((db, p) => db.deleteFrom('sessions').where('id', '=', p.sessionId));

const deleteOtherSessions = prepared((db, p) =>
  db.deleteFrom('sessions').where('employeeId', '=', p.employeeId).where('id', '<>', p.keptId),
);

function pick(row, aliases) {
  const picked = {};
  for (const [column, alias] of aliases) picked[column] = row[alias];
  return picked;
}

/** A leaver with documents-only access can still sign in. */
export const canSignIn = (employee) => employee.active || employee.documentsOnly;

export async function readIdentity(ctx, sessionId) {
  const row = await findSession(ctx, { sessionId });
  if (!row || !canSignIn(row) || ctx.now - row.lastUsedAt > SESSION_LIFE_MS) throw notSignedIn();
  return {
    sessionId,
    lastUsedAt: row.lastUsedAt,
    caller: toEmployee(pick(row, EMPLOYEE_ALIASES)),
    company: toCompany(pick(row, COMPANY_ALIASES)),
  };
}

export async function authenticate(ctx, token) {
  if (!token) throw notSignedIn();
  const { crypto, database } = ctx.services;
  const identity = await readIdentity(ctx, crypto.digest(token));
  if (ctx.now - identity.lastUsedAt > DAY_MS) {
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

import { DAY_MS, HOUR_MS } from '../common/dates.js';
import { notSignedIn } from '../common/errors.js';
import { describeCompany, findCompanyById } from '../company/records.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { fromSetup } from '../database/setup.js';
import { toEmployee } from '../people/records.js';

export const SESSION_LIFE_MS = 30 * DAY_MS;

// Noting every use would make each read a write.
const NOTE_USE_EVERY_MS = HOUR_MS;

const findSession = preparedOne((db, p) =>
  db
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .leftJoin('setupRevisions', 'setupRevisions.companyId', 'employees.companyId')
    .selectAll('employees')
    .select(['lastUsedAt', 'revision'])
    .where('sessions.id', '=', p.sessionId),
);

const deleteSession = prepared((db, p) => db.deleteFrom('sessions').where('id', '=', p.sessionId));

const deleteOtherSessions = prepared((db, p) =>
  db.deleteFrom('sessions').where('employeeId', '=', p.employeeId).where('id', '<>', p.keptId),
);

const companyWithId = fromSetup(findCompanyById);

/** A leaver with documents-only access can still sign in. */
export const canSignIn = (employee) => employee.active || employee.documentsOnly;

/** A write that holds a whole company names it, so that nobody waits through a second round trip for its settings. */
export async function readIdentity(ctx, sessionId, heldCompanyId = undefined) {
  const [row, heldCompany] = await Promise.all([
    findSession(ctx, { sessionId }),
    heldCompanyId && findCompanyById(ctx, heldCompanyId),
  ]);
  if (!row || !canSignIn(row) || ctx.now - row.lastUsedAt > SESSION_LIFE_MS) throw notSignedIn();
  const { lastUsedAt, revision, ...employee } = row;
  ctx.actAs({ setup: ctx.services.setupAt(row.companyId, revision) });
  const company = heldCompany || (await companyWithId(ctx, row.companyId));
  return { sessionId, lastUsedAt, caller: toEmployee(employee), company, setup: ctx.setup };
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

import { authenticate, readIdentity } from './accounts/sessions.js';
import { notFound, Refusal } from './common/errors.js';
import { record } from './common/fields.js';
import { isStorable, requireExactQuery, validate, validateQuery } from './common/validation.js';
import { applyMigrations } from './migrations/index.js';
import { approvalKinds, jobs, listeners, operations, wording } from './operations.js';
import { requireAccess } from './runtime/access.js';
import { Context } from './runtime/context.js';
import { runWithCursors } from './runtime/cursors.js';
import { findEarlierAnswer, rememberAnswer, repeatKeyOf } from './runtime/idempotency.js';
import { lockFor, SCHEMA_LOCK } from './runtime/locks.js';
import { requireSignedLink } from './runtime/signedLinks.js';

const EMPTY_BODY = record({});

/** Migrates the database and answers the key that signs links, which every process shares through it. */
const prepareDatabase = ({ database, randomToken, clock }) =>
  database.write(SCHEMA_LOCK, async (connection) => {
    await applyMigrations(connection, undefined, clock());
    const { db } = connection;
    const stored = await db
      .selectFrom('secrets')
      .select('value')
      .where('id', '=', 'signing')
      .executeTakeFirst();
    if (stored) return stored.value;
    const value = randomToken();
    await db.insertInto('secrets').values({ id: 'signing', value }).execute();
    return value;
  });

function readInput(operation, { params = {}, query = {}, body, upload }) {
  if (!Object.values(params).every(isStorable)) throw notFound();
  if (operation.method !== 'GET') requireExactQuery(operation.query, query);
  const hasBody = operation.method !== 'GET' && (operation.body || body !== undefined);
  return {
    params,
    query: operation.query ? validateQuery(operation.query, query) : {},
    body: hasBody ? validate(operation.body ?? EMPTY_BODY, body === undefined ? {} : body) : undefined,
    upload,
  };
}

/**
 * The product without its transport. The host hands in `database`, `clock`, `newId`, `pause`,
 * `randomToken`, `createCrypto`, `passwords`, `fileStore`, `loadTool`, `sendsMail` and `publicUrl`;
 * server/services.js describes each.
 */
export async function createApplication(host) {
  const { database } = host;
  const crypto = host.createCrypto(await prepareDatabase(host));
  const services = { ...host, approvalKinds, jobs, listeners, wording, crypto };
  const reading = (identity) => new Context(services, database.reader, identity);

  let announceJob = () => {};

  async function transact(lock, identity, work) {
    let ctx;
    const result = await database.write(lock, (connection) => {
      ctx = new Context(services, connection, identity);
      return work(ctx);
    });
    for (const name of ctx.scheduledJobs) announceJob(name);
    return result;
  }

  /** One transaction for work that no request asks for: the command line and jobs. */
  const write = ({ company, personId, ...auditDefaults }, work) =>
    transact(lockFor(company?.id, personId), { company }, async (ctx) => {
      await ctx.followLatestWrite(company?.id);
      const result = await work(ctx);
      await ctx.saveAudit(auditDefaults);
      return result;
    });

  /** A read that asks for audit entries, as a look at a sensitive value does, is answered once they are stored. */
  async function performRead(ctx, operation, input) {
    const body = await runWithCursors(ctx, operation, input);
    if (ctx.auditEntries.length > 0) {
      const { company, caller } = ctx;
      await write({ company, personId: caller.id, actorId: caller.id, kind: operation.feature }, (inside) => {
        for (const entry of ctx.auditEntries) inside.audit(entry);
      });
    }
    return { status: 200, body };
  }

  async function runInTransaction(ctx, operation, input, { companyId, sessionId, repeatKey, personId }) {
    // These are read under the lock: a first try may have ended, or the caller's role changed, while this waited.
    const [identity, earlier] = await Promise.all([
      sessionId && readIdentity(ctx, sessionId),
      findEarlierAnswer(ctx, repeatKey),
      ctx.followLatestWrite(companyId),
    ]);
    if (earlier) return earlier;
    if (identity) {
      ctx.actAs(identity);
      requireAccess(operation.access, ctx.caller);
    }

    const body = await operation.run(ctx, input);
    if (body instanceof Refusal) return body;

    const answer = { status: ctx.changedNothing ? 200 : (operation.status ?? 200), body };
    if (ctx.auditEntries.length === 0 && !ctx.changedNothing) ctx.audit({});
    const recordId = body.id ?? input.params.id;
    await ctx.saveAudit({ kind: operation.feature, action: operation.action, subjectId: personId, recordId });
    if (repeatKey) await rememberAnswer(ctx, repeatKey, answer, operation.secrets);
    return answer;
  }

  async function performWrite(outside, operation, given, idempotencyKey) {
    const repeatKey = repeatKeyOf(outside, operation, idempotencyKey, given);
    // A repeat is spared the slow work.
    const earlier = operation.prepare && (await findEarlierAnswer(outside, repeatKey));
    if (earlier) return earlier;

    const input = { ...given, prepared: await operation.prepare?.(outside, given) };
    try {
      const personId = await operation.lock?.(outside, input);
      const companyId = (outside.company ?? input.prepared?.company)?.id;
      const { sessionId } = outside;
      const answer = await transact(lockFor(companyId, personId), {}, (ctx) =>
        runInTransaction(ctx, operation, input, { companyId, sessionId, repeatKey, personId }),
      );
      if (answer instanceof Refusal) throw answer;
      return answer;
    } finally {
      await operation.cleanUp?.(outside, input);
    }
  }

  return {
    operations,
    services,
    reading,
    write,

    /** The listener hears the name of each job that this process stores, once it is committed. */
    onJobScheduled(listener) {
      announceJob = listener;
    },

    /** The first half of a request, which needs no body: who calls, and may they? */
    async admit(operation, token) {
      if (operation.access === 'anyone') return undefined;
      const identity = await authenticate(reading(), token);
      requireAccess(operation.access, identity.caller);
      return identity;
    },

    /** The second half. Answers `{status, body}`, where the body may be a Download, or throws. */
    async perform(operation, identity, request) {
      const ctx = reading(identity);
      if (operation.signedLink) requireSignedLink(ctx, operation, request);
      const input = readInput(operation, request);
      if (operation.method === 'GET') return performRead(ctx, operation, input);
      if (input.query.dryRun) return { status: 200, body: await operation.preview(ctx, input) };
      return performWrite(ctx, operation, input, request.idempotencyKey);
    },
  };
}

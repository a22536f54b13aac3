// The stored outbox. A row says whom to tell of what: the words, and any code, are made when the mail is sent.
import { MINUTE_MS } from '../common/dates.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRows, updateRow } from '../database/rows.js';
import { AT_ONCE } from '../runtime/jobs.js';
import { nextTryAt, PRIORITIES, priorityOf } from './rules/delivery.js';
import { NOTICE_KINDS } from './rules/kinds.js';

const MOST_NOTICES_IN_A_MAIL = 200;

/** Queues `[{employeeId, kind, id?, address?}]`, unless mail is off. With `isBulk` they hold up no other mail. */
export async function queueMail(ctx, mails, { isBulk = false } = {}) {
  if (!ctx.services.sendsMail) return;
  const rows = mails.map(({ id = ctx.newId(), employeeId, kind, address }) => ({
    id,
    companyId: ctx.company.id,
    employeeId,
    kind,
    address,
    priority: isBulk ? PRIORITIES.bulk : priorityOf(kind),
    status: 'waiting',
    queuedAt: ctx.now,
    sendAt: AT_ONCE,
  }));
  await insertRows(ctx, 'outbox', rows);
}

/** Naming every priority lets the index find the due rows of each. */
export const waitingMail = (db) =>
  db.selectFrom('outbox').where('status', '=', 'waiting').where('priority', 'in', Object.values(PRIORITIES));

const selectDue = preparedOne((db, p) =>
  waitingMail(db)
    .selectAll()
    .where('sendAt', '<=', p.now)
    .orderBy('priority')
    .orderBy('sendAt')
    .orderBy('id')
    .limit(1),
);

/** The next mail to send, of any company. */
export const findDueMail = (ctx) => selectDue(ctx, ctx);

const countTries = preparedOne((db, p) =>
  db
    .selectFrom('outbox')
    .select(({ fn }) => fn.count('messageId').distinct().as('count'))
    .where('triedAt', '>', p.since)
    .where('triedAt', '<=', p.now),
);

export const countTriesInLastMinute = async (ctx) =>
  (await countTries(ctx, { since: ctx.now - MINUTE_MS, now: ctx.now })).count;

const ofSameKind = (query, p) =>
  query.where('outbox.employeeId', '=', p.employeeId).where('outbox.kind', '=', p.kind);

/** For a query over `outbox`: the rows that go out as one mail. */
export const inMessage = (query, p) => ofSameKind(query, p).where('messageId', '=', p.messageId);

const gather = prepared((db, p) =>
  db
    .updateTable('outbox')
    .set({ messageId: p.messageId })
    .where(
      'id',
      'in',
      ofSameKind(db.selectFrom('outbox'), p)
        .select('id')
        .where('messageId', 'is', null)
        .limit(MOST_NOTICES_IN_A_MAIL - 1),
    ),
);

const saveTry = prepared((db, p) =>
  inMessage(db.updateTable('outbox'), p).set({ attempts: p.attempts, triedAt: p.triedAt }),
);

/** Counts a try before it is made. The first fixes what the mail holds and its `messageId`, which a repeat keeps. */
export async function beginTry(ctx, row) {
  const mail = { ...row, messageId: row.messageId ?? row.id, attempts: row.attempts + 1, triedAt: ctx.now };
  if (!row.messageId) {
    await updateRow(ctx, 'outbox', row.id, { messageId: row.id });
    if (NOTICE_KINDS[row.kind]?.several) await gather(ctx, mail);
  }
  await saveTry(ctx, mail);
  return mail;
}

export const dropMail = prepared((db, p) => inMessage(db.deleteFrom('outbox'), p));

const saveOutcome = prepared((db, p) =>
  inMessage(db.updateTable('outbox'), p).set({ status: p.status, sendAt: p.sendAt, cause: p.cause }),
);

/** `failure` is `{cause, isPermanent}`, or null where the mail server took the mail. */
export function endTry(ctx, mail, failure) {
  if (!failure) return saveOutcome(ctx, { ...mail, status: 'sent', cause: null });
  const sendAt = nextTryAt(mail, failure, ctx.now);
  return saveOutcome(ctx, { ...mail, cause: failure.cause, ...(sendAt ? { sendAt } : { status: 'failed' }) });
}

// What a person chooses about mail, and what an admin sees of its delivery.
import { toInstant } from '../common/dates.js';
import { conflict } from '../common/errors.js';
import { distinct } from '../common/lists.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow } from '../database/rows.js';
import { queueMail, waitingMail } from './outbox.js';

const FAILURES_NAMED = 10;

const selectOptOut = preparedOne((db, p) =>
  db.selectFrom('mailOptOuts').selectAll().where('employeeId', '=', p.employeeId),
);

const deleteOptOut = prepared((db, p) => db.deleteFrom('mailOptOuts').where('employeeId', '=', p.employeeId));

export const wantsMail = async (ctx, employeeId) => !(await selectOptOut(ctx, { employeeId }));

export const readPreferences = async (ctx) => ({
  sendsMail: ctx.services.sendsMail,
  wantsMail: await wantsMail(ctx, ctx.caller.id),
});

export async function savePreferences(ctx, preferences) {
  const optOut = { employeeId: ctx.caller.id };
  await deleteOptOut(ctx, optOut);
  if (!preferences.wantsMail) await insertRow(ctx, 'mailOptOuts', optOut);
  ctx.audit({ details: preferences });
  return readPreferences(ctx);
}

const countWaiting = preparedOne((db, p) =>
  waitingMail(db)
    .select(({ fn }) => fn.countAll().as('waiting'))
    .where('companyId', '=', p.companyId),
);

const failedMail = (db, p) =>
  db.selectFrom('outbox').where('outbox.companyId', '=', p.companyId).where('cause', 'is not', null);

const selectCauses = prepared((db, p) =>
  failedMail(db, p)
    .select(({ fn }) => [
      'cause',
      fn.count('messageId').distinct().filterWhere('status', '=', 'waiting').as('retrying'),
      fn.count('messageId').distinct().filterWhere('status', '=', 'failed').as('givenUp'),
      fn.max('triedAt').as('lastTriedAt'),
    ])
    .groupBy('cause')
    .orderBy('cause'),
);

const selectRecipients = prepared((db, p) =>
  failedMail(db, p)
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select('fullName')
    .where('cause', '=', p.cause)
    .orderBy('outbox.id', 'desc')
    .limit(FAILURES_NAMED),
);

const ownTests = (query, p) => query.where('employeeId', '=', p.id).where('kind', '=', 'test');

const selectTest = preparedOne((db, p) => ownTests(db.selectFrom('outbox'), p).select(['status', 'cause']));

const deleteTest = prepared((db, p) => ownTests(db.deleteFrom('outbox'), p));

export async function readMailStatus(ctx) {
  const companyId = ctx.company.id;
  const failures = [];
  for (const failure of await selectCauses(ctx, { companyId })) {
    const recipients = await selectRecipients(ctx, { companyId, cause: failure.cause });
    failures.push({
      ...failure,
      lastTriedAt: toInstant(failure.lastTriedAt),
      latestRecipients: distinct(recipients.map(({ fullName }) => fullName)),
    });
  }
  return {
    sendsMail: ctx.services.sendsMail,
    publicUrl: ctx.services.publicUrl,
    ...(await countWaiting(ctx, { companyId })),
    test: (await selectTest(ctx, ctx.caller)) ?? null,
    failures,
  };
}

/** The test goes through the outbox like any mail, so its outcome shows in a later `readMailStatus`. */
export async function sendTest(ctx) {
  if (!ctx.caller.email) throw conflict('Your account has no email to send a test to.');
  await deleteTest(ctx, ctx.caller);
  await queueMail(ctx, [{ employeeId: ctx.caller.id, kind: 'test' }]);
  return readMailStatus(ctx);
}

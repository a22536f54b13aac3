import { HOUR_MS } from '../../core/common/dates.js';
import { findCompanyById } from '../../core/company/records.js';
import { writeLetter } from '../../core/notices/letters.js';
import {
  beginTry,
  countTriesInLastMinute,
  dropMail,
  endTry,
  findDueMail,
} from '../../core/notices/outbox.js';
import { FIRST_RETRY_MS, isTooLate } from '../../core/notices/rules/delivery.js';
import { toMessage } from './message.js';

async function takeFromOutbox(ctx, row) {
  const mail = await beginTry(ctx, row);
  if (isTooLate(mail, ctx.now)) {
    await endTry(ctx, mail, { cause: mail.cause ?? 'expired', isPermanent: true });
    return {};
  }
  const letter = await writeLetter(ctx, mail);
  if (!letter) await dropMail(ctx, mail);
  return { mail, letter };
}

/** A mail counts as sent only once the mail server has taken it, so a crash can repeat it but never lose it. */
async function deliver({ reading, write, services, signal }, row, { connection, from }) {
  const lock = { company: await findCompanyById(reading(), row.companyId), personId: row.employeeId };
  const { mail, letter } = await write((ctx) => takeFromOutbox(ctx, row), lock);
  if (!letter) return null;
  signal.throwIfAborted();
  const { publicUrl } = services;
  const failure = await connection.send(toMessage(letter, { messageId: mail.messageId, from, publicUrl }));
  if (failure) signal.throwIfAborted();
  await write((ctx) => endTry(ctx, mail, failure), lock);
  return failure;
}

/**
 * The job that empties the outbox. One process holds it at a time, and tries are counted in the database, so the rate
 * holds across processes and restarts. `open(signal)` returns a connection as smtp.js does.
 */
export function mailJobs({ from, perMinute, open }) {
  const readAllowance = async (ctx) => perMinute - (await countTriesInLastMinute(ctx));

  async function hasWork(ctx, lastRun) {
    const due = await findDueMail(ctx);
    // A mail server that is away, or refuses the password, is not asked again for every mail that waits.
    const isResting =
      lastRun && Math.abs(ctx.now - lastRun.failedAt) < FIRST_RETRY_MS && due?.kind !== 'test';
    return Boolean(due) && !isResting && (await readAllowance(ctx)) > 0;
  }

  async function run(job) {
    const { reading, signal } = job;
    const connection = open(signal);
    try {
      for (let left = await readAllowance(reading()); left > 0 && !signal.aborted; left -= 1) {
        const row = await findDueMail(reading());
        if (!row) break;
        const failure = await deliver(job, row, { connection, from });
        if (failure?.isGeneral) return { failedAt: reading().now };
      }
      return null;
    } finally {
      connection.close();
    }
  }

  return { sendMail: { everyMs: HOUR_MS, hasWork, run } };
}

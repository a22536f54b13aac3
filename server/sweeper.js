import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SESSION_LIFE_MS } from '../core/accounts/sessions.js';
import { DAY_MS, MINUTE_MS, toInstant } from '../core/common/dates.js';
import { everyPage, pagedList } from '../core/database/paging.js';
import { chunksOf } from '../core/database/rows.js';
import { findStaleFiles, forgetStaleFiles } from '../core/files/sweep.js';

const SWEEP_EVERY_MS = 10 * MINUTE_MS;
const RECORD_LIFE_MS = 30 * DAY_MS;
const NOTICE_LIFE_MS = 365 * DAY_MS;
const PEOPLE_PER_PASS = 100;
const ROWS_PER_PASS = 1000;
const SUBFOLDERS = 256;

async function sweepUnusedFiles({ reading, write, services, signal }) {
  while (!signal.aborted) {
    const stale = await findStaleFiles(reading());
    if (stale.length === 0) return;
    const ids = stale.map(({ id }) => id);
    const gone = await write((ctx) => forgetStaleFiles(ctx, ids), { company: { id: stale[0].companyId } });
    for (const id of gone) await services.fileStore.remove(id);
  }
}

async function sweepExpiredRows({ reading, write, signal }) {
  const { now, db: reader } = reading();
  const expiries = [
    ['sessions', 'lastUsedAt', now - SESSION_LIFE_MS],
    ['signInFailures', 'lastFailedAt', now - RECORD_LIFE_MS],
    ['outbox', 'triedAt', now - RECORD_LIFE_MS],
    ['idempotencyKeys', 'createdAt', toInstant(now - RECORD_LIFE_MS)],
  ];
  for (const [table, column, cutoff] of expiries) {
    const expired = (db) => db.selectFrom(table).select('id').where(column, '<', cutoff).limit(ROWS_PER_PASS);
    while (!signal.aborted && (await expired(reader).executeTakeFirst())) {
      await write(({ db }) => db.deleteFrom(table).where('id', 'in', expired(db)).execute());
    }
  }
}

const listEmployeeIds = pagedList((db) => db.selectFrom('employees').select('id'), {
  toItem: ({ id }) => id,
});

/** Notices are stored by person, so the old ones are found by walking the staff. */
async function sweepOldNotices({ reading, write, signal }) {
  const cutoff = toInstant(reading().now - NOTICE_LIFE_MS);
  for await (const ids of everyPage(reading(), listEmployeeIds, {}, PEOPLE_PER_PASS)) {
    if (signal.aborted) return;
    const old = (query) => query.where('employeeId', 'in', ids).where('createdAt', '<', cutoff);
    if (
      ids.length > 0 &&
      (await old(reading().db.selectFrom('notices')).select('id').limit(1).executeTakeFirst())
    )
      await write(({ db }) => old(db.deleteFrom('notices')).execute());
  }
}

const listFolder = (folder) => readdir(folder).catch(() => []);

async function removeIfOld(path) {
  const { mtimeMs } = await stat(path).catch(() => ({}));
  if (Date.now() - mtimeMs > DAY_MS) await rm(path, { force: true });
}

/** Started on the wrong database, a server would take every file for a stray. The folder names its own. */
async function folderBelongsToDatabase({ fileStore, crypto }) {
  const marker = join(fileStore.folder, 'database-id');
  const databaseId = crypto.sign('database id');
  const recorded = await readFile(marker, 'utf8').catch(() => null);
  if (recorded === null) await writeFile(marker, databaseId, { mode: 0o600 });
  return recorded === databaseId;
}

/** A crash between writing a file and its row leaves a stray. Each pass looks through one subfolder. */
async function sweepStrays({ reading, services }) {
  const { folder, incoming, pathOf } = services.fileStore;
  const { db, now } = reading();
  for (const name of await listFolder(incoming)) await removeIfOld(join(incoming, name));
  if (!(await db.selectFrom('files').select('id').limit(1).executeTakeFirst())) return;
  if (!(await folderBelongsToDatabase(services))) return;

  const subfolder = (Math.floor(now / SWEEP_EVERY_MS) % SUBFOLDERS).toString(16).padStart(2, '0');
  for (const ids of chunksOf(await listFolder(join(folder, subfolder)), ROWS_PER_PASS)) {
    const known = new Set(
      (await db.selectFrom('files').select('id').where('id', 'in', ids).execute()).map(({ id }) => id),
    );
    for (const id of ids.filter((name) => !known.has(name))) await removeIfOld(pathOf(id));
    await services.pause();
  }
}

export const sweeperJobs = {
  sweepUnusedFiles: { everyMs: SWEEP_EVERY_MS, run: sweepUnusedFiles },
  sweepStrays: { everyMs: SWEEP_EVERY_MS, run: sweepStrays },
  sweepExpiredRows: { everyMs: DAY_MS, run: sweepExpiredRows },
  sweepOldNotices: { everyMs: DAY_MS, run: sweepOldNotices },
};

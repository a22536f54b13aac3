import { createBackup } from '../backup/create.js';
import { restoreBackup } from '../backup/restore.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Lets the work tidy up after Ctrl-C. A second one ends the process at once. */
async function untilStopped(work, file, storage) {
  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of STOP_SIGNALS) process.once(name, () => stopping.abort());
  try {
    return await work(file, { ...storage, signal });
  } catch (error) {
    throw signal.aborted ? new Error('Stopped before the end. Nothing was kept.') : error;
  }
}

export async function backup(file, storage) {
  const { stored, missing } = await untilStopped(createBackup, file, storage);
  console.log(`Saved the database and ${stored} stored files to ${file}.`);
  if (missing > 0)
    throw new Error(
      `${missing} files that the database names are not in ${storage.data}, so the backup lacks them.`,
    );
}

export async function restore(file, storage) {
  await untilStopped(restoreBackup, file, storage);
  console.log(`Restored ${file}, and its checksums match.`);
}

import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flush } from '../files/store.js';
import { writeArchive } from './archive.js';
import { DATABASE_ENTRY } from './format.js';
import { takeSnapshot } from './snapshot.js';

async function tryBackup(target, storage, { isLastTry }) {
  const scratch = await mkdtemp(`${target}.partial-`);
  try {
    await takeSnapshot(storage, join(scratch, DATABASE_ENTRY));
    const partial = join(scratch, 'archive');
    const counts = await writeArchive(partial, { ...storage, scratch });
    if (counts.missing > 0 && !isLastTry) return null;
    await flush(partial);
    await rename(partial, target);
    await flush(dirname(target));
    return counts;
  } finally {
    await rm(scratch, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** A running server can sweep a file after the snapshot that names it, so a gap earns a second try. */
export async function createBackup(target, storage) {
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`);
  if (!existsSync(dirname(target))) throw new Error(`The folder ${dirname(target)} does not exist.`);
  return (
    (await tryBackup(target, storage, { isLastTry: false })) ??
    tryBackup(target, storage, { isLastTry: true })
  );
}

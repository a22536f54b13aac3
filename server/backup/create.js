import { createWriteStream, existsSync } from 'node:fs';
import { appendFile, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { digesting } from '../files/digesting.js';
import { filesFolderIn, flush, storedPath } from '../files/store.js';
import { checksumLine, CHECKSUMS_ENTRY, DATABASE_ENTRY, entryOfFile } from './format.js';
import { readSnapshot, takeSnapshot } from './snapshot.js';

async function openIfPresent(path) {
  try {
    return await open(path);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Packs a snapshot and the files that it names. Answers how many of them were there, and how many not. */
async function fillArchive(archive, { data, scratch }) {
  const checksums = join(scratch, CHECKSUMS_ENTRY);

  async function add(name, path) {
    const file = await openIfPresent(path);
    if (!file) return false;
    const entry = archive.entry({ name, size: (await file.stat()).size, mode: 0o600 });
    const note = (digest) => name !== CHECKSUMS_ENTRY && appendFile(checksums, checksumLine(name, digest));
    await pipeline(digesting(file.createReadStream(), note), entry);
    return true;
  }

  const snapshot = join(scratch, DATABASE_ENTRY);
  const counts = { stored: 0, missing: 0 };
  await add(DATABASE_ENTRY, snapshot);
  await readSnapshot(snapshot, async (handle) => {
    for (const id of handle.prepare('select id from files').pluck().iterate()) {
      counts[(await add(entryOfFile(id), storedPath(filesFolderIn(data), id))) ? 'stored' : 'missing'] += 1;
    }
  });
  await add(CHECKSUMS_ENTRY, checksums);
  archive.finalize();
  return counts;
}

async function writeArchive(target, storage, { isLastTry }) {
  const scratch = await mkdtemp(`${target}.partial-`);
  try {
    await takeSnapshot(storage, join(scratch, DATABASE_ENTRY));
    const partial = join(scratch, 'archive');
    const archive = tar.pack();
    const [counts] = await Promise.all([
      fillArchive(archive, { data: storage.data, scratch }),
      // Most of the bytes are photos and PDFs, on which harder compression gains nothing.
      pipeline(archive, createGzip({ level: 1 }), createWriteStream(partial, { mode: 0o600 }), {
        signal: storage.signal,
      }),
    ]);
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
    (await writeArchive(target, storage, { isLastTry: false })) ??
    writeArchive(target, storage, { isLastTry: true })
  );
}

import { createHash } from 'node:crypto';
import { closeSync, createReadStream, existsSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { mkdir, opendir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import tar from 'tar-stream';
import { readVersion } from '../../core/migrations/index.js';
import { restoringPathIn, sqlitePathIn } from '../database/open.js';
import { filesFolderIn, flush, storedPath } from '../files/store.js';
import { BLOCK_BYTES, checksumLine, CHECKSUMS_ENTRY, DATABASE_ENTRY, fileOfEntry } from './format.js';
import { loadIntoPostgres, readSnapshot, requireEmptyPostgres } from './snapshot.js';

const FLUSHES_AT_ONCE = 8;

const damaged = (cause) =>
  new Error('This file is damaged, or is not a Leave Claims backup. Nothing was restored.', { cause });

async function digestOf(chunks, onChunk) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
    onChunk?.(chunk);
  }
  return hash.digest('hex');
}

/** Returns the entry's digest. It writes synchronously, which for small files is several times faster. */
async function save(entry, path) {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const fd = openSync(path, 'w', 0o600);
  return digestOf(entry, (chunk) => writeFileSync(fd, chunk)).finally(() => closeSync(fd));
}

function pathOfEntry(name, data) {
  if (name === DATABASE_ENTRY) return restoringPathIn(data);
  if (!fileOfEntry(name)) throw new Error('It holds an unknown entry.');
  return storedPath(filesFolderIn(data), fileOfEntry(name));
}

/** The list of checksums is itself compared by digest, so that memory does not grow with the count of files. */
async function unpackEntries(entries, data) {
  const listFound = createHash('sha256');
  let listExpected;
  for await (const entry of entries) {
    const { name } = entry.header;
    if (name === CHECKSUMS_ENTRY) listExpected = await digestOf(entry);
    else listFound.update(checksumLine(name, await save(entry, pathOfEntry(name, data))));
  }
  if ((await stat(restoringPathIn(data))).size === 0 || listFound.digest('hex') !== listExpected)
    throw new Error('Its checksums do not match.');
}

/** Flushing at the end, many at once, lets files share the disk's commits. */
async function flushFolder(folder) {
  const flushEntry = (entry) => (entry.isDirectory() ? flushFolder : flush)(join(folder, entry.name));
  await Readable.from(await opendir(folder)).forEach(flushEntry, { concurrency: FLUSHES_AT_ONCE });
  await flush(folder);
}

async function unpack(source, data, signal) {
  const entries = tar.extract();
  const outcomes = await Promise.allSettled([
    unpackEntries(entries, data),
    pipeline(
      createReadStream(source, { highWaterMark: BLOCK_BYTES }),
      createGunzip({ chunkSize: BLOCK_BYTES, highWaterMark: 4 * BLOCK_BYTES }),
      entries,
      { signal },
    ),
  ]);
  const failure = outcomes.find(({ status }) => status === 'rejected')?.reason;
  if (failure) throw failure.syscall ? failure : damaged(failure);
}

/** The database is put in place last, so a restore that fails or is interrupted never looks like a whole one. */
export async function restoreBackup(source, { data, databaseUrl, signal }) {
  if (!existsSync(source)) throw new Error(`There is no file ${source}.`);
  if (existsSync(data) && (await readdir(data)).length > 0) {
    throw new Error(`${data} is not empty. Restore into an empty or missing folder.`);
  }
  if (databaseUrl) await requireEmptyPostgres(databaseUrl);

  const snapshot = restoringPathIn(data);
  const madeFolder = await mkdir(data, { recursive: true, mode: 0o700 });
  try {
    await writeFile(snapshot, '', { mode: 0o600 });
    await unpack(source, data, signal);
    await readSnapshot(snapshot, (_, connection) => readVersion(connection));
    await flushFolder(data);
    await (databaseUrl
      ? loadIntoPostgres(snapshot, databaseUrl, signal)
      : rename(snapshot, sqlitePathIn(data)));
  } catch (error) {
    await rm(filesFolderIn(data), { recursive: true, force: true });
    await rm(madeFolder ? data : snapshot, { recursive: true, force: true });
    throw error;
  }
  await rm(snapshot, { force: true });
  await flush(data);
}

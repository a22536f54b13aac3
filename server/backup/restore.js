import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import tar from 'tar-stream';
import { readVersion } from '../../core/migrations/index.js';
import { restoringPathIn, sqlitePathIn } from '../database/open.js';
import { digesting } from '../files/digesting.js';
import { filesFolderIn, flush, openFileStore } from '../files/store.js';
import { checksumLine, CHECKSUMS_ENTRY, DATABASE_ENTRY, fileOfEntry } from './format.js';
import { loadIntoPostgres, readSnapshot, requireEmptyPostgres } from './snapshot.js';

const damaged = (cause) =>
  new Error('This file is damaged, or is not a Leave Claims backup. Nothing was restored.', { cause });

async function digestOf(chunks) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

/** The list of checksums is itself compared by digest, so that memory does not grow with the count of files. */
async function unpackEntries(entries, { snapshot, fileStore }) {
  const listFound = createHash('sha256');
  let listExpected;
  for await (const entry of entries) {
    const { name } = entry.header;
    const content = digesting(entry, (digest) => listFound.update(checksumLine(name, digest)));
    if (name === DATABASE_ENTRY) await writeFile(snapshot, content, { mode: 0o600 });
    else if (fileOfEntry(name)) await fileStore.put(fileOfEntry(name), content);
    else if (name === CHECKSUMS_ENTRY) listExpected = await digestOf(entry);
    else throw new Error('It holds an unknown entry.');
  }
  if ((await stat(snapshot)).size === 0 || listFound.digest('hex') !== listExpected)
    throw new Error('Its checksums do not match.');
}

async function unpack(source, targets, signal) {
  const entries = tar.extract();
  const outcomes = await Promise.allSettled([
    unpackEntries(entries, targets),
    pipeline(createReadStream(source), createGunzip(), entries, { signal }),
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
    await unpack(source, { snapshot, fileStore: await openFileStore(filesFolderIn(data)) }, signal);
    await readSnapshot(snapshot, (_, connection) => readVersion(connection));
    await flush(snapshot);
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

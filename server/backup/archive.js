import { hash } from 'node:crypto';
import {
  closeSync,
  createReadStream,
  createWriteStream,
  fstatSync,
  openSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import tar from 'tar-stream';
import { digesting } from '../files/digesting.js';
import { filesFolderIn, storedPath } from '../files/store.js';
import { BLOCK_BYTES, checksumLine, CHECKSUMS_ENTRY, DATABASE_ENTRY, entryOfFile } from './format.js';
import { readSnapshot } from './snapshot.js';

const BLOCKS_AT_ONCE = 3;

function openIfPresent(path) {
  try {
    return openSync(path);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Returns the file's SHA-256, or null where it is missing. */
async function addFile(archive, name, path) {
  const fd = openIfPresent(path);
  if (fd === null) return null;
  const header = { name, size: fstatSync(fd).size, mode: 0o600 };
  if (header.size > BLOCK_BYTES) {
    let digest;
    const content = digesting(createReadStream(null, { fd, highWaterMark: BLOCK_BYTES }), (found) => {
      digest = found;
    });
    await pipeline(content, archive.entry(header));
    return digest;
  }
  // The command has its process to itself, and a small file is read several times faster without the thread pool.
  const bytes = readFileSync(fd);
  closeSync(fd);
  await promisify(archive.entry).call(archive, header, bytes);
  return hash('sha256', bytes);
}

async function addEntries(archive, { data, scratch }, count) {
  const [snapshot, checksums] = [DATABASE_ENTRY, CHECKSUMS_ENTRY].map((name) => join(scratch, name));
  const list = openSync(checksums, 'w');
  async function add(name, path) {
    const digest = await addFile(archive, name, path);
    if (digest) writeFileSync(list, checksumLine(name, digest));
    return digest ? 'stored' : 'missing';
  }

  try {
    await add(DATABASE_ENTRY, snapshot);
    await readSnapshot(snapshot, async (handle) => {
      for (const id of handle.prepare('select id from files').pluck().iterate())
        count(await add(entryOfFile(id), storedPath(filesFolderIn(data), id)));
    });
  } finally {
    closeSync(list);
  }
  await addFile(archive, CHECKSUMS_ENTRY, checksums);
  archive.finalize();
}

async function* inBlocks(chunks) {
  let [block, size] = [[], 0];
  for await (const chunk of chunks) {
    block.push(chunk);
    size += chunk.length;
    if (size >= BLOCK_BYTES) {
      yield Buffer.concat(block);
      [block, size] = [[], 0];
    }
  }
  if (size > 0) yield Buffer.concat(block);
}

/** Packs the snapshot in `scratch` and the files that it names. Returns how many were `stored`, and how many `missing`. */
export async function writeArchive(target, { data, scratch, signal }) {
  const archive = tar.pack();
  const counts = { stored: 0, missing: 0 };
  const count = (outcome) => {
    counts[outcome] += 1;
  };
  // A gzip file may have many members (RFC 1952), so blocks are compressed side by side. What follows the database
  // is photos and PDFs, which would not shrink.
  const members = Readable.from(inBlocks(archive)).map(
    (block) => promisify(gzip)(block, { level: counts.stored > 0 ? 0 : 1, chunkSize: BLOCK_BYTES }),
    { concurrency: BLOCKS_AT_ONCE },
  );
  await Promise.all([
    addEntries(archive, { data, scratch }, count),
    pipeline(members, createWriteStream(target, { mode: 0o600 }), { signal }),
  ]);
  return counts;
}

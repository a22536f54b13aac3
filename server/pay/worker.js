// The worker thread's entry. It runs one job at a time; thread.js is its other half.
import { Console } from 'node:console';
import { hash } from 'node:crypto';
import { Writable } from 'node:stream';
import { parentPort } from 'node:worker_threads';
import { v7 as timeOrderedId } from 'uuid';
import { MEGABYTE } from '../../core/common/limits.js';
import { openFileStore } from '../files/store.js';
import { jobs } from './jobs.js';

// Each split file repeats the fonts and logo, so a small PDF can make a great deal.
const MOST_STORED_GIGABYTES = 4;
// Enough to keep the disk busy while the next file is read, and few enough to leave Node's I/O threads to requests.
const WRITES_AT_ONCE = 3;

async function run({ job, input, folder }) {
  const fileStore = await openFileStore(folder);
  const files = [];
  const writes = [];
  let storedBytes = 0;

  async function store(bytes) {
    storedBytes += bytes.length;
    if (storedBytes > MOST_STORED_GIGABYTES * 1024 * MEGABYTE) {
      parentPort.postMessage({
        refusal: `Its files would be over the limit of ${MOST_STORED_GIGABYTES} GB. Export it in parts.`,
      });
    }
    if (writes.length >= WRITES_AT_ONCE) await writes.shift();
    const id = timeOrderedId();
    files.push({ id, size: bytes.length, sha256: hash('sha256', bytes) });
    parentPort.postMessage({ storing: id });
    const write = fileStore.put(id, bytes);
    // A failure is thrown where the write is awaited.
    write.catch(() => {});
    writes.push(write);
    return id;
  }

  const report = (progress) => parentPort.postMessage({ progress });
  const result = await jobs[job](input, { fileStore, store, report });
  await Promise.all(writes);
  return { ...result, files };
}

// The libraries' warnings can quote a document, so they are kept out of the log.
globalThis.console = new Console(new Writable({ write: (_chunk, _encoding, done) => done() }));

// pdf.js leaves promises of its own rejected after a damaged file, which the job has already reported.
process.on('unhandledRejection', () => {});

parentPort.on('message', (request) =>
  run(request).then(
    (result) => parentPort.postMessage({ result }),
    ({ name, code, stack }) => parentPort.postMessage({ fault: { name, code, stack } }),
  ),
);

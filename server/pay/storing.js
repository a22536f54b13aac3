import { hash } from 'node:crypto';
import { v7 as timeOrderedId } from 'uuid';
import { tooLarge } from '../../core/common/errors.js';
import { MEGABYTE } from '../../core/common/limits.js';
import { openFileStore } from '../files/store.js';

// Each split file repeats the fonts and logo, so a small PDF can make a great deal.
const MOST_STORED_GIGABYTES = 4;
// Enough to keep the disk busy while the next file is read.
const WRITES_AT_ONCE = 3;

/** Gives a job `fileStore`, `store` and `report`, and adds the `files` that it stored to its result. */
export const storing =
  (job) =>
  async (input, { tell, limitGrowth }) => {
    const fileStore = await openFileStore(input.folder, { diskReserve: input.diskReserve });
    const files = [];
    const writes = [];
    let storedBytes = 0;

    async function store(bytes) {
      storedBytes += bytes.length;
      if (storedBytes > MOST_STORED_GIGABYTES * 1024 * MEGABYTE)
        throw tooLarge(
          `Its files would be over the limit of ${MOST_STORED_GIGABYTES} GB. Export it in parts.`,
        );
      if (writes.length >= WRITES_AT_ONCE) await writes.shift();
      const id = timeOrderedId();
      files.push({ id, size: bytes.length, sha256: hash('sha256', bytes) });
      await tell({ storing: id });
      const write = fileStore.withRoomFor(bytes.length, () => fileStore.put(id, bytes));
      // A failure is thrown where the write is awaited.
      write.catch(() => {});
      writes.push(write);
      return id;
    }

    const report = (progress) => tell({ progress });
    const result = await job(input, { fileStore, store, report, limitGrowth });
    await Promise.all(writes);
    return { ...result, files };
  };

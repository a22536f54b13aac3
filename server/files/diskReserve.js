import { statfs } from 'node:fs/promises';
import { Refusal } from '../../core/common/errors.js';
import { MEGABYTE } from '../../core/common/limits.js';

const defaultReserve = (diskBytes) => Math.min(1024 * MEGABYTE, diskBytes / 10);

const storageFull = () =>
  new Refusal(
    503,
    'storage_full',
    'The server has no room for more files. Nothing was saved. Tell your admin, and try again later.',
  );

/**
 * Keeps part of the disk free for the database, so that people can still sign in and work when files have filled
 * the rest. Returns `withRoomFor(bytes, write)`, which counts the writes still under way as taken.
 */
export function guardDiskReserve(folder, reserveMegabytes) {
  let promisedBytes = 0;
  return async (bytes, write) => {
    const { bavail, blocks, bsize } = await statfs(folder);
    const reserve =
      reserveMegabytes === undefined ? defaultReserve(blocks * bsize) : reserveMegabytes * MEGABYTE;
    if (bavail * bsize - promisedBytes - bytes < reserve) throw storageFull();
    promisedBytes += bytes;
    try {
      return await write();
    } finally {
      promisedBytes -= bytes;
    }
  };
}

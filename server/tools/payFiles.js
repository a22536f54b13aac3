import { invalid, Refusal, tooLarge } from '../../core/common/errors.js';
import { LIMITS, MEGABYTE } from '../../core/common/limits.js';
import { ZIP } from '../../core/files/rules.js';
import { createThread } from '../pay/thread.js';
import { workSignal } from '../pay/workSignal.js';
import { filesIn, openZip } from '../pay/zip.js';

// Apart from the batches' thread, so that one document never waits for five thousand.
const thread = createThread();

const tooManyFiles = (what) =>
  tooLarge(`${what} is over the limit of ${LIMITS.zipEntries.toLocaleString('en')} entries.`);

export const announceWork = () => workSignal.emit('work');

export const inspectPdf = (fileStore, fileId) => thread.run('inspectPdf', { fileId }, { fileStore });

async function countInZip(path, name) {
  const zip = await openZip(path);
  try {
    if (zip.entryCount > LIMITS.zipEntries) throw tooManyFiles(`“${name}”`);
    let count = 0;
    let unpackedBytes = 0;
    for await (const { size } of filesIn(zip)) {
      count += 1;
      unpackedBytes += size;
      if (unpackedBytes > LIMITS.zipUnpackedBytes) {
        throw tooLarge(
          `“${name}” is over the limit of ${LIMITS.zipUnpackedBytes / MEGABYTE / 1024} GB unpacked.`,
        );
      }
    }
    return count;
  } finally {
    zip.close();
  }
}

/** Counts a batch's files from the lists of its ZIPs, and refuses one that is damaged or past a limit. */
export async function countFiles(fileStore, files) {
  let count = 0;
  for (const [index, { id, name, mediaType }] of files.entries()) {
    try {
      count += mediaType === ZIP ? await countInZip(fileStore.pathOf(id), name) : 1;
    } catch (error) {
      if (error instanceof Refusal || error.syscall) throw error;
      throw invalid(
        { [`fileIds.${index}`]: `“${name}” is cut off or damaged. Make the ZIP again.` },
        'damaged_zip',
      );
    }
    if (count > LIMITS.zipEntries) throw tooManyFiles('The batch');
  }
  return count;
}

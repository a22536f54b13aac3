import { invalid, Refusal } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { ZIP } from '../../core/files/rules.js';
import { filesInZip, tooManyEntries } from '../files/zipReader.js';
import { createPdfWorker } from '../pay/worker.js';

export { runBatch } from '../pay/batchRunner.js';

// Apart from the batches' worker, so that one document never waits for five thousand.
const worker = createPdfWorker();

export const inspectPdf = (fileStore, fileId) => worker.run('inspectPdf', { path: fileStore.pathOf(fileId) });

export const readFirstPages = (fileStore, fileIds) =>
  worker.run('readFirstPages', { paths: fileIds.map((id) => fileStore.pathOf(id)) });

export const takePageOut = (fileStore, fileId, index) =>
  worker.run('takePageOut', { folder: fileStore.folder, fileId, index }, { onNews() {} });

async function countInZip(path, name) {
  const names = [];
  for await (const file of filesInZip(path, `“${name}”`)) names.push(file.name);
  return names.length;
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
    if (count > LIMITS.zipEntries) throw tooManyEntries('The batch');
  }
  return count;
}

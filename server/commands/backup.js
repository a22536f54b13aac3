import { createBackup } from '../backup/create.js';
import { restoreBackup } from '../backup/restore.js';

export async function backup(file, storage) {
  const { stored, missing } = await createBackup(file, storage);
  console.log(`Saved the database and ${stored} stored files to ${file}.`);
  if (missing > 0)
    throw new Error(
      `${missing} files that the database names are not in ${storage.data}, so the backup lacks them.`,
    );
}

export async function restore(file, storage) {
  await restoreBackup(file, storage);
  console.log(`Restored ${file}, and its checksums match.`);
}

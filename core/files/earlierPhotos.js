// Gives a likeness to the receipts and attachments that were stored without one. A migration starts it.
import { findRow } from '../database/rows.js';
import { scheduleJob } from '../runtime/jobs.js';
import { recordLikeness } from './likeness.js';
import { PHOTO_TYPES } from './rules.js';

const NAME = 'measureEarlierPhotos';

const findNextPhoto = ({ db }, afterId) =>
  db
    .selectFrom('files')
    .select(['id', 'companyId', 'contentKey', 'mediaType', 'size'])
    .where('id', '>', afterId)
    .where('mediaType', 'in', PHOTO_TYPES)
    .where(({ and, not, exists, selectFrom }) => {
      const rowsIn = (table) => selectFrom(table).select('fileId').whereRef('fileId', '=', 'files.id');
      return and([
        exists(rowsIn('fileUses').where('purpose', '=', 'attachment')),
        not(exists(rowsIn('photoLikenesses'))),
      ]);
    })
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

async function measureNextPhoto({ input, reading, write, services }) {
  const file = await findNextPhoto(reading(), input.afterId);
  if (!file) return;
  // One that is lost or cannot be read is still recognised by its bytes.
  const likeness = await services.fileStore.likenessOf(file).catch(() => undefined);
  await write(
    async (ctx) => {
      if (likeness && (await findRow(ctx, 'files', file.id))) await recordLikeness(ctx, file, likeness);
      await scheduleJob(ctx, NAME, { afterId: file.id }, { key: 'all' });
    },
    { company: { id: file.companyId }, personId: NAME },
  );
}

export const jobs = { [NAME]: { run: measureNextPhoto } };

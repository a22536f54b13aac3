const BANDS = ['band0', 'band1', 'band2', 'band3'];

export default async function fileLimits({ db, addColumns, createTable, createIndex }) {
  await addColumns('files', {
    isCutOff: 'integer not null default 0',
    contentKey: "text not null default ''",
  });
  await db
    .updateTable('files')
    .set((eb) => ({ contentKey: eb.ref('sha256') }))
    .execute();

  await createIndex('filesUnusedByUploader', 'files', ['uploaderId', 'unusedSince', 'size'], {
    where: '"unusedSince" is not null',
  });
  await createIndex('draftClaims', 'claims', ['employeeId', 'status', 'id', 'itemCount'], {
    where: "status = 'draft'",
  });

  await createTable('photoLikenesses', {
    fileId: 'text primary key references "files" (id) on delete cascade deferrable',
    companyId: 'text not null',
    contentKey: 'text not null',
    ...Object.fromEntries(BANDS.map((band) => [band, 'integer not null'])),
    thumbnail: 'text not null',
  });
  for (const band of BANDS)
    await createIndex(`likenessesBy_${band}`, 'photoLikenesses', ['companyId', band, 'fileId']);

  if (await db.selectFrom('files').select('id').limit(1).executeTakeFirst()) {
    const name = 'measureEarlierPhotos';
    await db
      .insertInto('jobs')
      .values({ id: `${name} all`, name, input: '{"afterId":""}', runAt: 0, attempts: 0 })
      .execute();
  }
}

export default async function hours({ db, addColumns, allowNull }) {
  // `graceMinutes` stays null on the records that exist, which is how they keep their minutes and their lateness.
  await addColumns('clockEvents', {
    graceMinutes: 'integer',
    openUntil: 'bigint',
    withoutPosition: 'integer not null default 0',
  });
  for (const column of ['lat', 'lng', 'accuracyM']) await allowNull('clockEvents', column);

  // `outAt` is null where only the start of an open shift is corrected. `askedInAt` and `askedOutAt` keep the
  // request where the approver chose other times.
  await allowNull('timeCorrections', 'outAt');
  await addColumns('timeCorrections', {
    lateAfter: 'bigint',
    graceMinutes: 'integer',
    removesShift: 'integer not null default 0',
    askedInAt: 'text',
    askedOutAt: 'text',
  });

  // A review that is rejected from now on leaves no hours.
  await db
    .updateTable('timeCorrections')
    .set({ voidsShift: 1 })
    .where('source', '=', 'automatic')
    .where('status', '=', 'pending')
    .execute();
}

const REVIEW_MS = 7 * 24 * 60 * 60 * 1000;

export default async function jobs({ db, createTable, createIndex, dropIndex, dropColumn }) {
  await createTable('jobs', {
    id: 'text primary key',
    name: 'text not null',
    companyId: 'text',
    input: 'text not null',
    runAt: 'bigint not null',
    attempts: 'integer not null',
    leaseId: 'text',
  });
  await createIndex('jobsDue', 'jobs', ['name', 'runAt', 'id']);

  const unfinished = await db
    .selectFrom('payBatches')
    .select(['id', 'companyId', 'status', 'createdAt'])
    .where('status', 'in', ['reading', 'publishing', 'ready'])
    .execute();
  for (const { id, companyId, status, createdAt } of unfinished) {
    const [name, runAt] =
      status === 'ready' ? ['endPayBatchReview', Date.parse(createdAt) + REVIEW_MS] : ['workOnPayBatch', 0];
    const input = JSON.stringify({ batchId: id });
    await db
      .insertInto('jobs')
      .values({ id: `${name} ${id}`, name, companyId, input, runAt, attempts: 0 })
      .execute();
  }

  for (const index of ['payBatchesDue', 'payBatchesInReview']) await dropIndex(index);
  for (const column of ['attempts', 'leaseId', 'leaseUntil']) await dropColumn('payBatches', column);
}

const whatIsPublished = {
  kind: 'text not null',
  period: 'text not null',
  spansTwoYears: 'integer not null',
  formName: 'text',
  corrected: 'integer not null',
};

export default async function pay({ createTable, createIndex }) {
  await createTable('payBatches', {
    id: 'text primary key',
    companyId: 'text not null references companies',
    ...whatIsPublished,
    name: 'text not null',
    fileIds: 'text not null',
    split: 'integer not null',
    unnamedPagesFollow: 'integer not null',
    numberLabel: 'text',
    status: 'text not null',
    problem: 'text',
    done: 'integer not null',
    total: 'integer not null',
    attempts: 'integer not null',
    leaseId: 'text',
    // Null unless background work is due; 0 while nobody has claimed it.
    leaseUntil: 'bigint',
    mode: 'text',
    createdAt: 'text not null',
    createdBy: 'text not null references employees',
    publishedAt: 'text',
    publishedBy: 'text references employees',
    withdrawnAt: 'text',
    withdrawalReason: 'text',
  });
  await createIndex('payBatchesByCompany', 'payBatches', ['companyId', 'id']);
  await createIndex('payBatchesDue', 'payBatches', ['leaseUntil'], { where: '"leaseUntil" is not null' });
  await createIndex('payBatchesInReview', 'payBatches', ['createdAt'], { where: "status = 'ready'" });

  await createTable('payBatchEntries', {
    id: 'text primary key',
    companyId: 'text not null',
    batchId: 'text not null references payBatches',
    position: 'integer not null',
    name: 'text not null',
    folder: 'text',
    firstPage: 'integer',
    lastPage: 'integer',
    // No reference: the entry outlives a file that was held back.
    fileId: 'text',
    employeeId: 'text references employees',
    suggestedEmployeeId: 'text references employees',
    problemCode: 'text',
    problem: 'text',
    dropped: 'integer not null',
  });
  await createIndex('payEntriesByBatch', 'payBatchEntries', ['batchId', 'position']);

  await createTable('payDocuments', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    ...whatIsPublished,
    fileId: 'text not null references files',
    batchId: 'text references payBatches',
    supersededById: 'text',
    publishedAt: 'text not null',
    publishedBy: 'text not null',
    openedAt: 'text',
    withdrawnAt: 'text',
    withdrawalReason: 'text',
  });
  await createIndex('payByEmployee', 'payDocuments', ['employeeId', 'id']);
  await createIndex('payByPeriod', 'payDocuments', ['employeeId', 'kind', 'period', 'id']);
  await createIndex('payByCompanyPeriod', 'payDocuments', ['companyId', 'kind', 'period', 'id']);
  await createIndex('payByFile', 'payDocuments', ['fileId']);
  await createIndex('payByBatch', 'payDocuments', ['batchId', 'id'], { where: '"batchId" is not null' });
  await createIndex('payUnopened', 'payDocuments', ['employeeId', 'id'], {
    where: '"openedAt" is null and "withdrawnAt" is null and "supersededById" is null',
  });
  await createIndex('paySuperseded', 'payDocuments', ['supersededById'], {
    where: '"supersededById" is not null',
  });

  await createTable('payConsents', {
    id: 'text primary key references employees',
    companyId: 'text not null',
    given: 'integer not null',
    changedAt: 'text not null',
  });
}

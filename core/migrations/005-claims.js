export default async function claims({ createTable, createIndex }) {
  await createTable('claimTemplates', {
    id: 'text primary key',
    companyId: 'text not null references companies',
    version: 'integer not null',
  });
  await createIndex('claimTemplatesByCompany', 'claimTemplates', ['companyId', 'id']);

  // Rows are only ever added.
  await createTable(
    'claimTemplateVersions',
    {
      templateId: 'text not null references claimTemplates',
      version: 'integer not null',
      name: 'text not null',
      maxPerItem: 'bigint',
      receiptRequired: 'integer not null',
      active: 'integer not null',
      unitName: 'text',
      unitRate: 'text',
      savedBy: 'text not null',
      savedAt: 'text not null',
      fields: 'text not null',
    },
    { primaryKey: ['templateId', 'version'] },
  );

  await createTable('claims', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    draftKey: 'text not null',
    templateId: 'text not null references claimTemplates',
    templateVersion: 'integer not null',
    templateName: 'text not null',
    status: 'text not null',
    statusRank: 'integer not null',
    total: 'bigint not null',
    itemCount: 'integer not null',
    description: 'text',
    remark: 'text',
    savedAt: 'text not null',
    submittedAt: 'text',
    approvedOn: 'text',
    paidOn: 'text',
    paidByExportId: 'text',
    values: 'text not null',
  });
  await createIndex('claimsByEmployee', 'claims', ['employeeId', 'id']);
  await createIndex('claimsByStatus', 'claims', ['employeeId', 'statusRank', 'id']);
  await createIndex('claimsByDraftKey', 'claims', ['employeeId', 'draftKey'], { unique: true });
  await createIndex('approvedClaims', 'claims', ['companyId', 'approvedOn', 'id'], {
    where: "status = 'approved'",
  });
  await createIndex('unpaidClaims', 'claims', ['companyId', 'paidOn', 'approvedOn', 'id'], {
    where: `status = 'approved' and "paidOn" is null`,
  });

  // `live` marks the items of pending and approved claims, among which duplicates are sought.
  await createTable(
    'claimItems',
    {
      claimId: 'text not null references claims',
      position: 'integer not null',
      id: 'text not null',
      companyId: 'text not null',
      employeeId: 'text not null',
      live: 'integer not null',
      date: 'text',
      amount: 'bigint',
      quantity: 'text',
      originalAmount: 'bigint',
      originalCurrency: 'text',
      rate: 'text',
      receiptFileId: 'text',
      receiptSha256: 'text',
      description: 'text not null',
    },
    { primaryKey: ['claimId', 'position'] },
  );
  await createIndex('liveItemsBySpend', 'claimItems', ['employeeId', 'date', 'amount', 'claimId'], {
    where: 'live = 1',
  });
  await createIndex('liveItemsByReceipt', 'claimItems', ['companyId', 'receiptSha256', 'claimId'], {
    where: 'live = 1 and "receiptSha256" is not null',
  });

  // The total is text, since the sum of many claims may pass what a number holds exactly.
  await createTable('claimExports', {
    id: 'text primary key',
    companyId: 'text not null',
    from: 'text',
    to: 'text',
    includePaid: 'integer not null',
    claimCount: 'integer not null',
    itemCount: 'integer not null',
    total: 'text not null',
    createdBy: 'text not null',
    createdAt: 'text not null',
    paidOn: 'text',
  });
  await createIndex('claimExportsByCompany', 'claimExports', ['companyId', 'id']);

  await createTable(
    'exportedClaims',
    { exportId: 'text not null', claimId: 'text not null references claims' },
    { primaryKey: ['exportId', 'claimId'] },
  );
  await createIndex('exportsByClaim', 'exportedClaims', ['claimId', 'exportId']);
}

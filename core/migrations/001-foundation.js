export default async function foundation({ createTable, createIndex }) {
  await createTable('secrets', { id: 'text primary key', value: 'text not null' });

  await createTable('companies', {
    id: 'text primary key',
    code: 'text not null unique',
    name: 'text not null',
    timezone: 'text not null',
    currency: 'text not null',
    currencyFixed: 'integer not null',
    showServerTime: 'integer not null',
    selfieRequired: 'integer not null',
    workdays: 'text not null',
    workStart: 'text not null',
    graceMinutes: 'integer not null',
    requireDeliveryConsent: 'integer not null',
    createdAt: 'text not null',
  });

  await createTable('idempotencyKeys', {
    id: 'text primary key',
    bodyDigest: 'text not null',
    status: 'integer not null',
    answer: 'text not null',
    createdAt: 'text not null',
  });

  await createIndex('idempotencyKeysByAge', 'idempotencyKeys', ['createdAt']);

  await createTable('auditEntries', {
    id: 'text primary key',
    companyId: 'text not null',
    at: 'text not null',
    actorId: 'text',
    subjectId: 'text',
    kind: 'text not null',
    action: 'text not null',
    recordId: 'text',
    changes: 'text',
  });
  await createIndex('auditByCompany', 'auditEntries', ['companyId', 'id']);
  await createIndex('auditByKind', 'auditEntries', ['companyId', 'kind', 'id']);
  await createIndex('auditBySubject', 'auditEntries', ['subjectId', 'id'], {
    where: '"subjectId" is not null',
  });
  await createIndex('auditByOtherActor', 'auditEntries', ['actorId', 'id'], {
    where: '"subjectId" is null or "subjectId" <> "actorId"',
  });

  await createTable('files', {
    id: 'text primary key',
    companyId: 'text not null',
    uploaderId: 'text not null',
    name: 'text not null',
    mediaType: 'text not null',
    size: 'bigint not null',
    sha256: 'text not null',
    createdAt: 'text not null',
    unusedSince: 'text',
    sealed: 'integer not null',
  });
  await createIndex('filesUnused', 'files', ['unusedSince'], { where: '"unusedSince" is not null' });

  await createTable(
    'fileUses',
    {
      fileId: 'text not null references files',
      itemId: 'text not null',
      purpose: 'text not null',
      ownerId: 'text not null',
    },
    { primaryKey: ['fileId', 'itemId'] },
  );
  await createIndex('fileUsesByItem', 'fileUses', ['itemId']);

  await createTable('signInFailures', {
    id: 'text primary key',
    count: 'integer not null',
    lastFailedAt: 'bigint not null',
  });
  await createIndex('signInFailuresByAge', 'signInFailures', ['lastFailedAt']);
}

export default async function notices({ createTable, createIndex, addColumns }) {
  // `subjectId` is whose item it is, and `forId` the approver whose deputy is told. `details` holds the few values that
  // a kind's words need.
  await createTable(
    'notices',
    {
      employeeId: 'text not null',
      id: 'text not null',
      kind: 'text not null',
      itemType: 'text not null',
      itemId: 'text',
      subjectId: 'text',
      forId: 'text',
      details: 'text not null',
      createdAt: 'text not null',
      readAt: 'text',
    },
    { primaryKey: ['employeeId', 'id'] },
  );
  await createIndex('unreadNotices', 'notices', ['employeeId', 'readAt', 'itemId', 'forId'], {
    where: '"readAt" is null',
  });

  // A notice's row has the notice's id. Rows that went out as one mail share a `messageId`.
  await createTable('outbox', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null',
    kind: 'text not null',
    address: 'text',
    priority: 'integer not null',
    status: 'text not null',
    queuedAt: 'bigint not null',
    sendAt: 'bigint not null',
    attempts: 'integer not null default 0',
    messageId: 'text',
    triedAt: 'bigint',
    cause: 'text',
  });
  await createIndex('outboxDue', 'outbox', ['priority', 'sendAt', 'id'], { where: "status = 'waiting'" });
  await createIndex('outboxByEmployee', 'outbox', ['employeeId', 'kind', 'messageId']);
  await createIndex('outboxByTry', 'outbox', ['triedAt'], { where: '"triedAt" is not null' });
  await createIndex('outboxFailures', 'outbox', ['companyId', 'cause', 'id'], { where: 'cause is not null' });

  await createTable(
    'mailOptOuts',
    { employeeId: 'text not null references employees' },
    { primaryKey: ['employeeId'] },
  );

  await createTable('calendarFeeds', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    scope: 'text not null',
    tokenDigest: 'text not null unique',
    createdAt: 'text not null',
  });
  await createIndex('feedsByEmployee', 'calendarFeeds', ['employeeId', 'id']);

  await addColumns('credentials', { mailedCodes: 'text', emailChangedAt: 'bigint', emailChangedBy: 'text' });
}

export default async function approvals({ createTable, createIndex }) {
  // A module's own flow has the empty section.
  await createTable(
    'approvalFlows',
    {
      companyId: 'text not null',
      module: 'text not null',
      section: 'text not null',
      id: 'text not null',
      steps: 'text not null',
    },
    { primaryKey: ['companyId', 'module', 'section'] },
  );

  // The steps are always read and written together, so they are one JSON value: see rules/steps.js.
  await createTable('approvals', {
    id: 'text primary key',
    companyId: 'text not null',
    itemType: 'text not null',
    itemId: 'text not null',
    requesterId: 'text not null references employees',
    status: 'text not null',
    summary: 'text not null',
    steps: 'text not null',
    stepIndex: 'integer not null',
    stepCount: 'integer not null',
    createdAt: 'text not null',
    closedAt: 'text',
  });
  await createIndex('approvalsByItem', 'approvals', ['itemId', 'id']);
  await createIndex('approvalsByRequester', 'approvals', ['requesterId', 'closedAt', 'id']);
  await createIndex('openApprovalsByCompany', 'approvals', ['companyId', 'id'], {
    where: "status = 'pending'",
  });

  // One row for each holder of an open step. A deputy's row has the dates between which it counts.
  await createTable(
    'queueEntries',
    {
      approverId: 'text not null',
      approvalId: 'text not null',
      itemType: 'text not null',
      startDate: 'text',
      endDate: 'text',
    },
    { primaryKey: ['approverId', 'approvalId'] },
  );
  await createIndex('queueByKind', 'queueEntries', ['approverId', 'itemType', 'approvalId']);

  await createTable('deputies', {
    id: 'text primary key references employees',
    deputyId: 'text not null references employees',
    startDate: 'text not null',
    endDate: 'text not null',
  });
}

export default async function approvals({ createTable, createIndex }) {
  await createTable(
    'approvalFlows',
    { companyId: 'text not null', module: 'text not null', id: 'text not null', steps: 'text not null' },
    { primaryKey: ['companyId', 'module'] },
  );

  await createTable('approvals', {
    id: 'text primary key',
    companyId: 'text not null',
    itemType: 'text not null',
    itemId: 'text not null',
    requesterId: 'text not null references employees',
    status: 'text not null',
    summary: 'text not null',
    createdAt: 'text not null',
    closedAt: 'text',
  });
  await createIndex('approvalsByItem', 'approvals', ['itemId', 'id']);
  await createIndex('openApprovalsByRequester', 'approvals', ['requesterId', 'id'], {
    where: "status = 'pending'",
  });
  await createIndex('openApprovalsByCompany', 'approvals', ['companyId', 'id'], {
    where: "status = 'pending'",
  });

  await createTable('approvalSteps', {
    id: 'text primary key',
    companyId: 'text not null',
    approvalId: 'text not null references approvals',
    stepIndex: 'integer not null',
    approverRule: 'text not null',
    approverId: 'text',
    decision: 'text not null',
    reachedAt: 'text',
    decidedBy: 'text',
    decidedAt: 'text',
    remark: 'text',
    notes: 'text not null',
  });
  await createIndex('stepsByApproval', 'approvalSteps', ['approvalId', 'stepIndex']);

  // Everyone whom a step has reached. The open rows are their queue; all of them grant sight of the item.
  await createTable(
    'stepAssignments',
    {
      stepId: 'text not null references approvalSteps',
      approverId: 'text not null',
      open: 'integer not null',
    },
    { primaryKey: ['stepId', 'approverId'] },
  );
  await createIndex('queueByApprover', 'stepAssignments', ['approverId', 'stepId'], { where: 'open = 1' });
}

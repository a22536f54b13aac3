export default async function profile({ createTable, createIndex }) {
  // Emergency contacts and family members, told apart by `section`.
  await createTable('relatives', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    section: 'text not null',
    name: 'text not null',
    relationship: 'text not null',
    phone: 'text',
    dateOfBirth: 'text',
  });
  await createIndex('relativesByEmployee', 'relatives', ['employeeId', 'id']);

  await createTable('profileChanges', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    section: 'text not null',
    relativeName: 'text',
    before: 'text not null',
    after: 'text not null',
    attachmentId: 'text',
    status: 'text not null',
    remark: 'text',
    createdAt: 'text not null',
    decidedAt: 'text',
  });
  await createIndex('profileChangesByEmployee', 'profileChanges', ['employeeId', 'id']);
  await createIndex('pendingProfileChanges', 'profileChanges', ['employeeId', 'status', 'id'], {
    where: "status = 'pending'",
  });
}

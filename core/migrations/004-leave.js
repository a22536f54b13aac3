export default async function leave({ createTable, createIndex }) {
  await createTable('holidays', {
    id: 'text primary key',
    companyId: 'text not null',
    date: 'text not null',
    name: 'text not null',
  });
  await createIndex('holidaysByCompany', 'holidays', ['companyId', 'id']);
  await createIndex('holidaysByDate', 'holidays', ['companyId', 'date', 'name'], { unique: true });

  await createTable('leaveTypes', {
    id: 'text primary key',
    companyId: 'text not null',
    name: 'text not null',
    allowHalfDay: 'integer not null',
    requiresAttachment: 'integer not null',
    active: 'integer not null',
    unlimited: 'integer not null',
    defaultDays: 'double precision',
    carryCapDays: 'double precision',
    carryExpiresOn: 'text',
    termsSince: 'integer not null',
    earlierTerms: 'text not null',
  });
  await createIndex('leaveTypesByCompany', 'leaveTypes', ['companyId', 'id']);

  // Null days are worked out: entitled ones from the type's default, carried ones from the year before.
  // The year end fills the `closed` columns with the terms under which the year was closed.
  await createTable(
    'leaveEntitlements',
    {
      employeeId: 'text not null references employees',
      leaveTypeId: 'text not null references leaveTypes',
      year: 'integer not null',
      id: 'text not null',
      entitledDays: 'double precision',
      carriedDays: 'double precision',
      adjustments: 'text not null',
      closedCapDays: 'double precision',
      closedExpiresOn: 'text',
    },
    { primaryKey: ['employeeId', 'leaveTypeId', 'year'] },
  );

  await createTable('leaveRequests', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    leaveTypeId: 'text not null references leaveTypes',
    status: 'text not null',
    startDate: 'text not null',
    endDate: 'text not null',
    startHalf: 'text not null',
    endHalf: 'text not null',
    days: 'double precision not null',
    dates: 'text not null',
    reason: 'text not null',
    attachmentId: 'text',
    decidedBy: 'text',
    remark: 'text',
    createdAt: 'text not null',
  });
  await createIndex('leaveByEmployee', 'leaveRequests', ['employeeId', 'id']);
  await createIndex('leaveByEnd', 'leaveRequests', ['employeeId', 'endDate']);
  await createIndex('leaveByStatus', 'leaveRequests', ['companyId', 'status', 'endDate', 'id']);

  // Those with no manager are one team in the calendar.
  await createIndex('employeesWithoutApprover', 'employees', ['companyId', 'approverId'], {
    where: '"approverId" is null',
  });
}

export default async function periods({ createTable, createIndex }) {
  // A period keeps the names of its people and leave types, so that no later change alters its file.
  await createTable('periods', {
    id: 'text primary key',
    companyId: 'text not null references companies',
    startDate: 'text not null',
    endDate: 'text not null',
    status: 'text not null',
    closedAt: 'text not null',
    closedBy: 'text not null references employees',
    leaveTypes: 'text not null',
    totals: 'text not null',
    reopenedAt: 'text',
    reopenedBy: 'text references employees',
    reopenReason: 'text',
  });
  await createIndex('periodsByCompany', 'periods', ['companyId', 'status', 'id']);

  await createTable('periodRows', {
    id: 'text primary key',
    periodId: 'text not null references periods',
    employeeId: 'text not null references employees',
    fullName: 'text not null',
    email: 'text',
    employeeNumber: 'text',
    adjusted: 'integer not null',
    content: 'text not null',
  });
  await createIndex('periodRowsInOrder', 'periodRows', ['periodId', 'id']);
  await createIndex('periodRowsByPerson', 'periodRows', ['employeeId']);
  await createIndex('adjustedPeriodRows', 'periodRows', ['periodId', 'id'], { where: 'adjusted = 1' });

  // What `periodId` holds for one person on the dates of `datesOfId`: its own days, or adjustments to an earlier period.
  await createTable('periodDays', {
    periodId: 'text not null references periods',
    employeeId: 'text not null references employees',
    datesOfId: 'text not null references periods',
    entries: 'text not null',
  });
  await createIndex('periodDaysByPerson', 'periodDays', ['periodId', 'employeeId', 'datesOfId'], {
    unique: true,
  });

  // The dates that the next close must count again. `subjectId` is a person, a region, a schedule or the company.
  await createTable('changedDays', {
    id: 'text primary key',
    companyId: 'text not null',
    subjectId: 'text not null',
    startDate: 'text not null',
    endDate: 'text not null',
  });
  await createIndex('changedDaysByCompany', 'changedDays', ['companyId', 'id']);
}

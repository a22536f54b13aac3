export default async function people({ createTable, createIndex }) {
  await createTable('employees', {
    id: 'text primary key',
    companyId: 'text not null references companies',
    role: 'text not null',
    fullName: 'text not null',
    email: 'text not null',
    employeeNumber: 'text',
    phone: 'text',
    address: 'text',
    dateOfBirth: 'text',
    nationalIdMasked: 'text',
    joinDate: 'text',
    endDate: 'text',
    approverId: 'text references employees',
    siteIds: 'text not null',
    workdays: 'text',
    workStart: 'text',
    active: 'integer not null',
    documentsOnly: 'integer not null',
    createdAt: 'text not null',
  });
  await createIndex('employeesByCompany', 'employees', ['companyId', 'id']);
  await createIndex('employeesByEmail', 'employees', ['companyId', 'email'], { unique: true });
  await createIndex('employeesByRole', 'employees', ['companyId', 'role', 'id']);
  await createIndex('employeesByApprover', 'employees', ['approverId', 'id']);
  await createIndex('employeesWhoLeft', 'employees', ['companyId', 'id'], {
    where: 'active = 0 or "documentsOnly" = 1',
  });

  // Every number that was ever given, in lower case. Rows are never removed, so a number is never reused.
  await createTable(
    'employeeNumbers',
    { companyId: 'text not null', number: 'text not null', employeeId: 'text not null' },
    { primaryKey: ['companyId', 'number'] },
  );

  // core/people/search.js describes these rows.
  await createTable(
    'employeeWords',
    {
      companyId: 'text not null',
      word: 'text not null',
      employeeId: 'text not null',
      sharedLength: 'integer not null',
      allWords: 'text not null',
    },
    { primaryKey: ['companyId', 'word', 'employeeId'] },
  );

  // Apart from employees, so that no query for a person can return a secret.
  await createTable('credentials', {
    id: 'text primary key references employees',
    passwordHash: 'text',
    codeDigest: 'text',
    codeExpiresAt: 'bigint',
    codeUses: 'text',
  });

  await createTable('sessions', {
    id: 'text primary key',
    employeeId: 'text not null references employees',
    lastUsedAt: 'bigint not null',
  });
  await createIndex('sessionsByEmployee', 'sessions', ['employeeId']);
  await createIndex('sessionsByAge', 'sessions', ['lastUsedAt']);
}

/** Earlier imports left no record, so a value that an approved request replaced counts as the imported one. */
async function protectApprovedChanges(db) {
  const changes = await db
    .selectFrom('profileChanges')
    .select(['employeeId', 'before'])
    .where('section', '=', 'particulars')
    .where('status', '=', 'approved')
    .orderBy('id')
    .execute();
  const replaced = new Map();
  for (const { employeeId, before } of changes) {
    const { nationalId, ...values } = JSON.parse(before);
    replaced.set(employeeId, { ...replaced.get(employeeId), ...values });
  }
  for (const [employeeId, values] of replaced) {
    await db
      .insertInto('importedValues')
      .values({ employeeId, content: JSON.stringify(values) })
      .execute();
  }
}

export default async function staffImport({ db, createTable, addColumns }) {
  await addColumns('employees', { jobTitle: 'text' });

  // core/staffImport/records.js describes these.
  await createTable('importMappings', {
    companyId: 'text primary key references companies',
    content: 'text not null',
  });
  await createTable('importedValues', {
    employeeId: 'text primary key references employees',
    content: 'text not null',
  });
  await protectApprovedChanges(db);
}

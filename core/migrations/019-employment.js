const NAMED = {
  id: 'text primary key',
  companyId: 'text not null references companies',
  name: 'text not null',
  active: 'integer not null',
};

const LIST = "text not null default '[]'";

/** What was undated has always held. */
async function dateTheTerms({ db, dropColumn }) {
  const setTerms = (table, id, fields) =>
    db
      .updateTable(table)
      .set({ terms: JSON.stringify([{ from: null, ...fields }]) })
      .where('id', '=', id)
      .execute();

  for (const company of await db.selectFrom('companies').selectAll().execute()) {
    const { id, timezone, workdays, workStart } = company;
    await setTerms('companies', id, { timezone, workdays: JSON.parse(workdays), workStart });
    const staff = db.selectFrom('employees').select('id').where('companyId', '=', id);
    for (const table of ['clockEvents', 'timeCorrections']) {
      await db.updateTable(table).set({ timezone }).where('employeeId', 'in', staff).execute();
    }
  }

  const withOwnWeek = await db
    .selectFrom('employees')
    .select(['id', 'workdays', 'workStart'])
    .where((where) => where('workdays', 'is not', null).or('workStart', 'is not', null))
    .execute();
  for (const { id, workdays, workStart } of withOwnWeek) {
    await setTerms('employees', id, { scheduleId: null, workdays: JSON.parse(workdays), workStart });
  }

  for (const column of ['timezone', 'workdays', 'workStart']) await dropColumn('companies', column);
  for (const column of ['workdays', 'workStart']) await dropColumn('employees', column);
}

export default async function employment(builder) {
  const { createTable, createIndex, addColumns, allowNull, dropIndex } = builder;

  // core/company/rules/terms.js describes every `terms` column.
  await createTable('regions', { ...NAMED, terms: 'text not null' });
  await createTable('schedules', { ...NAMED, terms: 'text not null' });
  await createTable('departments', { ...NAMED, headId: 'text references employees' });
  for (const table of ['regions', 'schedules', 'departments']) {
    await createIndex(`${table}ByCompany`, table, ['companyId', 'id']);
  }

  await addColumns('companies', { terms: LIST });
  await addColumns('employees', { terms: LIST, earlierSpells: LIST });
  await allowNull('employees', 'email');

  // The zone in which each was made, so that no later change of zone moves it.
  await addColumns('clockEvents', { timezone: 'text' });
  await addColumns('timeCorrections', { timezone: 'text' });
  await dateTheTerms(builder);

  // No regions means everyone's, and no part the whole day. One name and date can differ in part by region.
  await addColumns('holidays', { regionIds: LIST, part: 'text' });
  await dropIndex('holidaysByDate');
  await createIndex('holidaysByDate', 'holidays', ['companyId', 'date', 'name']);

  // core/people/memberships.js describes these rows.
  await createTable(
    'memberships',
    {
      groupId: 'text not null',
      employeeId: 'text not null references employees',
      fromDate: 'text not null',
      untilDate: 'text not null',
    },
    { primaryKey: ['groupId', 'employeeId', 'fromDate'] },
  );

  // core/company/rules/roster.js describes `content`.
  await createTable(
    'rosterMonths',
    { employeeId: 'text not null references employees', month: 'text not null', content: 'text not null' },
    { primaryKey: ['employeeId', 'month'] },
  );
}

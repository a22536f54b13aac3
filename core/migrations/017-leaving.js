const isWorking = (eb) => eb('employees.active', '=', 1).and('employees.documentsOnly', '=', 0);

const workingAdmins = (db) => db.selectFrom('employees').where('role', '=', 'admin').where(isWorking);

/** End dates now end access, so where every admin has one, the one who would stay longest loses theirs. */
async function keepAnAdmin(db) {
  const admins = await workingAdmins(db)
    .select(['id', 'companyId', 'endDate'])
    .orderBy('endDate', 'desc')
    .orderBy('id')
    .execute();
  const kept = new Set(admins.filter(({ endDate }) => !endDate).map(({ companyId }) => companyId));
  for (const { id, companyId } of admins) {
    if (kept.has(companyId)) continue;
    kept.add(companyId);
    await db.updateTable('employees').set({ endDate: null }).where('id', '=', id).execute();
  }
}

/** The audit log tells who issued each open code. One from the command line has no issuer. */
async function findIssuers(db) {
  const issuer = db
    .selectFrom('auditEntries')
    .select('actorId')
    .whereRef('subjectId', '=', 'credentials.id')
    .where('action', 'in', ['code_issued', 'employee_added'])
    .orderBy('auditEntries.id', 'desc')
    .limit(1);
  await db
    .updateTable('credentials')
    .set({ codeIssuerId: issuer })
    .where('codeDigest', 'is not', null)
    .execute();
  await db
    .updateTable('credentials')
    .set({ codeDigest: null, codeExpiresAt: null, codeIssuerId: null })
    .where('codeIssuerId', 'not in', workingAdmins(db).select('employees.id'))
    .where('codeIssuerId', 'is not', null)
    .execute();
}

export default async function leaving({ db, addColumns, createIndex, createTable }) {
  await addColumns('credentials', { codeIssuerId: 'text', lockedAt: 'bigint' });
  await createIndex('codesByIssuer', 'credentials', ['codeIssuerId'], {
    where: '"codeIssuerId" is not null',
  });
  await createIndex('recentLocks', 'credentials', ['lockedAt'], { where: '"lockedAt" is not null' });
  await createIndex('staffByEndDate', 'employees', ['endDate'], {
    where: '"endDate" is not null and active = 1 and "documentsOnly" = 0',
  });
  await createIndex('draftsByAge', 'claims', ['savedAt'], { where: `status = 'draft'` });
  await createTable('departures', { id: 'text primary key references employees', leftAt: 'bigint not null' });
  await keepAnAdmin(db);
  await findIssuers(db);
}

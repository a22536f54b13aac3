import { sql } from 'kysely';

const KIND_OF_ITEM = {
  leave: 'leave',
  leave_cancellation: 'leave',
  claim: 'claims',
  time_correction: 'attendance',
  profile: 'profile',
};

async function addSections({ createTable, createIndex, addColumns }) {
  await createTable('profileSections', {
    id: 'text primary key',
    companyId: 'text not null references companies',
    name: 'text not null',
    fields: 'text not null',
    formerFields: 'text not null',
    proofRequired: 'integer not null',
    adminOnly: 'integer not null',
    active: 'integer not null',
    version: 'integer not null',
  });
  await createIndex('profileSectionsByCompany', 'profileSections', ['companyId', 'id']);

  await createTable(
    'sectionValues',
    {
      employeeId: 'text not null references employees',
      sectionId: 'text not null references profileSections',
      values: 'text not null',
    },
    { primaryKey: ['employeeId', 'sectionId'] },
  );
  await createIndex('sectionValuesBySection', 'sectionValues', ['sectionId', 'employeeId']);

  // core/profile/expiries.js describes these rows.
  await createTable('expiries', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null',
    sectionId: 'text not null',
    sectionName: 'text not null',
    label: 'text not null',
    date: 'text not null',
  });
  await createIndex('expiriesByCompany', 'expiries', ['companyId', 'id']);
  await createIndex('expiriesByEmployee', 'expiries', ['employeeId', 'id']);

  await addColumns('profileChanges', { resendOfId: 'text', enteredBy: 'text' });
  await createIndex('appliedProfileChanges', 'profileChanges', ['companyId', 'decidedAt'], {
    where: "status = 'approved'",
  });
}

async function classifyAuditEntries(db) {
  for (const [itemType, alsoKind] of Object.entries(KIND_OF_ITEM)) {
    await db
      .updateTable('auditEntries')
      .set({ alsoKind })
      .where('kind', '=', 'approvals')
      .where('details', 'like', `%"itemType":"${itemType}"%`)
      .execute();
  }
  const request = db
    .selectFrom('profileChanges')
    .select('profileChanges.id')
    .whereRef('employeeId', '=', 'auditEntries.subjectId')
    .whereRef('decidedAt', '=', 'auditEntries.at')
    .where('section', '=', 'particulars')
    .where('status', '=', 'approved');
  await db
    .updateTable('auditEntries')
    .set({ action: 'particulars_changed', alsoKind: 'profile' })
    .where('action', '=', 'employee_changed')
    .where(({ exists }) => exists(request))
    .execute();
}

/** A batch had one entry, which named nobody. A document's id sorts by time as an entry's does. */
const auditBatchDocuments = (db) =>
  db
    .insertInto('auditEntries')
    .columns(['id', 'companyId', 'at', 'actorId', 'subjectId', 'recordId', 'kind', 'action'])
    .expression(
      db
        .selectFrom('payDocuments')
        .select(['id', 'companyId', 'publishedAt', 'publishedBy', 'employeeId', 'id as recordId'])
        .select([sql.lit('pay').as('kind'), sql.lit('pay_document_published').as('action')])
        .where('batchId', 'is not', null),
    )
    .execute();

export default async function profileSections(builder) {
  const { db, addColumns, createIndex } = builder;
  await addSections(builder);

  await addColumns('auditEntries', { alsoKind: 'text' });
  await classifyAuditEntries(db);
  await auditBatchDocuments(db);
  await createIndex('auditByAlsoKind', 'auditEntries', ['companyId', 'alsoKind', 'id'], {
    where: '"alsoKind" is not null',
  });
  await createIndex('auditByTime', 'auditEntries', ['companyId', 'at', 'id']);
  await createIndex('auditOfEmployeeEdits', 'auditEntries', ['companyId', 'action', 'at'], {
    where: "action = 'employee_changed'",
  });
}

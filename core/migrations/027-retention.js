export default async function retention({ addColumns, createIndex }) {
  // Null keeps them for ever.
  await addColumns('companies', { selfiesKeptDays: 'integer', positionsKeptDays: 'integer' });
  await addColumns('employees', { erasedAt: 'text' });
  await createIndex('filesByCompany', 'files', ['companyId', 'id']);
}

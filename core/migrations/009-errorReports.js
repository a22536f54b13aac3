export default async function errorReports({ createTable, createIndex }) {
  await createTable('errorReports', {
    id: 'text primary key',
    companyId: 'text not null',
    report: 'text not null',
    createdAt: 'text not null',
  });
  await createIndex('errorReportsByCompany', 'errorReports', ['companyId', 'id']);
}

export default async function resetChecks({ createTable }) {
  // A person has a row while their pay documents are closed.
  await createTable('payHolds', {
    id: 'text primary key references employees',
    companyId: 'text not null',
    resetId: 'text not null',
  });
}

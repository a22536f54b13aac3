export default async function setupRevisions({ createTable }) {
  // A company has a row from the first change to its set-up: see database/setup.js.
  await createTable('setupRevisions', { companyId: 'text primary key', revision: 'text not null' });
}

export default async function dropSetupRevisions({ dropTable }) {
  await dropTable('setupRevisions');
}

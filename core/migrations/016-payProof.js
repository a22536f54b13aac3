const whatIsPublished = { title: 'text', taxYearStart: 'text' };

export default async function payProof({ addColumns, createTable }) {
  await addColumns('payDocuments', whatIsPublished);
  await addColumns('payBatches', { ...whatIsPublished, layout: 'text' });
  await addColumns('payBatchEntries', { pages: 'text', proof: 'text' });

  await createTable(
    'payLayouts',
    {
      companyId: 'text not null references companies',
      kind: 'text not null',
      // In lower case, and empty where the documents have no form name.
      formName: 'text not null',
      layout: 'text not null',
    },
    { primaryKey: ['companyId', 'kind', 'formName'] },
  );
}

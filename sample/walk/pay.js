import { P60, PAY_SLIP, publishBatch, publishOne, readBatch, uploadAll } from '../pay.js';
import { samplePdf } from '../samples.js';

export async function createRecords({ admin, employee }) {
  const files = { [`${employee.email}.pdf`]: await samplePdf(employee.fullName, 'Notes') };
  const batchFor = (period) => readBatch(admin, files, { ...PAY_SLIP, period });
  const onBatch = ({ id }, body) => ({ as: admin, params: { id }, body });

  const own = { as: employee, params: { id: (await publishOne(admin, employee, P60)).id } };
  const inReview = await batchFor('2026-01');
  const entry = { as: admin, params: { id: inReview.id, entryId: inReview.entries[0].id } };
  const published = await publishBatch(admin, await batchFor('2026-02'));
  const [fileId] = await uploadAll(admin, files);
  const report = { as: admin, query: { kind: P60.kind, period: P60.period } };
  const reason = { reason: 'Wrong figures' };

  return {
    'POST /pay-documents': { as: admin, body: { ...P60, employeeId: employee.id, fileId, mode: 'add' } },
    'GET /pay-documents/:id': own,
    'GET /pay-documents/:id/link': own,
    'POST /pay-documents/:id/withdraw': {
      as: admin,
      params: { id: (await publishOne(admin, employee)).id },
      body: reason,
    },
    'GET /pay-documents/:id/withdrawal': { ...own, as: admin },
    'PUT /pay-consent': { as: employee, body: { given: true } },
    'GET /pay-deliveries': report,
    'GET /pay-deliveries/counts': report,
    'GET /pay-deliveries/export': report,
    'POST /pay-batches': {
      as: admin,
      body: { ...P60, fileIds: await uploadAll(admin, files), split: false },
    },
    'GET /pay-batches/:id': onBatch(inReview),
    'DELETE /pay-batches/:id': onBatch(await batchFor('2026-03')),
    'GET /pay-batches/:id/entries': onBatch(inReview),
    'PUT /pay-batches/:id/entries/:entryId': { ...entry, body: { employeeId: employee.id } },
    'GET /pay-batches/:id/entries/:entryId': entry,
    'GET /pay-batches/:id/entries/:entryId/link': entry,
    'GET /pay-batches/:id/entries/:entryId/text': entry,
    'POST /pay-batches/:id/entries/:entryId/take-out': { ...entry, body: { page: 2 } },
    'GET /pay-batches/:id/withdrawal': onBatch(published),
    'GET /pay-batches/:id/missing': onBatch(inReview),
    'GET /pay-batches/:id/documents': onBatch(published),
    'POST /pay-batches/:id/accept-suggestions': onBatch(inReview),
    'POST /pay-batches/:id/reread': onBatch(await batchFor('2026-04'), { numberLabel: 'Works ref' }),
    'POST /pay-batches/:id/publish': onBatch(await batchFor('2026-05'), { mode: 'add' }),
    'POST /pay-batches/:id/withdraw': onBatch(published, reason),
  };
}

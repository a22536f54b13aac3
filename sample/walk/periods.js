import { addDays } from '../../core/common/dates.js';

export async function createRecords({ admin }) {
  const { today } = await admin.get('/time');
  const dates = { from: addDays(today, -14), to: addDays(today, -1) };
  const { id } = await admin.post('/periods', dates);
  const ofPeriod = { as: admin, params: { id } };
  return {
    'GET /periods/open-items': { as: admin, query: { from: today, to: today } },
    'GET /periods/:id': ofPeriod,
    'GET /periods/:id/summary': ofPeriod,
    'GET /periods/:id/rows': ofPeriod,
    'GET /periods/:id/export': ofPeriod,
    'POST /periods/:id/reopen': { ...ofPeriod, body: { reason: 'Closed too early' } },
    'POST /periods': { as: admin, body: dates },
  };
}

import { addDays } from '../../core/common/dates.js';
import { clockEvent, HEAD_OFFICE } from '../attendance.js';
import { samplePhoto } from '../samples.js';

export async function createRecords({ admin, manager, employee }) {
  const { today } = await employee.get('/time');
  const shift = (daysAgo) => {
    const date = addDays(today, -daysAgo);
    return { inAt: `${date}T01:00:00.000Z`, outAt: `${date}T09:00:00.000Z`, reason: 'No signal' };
  };
  const site = await admin.post('/sites', { ...HEAD_OFFICE, name: 'Front gate' });
  const kept = await employee.post('/time-corrections', shift(3));
  const toWithdraw = await employee.post('/time-corrections', shift(4));
  return {
    'POST /sites': { as: admin, body: { ...HEAD_OFFICE, name: 'Depot', selfieRequired: false } },
    'GET /sites/:id': { as: admin, params: { id: site.id } },
    'PATCH /sites/:id': { as: admin, params: { id: site.id }, body: { radiusM: 150 } },
    'POST /selfies': { as: employee, file: await samplePhoto() },
    'POST /clock-events': { as: employee, body: clockEvent('in') },
    'POST /time-corrections': { as: employee, body: shift(5) },
    'GET /time-corrections/:id': { as: employee, params: { id: kept.id } },
    'POST /time-corrections/:id/withdraw': { as: employee, params: { id: toWithdraw.id } },
    'GET /attendance/export': { as: manager, query: { from: addDays(today, -7), to: today } },
  };
}

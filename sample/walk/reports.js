import { REPORTS } from '../../core/reports/rules/catalogue.js';

export async function createRecords({ admin, manager, employee }) {
  const { id: groupId } = await admin.post('/departments', { name: 'Reported on' });
  const week = { from: '2027-03-01', to: '2027-03-07' };
  const examplesOf = ([name, { onOneDate }]) => {
    const query = { ...(onOneDate ? { asOf: week.to } : week), by: 'person' };
    return [
      [`GET /reports/${name}`, { as: manager, query }],
      [`GET /reports/${name}/records`, { as: manager, query: { ...query, row: employee.id } }],
      [`GET /reports/${name}/export`, { as: admin, query }],
    ];
  };
  return {
    'GET /leave/away': { as: employee, query: { ...week, awayOnly: true } },
    'GET /leave/away/counts': { as: admin, query: { ...week, scope: 'department', groupId } },
    ...Object.fromEntries(Object.entries(REPORTS).flatMap(examplesOf)),
  };
}

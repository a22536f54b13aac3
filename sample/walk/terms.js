import { MORNING, NINE_TO_SIX } from '../terms.js';

export async function createRecords({ admin, manager, employee }) {
  const region = await admin.post('/regions', { name: 'North', timezone: 'Asia/Singapore' });
  const department = await admin.post('/departments', { name: 'Stores', headId: manager.id });
  const pattern = { days: [NINE_TO_SIX, null], startsOn: '2027-01-04', worksHolidays: true };
  const schedule = await admin.post('/schedules', { name: 'Every other day', ...pattern });
  const holiday = await admin.post('/holidays', { date: '2033-12-24', name: 'Eve' });
  const terms = { regionId: region.id, departmentId: department.id, scheduleId: schedule.id };
  const { id } = await admin.post('/employees', { fullName: 'Noor Aziz', employeeNumber: 'T1', ...terms });
  const leaver = await admin.post('/employees', { fullName: 'Olu Ade', employeeNumber: 'T2' });
  await admin.patch(`/employees/${leaver.id}`, { active: false, endDate: '2021-03-31' });
  const one = (record, body) => ({ as: admin, params: { id: record.id }, body });
  const effectiveFrom = '2033-07-01';

  return {
    'GET /regions/:id': one(region),
    'POST /regions': { as: admin, body: { name: 'South', timezone: 'Asia/Jakarta' } },
    'PATCH /regions/:id': one(region, { name: 'Far north', timezone: 'Asia/Tokyo', effectiveFrom }),
    'GET /departments/:id': one(department),
    'POST /departments': { as: admin, body: { name: 'Sales', headId: manager.id } },
    'PATCH /departments/:id': one(department, { name: 'Warehouse', headId: admin.id }),
    'GET /schedules/:id': one(schedule),
    'POST /schedules': { as: admin, body: { name: 'Mornings', ...pattern, days: [MORNING] } },
    'PATCH /schedules/:id': one(schedule, { days: [MORNING, null], effectiveFrom, recount: true }),
    'PATCH /holidays/:id': one(holiday, { part: 'pm', regionIds: [region.id] }),
    'POST /employees/terms': {
      as: admin,
      body: { employeeIds: [id], ...terms, regionId: null, approverId: manager.id, effectiveFrom },
    },
    'POST /employees/:id/rehire': one(leaver, { joinDate: '2022-07-01' }),
    'GET /roster': { as: manager, query: { week: '2033-07-01' } },
    'PUT /roster/cells': { as: manager, body: { week: '2033-07-11', text: `${employee.email}\t9-17` } },
    'PUT /roster': {
      as: manager,
      body: { entries: [{ employeeId: employee.id, date: '2033-07-03', shift: NINE_TO_SIX }] },
    },
  };
}

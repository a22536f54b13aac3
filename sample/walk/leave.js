import { addDays, yearOf } from '../../core/common/dates.js';

export async function createRecords({ admin, employee }) {
  const { today } = await admin.get('/time');
  const year = yearOf(today);
  const type = {
    name: 'Vacation',
    allowHalfDay: true,
    requiresAttachment: false,
    defaultDays: 100,
    carryCapDays: 5,
    creditLastsMonths: 3,
  };
  const { id: leaveTypeId } = await admin.post('/leave/types', type);
  const own = { employeeId: employee.id, leaveTypeId, year };
  const inMonth = (month) => ({ startDate: `${year + 1}-0${month}-08`, endDate: `${year + 1}-0${month}-21` });
  const asking = (month) => ({
    leaveTypeId,
    ...inMonth(month),
    startHalf: 'full',
    endHalf: 'am',
    reason: 'A trip',
  });
  const applied = async (month) => ({ id: (await employee.post('/leave/requests', asking(month))).id });
  const holiday = (day) => ({ date: `${year}-12-${day}`, name: 'Winter break' });
  const inLieuOf = (daysAgo) => ({
    leaveTypeId,
    workedOn: addDays(today, -daysAgo),
    days: 1,
    reason: 'Stock-take',
  });
  const credited = async (daysAgo) => ({ id: (await employee.post('/leave/credits', inLieuOf(daysAgo))).id });
  const remark = 'Agreed by phone';
  const viewed = await applied(2);

  return {
    'POST /holidays': { as: admin, body: holiday(25) },
    'POST /holidays/batch': { as: admin, body: { holidays: [holiday(26)] } },
    'DELETE /holidays/:id': { as: admin, params: { id: (await admin.post('/holidays', holiday(27))).id } },
    'GET /holidays/suggestions': { as: admin, query: { country: 'DE', region: 'BY', year } },
    'POST /leave/recount': { as: admin, body: {} },
    'POST /leave/types': { as: admin, body: { ...type, name: 'Study', carryExpiresOn: '03-31' } },
    'PATCH /leave/types/:id': { as: admin, params: { id: leaveTypeId }, body: { defaultDays: 110 } },
    'GET /leave/entitlements': { as: admin, query: { year, search: 'a' } },
    'PUT /leave/entitlements': { as: admin, body: { ...own, entitledDays: 12, carriedDays: 1 } },
    'POST /leave/adjustments': { as: admin, body: { ...own, days: 1.5, reason: 'Weekend work' } },
    'POST /leave/grants': {
      as: admin,
      body: { leaveTypeId, year, entitledDays: 14, employeeIds: [employee.id] },
    },
    'GET /leave/year-end': { as: admin, query: { year: year - 1 } },
    'GET /leave/openings': { as: admin, query: { leaveTypeId } },
    'POST /leave/openings': {
      as: admin,
      body: { leaveTypeId, entries: [{ employeeId: employee.id, daysTaken: 2 }] },
    },
    'POST /leave/credits': { as: employee, body: inLieuOf(1) },
    'GET /leave/credits/:id': { as: employee, params: await credited(2) },
    'POST /leave/credits/:id/cancel': { as: employee, params: await credited(3) },
    'POST /leave/records/batch': {
      as: admin,
      body: { leaveTypeId, ...inMonth(8), employeeIds: [employee.id], remark },
    },
    'GET /leave/exports/taken': { as: admin, query: { from: `${year}-01-01`, to: `${year}-12-31` } },
    'GET /leave/statement': { as: admin, query: own },
    'POST /leave/requests': { as: employee, body: asking(3) },
    'GET /leave/requests/:id': { as: employee, params: viewed },
    'POST /leave/requests/:id/cancel': { as: employee, params: await applied(4) },
    'POST /leave/records': { as: admin, body: { ...asking(5), employeeId: employee.id, remark } },
    'POST /leave/requests/:id/shorten': {
      as: admin,
      params: await applied(6),
      body: { ...inMonth(6), endDate: `${year + 1}-06-14`, remark },
    },
    'POST /leave/requests/:id/revoke': { as: admin, params: await applied(7), body: { remark } },
  };
}

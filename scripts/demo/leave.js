import { addDays, startOfWeek, yearOf } from '../../core/common/dates.js';
import { decideItem } from '../../sample/company.js';

async function addHolidays(admin, year) {
  const { items } = await admin.get(`/holidays/suggestions?country=SG&year=${year}`);
  const holidays = items.filter(({ suggested }) => suggested).map(({ date, name }) => ({ date, name }));
  await admin.post('/holidays/batch', { holidays });
  return holidays.map(({ date }) => date);
}

export async function seed({ admin, manager, employee, colleagues, today }) {
  const year = yearOf(today);
  const holidays = [];
  for (const each of [year - 1, year, year + 1]) holidays.push(...(await addHolidays(admin, each)));

  const addType = (type) =>
    admin.post('/leave/types', { allowHalfDay: true, requiresAttachment: false, ...type });
  const annual = await addType({ name: 'Annual', defaultDays: 18, carryCapDays: 5, carryExpiresOn: '06-30' });
  const sick = await addType({ name: 'Sick', defaultDays: 14, earning: 'fixed', displacesLeave: true });
  await addType({ name: 'Unpaid', unlimited: true, allowHalfDay: false });
  const inLieu = await addType({ name: 'Time in lieu', creditLastsMonths: 3 });

  // Days are counted from this week's Monday, and a single day moves a week on while it is a holiday.
  function periodOf(offset, length) {
    const startDate = addDays(startOfWeek(today), offset);
    const endDate = addDays(startDate, length - 1);
    return length < 3 && holidays.includes(startDate) ? periodOf(offset + 7, length) : { startDate, endDate };
  }
  const ask = (person, type, period, reason) =>
    person.post('/leave/requests', { leaveTypeId: type.id, ...period, reason });
  const take = async (...request) => decideItem(manager, (await ask(...request)).id);

  await take(employee, annual, periodOf(-140, 12), 'Hiking in Slovenia');
  await take(employee, sick, periodOf(-27, 1), 'Fever');
  await take(employee, annual, { ...periodOf(11, 1), startHalf: 'pm' }, 'School concert');
  const refused = await ask(employee, annual, periodOf(63, 5), 'A week by the sea');
  await decideItem(manager, refused.id, 'rejected', 'That is the week of the audit. Any later week is fine.');
  await ask(employee, annual, periodOf(21, 3), 'Visiting my parents');

  const [first, second, third, fourth] = colleagues;
  await take(first, annual, periodOf(22, 4), 'Family trip');
  await take(second, annual, periodOf(7, 5), 'Skiing');
  await take(third, sick, periodOf(-6, 1), 'Dentist');
  await ask(fourth, annual, periodOf(9, 3), 'Moving house');

  await employee
    .post('/leave/credits', {
      leaveTypeId: inLieu.id,
      workedOn: addDays(startOfWeek(today), -9),
      days: 1,
      reason: 'Saturday at the trade fair',
    })
    .then(({ id }) => decideItem(manager, id));

  for (const { id } of [annual, sick]) await admin.post('/leave/openings', { leaveTypeId: id, entries: [] });
  await admin.put('/leave/entitlements', {
    employeeId: employee.id,
    leaveTypeId: annual.id,
    year,
    carriedDays: 5,
  });
  await admin.post('/leave/adjustments', {
    employeeId: employee.id,
    leaveTypeId: annual.id,
    year,
    days: 1,
    reason: 'Worked the stock-take weekend',
  });
}

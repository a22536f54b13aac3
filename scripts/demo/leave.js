import { addDays, startOfWeek, yearOf } from '../../core/common/dates.js';
import { decideItem } from '../../sample/company.js';
import { MANAGER } from '../../sample/profile.js';

async function addHolidays(admin, region, country, year) {
  const { items } = await admin.get(`/holidays/suggestions?country=${country}&year=${year}`);
  const holidays = items
    .filter(({ suggested }) => suggested)
    .map(({ date, name }) => ({ date, name, regionIds: [region.id] }));
  await admin.post('/holidays/batch', { holidays });
  return holidays.map(({ date }) => date);
}

export async function seed({ admin, manager, employee, colleagues, groups, today, server }) {
  const year = yearOf(today);
  const holidays = [];
  for (const each of [year - 1, year, year + 1]) {
    holidays.push(...(await addHolidays(admin, groups.singapore, 'SG', each)));
    await addHolidays(admin, groups.jakarta, 'ID', each);
  }

  const addType = (type) =>
    admin.post('/leave/types', { allowHalfDay: true, requiresAttachment: false, ...type });
  const annual = await addType({
    name: 'Annual',
    defaultDays: 18,
    serviceSteps: [{ afterMonths: 60, days: 21 }],
    carryCapDays: 5,
    carryExpiresOn: '06-30',
  });
  const sick = await addType({ name: 'Sick', defaultDays: 14, earning: 'fixed', displacesLeave: true });
  const study = await addType({
    name: 'Study',
    defaultDays: 6,
    earning: 'monthly',
    yearStartsOn: '04-01',
    waitMonths: 3,
  });
  const unpaid = await addType({ name: 'Unpaid', unlimited: true, allowHalfDay: false });
  const inLieu = await addType({ name: 'Time in lieu', creditLastsMonths: 3 });

  await admin.put('/approval-flows/leave', {
    steps: [MANAGER, { approverRule: 'managers_manager', above: 10 }],
  });

  // Days are counted from this week's Monday, and a single day moves a week on while it is a holiday.
  function periodOf(offset, length) {
    const startDate = addDays(startOfWeek(today), offset);
    const endDate = addDays(startDate, length - 1);
    return length < 3 && holidays.includes(startDate) ? periodOf(offset + 7, length) : { startDate, endDate };
  }
  const goBack = (days, time = '03:10') => server.setTime(`${addDays(today, -days)}T${time}:00Z`);
  async function ask(daysAgo, person, type, period, reason) {
    await goBack(daysAgo);
    return person.post('/leave/requests', { leaveTypeId: type.id, ...period, reason });
  }
  async function take(daysAgo, ...request) {
    const { id } = await ask(daysAgo, ...request);
    await goBack(daysAgo, '08:40');
    await decideItem(manager, id);
  }

  await take(170, employee, annual, periodOf(-140, 12), 'Hiking in Slovenia');
  await take(26, employee, sick, periodOf(-27, 1), 'Fever');
  await take(1, employee, annual, { ...periodOf(11, 1), startHalf: 'pm' }, 'School concert');
  const refused = await ask(6, employee, annual, periodOf(63, 5), 'A week by the sea');
  await decideItem(manager, refused.id, 'rejected', 'That is the week of the audit. Any later week is fine.');
  await ask(1, employee, annual, periodOf(21, 3), 'Visiting my parents');

  const [first, second, partTimer, leaver] = colleagues;
  await take(13, first, annual, periodOf(22, 4), 'Family trip');
  await take(19, second, annual, periodOf(7, 5), 'Skiing');
  await take(15, partTimer, sick, periodOf(-6, 1), 'Dentist');
  await take(5, partTimer, annual, periodOf(35, 5), 'A week in Porto');
  await take(10, leaver, annual, periodOf(16, 1), 'Viewing flats');
  await ask(3, leaver, unpaid, periodOf(30, 3), 'Moving house');

  await goBack(7);
  const credit = await employee.post('/leave/credits', {
    leaveTypeId: inLieu.id,
    workedOn: addDays(startOfWeek(today), -9),
    days: 1,
    reason: 'Saturday at the trade fair',
  });
  await decideItem(manager, credit.id);
  await server.setTime(null);

  for (const { id } of [annual, sick, study])
    await admin.post('/leave/openings', { leaveTypeId: id, entries: [] });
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

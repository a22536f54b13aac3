import { addDays, addMonths, monthOf, startOfWeek } from '../../core/common/dates.js';
import { weekOf } from '../../sample/terms.js';

const OFFICE_DAY = { start: '09:00', end: '17:30', breakMinutes: 60 };
const EARLY = { start: '07:00', end: '16:00', breakMinutes: 60 };
const SATURDAY_MORNING = { start: '07:00', end: '11:00', leaveDays: 0.5 };
const NIGHT = { start: '22:00', end: '07:00', breakMinutes: 60 };

async function addSchedules(admin, monday) {
  const add = async (name, days, fields) => (await admin.post('/schedules', { name, days, ...fields })).id;
  return {
    office: await add('Office hours', weekOf(OFFICE_DAY)),
    partTime: await add('Monday to Wednesday', [...Array(3).fill(OFFICE_DAY), ...Array(4).fill(null)]),
    earlies: await add('Earlies and Saturday morning', weekOf(EARLY, SATURDAY_MORNING)),
    nights: await add('Four nights on, two off', [...Array(4).fill(NIGHT), null, null], {
      startsOn: monday,
      worksHolidays: true,
    }),
  };
}

/** Hires the staff into two regions, three departments and four schedules. Returns them for the other seeds. */
export async function seedPeople({ admin, hire, today }) {
  const monday = startOfWeek(today);
  const singapore = await admin.post('/regions', { name: 'Singapore', timezone: 'Asia/Singapore' });
  const jakarta = await admin.post('/regions', { name: 'Jakarta', timezone: 'Asia/Jakarta' });
  const consulting = await admin.post('/departments', { name: 'Consulting' });
  const warehouse = await admin.post('/departments', { name: 'Warehouse' });
  const support = await admin.post('/departments', { name: 'Finance and HR', headId: admin.id });
  const schedules = await addSchedules(admin, monday);
  const usual = { regionId: singapore.id, departmentId: consulting.id, scheduleId: schedules.office };

  await admin.patch(`/employees/${admin.id}`, {
    ...usual,
    departmentId: support.id,
    jobTitle: 'Head of HR',
    employeeNumber: 'E100',
    joinDate: '2018-03-01',
    effectiveFrom: 'always',
  });

  let count = 0;
  function join(fullName, jobTitle, approver, fields) {
    count += 1;
    return hire({
      ...usual,
      fullName,
      jobTitle,
      approverId: approver.id,
      employeeNumber: `E${100 + count}`,
      joinDate: `${addMonths('2019-01', count * 7)}-01`,
      phone: `+65 5550 01${10 + count}`,
      dateOfBirth: `${addMonths('1980-01', count * 19)}-${10 + count}`,
      ...fields,
    });
  }

  const director = await join('Omar Haddad', 'Director', admin, { role: 'approver' });
  const manager = await join('Mei Tan', 'Consulting manager', director, { role: 'approver' });
  const employee = await join('Eli Novak', 'Consultant', manager);
  const colleagues = [];
  for (const name of ['Priya Raman', 'Jonas Weber', 'Sofía Duarte', 'Kwame Mensah'])
    colleagues.push(await join(name, 'Consultant', manager));
  const [, , partTimer, leaver] = colleagues;
  const abroad = await join('Dewi Lestari', 'Consultant', manager, { regionId: jakarta.id });
  const onShifts = (scheduleId) => ({ departmentId: warehouse.id, scheduleId });
  const dayWorker = await join('Hana Sato', 'Storekeeper', manager, onShifts(schedules.earlies));
  const nightWorker = await join('Farid Rahman', 'Storekeeper', manager, onShifts(schedules.nights));
  const accountant = await join('Grace Ong', 'Accountant', admin, {
    departmentId: support.id,
    permissions: ['finance', 'payroll'],
  });

  await admin.patch(`/departments/${consulting.id}`, { headId: director.id });
  await admin.patch(`/departments/${warehouse.id}`, { headId: director.id });
  await admin.patch(`/employees/${partTimer.id}`, {
    scheduleId: schedules.partTime,
    effectiveFrom: `${addMonths(monthOf(today), -3)}-01`,
  });
  await admin.patch(`/employees/${leaver.id}`, { endDate: addDays(monday, 81) });

  // The two storekeepers swap shifts on two days of this week.
  await manager.put('/roster', {
    entries: [
      [dayWorker, 2, NIGHT],
      [dayWorker, 3, NIGHT],
      [dayWorker, 4, null],
      [nightWorker, 2, null],
      [nightWorker, 3, EARLY],
      [nightWorker, 4, EARLY],
    ].map(([{ id }, weekday, shift]) => ({ employeeId: id, date: addDays(monday, weekday), shift })),
  });

  const add = (fields) => admin.post('/employees', { ...usual, approverId: manager.id, ...fields });
  await add({
    ...onShifts(schedules.earlies),
    fullName: 'Noor Aziz',
    jobTitle: 'Packer',
    employeeNumber: 'E120',
    joinDate: addDays(today, 7),
  });
  await add({
    fullName: 'Tomás Silva',
    email: 'tomas.silva@example.com',
    employeeNumber: 'E099',
    joinDate: '2018-06-04',
    endDate: addDays(today, -40),
    documentsOnly: true,
  });

  return {
    admin,
    director,
    manager,
    employee,
    accountant,
    partTimer,
    nightWorker,
    colleagues: [...colleagues, abroad, dayWorker, nightWorker],
    groups: { singapore, jakarta, warehouse },
  };
}

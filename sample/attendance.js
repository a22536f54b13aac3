import { randomUUID } from 'node:crypto';
import { decideItem, staffedCompany } from './company.js';

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const HEAD_OFFICE = { name: 'Head Office', lat: 1.2903, lng: 103.852, radiusM: 100 };

/** A fix this many metres north of a site's pin. */
export const fixNear = (site, metres, accuracyM = 10) => ({
  lat: site.lat + metres / METRES_PER_DEGREE,
  lng: site.lng,
  accuracyM,
});

export const clockEvent = (type, fields = {}) => ({
  id: randomUUID(),
  type,
  deviceTime: new Date().toISOString(),
  ...fixNear(HEAD_OFFICE, 40),
  ...fields,
});

/** A moment of the week of Monday 1 March 2027 in Singapore, as `Mon 09:00` or `Tue 09:10:01`. */
export function at(moment) {
  const [weekday, time] = moment.split(' ');
  const day = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'NextMon', 'NextTue'].indexOf(weekday) + 1;
  return new Date(`2027-03-0${day}T${time}+08:00`).toISOString();
}

export const MONDAY = '2027-03-01';

/** A company with a team and Head Office, and ways for its employee to clock at a moment of `at`'s week. */
export async function createWorkplace(server, settings) {
  const company = await staffedCompany(server, settings);
  const { employee } = company;
  const site = await company.admin.post('/sites', HEAD_OFFICE);
  const setTime = (moment) => server.setTime(moment.includes(' ') ? at(moment) : moment);

  async function tryClock(type, moment, fields, person = employee) {
    await setTime(moment);
    return person.try.post('/clock-events', clockEvent(type, fields));
  }

  async function clock(type, moment, fields, person = employee) {
    await setTime(moment);
    return person.post('/clock-events', clockEvent(type, fields));
  }

  return {
    ...company,
    site,
    setTime,
    tryClock,
    clock,
    sync: (type, onPhone, syncedAt, fields) =>
      clock(type, syncedAt, { offline: true, deviceTime: at(onPhone), ...fields }),
    correct: (from, to, fields) =>
      employee.post('/time-corrections', { inAt: at(from), outAt: at(to), reason: 'Forgot', ...fields }),
    days: async (week = MONDAY) => (await employee.get(`/timesheet?week=${week}`)).days,
  };
}

/** A day's settled and proposed minutes. */
export const hoursOf = ({ minutes, proposedMinutes }) => [minutes, proposedMinutes];

/** Gives the employee approved leave, of a type of its own. */
export async function takeLeave({ admin, manager, employee }, dates) {
  const type = {
    name: `Unpaid ${dates.startDate}`,
    allowHalfDay: true,
    requiresAttachment: false,
    unlimited: true,
  };
  const { id: leaveTypeId } = await admin.post('/leave/types', type);
  await decideItem(manager, (await employee.post('/leave/requests', { leaveTypeId, ...dates })).id);
}

/** Puts the employee on a schedule of these days, from the beginning. */
export async function assignSchedule({ admin, employee }, days, fields) {
  const { id } = await admin.post('/schedules', { name: 'Shifts', days, ...fields });
  await admin.patch(`/employees/${employee.id}`, { scheduleId: id, effectiveFrom: 'always' });
}

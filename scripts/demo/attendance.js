import { addDays, eachDate, isoWeekday, MINUTE_MS, toInstant } from '../../core/common/dates.js';
import { momentAt } from '../../core/runtime/zone.js';
import { shiftMinutes } from '../../core/company/rules/shifts.js';
import { clockEvent, fixNear, HEAD_OFFICE } from '../../sample/attendance.js';
import { decideItem } from '../../sample/company.js';

const WAREHOUSE = { name: 'Jurong Warehouse', lat: 1.3329, lng: 103.7436, radiusM: 150 };
const BRANCH = { name: 'Jakarta Office', lat: -6.2088, lng: 106.8229, radiusM: 100 };
const DAYS_OF_HISTORY = 18;

/** The days of the timesheet, among these dates, on which the person was due for a whole shift. */
async function daysAtWork(person, dates) {
  const weeks = dates.filter((date, index) => index === 0 || isoWeekday(date) === 1);
  const sheets = await Promise.all(weeks.map((week) => person.get(`/timesheet?week=${week}`)));
  return sheets
    .flatMap(({ days }) => days)
    .filter(({ date, shift, leave }) => dates.includes(date) && shift && !leave);
}

/** A day's events as `[type, received, fields]`. `mishap` is what went differently. */
function eventsOf({ date, shift }, { site, timezone }, variation, mishap) {
  const afterStart = (minutes) => momentAt(timezone, date, shift.start) + minutes * MINUTE_MS;
  const arrival = afterStart((variation % 20) - 20 + (mishap === 'late' ? 55 : 0));
  const departure = afterStart(shiftMinutes(shift) + ((variation * 3) % 25));
  const here = fixNear(site, 12 + (variation % 50), 6 + (variation % 14));
  const synced = afterStart(shiftMinutes(shift) + 95);
  const onPhone = (ms) => ({ ...here, offline: true, deviceTime: toInstant(ms) });
  if (mishap === 'forgot') return [['in', arrival, here]];
  if (mishap === 'offline') {
    return [
      ['in', synced, onPhone(arrival)],
      ['out', synced, onPhone(departure)],
    ];
  }
  return [
    ['in', arrival, mishap === 'outside' ? fixNear(site, 420) : here],
    ['out', departure, here],
  ];
}

// By person, then by working days before today.
const MISHAPS = [
  { 1: 'offline', 2: 'late', 4: 'outside', 7: 'forgot' },
  { 0: 'late', 3: 'late' },
  { 1: 'outside', 8: 'late' },
  { 2: 'forgot' },
];

export async function seed({ admin, manager, employee, colleagues, groups, today, server }) {
  for (const site of [HEAD_OFFICE, WAREHOUSE, BRANCH]) await admin.post('/sites', site);
  const now = Date.now();

  function workplaceOf({ regionId, departmentId }) {
    if (regionId === groups.jakarta.id) return { site: BRANCH, timezone: groups.jakarta.timezone };
    return {
      site: departmentId === groups.warehouse.id ? WAREHOUSE : HEAD_OFFICE,
      timezone: groups.singapore.timezone,
    };
  }

  for (const [index, person] of [employee, ...colleagues, manager].entries()) {
    const workplace = workplaceOf(await person.get('/me'));
    const days = await daysAtWork(person, eachDate(addDays(today, -DAYS_OF_HISTORY), today));
    for (const [dayIndex, day] of days.entries()) {
      const { date } = day;
      // The sample employee is left to clock in for themselves.
      if (person === employee && date === today) continue;
      const mishap = MISHAPS[index]?.[days.length - 1 - dayIndex];
      const events = eventsOf(day, workplace, index * 7 + dayIndex * 11, mishap);
      for (const [type, received, fields] of events.filter((event) => event[1] < now)) {
        await server.setTime(received);
        await person.post('/clock-events', clockEvent(type, { deviceTime: toInstant(received), ...fields }));
      }
      if (person === employee && mishap === 'forgot') {
        await server.setTime(momentAt(workplace.timezone, addDays(date, 1), '08:00'));
        const times = {
          date,
          inTime: '08:30',
          outTime: '17:30',
          reason: 'My battery ran out before I left.',
        };
        await decideItem(manager, (await employee.post('/time-corrections', times)).id);
      }
    }
    await server.setTime(null);
  }
}

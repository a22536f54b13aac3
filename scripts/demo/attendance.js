import { addDays, eachDate, isoWeekday, MINUTE_MS, toInstant } from '../../core/common/dates.js';
import { clockEvent, fixNear, HEAD_OFFICE } from '../../sample/attendance.js';
import { decideItem } from '../../sample/company.js';

const WAREHOUSE = { name: 'Jurong Warehouse', lat: 1.3329, lng: 103.7436, radiusM: 150 };
const DAYS_OF_HISTORY = 18;

// The sample company is in Singapore, which keeps one offset all year.
const momentOf = (date, time, minutesLater = 0) =>
  Date.parse(`${date}T${time}+08:00`) + minutesLater * MINUTE_MS;

/** The dates on which the person was due at work all day. */
async function datesAtWork(person, dates) {
  const weeks = dates.filter((date, index) => index === 0 || isoWeekday(date) === 1);
  const sheets = await Promise.all(weeks.map((week) => person.get(`/timesheet?week=${week}`)));
  const due = sheets.flatMap(({ days }) => days).filter((day) => day.workday && !day.leave && !day.holiday);
  return due.map(({ date }) => date).filter((date) => dates.includes(date));
}

/** A day's events as `[type, received, fields]`. `mishap` is what went differently. */
function eventsOf(date, site, variation, mishap) {
  const arrival = momentOf(date, '08:38', variation % 27) + (mishap === 'late' ? 55 * MINUTE_MS : 0);
  const departure = momentOf(date, '17:20', (variation * 3) % 45);
  const here = fixNear(site, 12 + (variation % 50), 6 + (variation % 14));
  const synced = momentOf(date, '19:05');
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

export async function seed({ admin, manager, employee, colleagues, today, server }) {
  const sites = [await admin.post('/sites', HEAD_OFFICE), await admin.post('/sites', WAREHOUSE)];
  const now = Date.now();

  for (const [index, person] of [employee, ...colleagues, manager].entries()) {
    const dates = await datesAtWork(person, eachDate(addDays(today, -DAYS_OF_HISTORY), today));
    for (const [dayIndex, date] of dates.entries()) {
      // The sample employee is left to clock in for themselves.
      if (person === employee && date === today) continue;
      const mishap = MISHAPS[index]?.[dates.filter((other) => other > date).length];
      const events = eventsOf(date, sites[index === 4 ? 1 : 0], index * 7 + dayIndex * 11, mishap);
      for (const [type, received, fields] of events.filter((event) => event[1] < now)) {
        server.setTime(received);
        await person.post('/clock-events', clockEvent(type, { deviceTime: toInstant(received), ...fields }));
      }
      if (person === employee && mishap === 'forgot') {
        server.setTime(momentOf(addDays(date, 1), '08:00'));
        const times = {
          date,
          inTime: '08:30',
          outTime: '17:30',
          reason: 'My battery ran out before I left.',
        };
        await decideItem(manager, (await employee.post('/time-corrections', times)).id);
      }
    }
    server.setTime(null);
  }
}

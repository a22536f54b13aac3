import { addDays, startOfWeek } from '../../core/common/dates.js';

/** Two closed weeks, with a Saturday's work that was entered too late for the first. Last week is left to close. */
export async function seed({ admin, manager, colleagues, today }) {
  const monday = addDays(startOfWeek(today), -21);
  const closeWeek = (from) => admin.post('/periods', { from, to: addDays(from, 6) });
  await closeWeek(monday);
  await manager.post('/time-corrections', {
    employeeId: colleagues[1].id,
    date: addDays(monday, 5),
    inTime: '14:00',
    outTime: '18:00',
    reason: 'Stocktake at the warehouse.',
  });
  await closeWeek(addDays(monday, 7));
}

// The entries and records of the attendance report: each day that was late, absent or longer than scheduled.
import { readDayFigures } from '../attendance/index.js';

async function readEntries(ctx, people, { from, to }) {
  const entries = [];
  for await (const sheets of readDayFigures(ctx, people, from, to)) {
    for (const { person, days } of sheets) {
      for (const { date, absent, lateMinutes, extraMinutes } of days) {
        if (!absent && !lateMinutes && !extraMinutes) continue;
        entries.push({
          person,
          date,
          lateDays: Number(lateMinutes > 0),
          lateMinutes,
          absentDays: Number(absent),
          extraMinutes: extraMinutes ?? 0,
        });
      }
    }
  }
  return entries;
}

const toRecords = (_, entries) =>
  entries.map(({ person, ...day }) => ({ employeeId: person.id, employeeName: person.fullName, ...day }));

export const attendance = { readEntries, toRecords };

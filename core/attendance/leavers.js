// A leaver's last hours: they can end an open shift, and send the punches that waited on their phone.
import { addDays, describeDates } from '../common/dates.js';
import { invalid, Refusal } from '../common/errors.js';
import { distinct } from '../common/lists.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow } from '../database/rows.js';
import { readTimezone, readToday } from '../people/calendars.js';
import { isWorking } from '../people/rules.js';
import { localDate } from '../runtime/zone.js';
import { describeStanding } from './clockStatus.js';
import { readCalendarAround, workDayOf } from './dueTimes.js';
import { pairUp, readShifts } from './records.js';
import { statusOf } from './rules/pairs.js';
import { DAYS_TO_SEND_PUNCHES, phoneTimeOf } from './rules/sequence.js';

const findDeparture = preparedOne((db, p) =>
  db.selectFrom('departures').select('leftAt').where('id', '=', p.id),
);

const deleteDeparture = prepared((db, p) => db.deleteFrom('departures').where('id', '=', p.id));

/** An admin can end access in the middle of a day, so that moment is kept. A last day that runs out needs none. */
export async function noteDepartures(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    if (!before || isWorking(before) === isWorking(after)) continue;
    if (isWorking(after)) await deleteDeparture(ctx, after);
    else if (ctx.caller) await insertRow(ctx, 'departures', { id: after.id, leftAt: ctx.now });
  }
}

async function wasMadeBeforeLeaving(ctx, body) {
  const { caller } = ctx;
  const at = Math.min(phoneTimeOf(body), ctx.now);
  const { leftAt = Infinity } = (await findDeparture(ctx, caller)) ?? {};
  if (!body.offline || at > leftAt) return false;
  const timezone = await readTimezone(ctx, caller, at);
  if (localDate(timezone, at) <= caller.endDate) return true;
  // The night shift of the last day runs on after midnight.
  return workDayOf(await readCalendarAround(ctx, caller, at), timezone, at) <= caller.endDate;
}

const employmentEnded = () =>
  new Refusal(403, 'employment_ended', 'Your employment has ended. Ask an admin to enter any missing hours.');

export function requireMayStillSend({ caller, today }) {
  if (!isWorking(caller) && today > addDays(caller.endDate, DAYS_TO_SEND_PUNCHES)) throw employmentEnded();
}

/** A leaver may send a clock-in made before they left, and so clock out only of a shift that began in time. */
export async function requireMayPunch(ctx, body) {
  if (isWorking(ctx.caller)) return;
  requireMayStillSend(ctx);
  if (body.type === 'in' && !(await wasMadeBeforeLeaving(ctx, body))) throw employmentEnded();
}

/** The shift that a person can still clock out of, or null. */
export async function findOpenShift(ctx, employee) {
  const shifts = await readShifts(ctx, employee.id, await readToday(ctx, employee));
  const { standing, openShift } = describeStanding(ctx.now, shifts);
  return standing === 'out' ? null : openShift;
}

export async function requireNoHoursAfter(ctx, { employee, endDate }) {
  const today = await readToday(ctx, employee);
  if (endDate >= today) return;
  const pairs = pairUp(ctx, await readShifts(ctx, employee.id, endDate, today));
  const dates = distinct(
    pairs
      .filter((pair) => pair.date > endDate && !['rejected', 'voided'].includes(statusOf(pair)))
      .map(({ date }) => date),
  ).sort();
  if (dates.length === 0) return;
  throw invalid({ endDate: `They worked after this day: ${describeDates(dates)}. Check the date.` });
}

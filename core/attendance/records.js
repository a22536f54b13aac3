// Reads a person's events and corrections, and makes pairs of them.
import { addDays, toInstant } from '../common/dates.js';
import { localDate } from '../runtime/zone.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { listApprovedLeave, listHolidays } from '../leave/presence.js';
import { toPairs } from './rules/pairs.js';
import { SHIFT_REACH_DAYS } from './rules/review.js';
import { toShifts } from './rules/shifts.js';

// What hours and flags are worked out from. Reading a column costs about as much as finding its row.
const PAIRING_COLUMNS = [
  'id',
  'type',
  'inEventId',
  'day',
  'at',
  'lateAfter',
  'serverTime',
  'siteId',
  'siteName',
  'offline',
  'mocked',
];

/** `tied` is how many of the person's events already stand at this very moment. */
export const sortKeyOf = (day, at, tied = 0) => `${day}_${toInstant(at)}_${String(tied).padStart(4, '0')}`;

// A sort key starts with its day, so the keys of a day all sort before the next date.
const eventsBetween = (db, { from, before }) =>
  db
    .selectFrom('clockEvents')
    .where('sortKey', '>', from)
    .where('sortKey', '<', before)
    .orderBy('employeeId')
    .orderBy('sortKey');

// Each branch names the person, so that each is served by its own index.
const correctionsBetween = (db, { from, before }, isTheirs) =>
  db
    .selectFrom('timeCorrections')
    .selectAll()
    .where((eb) =>
      eb.or(
        ['day', 'shiftDay'].map((column) =>
          eb.and([isTheirs(eb), eb(column, '>=', from), eb(column, '<', before)]),
        ),
      ),
    )
    .where('status', '<>', 'withdrawn')
    .where('superseded', '=', 0);

const selectEvents = prepared((db, p) =>
  eventsBetween(db, p).select(PAIRING_COLUMNS).where('employeeId', '=', p.employeeId),
);

const selectCorrections = prepared((db, p) =>
  correctionsBetween(db, p, (eb) => eb('employeeId', '=', p.employeeId)),
);

export const findEvent = preparedOne((db, p) =>
  db.selectFrom('clockEvents').selectAll().where('employeeId', '=', p.employeeId).where('id', '=', p.id),
);

const rangeOf = (from, to, reach) => ({ from: addDays(from, -reach), before: addDays(to, reach + 1) });

const oldestFirst = (rows) => rows.sort((one, other) => (one.id < other.id ? -1 : 1));

async function shiftsFrom(ctx, range, readingEvents) {
  const [events, corrections] = await Promise.all([readingEvents, selectCorrections(ctx, range)]);
  return toShifts({ events, corrections: oldestFirst(corrections) });
}

/** The shifts of these dates, and of the days on either side that could overlap them. */
export function readShifts(ctx, employeeId, from, to = from) {
  const range = rangeOf(from, to, SHIFT_REACH_DAYS);
  range.employeeId = employeeId;
  return shiftsFrom(ctx, range, selectEvents(ctx, range));
}

/** The shifts of the days of a run of one person's events, given oldest first. Enough for flags, not for hours. */
export function readShiftsAround(ctx, run, { isLatest }) {
  const [first, last] = [run[0], run.at(-1)];
  const range = rangeOf(first.day, last.day, 0);
  range.employeeId = first.employeeId;
  const parts = Promise.all([
    selectEvents(ctx, { ...range, before: first.sortKey }),
    run,
    isLatest ? [] : selectEvents(ctx, { ...range, from: last.sortKey }),
  ]);
  return shiftsFrom(
    ctx,
    range,
    parts.then((events) => [].concat(...events)),
  );
}

/** `readShifts` for several people, as a map by their ids. `inFull` is for showing events, not hours. */
export async function readShiftsOfMany(ctx, employeeIds, from, to, { inFull = false } = {}) {
  if (employeeIds.length === 0) return new Map();
  const range = rangeOf(from, to, inFull ? 0 : SHIFT_REACH_DAYS);
  const isTheirs = (eb) => eb('employeeId', 'in', employeeIds);
  const events = eventsBetween(ctx.db, range).where(isTheirs);
  const records = new Map(employeeIds.map((id) => [id, { events: [], corrections: [] }]));
  const selection = inFull
    ? events.selectAll()
    : events.select([...PAIRING_COLUMNS, 'employeeId', 'photoFileId']);
  for (const event of await selection.execute()) records.get(event.employeeId).events.push(event);
  for (const correction of oldestFirst(await correctionsBetween(ctx.db, range, isTheirs).execute())) {
    records.get(correction.employeeId).corrections.push(correction);
  }
  return new Map(employeeIds.map((id) => [id, toShifts(records.get(id))]));
}

export const dateReader = (ctx) => (ms) => localDate(ctx.company.timezone, ms);

export const pairUp = (ctx, shifts) => toPairs(shifts, { today: ctx.today, dateOf: dateReader(ctx) });

/** Leave can be approved after the day, so it excuses lateness when read and not when clocked. */
export function excuseLateness(pairs, { leave, holidays }) {
  const isExcused = (date) =>
    holidays.some((holiday) => holiday.date === date) || leave.some((day) => day.date === date && day.am);
  return pairs.map((pair) => (pair.late && isExcused(pair.date) ? { ...pair, late: false } : pair));
}

export const readDaysOff = async (ctx, employeeId, from, to) => ({
  leave: await listApprovedLeave(ctx, employeeId, from, to),
  holidays: await listHolidays(ctx, from, to),
});

/** `excuseLateness` for callers that need leave and holidays for nothing else. */
export async function withLatenessExcused(ctx, employeeId, pairs) {
  const late = pairs.filter((pair) => pair.late);
  if (late.length === 0) return pairs;
  return excuseLateness(pairs, await readDaysOff(ctx, employeeId, late[0].date, late.at(-1).date));
}

/** The pair that shows a shift's own times, with its lateness excused, if it has one. */
export async function findPairOfShift(ctx, employeeId, pairs, shiftId) {
  const own = pairs.filter(({ shift, worked }) => worked && shift.id === shiftId);
  return (await withLatenessExcused(ctx, employeeId, own))[0];
}

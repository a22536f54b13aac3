// Reads a person's events and corrections, and makes pairs of them.
import { addDays, toInstant } from '../common/dates.js';
import { localDate } from '../runtime/zone.js';
import { workOn } from '../company/rules/calendar.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { listApprovedLeave } from '../leave/index.js';
import { readCalendar } from '../people/calendars.js';
import { toPairs } from './rules/pairs.js';
import { SHIFT_REACH_DAYS } from './rules/review.js';
import { toShifts } from './rules/shifts.js';

// What hours and flags are worked out from. Reading a column costs about as much as finding its row.
const PAIRING_COLUMNS = [
  'id',
  'type',
  'inEventId',
  'day',
  'timezone',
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

/** A shift keeps the zone that it was clocked in, so the reader takes that; `usual` serves where there is no shift. */
export const dateReader =
  (usual) =>
  (ms, timezone = usual) =>
    localDate(timezone, ms);

export const pairUp = (ctx, shifts) => toPairs(shifts, { now: ctx.now, dateOf: dateReader() });

/** Leave and holidays can be added after the day, so they excuse lateness when read and not when clocked. */
export function excuseLateness(pairs, { leave, calendar }) {
  function isExcused(date) {
    const { partOff, part } = workOn(calendar, date);
    if (partOff && part !== 'am') return true;
    return leave.some((day) => day.date === date && day[part === 'pm' ? 'pm' : 'am']);
  }
  return pairs.map((pair) => (pair.late && isExcused(pair.date) ? { ...pair, late: false } : pair));
}

export async function readDaysOff(ctx, employee, from, to) {
  const [leave, calendar] = await Promise.all([
    listApprovedLeave(ctx, employee.id, from, to),
    readCalendar(ctx, employee, from, to),
  ]);
  return { leave, calendar };
}

/** `excuseLateness` for callers that need leave and the calendar for nothing else. */
export async function withLatenessExcused(ctx, employee, pairs) {
  const dates = pairs
    .filter((pair) => pair.late)
    .map(({ date }) => date)
    .sort();
  if (dates.length === 0) return pairs;
  return excuseLateness(pairs, await readDaysOff(ctx, employee, dates[0], dates.at(-1)));
}

/** The pair that shows a shift's own times, with its lateness excused, if it has one. */
export async function findPairOfShift(ctx, employee, pairs, shiftId) {
  const own = pairs.filter(({ shift, worked }) => worked && shift.id === shiftId);
  return (await withLatenessExcused(ctx, employee, own))[0];
}

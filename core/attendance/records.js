// Reads a person's events and corrections, and makes pairs of them.
import { addDays, toInstant } from '../common/dates.js';
import { preparedForIds } from '../database/idLists.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { requireRow } from '../database/rows.js';
import { localDate } from '../runtime/zone.js';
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
  'graceMinutes',
  'openUntil',
  'serverTime',
  'siteId',
  'siteName',
  'offline',
  'mocked',
  'withoutPosition',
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

export const requireCorrection = (ctx, id) => requireRow(ctx, 'timeCorrections', id, 'time correction');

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

const eventsOfMany = (db, p, ids) => eventsBetween(db, p).where('employeeId', 'in', ids);

const selectEventsOfMany = preparedForIds((...query) =>
  eventsOfMany(...query).select([...PAIRING_COLUMNS, 'employeeId', 'photoFileId']),
);

const selectEventsInFull = preparedForIds((...query) => eventsOfMany(...query).selectAll());

const selectCorrectionsOfMany = preparedForIds((db, p, ids) =>
  correctionsBetween(db, p, (eb) => eb('employeeId', 'in', ids)),
);

function shiftsByPerson(employeeIds, events, corrections) {
  const records = new Map(employeeIds.map((id) => [id, { events: [], corrections: [] }]));
  for (const event of events) records.get(event.employeeId).events.push(event);
  for (const correction of oldestFirst(corrections))
    records.get(correction.employeeId).corrections.push(correction);
  return new Map(employeeIds.map((id) => [id, toShifts(records.get(id))]));
}

/**
 * A map from each person's id to the shifts that decide their hours on these dates. Clocked shifts follow each
 * other, so only for someone with corrections need it look further than the night before.
 */
export async function readShiftsOfMany(ctx, employeeIds, from, to) {
  const wide = rangeOf(from, to, SHIFT_REACH_DAYS);
  const corrections = await selectCorrectionsOfMany(ctx, employeeIds, wide);
  const corrected = new Set(corrections.map(({ employeeId }) => employeeId));
  const others = employeeIds.filter((id) => !corrected.has(id));
  const events = await Promise.all([
    selectEventsOfMany(ctx, [...corrected], wide),
    selectEventsOfMany(ctx, others, rangeOf(addDays(from, -1), to, 0)),
  ]);
  return shiftsByPerson(employeeIds, [].concat(...events), corrections);
}

/** A map from each person's id to their shifts of these dates, with whole events. Enough for flags, not for hours. */
export async function readShiftsInFull(ctx, employeeIds, from, to) {
  const range = rangeOf(from, to, 0);
  const [events, corrections] = await Promise.all([
    selectEventsInFull(ctx, employeeIds, range),
    selectCorrectionsOfMany(ctx, employeeIds, range),
  ]);
  return shiftsByPerson(employeeIds, events, corrections);
}

/** The ids of those of these people whose hours on these dates a correction may bear on. */
export async function listCorrectedPeople(ctx, employeeIds, from, to) {
  const corrections = await selectCorrectionsOfMany(ctx, employeeIds, rangeOf(from, to, SHIFT_REACH_DAYS));
  return new Set(corrections.map(({ employeeId }) => employeeId));
}

const selectPunchTimes = prepared((db, p) =>
  eventsBetween(db, p)
    .select(['type', 'day', 'at', 'serverTime', 'lateAfter', 'graceMinutes'])
    .where('employeeId', '=', p.employeeId),
);

/** For each of these people in turn, their events of these dates with only what `toPlainPairs` reads. */
export function readPunchTimes(ctx, employeeIds, from, to) {
  const range = rangeOf(from, to, 0);
  return Promise.all(employeeIds.map((employeeId) => selectPunchTimes(ctx, { ...range, employeeId })));
}

const selectFirstDays = preparedForIds((db, p, ids) =>
  db
    .selectFrom('employees')
    .select(({ selectFrom }) => [
      'id',
      selectFrom('clockEvents')
        .select('day')
        .whereRef('employeeId', '=', 'employees.id')
        .orderBy('sortKey')
        .limit(1)
        .as('day'),
    ])
    .where('id', 'in', ids),
);

/** A map from the id of each of these people who has ever clocked to the first day on which they did. */
export async function readFirstClockedDays(ctx, employeeIds) {
  const rows = await selectFirstDays(ctx, employeeIds);
  return new Map(rows.filter(({ day }) => day).map(({ id, day }) => [id, day]));
}

/** A shift keeps the zone that it was clocked in, so the reader takes that; `usual` serves where there is no shift. */
export const dateReader =
  (usual) =>
  (ms, timezone = usual) =>
    localDate(timezone, ms);

export const pairUp = (ctx, shifts) => toPairs(shifts, { now: ctx.now, dateOf: dateReader() });

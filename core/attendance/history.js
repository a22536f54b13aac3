import { companyTime } from '../company/records.js';
import { DEFAULT_PAGE_SIZE, rowLimit, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { describeClock, describeEvent } from './descriptions.js';
import { listOwnSites } from './ownSites.js';
import { pairUp, readShifts, readShiftsAround, withLatenessExcused } from './records.js';

// Sort keys start with a digit.
const AFTER_NEWEST = 'z';

const selectPage = prepared((db, p) =>
  db
    .selectFrom('clockEvents')
    .selectAll()
    .where('employeeId', '=', p.employeeId)
    .where('sortKey', '<', p.cursor)
    .orderBy('sortKey', 'desc')
    .limit(rowLimit(p.limit)),
);

export async function listEvents(ctx, { limit = DEFAULT_PAGE_SIZE, cursor = AFTER_NEWEST }) {
  const employeeId = ctx.caller.id;
  const rows = await selectPage(ctx, { employeeId, cursor, limit: limit + 1 });
  const isLatest = cursor === AFTER_NEWEST;
  const shifts = rows.length > 0 ? await readShiftsAround(ctx, [...rows].reverse(), { isLatest }) : [];
  const pairs = await withLatenessExcused(ctx, ctx.caller, pairUp(ctx, shifts));
  const byShift = new Map(pairs.filter(({ worked }) => worked).map((pair) => [pair.shift.id, pair]));
  const toItem = (event) => describeEvent(event, byShift.get(event.inEventId ?? event.id));
  return toPage(rows, limit, toItem, ({ sortKey }) => sortKey);
}

export async function readClock(ctx) {
  const shifts = await readShifts(ctx, ctx.caller.id, ctx.today);
  return describeClock(ctx, shifts, pairUp(ctx, shifts));
}

/** All that the app needs to clock by, with or without a connection. */
export async function readClockStatus(ctx) {
  const { showServerTime, selfieRequired } = ctx.company;
  const { utcOffsetMinutes } = companyTime(ctx);
  const [clock, sites] = [await readClock(ctx), await listOwnSites(ctx)];
  return { clock, sites, showServerTime, selfieRequired, utcOffsetMinutes };
}

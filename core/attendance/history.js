import { DEFAULT_PAGE_SIZE, rowLimit, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { withLateness } from './days.js';
import { describeEvent } from './descriptions.js';
import { pairUp, readShiftsAround } from './records.js';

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
  const pairs = await withLateness(ctx, ctx.caller, pairUp(ctx, shifts));
  const byShift = new Map(pairs.filter(({ worked }) => worked).map((pair) => [pair.shift.id, pair]));
  const toItem = (event) => describeEvent(event, byShift.get(event.inEventId ?? event.id));
  return toPage(rows, limit, toItem, ({ sortKey }) => sortKey);
}

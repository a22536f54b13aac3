// Tells closed periods which days a correction or a punch from the past may have changed.
import { addDays } from '../common/dates.js';
import { announceChangedDates } from '../company/changedDays.js';
import { prepared } from '../database/prepared.js';
import { SHIFT_REACH_DAYS } from './rules/review.js';

// One more, since the date of an instant is not always the local one.
const REACH_DAYS = SHIFT_REACH_DAYS + 1;

const withNeighbours = (date) => [addDays(date, -REACH_DAYS), addDays(date, REACH_DAYS)];

const selectOfSameShift = prepared((db, p) =>
  db
    .selectFrom('timeCorrections as moved')
    .innerJoin('timeCorrections as other', (join) =>
      join
        .onRef('other.employeeId', '=', 'moved.employeeId')
        .onRef('other.shiftDay', '=', 'moved.shiftDay')
        .onRef('other.shiftId', '=', 'moved.shiftId'),
    )
    .select(['other.shiftDay', 'other.day', 'other.askedInAt'])
    .where('moved.id', '=', p.itemId),
);

/** A correction can move its shift, so every day on which that has stood is named. */
export async function announceCorrection(ctx, { after: { itemType, itemId, requesterId } }) {
  if (itemType !== 'time_correction') return;
  const dates = (await selectOfSameShift(ctx, { itemId })).flatMap(Object.values).filter(Boolean);
  await announceChangedDates(ctx, requesterId, dates.flatMap(withNeighbours));
}

/** It may be the person's first punch, which makes absences of the empty days since. */
export const announceOfflinePunch = (ctx, { employeeId, day }) =>
  announceChangedDates(ctx, employeeId, [day, ctx.today].flatMap(withNeighbours));

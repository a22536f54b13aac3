// Leave of a type that `displacesLeave` may lie over other approved leave, which then gives those days back.
import { prepared } from '../database/prepared.js';
import { cancelByAdmin, redateByAdmin } from './corrections.js';
import { withStatus } from './records.js';
import { changeRequest, namedRequests, toWholeRequest } from './requests.js';
import { findOverlapping, TAKEN_STATUSES, withoutSlots } from './rules/slots.js';

const selectAround = prepared((db, p) =>
  namedRequests(db)
    .where('employeeId', '=', p.employeeId)
    .where('endDate', '>=', p.startDate)
    .where('startDate', '<=', p.endDate)
    .where('leaveRequests.id', '<>', p.id)
    .$call(withStatus(TAKEN_STATUSES)),
);

// Whoever approved the older leave sees its trail, and need not learn why the person was away.
const REMARK = 'Other leave was approved for these days.';

export async function giveBackDisplaced(ctx, request) {
  const around = (await selectAround(ctx, request)).map(toWholeRequest);
  for (const other of findOverlapping(around, request.dates)) {
    const dates = withoutSlots(other.dates, request.dates);
    if (dates.length === 0) {
      await cancelByAdmin(ctx, other, REMARK);
      continue;
    }
    await changeRequest(ctx, other, { givenBack: [...other.givenBack, ...withoutSlots(other.dates, dates)] });
    await redateByAdmin(ctx, other, { dates }, { code: 'leave_displaced', remark: REMARK });
  }
}

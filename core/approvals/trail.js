import { prepared, preparedOne } from '../database/prepared.js';
import { decoder } from '../database/rows.js';

const stepsOfItem = (db, p) =>
  db
    .selectFrom('approvals')
    .innerJoin('approvalSteps as steps', 'steps.approvalId', 'approvals.id')
    .where('approvals.itemId', '=', p.itemId);

const selectTrail = prepared((db, p) =>
  stepsOfItem(db, p)
    .leftJoin('employees', 'employees.id', 'steps.approverId')
    .selectAll('steps')
    .select(['itemType', 'itemId', 'approvals.createdAt as submittedAt', 'fullName as approverName'])
    .orderBy('approvals.id')
    .orderBy('stepIndex'),
);

const findSubmission = preparedOne((db, p) =>
  db.selectFrom('approvals').select('id').where('itemId', '=', p.itemId),
);

const findReach = preparedOne((db, p) =>
  stepsOfItem(db, p)
    .innerJoin('stepAssignments', 'stepId', 'steps.id')
    .select('stepId')
    .where('stepAssignments.approverId', '=', p.approverId),
);

const selectOpenItems = prepared((db, p) =>
  db
    .selectFrom('approvals')
    .select(['itemType', 'itemId', 'summary', 'createdAt'])
    .where('requesterId', '=', p.employeeId)
    .where('status', '=', 'pending'),
);

/** Every step of every approval that the item has had, oldest first. */
export const readTrail = async (ctx, itemId) =>
  (await selectTrail(ctx, { itemId })).map(decoder({ json: ['notes'] }));

/** An item is seen by its owner, by approvers whom it has reached, and by admins once it is submitted. */
export async function canSeeItem(ctx, itemId, ownerId) {
  if (ownerId === ctx.caller.id) return true;
  return Boolean(
    await (ctx.isAdmin ? findSubmission : findReach)(ctx, { itemId, approverId: ctx.caller.id }),
  );
}

export const listOpenItems = async (ctx, employeeId) =>
  (await selectOpenItems(ctx, { employeeId })).map(decoder({ json: ['summary'] }));

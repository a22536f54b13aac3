// Open steps move when the staff changes, when a deputy is named, and when an admin says so.
import { conflict, invalid } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { prepared } from '../database/prepared.js';
import { advance } from './advance.js';
import { attempt } from './attempt.js';
import { auditOn } from './audit.js';
import { openDirectory, requireApprover } from './directory.js';
import { approverIdsOf, currentStep, handOver, stepIdOf, withCurrentStep, withNotes } from './rules/steps.js';
import { findApproval, requireStep, saveApproval } from './store.js';
import { showStep } from './trail.js';
import { changesDepartments, scheduleTransfers } from './transfers.js';

const APPROVALS_BETWEEN_PAUSES = 100;

const heldBy = prepared((db, p) =>
  db.selectFrom('queueEntries').select('approvalId as id').where('approverId', '=', p.id),
);

const openApprovals = (db) => db.selectFrom('approvals').select('approvals.id').where('closedAt', 'is', null);

const askedBy = prepared((db, p) => openApprovals(db).where('requesterId', '=', p.id));

const askedByAnyOf = (people) =>
  prepared((db, p) => openApprovals(db).where('requesterId', 'in', people(db, p)));

const reportsOf = (db, p) => db.selectFrom('employees').select('id').where('approverId', '=', p.id);

const askedByReportsOf = askedByAnyOf(reportsOf);

const askedByReportsOfReportsOf = askedByAnyOf((db, p) =>
  db.selectFrom('employees').select('id').where('approverId', 'in', reportsOf(db, p)),
);

const members = (db) => db.selectFrom('memberships').select('employeeId');

const askedInDepartment = askedByAnyOf((db, p) => members(db).where('groupId', '=', p.id));

const askedInDepartmentsOf = askedByAnyOf((db, p) =>
  members(db).where(
    'groupId',
    'in',
    db.selectFrom('departments').select('id').where('companyId', '=', p.companyId).where('headId', '=', p.id),
  ),
);

const ASKED_BELOW = [askedByReportsOf, askedByReportsOfReportsOf, askedInDepartmentsOf];

async function reroute(ctx, directory, approval) {
  const after = await advance(ctx, directory, approval);
  if (after.status === 'pending') return saveApproval(ctx, approval, after);

  // Its last step passed. If the item cannot be finished, that must not undo the change that moved it.
  const { refusal } = await attempt(ctx, () => saveApproval(ctx, approval, after));
  return refusal && saveApproval(ctx, approval, await advance(ctx, directory, approval, { refusal }));
}

/** `searches` are `[query, personId]`, each of which finds approvals that may have to move. */
async function rerouteFound(ctx, directory, searches) {
  const ids = new Set();
  for (const [search, id] of searches) {
    for (const found of await search(ctx, { id, companyId: ctx.company.id })) ids.add(found.id);
  }
  for (const [index, id] of [...ids].entries()) {
    const approval = await findApproval(ctx, id);
    if (approval.status === 'pending') await reroute(ctx, directory, approval);
    if ((index + 1) % APPROVALS_BETWEEN_PAUSES === 0) await ctx.pause();
  }
}

export const rerouteQueueOf = (ctx, approverId) =>
  rerouteFound(ctx, openDirectory(ctx), [[heldBy, approverId]]);

export const rerouteDepartment = (ctx, { id }) =>
  rerouteFound(ctx, openDirectory(ctx), [[askedInDepartment, id]]);

export const rerouteTransfers = {
  run: ({ input: { ids }, write }) =>
    write((ctx) =>
      rerouteFound(
        ctx,
        openDirectory(ctx),
        ids.map((id) => [askedBy, id]),
      ),
    ),
};

const rankOf = (employee) => ['approver', 'admin'].filter((permission) => can(employee, permission)).length;

/** Moves open steps after changes to staff, given as `[{before, after}]`; `before` is null for a new hire. */
export async function rerouteOpenSteps(ctx, staffChanges) {
  const directory = openDirectory(ctx);
  const searches = [];
  const ofKnownPeople = staffChanges.filter(({ before }) => before);
  for (const { before, after } of ofKnownPeople) {
    if (before.approverId !== after.approverId)
      searches.push([askedBy, after.id], [askedByReportsOf, after.id]);
    if (changesDepartments({ before, after })) searches.push([askedBy, after.id]);
    if (rankOf(after) < rankOf(before)) searches.push([heldBy, after.id]);
    if (rankOf(after) > rankOf(before)) searches.push(...ASKED_BELOW.map((search) => [search, after.id]));
  }
  if (staffChanges.some(({ before, after }) => can(after, 'admin') && !can(before, 'admin'))) {
    searches.push(...(await directory.admins()).map(({ id }) => [heldBy, id]));
  }
  await rerouteFound(ctx, directory, searches);
  await scheduleTransfers(
    ctx,
    ofKnownPeople.filter(changesDepartments).map(({ after }) => after),
  );
}

export async function reassign(ctx, stepId, { approverId }) {
  const { approval, step, stepIndex } = await requireStep(ctx, stepId);
  if (step.holders.length === 0) throw conflict('This step is not waiting for a decision.', 'step_closed');

  const directory = openDirectory(ctx);
  const { fullName } = await requireApprover(directory, approverId, 'approverId');
  if (approverId === approval.requesterId) throw invalid({ approverId: 'Nobody decides their own request.' });
  if (step.barredIds?.includes(approverId))
    throw invalid({ approverId: `${fullName} had a part in this. Choose someone else.` });
  if (approverId === step.approverId) throw invalid({ approverId: `This is already with ${fullName}.` });
  if (approverIdsOf(approval.steps).includes(approverId)) {
    throw invalid({ approverId: `${fullName} approved an earlier step. Choose someone else.` });
  }

  const move = { fromName: await directory.nameOf(step.approverId), toName: fullName };
  const note = { code: 'step_reassigned', byName: ctx.caller.fullName, ...move };
  const released = handOver(withNotes(step, ctx.instant, [note]), [], ctx.today);
  const moved = withCurrentStep(approval, { ...released, chosenId: approverId, approverId });
  const after = await advance(ctx, directory, moved);
  await saveApproval(ctx, approval, after);
  auditOn(ctx, approval, 'step_reassigned', move);
  return { ...showStep(ctx, after, stepIndex), approverName: fullName };
}

/** Gives the open steps that name one approver to another. Those that the other may not decide stay where they are. */
export async function handOverSteps(ctx, fromId, toId) {
  for (const { id } of await heldBy(ctx, { id: fromId })) {
    const approval = await findApproval(ctx, id);
    if (currentStep(approval).approverId !== fromId) continue;
    await attempt(ctx, () => reassign(ctx, stepIdOf(id, approval.stepIndex), { approverId: toId }));
    await ctx.pause();
  }
}

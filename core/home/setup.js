import { CLAIM_FLOW } from '../claims/rules/flow.js';
import { can } from '../common/permissions.js';
import { preparedOne } from '../database/prepared.js';
import { LEAVE_FLOW } from '../leave/rules/flow.js';
import { PROFILE_FLOW } from '../profile/rules.js';

const MODULES = [LEAVE_FLOW, CLAIM_FLOW, PROFILE_FLOW].map(({ module }) => module);

const takingDays = (types) =>
  types.where('active', '=', 1).where('unlimited', '=', 0).where('earning', '<>', 'per_event');

const selectProgress = preparedOne((db, p) => {
  const anyIn = (table) => db.selectFrom(table).select('id').where('companyId', '=', p.companyId);
  const anyFlowOf = (module) => anyIn('approvalFlows').where('module', '=', module);
  return db.selectNoFrom(({ exists, not }) => [
    exists(anyIn('leaveTypes')).as('leaveType'),
    not(exists(anyIn('leaveTypes').where('needsOpening', '=', 1).$call(takingDays))).as('leaveOpenings'),
    exists(anyIn('sites')).as('site'),
    ...MODULES.map((module) => exists(anyFlowOf(module)).as(`${module}Flow`)),
    exists(anyIn('claimTemplates')).as('claimTemplate'),
    exists(anyIn('employees').where('id', '<>', p.callerId)).as('staff'),
  ]);
});

/** For an admin, which steps of setting up the company are done. */
export async function setupSection(ctx) {
  if (!can(ctx.caller, 'admin')) return {};
  const progress = await selectProgress(ctx, { companyId: ctx.company.id, callerId: ctx.caller.id });
  // Without a type there is no balance to start from.
  if (!progress.leaveType) delete progress.leaveOpenings;
  return { setup: Object.fromEntries(Object.entries(progress).map(([step, done]) => [step, Boolean(done)])) };
}

import { FLOW_MODULES } from '../approvals/rules/flows.js';
import { can } from '../common/permissions.js';
import { preparedOne } from '../database/prepared.js';

const MODULES = Object.keys(FLOW_MODULES);

const selectProgress = preparedOne((db, p) => {
  const anyIn = (table) => db.selectFrom(table).select('id').where('companyId', '=', p.companyId);
  const anyFlowOf = (module) => anyIn('approvalFlows').where('module', '=', module);
  return db.selectNoFrom(({ exists }) => [
    exists(anyIn('leaveTypes')).as('leaveType'),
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
  return { setup: Object.fromEntries(Object.entries(progress).map(([step, done]) => [step, Boolean(done)])) };
}

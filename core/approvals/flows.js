import { notFound } from '../common/errors.js';
import { prepared } from '../database/prepared.js';
import { decoder } from '../database/rows.js';

const DEFAULT_RULES = { leave: 'direct_manager', claim: 'direct_manager', profile: 'admin' };

const toFlow = decoder({ json: ['steps'] });

const selectFlows = prepared((db, p) =>
  db.selectFrom('approvalFlows').selectAll().where('companyId', '=', p.companyId),
);

export const listFlows = async (ctx) => (await selectFlows(ctx, { companyId: ctx.company.id })).map(toFlow);

/** An item of no module takes one step to the manager. */
export async function stepsFor(ctx, module) {
  const flow = (await listFlows(ctx)).find((candidate) => candidate.module === module);
  return flow?.steps ?? [{ approverRule: DEFAULT_RULES[module] ?? 'direct_manager' }];
}

export async function saveFlow(ctx, module, steps) {
  if (!Object.hasOwn(DEFAULT_RULES, module)) throw notFound('module');
  const row = await ctx.db
    .insertInto('approvalFlows')
    .values({ id: ctx.newId(), companyId: ctx.company.id, module, steps })
    .onConflict((clash) => clash.columns(['companyId', 'module']).doUpdateSet({ steps }))
    .returningAll()
    .executeTakeFirst();
  return toFlow(row);
}

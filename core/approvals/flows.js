import { invalid, notFound } from '../common/errors.js';
import { requireExpected } from '../common/expected.js';
import { onlyPage } from '../common/lists.js';
import { prepared } from '../database/prepared.js';
import { routeStep } from './advance.js';
import { openDirectory, requireApprover } from './directory.js';
import { canApprove } from './rules/routing.js';
import { flowInForce } from './rules/flows.js';
import { newStep } from './rules/steps.js';
import { describeNote } from './trail.js';

const toFlow = (row) => ({ ...row, section: row.section || null, steps: JSON.parse(row.steps) });

const selectFlows = prepared((db, p) =>
  db
    .selectFrom('approvalFlows')
    .selectAll()
    .where('companyId', '=', p.companyId)
    .orderBy('module')
    .orderBy('section'),
);

const everyFlow = async (ctx) => (await selectFlows(ctx, { companyId: ctx.company.id })).map(toFlow);

export const stepsFor = async (ctx, flowModule, section) =>
  flowInForce(await everyFlow(ctx), flowModule, section).steps;

/** A step that names a person also says who that is, and whether they can still approve. */
async function withNames(directory, steps) {
  const named = [];
  for (const step of steps) {
    const person = await directory.person(step.approverId);
    named.push(person ? { ...step, approverName: person.fullName, canApprove: canApprove(person) } : step);
  }
  return named;
}

export async function listFlows(ctx) {
  const directory = openDirectory(ctx);
  const items = [];
  for (const flow of await everyFlow(ctx)) {
    items.push({ ...flow, steps: await withNames(directory, flow.steps) });
  }
  return onlyPage(items);
}

function requireFlowModule(ctx, module) {
  const kind = Object.values(ctx.services.approvalKinds).find(({ flow }) => flow?.module === module);
  if (!kind) throw notFound('module');
  return kind.flow;
}

function requireScope(ctx, module, section) {
  const { sections } = requireFlowModule(ctx, module);
  if (section && !sections.includes(section)) {
    throw invalid({
      section:
        sections.length > 0 ? `Choose one of: ${sections.join(', ')}.` : 'This module has no sections.',
    });
  }
}

async function changeFlow(ctx, module, section, statement) {
  const directory = openDirectory(ctx);
  const stepsNow = async () =>
    (await withNames(directory, await stepsFor(ctx, requireFlowModule(ctx, module), section))).map(
      ({ approverRule, approverName }) => ({ approverRule, approverName }),
    );
  const from = await stepsNow();
  const row = await statement.returningAll().executeTakeFirst();
  if (!row) throw notFound('flow');
  ctx.audit({ details: { scope: section ?? module, from, to: await stepsNow() } });
  const flow = toFlow(row);
  return { ...flow, steps: await withNames(directory, flow.steps) };
}

export async function saveFlow(ctx, module, { section, steps, expected }) {
  requireScope(ctx, module, section);
  const inForce = { steps: await stepsFor(ctx, requireFlowModule(ctx, module), section) };
  requireExpected(inForce, expected, 'Someone else changed this flow while you were editing it.', { steps });
  const directory = openDirectory(ctx);
  for (const [index, { approverId }] of steps.entries()) {
    if (approverId) await requireApprover(directory, approverId, `steps.${index}.approverId`);
  }
  const upsert = ctx.db
    .insertInto('approvalFlows')
    .values({ id: ctx.newId(), companyId: ctx.company.id, module, section: section ?? '', steps })
    .onConflict((clash) => clash.columns(['companyId', 'module', 'section']).doUpdateSet({ steps }));
  return changeFlow(ctx, module, section, upsert);
}

/** The section follows its module's flow again. */
export function removeSectionFlow(ctx, module, section) {
  requireScope(ctx, module, section);
  const removal = ctx.db
    .deleteFrom('approvalFlows')
    .where('companyId', '=', ctx.company.id)
    .where('module', '=', module)
    .where('section', '=', section);
  return changeFlow(ctx, module, section, removal);
}

/** The route that these steps would give one employee today, if every step were approved. */
export async function previewRoute(ctx, module, { section, steps }, employeeId = ctx.caller.id) {
  requireScope(ctx, module, section);
  const directory = openDirectory(ctx);
  const requester = await directory.person(employeeId);
  if (!requester) throw notFound('employee');

  const earlierApproverIds = [];
  const route = [];
  for (const [stepIndex, step] of steps.entries()) {
    if (step.approverId && !(await directory.person(step.approverId))) {
      throw invalid({ [`steps.${stepIndex}.approverId`]: 'Choose someone who is on the staff.' });
    }
    const { deciders, passesAs, notes } = await routeStep(
      directory,
      newStep(step),
      requester,
      earlierApproverIds,
    );
    // Which of several admins will decide is not known, so only a certain approver is left out later.
    if (deciders.length === 1) earlierApproverIds.push(deciders[0].id);
    const approvers = (passesAs ? [passesAs] : deciders).map(({ id, fullName }) => ({ id, fullName }));
    route.push({
      stepIndex,
      approverRule: step.approverRule,
      approvers,
      passes: Boolean(passesAs),
      notes: notes.map((note) => describeNote(ctx, note)),
    });
  }
  return { employeeId, route };
}

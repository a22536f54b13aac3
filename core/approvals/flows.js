import { invalid, notFound } from '../common/errors.js';
import { requireExpected } from '../common/expected.js';
import { onlyPage } from '../common/lists.js';
import { fixCurrency } from '../company/settings.js';
import { prepared } from '../database/prepared.js';
import { routeStep } from './advance.js';
import { openDirectory, requireApprover } from './directory.js';
import { canApprove } from './rules/routing.js';
import { flowInForce, MEASURES, stepApplies } from './rules/flows.js';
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

const kindsWithFlows = (ctx) => Object.values(ctx.services.approvalKinds).filter(({ flow }) => flow?.module);

/** The leave types, claim templates and own profile sections, each of which can have a flow. */
export async function listFlowSections(ctx) {
  const listers = new Map(
    kindsWithFlows(ctx)
      .filter((kind) => kind.listSections)
      .map((kind) => [kind.flow.module, kind.listSections]),
  );
  const items = [];
  for (const [module, listSections] of listers) {
    for (const { id, name, active } of await listSections(ctx)) items.push({ module, id, name, active });
  }
  return onlyPage(items);
}

/** What a flow belongs to: `{flowModule, section, name}`. Only a section that the company made has a `name`. */
async function requireScope(ctx, module, section) {
  const kind = kindsWithFlows(ctx).find(({ flow }) => flow.module === module);
  if (!kind) throw notFound('module');
  if (!section || kind.flow.sections.includes(section)) return { flowModule: kind.flow, section };
  const found = (await listFlowSections(ctx)).items.find(
    (one) => one.module === module && one.id === section,
  );
  if (!found) throw invalid({ section: 'This module has no such section.' });
  return { flowModule: kind.flow, section, name: found.name };
}

function readFigure(ctx, { measure }, value, field) {
  if (value === undefined || value === null) return undefined;
  if (!measure) throw invalid({ [field]: 'These requests have no amount and no days.' });
  const problem = MEASURES[measure].findProblem(String(value), ctx.company.currency);
  if (problem) throw invalid({ [field]: problem });
  return MEASURES[measure].toFigure(String(value), ctx.company.currency);
}

const readSteps = (ctx, flowModule, steps) =>
  steps.map((step, index) => ({
    ...step,
    above: readFigure(ctx, flowModule, step.above, `steps.${index}.above`),
  }));

async function changeFlow(ctx, { flowModule, section, name }, statement) {
  const directory = openDirectory(ctx);
  const stepsNow = async () =>
    (await withNames(directory, await stepsFor(ctx, flowModule, section))).map(
      ({ approverRule, approverName, above }) => ({ approverRule, approverName, above }),
    );
  const from = await stepsNow();
  const row = await statement.returningAll().executeTakeFirst();
  if (!row) throw notFound('flow');
  ctx.audit({
    details: { scope: (!name && section) || flowModule.module, name, from, to: await stepsNow() },
  });
  const flow = toFlow(row);
  return { ...flow, steps: await withNames(directory, flow.steps) };
}

export async function saveFlow(ctx, module, { section, expected, ...body }) {
  const scope = await requireScope(ctx, module, section);
  const steps = readSteps(ctx, scope.flowModule, body.steps);
  const inForce = { steps: await stepsFor(ctx, scope.flowModule, section) };
  requireExpected(inForce, expected, 'Someone else changed this flow while you were editing it.', { steps });
  const directory = openDirectory(ctx);
  for (const [index, { approverId }] of steps.entries()) {
    if (approverId) await requireApprover(directory, approverId, `steps.${index}.approverId`);
  }
  if (scope.flowModule.measure === 'money' && steps.some(({ above }) => above)) await fixCurrency(ctx);
  const upsert = ctx.db
    .insertInto('approvalFlows')
    .values({ id: ctx.newId(), companyId: ctx.company.id, module, section: section ?? '', steps })
    .onConflict((clash) => clash.columns(['companyId', 'module', 'section']).doUpdateSet({ steps }));
  return changeFlow(ctx, scope, upsert);
}

/** The section follows its module's flow again. */
export async function removeSectionFlow(ctx, module, section) {
  const scope = await requireScope(ctx, module, section);
  const removal = ctx.db
    .deleteFrom('approvalFlows')
    .where('companyId', '=', ctx.company.id)
    .where('module', '=', module)
    .where('section', '=', section);
  return changeFlow(ctx, scope, removal);
}

/** The route that these steps would give one employee today, if every step were approved. */
export async function previewRoute(
  ctx,
  module,
  { section, steps },
  { employeeId = ctx.caller.id, ...query },
) {
  const { flowModule } = await requireScope(ctx, module, section);
  const figure = readFigure(ctx, flowModule, query.figure, 'figure');
  const directory = openDirectory(ctx);
  const requester = await directory.person(employeeId);
  if (!requester) throw notFound('employee');

  const earlierApproverIds = [];
  const route = [];
  for (const [stepIndex, step] of readSteps(ctx, flowModule, steps).entries()) {
    if (step.approverId && !(await directory.person(step.approverId))) {
      throw invalid({ [`steps.${stepIndex}.approverId`]: 'Choose someone who is on the staff.' });
    }
    const shown = { stepIndex, approverRule: step.approverRule, applies: stepApplies(step, figure) };
    if (!shown.applies) {
      route.push({ ...shown, approvers: [], passes: false, notes: [] });
      continue;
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
      ...shown,
      approvers,
      passes: Boolean(passesAs),
      notes: notes.map((note) => describeNote(ctx, note)),
    });
  }
  return { employeeId, route };
}

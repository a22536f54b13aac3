// Works out where an approval goes next. Nothing here writes.
import { adminsFor, chooseHolders, findObstacle } from './rules/routing.js';
import {
  approverIdsOf,
  close,
  currentStep,
  handOver,
  settle,
  withCurrentStep,
  withNotes,
} from './rules/steps.js';

const findManagerId = async (directory, person) =>
  ('managerId' in person ? person : await directory.person(person.id))?.managerId;

/** The rules that find a person from the requester, each with the trail's note for when there is none. */
const REPORTING_LINES = {
  direct_manager: { findId: findManagerId, missing: 'no_manager' },
  managers_manager: {
    findId: async (directory, requester) =>
      findManagerId(directory, { id: await findManagerId(directory, requester) }),
    missing: 'no_managers_manager',
  },
  department_head: {
    findId: (directory, { id }) => directory.departmentHeadId(id),
    missing: 'no_department_head',
  },
};

/** `requester` is `{id, managerId}`, and without `managerId` is looked up if the step needs it. */
async function findCandidates(directory, step, requester) {
  const isBarred = ({ id }) => step.barredIds && [requester.id, ...step.barredIds].includes(id);
  const toAdmins = async (notes) => ({
    approverId: null,
    candidates: adminsFor(await directory.admins(), requester.id).filter((admin) => !isBarred(admin)),
    notes,
  });
  if (step.approverRule === 'admin' && !step.chosenId) return toAdmins([]);

  const rule = REPORTING_LINES[step.approverRule];
  const person = await directory.person(step.chosenId ?? (await rule.findId(directory, requester)));
  if (!person) return toAdmins([{ code: rule.missing }]);
  const obstacle = findObstacle(person, requester.id);
  if (obstacle) return toAdmins([obstacle]);
  if (isBarred(person)) return toAdmins([{ code: 'approver_barred', name: person.fullName }]);
  return { approverId: person.id, candidates: [person], notes: [] };
}

/** Who would decide a step now: `chooseHolders`'s answer, with `approverId` null where it is the admins. */
export async function routeStep(directory, step, requester, earlierApproverIds) {
  const { approverId, candidates, notes } = await findCandidates(directory, step, requester);
  if (candidates.length === 0)
    return {
      deciders: [],
      holders: [],
      passesAs: { id: null },
      approverId,
      notes: [{ code: 'nobody_else' }],
    };
  const choice = chooseHolders({
    candidates,
    requesterId: requester.id,
    earlierApproverIds: [...earlierApproverIds, ...(step.barredIds ?? [])],
  });
  return { ...choice, approverId, notes: [...notes, ...choice.notes] };
}

const isSameNote = (stored, note) => Object.keys(note).every((key) => stored[key] === note[key]);

/** What the trail should gain when a step that was already waiting is routed again. */
async function describeRerouting(directory, step, route) {
  if (step.approverId !== route.approverId) {
    const fromName = await directory.nameOf(step.approverId);
    return [
      { code: 'step_moved', fromName, toName: await directory.nameOf(route.approverId) },
      ...route.notes,
    ];
  }
  const notes = [];
  for (const { id } of step.holders) {
    if (!route.holders.some((holder) => holder.id === id)) {
      notes.push({ code: 'holder_removed', name: await directory.nameOf(id) });
    }
  }
  const hasNewHolder = route.holders.some(({ id }) => !step.holders.some((holder) => holder.id === id));
  const isNews = (note) => hasNewHolder || !step.notes.some((stored) => isSameNote(stored, note));
  return [...notes, ...route.notes.filter(isNews)];
}

const holdBack = ({ passesAs, approverId }, refusal) => ({
  approverId,
  holders: [{ id: passesAs.id }],
  notes: [{ code: 'step_held_back', name: passesAs.fullName, refusal: refusal.message }],
});

/**
 * Hands the first undecided step to its holders, passing those that need nobody, or approves the item.
 * Given the `refusal` that its approval met, the last step waits for a decision where it would have passed.
 */
export async function advance(
  ctx,
  directory,
  approval,
  { requester = { id: approval.requesterId }, refusal } = {},
) {
  const step = currentStep(approval);
  const isLast = approval.stepIndex === approval.stepCount - 1;
  const goOn = (next) => advance(ctx, directory, next, { requester, refusal });
  if (step.decision === 'approved') {
    return isLast
      ? close(approval, 'approved', ctx.instant)
      : goOn({ ...approval, stepIndex: approval.stepIndex + 1 });
  }

  const usual = await routeStep(directory, step, requester, approverIdsOf(approval.steps));
  const route = usual.passesAs && isLast && refusal ? holdBack(usual, refusal) : usual;
  const notes = step.reachedAt ? await describeRerouting(directory, step, route) : route.notes;
  const routed = {
    ...handOver(withNotes(step, ctx.instant, notes), route.holders, ctx.today),
    approverId: route.approverId,
    reachedAt: step.reachedAt ?? ctx.instant,
  };
  if (!route.passesAs) return withCurrentStep(approval, routed);

  const { id } = route.passesAs;
  const passed = settle(routed, { decision: 'approved', approverId: id, decidedBy: id }, ctx);
  return goOn(withCurrentStep(approval, passed));
}

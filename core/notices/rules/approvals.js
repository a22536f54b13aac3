// The notices that an approval gives rise to.
import { currentStep, holdsToday, stepIdOf } from '../../approvals/rules/steps.js';

export const waitingNotice = (approval, holderId) => ({
  employeeId: holderId,
  kind: 'waiting',
  itemType: approval.itemType,
  itemId: approval.itemId,
  subjectId: approval.requesterId,
  forId: currentStep(approval).holders.find(({ id }) => id === holderId).forId,
  stepId: stepIdOf(approval.id, approval.stepIndex),
});

export function noticesForHolders({ before, after }, today) {
  const step = currentStep(after);
  const heldBefore = (id) =>
    before?.stepIndex === after.stepIndex && holdsToday(currentStep(before), id, today);
  return step.holders
    .filter(({ id }) => holdsToday(step, id, today) && !heldBefore(id))
    .map(({ id }) => waitingNotice(after, id));
}

export function noticesForRequester(approval) {
  const { requesterId, itemType, itemId, status, steps } = approval;
  const about = { employeeId: requesterId, itemType, itemId };
  if (status === 'recorded')
    return [{ ...about, kind: 'changed', action: currentStep(approval).notes[0].code }];
  if (status !== 'approved' && status !== 'rejected') return [];
  const isAmended = status === 'approved' && steps.some((step) => step.isAmended);
  return [{ ...about, kind: 'decided', decision: status, isAmended }];
}

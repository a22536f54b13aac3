// What approvals write to the audit log. Each entry is also listed under the feature of its item.
export const auditOn = (ctx, { itemType, itemId, requesterId }, action, details, entry = {}) =>
  ctx.audit({
    kind: 'approvals',
    alsoKind: ctx.services.approvalKinds[itemType].feature,
    action,
    subjectId: requesterId,
    recordId: itemId,
    details: { itemType, ...details },
    ...entry,
  });

/** An entry for each step that has just counted as approved, without anyone deciding it. */
export function auditPassedSteps(ctx, before, after) {
  for (const [stepIndex, { decision, notes }] of after.steps.entries()) {
    const isNew = decision === 'approved' && before.steps[stepIndex].decision === 'pending';
    const passing = isNew && notes.findLast(({ code }) => code === 'step_passed' || code === 'nobody_else');
    if (passing) auditOn(ctx, after, 'step_passed', { stepIndex, name: passing.name }, { actorId: null });
  }
}

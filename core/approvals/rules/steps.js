// An approval's steps, as stored. Beside what the trail shows, a step has `holders`, who can decide it now
// (a deputy between two dates, `forId` someone), `reachedIds`, who could before in their own right, `standIns`, who
// could as deputies, and `chosenId`, whom its flow or an admin named.
import { distinct } from '../../common/lists.js';

export const stepIdOf = (approvalId, stepIndex) => `${approvalId}-${stepIndex}`;

export function parseStepId(stepId) {
  const [, approvalId = '', stepIndex] = /^(.+)-(\d\d?)$/.exec(stepId) ?? [];
  return { approvalId, stepIndex: Number(stepIndex) };
}

export const newStep = ({ approverRule, approverId }) => ({
  approverRule,
  chosenId: approverId,
  approverId,
  decision: 'pending',
  notes: [],
  holders: [],
  reachedIds: [],
});

export const currentStep = (approval) => approval.steps[approval.stepIndex];

export const withCurrentStep = (approval, step) => ({
  ...approval,
  steps: approval.steps.map((other, index) => (index === approval.stepIndex ? step : other)),
});

/** A note is a `code` from a feature's `trailNotes`, with the values that its words need. */
export const withNotes = (step, at, notes) => ({
  ...step,
  notes: [...step.notes, ...notes.map((note) => ({ at, ...note }))],
});

export const approverIdsOf = (steps) => steps.flatMap(({ decidedBy }) => decidedBy ?? []);

const hasStarted = ({ startDate }, today) => !startDate || startDate <= today;

export const holdsToday = (step, personId, today) =>
  step.holders.some(
    (holder) => holder.id === personId && hasStarted(holder, today) && !(holder.endDate < today),
  );

/** All whom a step has reached, its holders included. */
export function reachOf({ holders, reachedIds, standIns = [] }, today) {
  const isNew = ({ id, forId }) => !standIns.some((known) => known.id === id && known.forId === forId);
  const deputies = holders.filter((holder) => holder.startDate && hasStarted(holder, today) && isNew(holder));
  return {
    reachedIds: distinct([
      ...reachedIds,
      ...holders.filter(({ startDate }) => !startDate).map(({ id }) => id),
    ]),
    standIns: [...standIns, ...deputies.map(({ id, forId }) => ({ id, forId }))],
  };
}

export function hasReached(step, personId, today) {
  const { reachedIds, standIns } = reachOf(step, today);
  return reachedIds.includes(personId) || standIns.some(({ id }) => id === personId);
}

export const handOver = (step, holders, today) => ({ ...step, ...reachOf(step, today), holders });

export const settle = (step, outcome, { instant, today }) => ({
  ...handOver(step, [], today),
  ...outcome,
  decidedAt: instant,
});

/** Ends an approval. Steps that it never got to are `skipped`. */
export const close = (approval, status, instant) => ({
  ...approval,
  status,
  closedAt: instant,
  steps: approval.steps.map((step) =>
    step.decision === 'pending' ? { ...step, decision: 'skipped' } : step,
  ),
});

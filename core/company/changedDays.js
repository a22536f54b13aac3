import { describeTermsChange } from './rules/terms.js';

/**
 * `[{subjectId, from, to}]`: hours or approved leave may now be different on these dates, for a person, for those in a
 * region or on a schedule, or for the whole company. A closed period learns of a change in no other way, so every
 * write that can alter a past day emits this. Naming too many dates does no harm.
 */
export const DAYS_CHANGED = 'daysChanged';

/** These sort before and after every date. */
export const [EARLIEST, LATEST] = ['0', '9'];

/** The change that reaches from the first of some dates to the last. */
export function spanning(subjectId, dates) {
  const inOrder = [...dates].sort();
  return { subjectId, from: inOrder[0], to: inOrder.at(-1) };
}

export const announceChangedDates = (ctx, subjectId, dates) =>
  ctx.emit(DAYS_CHANGED, [spanning(subjectId, dates)]);

/** The change from the date on which two versions of some terms first differ, as a list of one or none. */
export function changeOfTerms(subjectId, before, after) {
  const changes = describeTermsChange(before, after);
  if (Object.keys(changes).length === 0) return [];
  return [{ subjectId, from: changes.effectiveFrom?.to ?? EARLIEST, to: LATEST }];
}

/** `before` is the company, a region or a schedule, with the terms that it had. */
export const announceChangedTerms = (ctx, before, terms) =>
  ctx.emit(DAYS_CHANGED, changeOfTerms(before.id, before.terms, terms));

// What an employee sees of the types. One that is offered to named people must not tell them who the others are.
import { isOffered } from './rules/policy.js';
import { typesDrawnOn } from './rules/spendings.js';

function withOwnOffer(policy, employeeId) {
  const { offeredTo } = policy;
  if (!offeredTo?.employeeIds) return policy;
  const employeeIds = offeredTo.employeeIds.filter((id) => id === employeeId);
  return { ...policy, offeredTo: { ...offeredTo, employeeIds } };
}

export const asSeenBy = (type, employeeId) => ({
  ...withOwnOffer(type, employeeId),
  earlierTerms: type.earlierTerms.map((terms) => withOwnOffer(terms, employeeId)),
});

/** Whether a type is offered to a person on a date, or will be under terms that are already set. */
export const isOfferedSince = (person, type, since) =>
  isOffered(person, type, since) ||
  person.calendar.terms.some(({ from }) => from > since && isOffered(person, type, from));

/** The types that a person is offered or has used, and those that these count against. */
export function typesSeenBy(ledger, since) {
  const isUsed = ({ id }) => ledger.requests.some(({ leaveTypeId }) => leaveTypeId === id);
  const seen = ledger.types
    .filter((type) => isOfferedSince(ledger, type, since) || isUsed(type))
    .flatMap((type) => typesDrawnOn(ledger, type));
  return ledger.types.filter((type) => seen.includes(type)).map((type) => asSeenBy(type, ledger.employeeId));
}

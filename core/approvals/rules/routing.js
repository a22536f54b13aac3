// Who decides a step. A person here is `{id, fullName, role, isWorking, deputy}`, and a deputy
// `{id, fullName, startDate, endDate}`.
import { describeDate } from '../../common/dates.js';

export const canApprove = (person) => Boolean(person?.isWorking) && person.role !== 'employee';

/** Why the person to whom a step points cannot decide it, or null if they can. */
export function findObstacle(person, requesterId) {
  if (!person) return 'No manager is set';
  if (person.id === requesterId) return `${person.fullName} cannot decide their own request`;
  if (!person.isWorking) return `${person.fullName} is no longer on the staff`;
  return canApprove(person) ? null : `${person.fullName} is no longer an approver`;
}

/** The admins who may decide this person's item: the requester only where there is no other. */
export function adminsFor(admins, requesterId) {
  const others = admins.filter(({ id }) => id !== requesterId);
  return others.length > 0 ? others : admins;
}

function standInsFor(deciders, barredIds) {
  const taken = new Set([...barredIds, ...deciders.map(({ id }) => id)]);
  const standIns = [];
  for (const { deputy, fullName } of deciders) {
    if (!deputy || taken.has(deputy.id)) continue;
    taken.add(deputy.id);
    const { id, startDate, endDate } = deputy;
    standIns.push({
      holder: { id, startDate, endDate },
      note: `${deputy.fullName} stands in for ${fullName} from ${describeDate(startDate)} to ${describeDate(endDate)}.`,
    });
  }
  return standIns;
}

/**
 * Narrows a step's candidates to its `holders`, with `notes` on whatever is not obvious. Two steps mean
 * two people, so where every candidate approved earlier there are no holders and it `passesAs` one of them.
 */
export function chooseHolders({ candidates, requesterId, earlierApproverIds }) {
  const approvedEarlier = ({ id }) => earlierApproverIds.includes(id);
  const deciders = candidates.filter((person) => !approvedEarlier(person));
  if (deciders.length === 0) {
    const [passesAs] = candidates;
    const note = `Counts as approved by ${passesAs.fullName}, who approved an earlier step and would be asked again.`;
    return { deciders, holders: [], passesAs, notes: [note] };
  }
  const standIns = standInsFor(deciders, [requesterId, ...earlierApproverIds]);
  const notes = [
    ...deciders
      .filter(({ id }) => id === requesterId)
      .map(({ fullName }) => `${fullName} is the only active admin, so may decide their own request.`),
    ...candidates
      .filter(approvedEarlier)
      .map(({ fullName }) => `${fullName} approved an earlier step, so another admin decides this one.`),
    ...standIns.map(({ note }) => note),
  ];
  const holders = [...deciders.map(({ id }) => ({ id })), ...standIns.map(({ holder }) => holder)];
  return { deciders, holders, passesAs: null, notes };
}

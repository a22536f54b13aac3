// Who decides a step. A person here is `{id, fullName, isWorking, isApprover, deputy}`, and a deputy
// `{id, fullName, startDate, endDate}`.

export const canApprove = (person) => Boolean(person?.isApprover);

const noteOn = (code, { fullName }) => ({ code, name: fullName });

/** A note of why the person to whom a step points cannot decide it, or null if they can. */
export function findObstacle(person, requesterId) {
  if (person.id === requesterId) return noteOn('own_request', person);
  if (!person.isWorking) return noteOn('approver_left', person);
  return canApprove(person) ? null : noteOn('not_an_approver', person);
}

/** The admins who may decide this person's item: the requester only where there is no other. */
export function adminsFor(admins, requesterId) {
  const others = admins.filter(({ id }) => id !== requesterId);
  return others.length > 0 ? others : admins;
}

function standInsFor(deciders, barredIds) {
  const taken = new Set([...barredIds, ...deciders.map(({ id }) => id)]);
  const standIns = [];
  for (const { id: forId, deputy, fullName } of deciders) {
    if (!deputy || taken.has(deputy.id)) continue;
    taken.add(deputy.id);
    const { id, startDate, endDate } = deputy;
    standIns.push({
      holder: { id, forId, startDate, endDate },
      note: { code: 'deputy_stands_in', deputyName: deputy.fullName, name: fullName, startDate, endDate },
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
    return { deciders, holders: [], passesAs, notes: [noteOn('step_passed', passesAs)] };
  }
  const standIns = standInsFor(deciders, [requesterId, ...earlierApproverIds]);
  const notes = [
    ...deciders.filter(({ id }) => id === requesterId).map((person) => noteOn('only_admin', person)),
    ...candidates.filter(approvedEarlier).map((person) => noteOn('approved_earlier', person)),
    ...standIns.map(({ note }) => note),
  ];
  const holders = [...deciders.map(({ id }) => ({ id })), ...standIns.map(({ holder }) => holder)];
  return { deciders, holders, passesAs: null, notes };
}

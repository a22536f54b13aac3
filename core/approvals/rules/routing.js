/**
 * Who can decide a step. `preferredId` is the person its rule points to, or null for the admins.
 * `passesAs` names the earlier approver as whom it passes, where it could only be theirs again.
 */
export function chooseApprovers({ preferredId, requesterId, adminIds, earlierApproverIds }) {
  const otherAdmins = adminIds.filter((id) => id !== requesterId);
  const admins = otherAdmins.length > 0 ? otherAdmins : adminIds;
  const isPersonal = Boolean(preferredId) && preferredId !== requesterId;
  const candidates = isPersonal ? [preferredId] : admins;
  const approverIds = candidates.filter((id) => !earlierApproverIds.includes(id));
  return { isPersonal, approverIds, passesAs: approverIds.length === 0 ? candidates[0] : null };
}

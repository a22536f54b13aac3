// Who is told of what. Nobody is told of their own doing, except where it guards their account.
import { CODE_USED, CODES_REQUESTED, PASSWORD_CHANGED } from '../accounts/index.js';
import { APPROVAL_MOVED } from '../approvals/index.js';
import { currentStep, holdsToday } from '../approvals/rules/steps.js';
import { CLAIMS_PAID, PAYMENTS_UNDONE } from '../claims/index.js';
import { groupBy } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { DOCUMENTS_PUBLISHED, DOCUMENTS_WITHDRAWN } from '../pay/index.js';
import { STAFF_CHANGED } from '../people/events.js';
import { SENSITIVE_FIELD_CHANGED } from '../profile/index.js';
import { revokeLostFeeds } from './feeds.js';
import { clearFormerApprovers, markItemRead } from './inbox.js';
import { notify } from './notify.js';
import { queueMail } from './outbox.js';
import { noticesForHolders, noticesForRequester } from './rules/approvals.js';

const notifyOthers = (ctx, notices) =>
  notify(
    ctx,
    notices.filter(({ employeeId }) => employeeId !== ctx.caller?.id),
  );

async function tellOfApproval(ctx, move) {
  const { before, after } = move;
  const callerId = ctx.caller?.id;
  if (before && holdsToday(currentStep(before), callerId, ctx.today)) await markItemRead(ctx, after.itemId);
  await notifyOthers(ctx, [...noticesForHolders(move, ctx.today), ...noticesForRequester(after)]);
}

const tellOfClaims = (what) => (ctx, claims) =>
  notifyOthers(
    ctx,
    claims.map(({ id, employeeId }) => ({ ...what, employeeId, itemType: 'claim', itemId: id })),
  );

/** Tells each owner of `[{id, employeeId, kind}]` once, however many are theirs. Returns how many people that is. */
export async function tellOfDocuments(ctx, kind, documents) {
  const notices = [...groupBy(documents, ({ employeeId }) => employeeId)].map(([employeeId, own]) => ({
    employeeId,
    kind,
    itemType: own[0].kind,
    itemId: own[0].id,
    documentIds: own.map(({ id }) => id),
    count: own.length,
  }));
  await notify(ctx, notices);
  return notices.length;
}

const accountNotice = (kind, employeeId) => ({ employeeId, kind, itemType: 'account', itemId: employeeId });

async function tellOfStaffChanges(ctx, staffChanges) {
  const changing = (field) =>
    staffChanges.filter(({ before, after }) => before?.[field] && before[field] !== after[field]);
  await notify(ctx, [
    ...changing('email')
      // Only erasure takes the address of someone who cannot sign in, and gives them no other.
      .filter(({ after }) => after.email || can(after, 'signedIn'))
      .map(({ before }) => ({ ...accountNotice('email_changed', before.id), address: before.email })),
    ...changing('nationalIdMasked')
      .filter(({ after }) => can(after, 'signedIn'))
      .map(({ after }) => accountNotice('sensitive_changed', after.id)),
  ]);
}

const tellOfNewPassword = (ctx, { employee }) =>
  notify(ctx, [accountNotice('password_changed', employee.id)]);

export const listeners = {
  [APPROVAL_MOVED]: tellOfApproval,
  [CLAIMS_PAID]: tellOfClaims({ kind: 'paid' }),
  [PAYMENTS_UNDONE]: tellOfClaims({ kind: 'changed', action: 'payment_undone' }),
  [DOCUMENTS_PUBLISHED]: (ctx, documents) => tellOfDocuments(ctx, 'document_published', documents),
  [DOCUMENTS_WITHDRAWN]: (ctx, documents) => tellOfDocuments(ctx, 'document_withdrawn', documents),
  async [STAFF_CHANGED](ctx, staffChanges) {
    await revokeLostFeeds(ctx, staffChanges);
    await clearFormerApprovers(ctx, staffChanges);
    await tellOfStaffChanges(ctx, staffChanges);
  },
  [SENSITIVE_FIELD_CHANGED]: (ctx, { employeeId }) =>
    notify(ctx, [accountNotice('sensitive_changed', employeeId)]),
  [PASSWORD_CHANGED]: tellOfNewPassword,
  [CODE_USED]: (ctx, use) => use.isReset && tellOfNewPassword(ctx, use),
  [CODES_REQUESTED]: (ctx, { employeeIds, purpose }) =>
    queueMail(
      ctx,
      employeeIds.map((employeeId) => ({ employeeId, kind: purpose })),
      { isBulk: employeeIds.length > 1 },
    ),
};

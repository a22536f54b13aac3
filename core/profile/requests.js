// Asking for a change, entering one for someone else, and taking a request back.
import { openApproval, recordAdminAction, withdrawApproval } from '../approvals/index.js';
import { conflict, forbidden, invalid, notFound } from '../common/errors.js';
import { insertRow, updateRow } from '../database/rows.js';
import { holdFiles, requireOwnFile } from '../files/uses.js';
import { listAdminIds, requireUnerased } from '../people/records.js';
import { applyChange } from './applying.js';
import { draftChange } from './drafting.js';
import { requireChange } from './records.js';
import { actionOf, fieldsOf, hasSensitive, isBuiltIn, PROOF_REQUIRED } from './rules.js';
import { findSection } from './sections.js';
import { canResend, showChange, showChangeIn } from './views.js';

const OWN_RECORD =
  "Changes to your own record go through approval like anyone's. Use the Me tab, or ask another admin.";

/** The record of one of the company's own sections, or null for a built-in one. */
async function requireSectionInUse(ctx, section) {
  if (isBuiltIn(section)) return null;
  const ownSection = await findSection(ctx, section);
  if (!ownSection?.active) throw invalid({ section: 'Choose a section of the profile that is in use.' });
  return ownSection;
}

async function requireOwnChange(ctx, id) {
  const change = await requireChange(ctx, id);
  if (change.employeeId !== ctx.caller.id) throw notFound('request');
  return change;
}

async function requireResendable(ctx, id, section) {
  const earlier = await requireOwnChange(ctx, id);
  if (earlier.section !== section) throw invalid({ resendOfId: 'That request is for another section.' });
  if (!(await canResend(ctx, earlier)))
    throw conflict('This was already sent again. See your change requests.', 'already_resent');
  return earlier;
}

/** Answers the stored `change`, the same as it is `shown`, and the `item` that approvals keeps. */
async function storeChange(ctx, asked, columns) {
  const { employee, section, ownSection, earlier } = asked;
  const { attachmentId } = columns;
  const draft = await draftChange(ctx, asked);
  if (attachmentId) await requireOwnFile(ctx, attachmentId, 'attachmentId');
  const change = await insertRow(ctx, 'profileChanges', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId: employee.id,
    ...draft,
    resendOfId: earlier?.id ?? null,
    enteredBy: null,
    remark: null,
    createdAt: ctx.instant,
    decidedAt: null,
    ...columns,
  });
  if (attachmentId) {
    // The proof of a sensitive value shows it whole.
    const purpose = ownSection && hasSensitive(ownSection.fields) ? 'sensitive' : 'attachment';
    await holdFiles(ctx, { itemId: change.id, ownerId: employee.id, purpose }, [attachmentId]);
  }
  const shown = showChangeIn(ownSection, change);
  const summary = {
    section,
    action: actionOf(change),
    fields: fieldsOf(change),
    relativeName: change.relativeName,
    ...(ownSection && { sectionName: ownSection.name, labels: shown.fields.map(({ label }) => label) }),
  };
  const item = { itemType: 'profile', itemId: change.id, requesterId: employee.id, section, summary };
  return { change, shown, item };
}

export async function requestChange(ctx, { section, after, attachmentId = null, resendOfId }) {
  const ownSection = await requireSectionInUse(ctx, section);
  if (ownSection?.adminOnly) throw forbidden(`Only an admin can change ${ownSection.name}.`);
  const earlier = resendOfId ? await requireResendable(ctx, resendOfId, section) : null;
  const asked = { employee: ctx.caller, section, ownSection, sent: after, earlier };
  const { shown, item } = await storeChange(ctx, asked, { attachmentId, status: 'pending' });
  if (ownSection?.proofRequired && !attachmentId)
    throw invalid({ attachmentId: PROOF_REQUIRED }, 'proof_required');
  await openApproval(ctx, item);
  return shown;
}

/** An admin's entry holds at once. Only a sole admin, whom nobody could check, may make one for themselves. */
export async function enterChange(ctx, employeeId, { section, after, attachmentId = null }) {
  const employee = await requireUnerased(ctx, employeeId);
  if (employee.id === ctx.caller.id && (await listAdminIds(ctx)).length > 1) throw forbidden(OWN_RECORD);
  const asked = { employee, section, ownSection: await requireSectionInUse(ctx, section), sent: after };
  const columns = { attachmentId, status: 'approved', enteredBy: ctx.caller.id, decidedAt: ctx.instant };
  const { change, shown, item } = await storeChange(ctx, asked, columns);
  await applyChange(ctx, change);
  await recordAdminAction(ctx, item, { note: { code: 'profile_change_entered' } });
  return shown;
}

export async function withdrawChange(ctx, id) {
  const request = await requireOwnChange(ctx, id);
  if (request.status !== 'pending') throw conflict(`This request has already been ${request.status}.`);
  const outcome = { status: 'withdrawn', decidedAt: ctx.instant };
  await updateRow(ctx, 'profileChanges', id, outcome);
  await withdrawApproval(ctx, id);
  return showChange(ctx, { ...request, ...outcome });
}

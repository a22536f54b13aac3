// Asking for a change, and taking the request back.
import { openApproval, withdrawApproval } from '../approvals/index.js';
import { conflict, invalid, notFound, Refusal } from '../common/errors.js';
import { insertRow, updateRow } from '../database/rows.js';
import { holdFiles, requireOwnFile } from '../files/uses.js';
import { requireFreeEmail } from '../people/employees.js';
import { findDateProblems, toStoredFields } from '../people/rules.js';
import { listPendingChanges, readRelatives, requireChange } from './records.js';
import {
  actionOf,
  fieldsOf,
  findPendingOn,
  MOST_RELATIVES_IN_SECTION,
  particularsOf,
  toChange,
} from './rules.js';

const ALREADY_PENDING = 'A change to this is already waiting for approval. Withdraw that request first.';

async function changeToParticulars(ctx, sent) {
  // The national ID is masked here, before anything is stored or answered.
  const { nationalIdMasked, ...plain } = toStoredFields(sent);
  const asked = { ...plain, ...('nationalId' in sent && { nationalId: nationalIdMasked }) };
  const change = toChange('particulars', particularsOf(ctx.caller), asked);
  if (change.after.email) await requireFreeEmail(ctx, ctx.caller.id, change.after.email, 'after.email');
  return { ...change, relativeName: null };
}

async function changeToRelative(ctx, section, sent, pending) {
  const rows = (await readRelatives(ctx, ctx.caller.id))[section];
  const current = rows.find(({ id }) => id === sent.id);
  if (sent.id && !current) throw notFound(section === 'family' ? 'family member' : 'emergency contact');
  const added = pending.filter((other) => other.section === section && actionOf(other) === 'add');
  if (!current && rows.length + added.length >= MOST_RELATIVES_IN_SECTION) {
    throw invalid({ after: `At most ${MOST_RELATIVES_IN_SECTION} people can be listed here.` });
  }
  return { ...toChange(section, current, sent), relativeName: (current ?? sent).name };
}

function requireSoundBirthDate({ caller, today }, { section, after: { dateOfBirth } }) {
  if (!dateOfBirth) return;
  const person = section === 'particulars' ? caller : {};
  const problem = findDateProblems(person, { ...person, dateOfBirth }, today).dateOfBirth;
  if (problem) throw invalid({ 'after.dateOfBirth': problem });
}

function requireFreeFields(change, pending) {
  const { section, after } = change;
  const held = fieldsOf(change).filter((field) =>
    findPendingOn(pending, { section, rowId: after.id, field }),
  );
  if (held.length === 0) return;
  const fields = Object.fromEntries(held.map((field) => [`after.${field}`, ALREADY_PENDING]));
  throw new Refusal(409, 'change_pending', ALREADY_PENDING, { fields });
}

export async function requestChange(ctx, { section, after, attachmentId = null }) {
  const employeeId = ctx.caller.id;
  const pending = await listPendingChanges(ctx, employeeId);
  const change =
    section === 'particulars'
      ? await changeToParticulars(ctx, after)
      : await changeToRelative(ctx, section, after, pending);
  const fields = fieldsOf(change);
  if (fields.length === 0)
    throw invalid({ after: 'Nothing here differs from what is on record.' }, 'no_change');
  requireSoundBirthDate(ctx, change);
  requireFreeFields(change, pending);
  if (attachmentId) await requireOwnFile(ctx, attachmentId, 'attachmentId');

  const request = await insertRow(ctx, 'profileChanges', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId,
    ...change,
    attachmentId,
    status: 'pending',
    remark: null,
    createdAt: ctx.instant,
    decidedAt: null,
  });
  if (attachmentId) await holdFiles(ctx, { itemId: request.id, ownerId: employeeId }, [attachmentId]);
  const summary = { section, action: actionOf(change), fields, relativeName: change.relativeName };
  await openApproval(ctx, {
    itemType: 'profile',
    itemId: request.id,
    requesterId: employeeId,
    section,
    summary,
  });
  return request;
}

export async function withdrawChange(ctx, id) {
  const request = await requireChange(ctx, id);
  if (request.employeeId !== ctx.caller.id) throw notFound('request');
  if (request.status !== 'pending') throw conflict(`This request has already been ${request.status}.`);
  const outcome = { status: 'withdrawn', decidedAt: ctx.instant };
  await updateRow(ctx, 'profileChanges', id, outcome);
  await withdrawApproval(ctx, id);
  return { ...request, ...outcome };
}

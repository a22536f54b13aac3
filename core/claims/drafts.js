import { conflict, invalid } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { toMinor } from '../common/money.js';
import { fixCurrency } from '../company/settings.js';
import { prepared } from '../database/prepared.js';
import { insertRow, insertRows, updateRow } from '../database/rows.js';
import { holdFiles, releaseFiles, requireOwnFile } from '../files/uses.js';
import { nextSavedAt, requireLatestCopy } from './draftCopies.js';
import { requireRoomForDraft } from './draftQuota.js';
import { selectItems } from './items.js';
import { describeClaim, templatesOf } from './reading.js';
import {
  findByKey,
  inStatus,
  keyOfCopy,
  requireDraft,
  requireOwnClaim,
  sumOf,
  toClaim,
  toItem,
} from './records.js';
import { checkClaim, retiredMessage } from './rules/checks.js';
import { isClosed, toItemInput } from './rules/claims.js';
import { isBlank } from '../common/customFields.js';
import { rateOn, withCurrentRates } from './rules/rates.js';
import { moveToVersion } from './rules/versions.js';
import { findTemplate, hasPass } from './templates.js';

const LISTED_DESCRIPTION_LENGTH = 80;

const deleteItems = prepared((db, p) => db.deleteFrom('claimItems').where('claimId', '=', p.id));

const deleteClaim = prepared((db, p) => db.deleteFrom('claims').where('id', '=', p.id));

export function requireInUse(template) {
  if (!template.active) throw invalid({ templateId: retiredMessage(template) }, 'template_retired');
}

/** A draft stays on its version until the body names another. */
async function chooseTemplates(ctx, body, draft) {
  const current = await findTemplate(ctx, body.templateId);
  if (!current) throw invalid({ templateId: 'There is no such claim template.' });
  const heldVersion = draft?.templateId === current.id ? draft.templateVersion : null;
  if (!heldVersion) requireInUse(current);
  const version = body.templateVersion ?? heldVersion ?? current.version;
  if (version === current.version) return { own: current, current };
  if (version !== heldVersion && !hasPass(ctx, body)) {
    throw invalid({
      templateVersion: `This template is now at version ${current.version}. Move the draft to it.`,
    });
  }
  return { own: withCurrentRates(await findTemplate(ctx, current.id, version), current), current };
}

const figureText = (figure) => (isBlank(figure) ? null : String(figure));

/** `prices` are the items' checks. */
async function toItemRows(ctx, claimId, items, prices, template) {
  const receipts = [];
  for (const [position, { receiptFileId }] of items.entries()) {
    receipts.push(
      receiptFileId && (await requireOwnFile(ctx, receiptFileId, `items.${position}.receiptFileId`)),
    );
  }
  return items.map((item, position) => ({
    claimId,
    position,
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId: ctx.caller.id,
    live: false,
    date: item.date ?? null,
    amount: prices[position].minor,
    payable: prices[position].minor,
    quantity: figureText(item.quantity),
    unitRate: rateOn(template, item.date),
    originalAmount: item.originalAmount ? toMinor(item.originalAmount, item.originalCurrency) : null,
    originalCurrency: item.originalCurrency ?? null,
    rate: figureText(item.rate),
    taxRate: figureText(item.taxRate),
    taxAmount: prices[position].tax,
    values: item.values ? JSON.stringify(item.values) : null,
    receiptFileId: receipts[position]?.id ?? null,
    receiptKey: receipts[position]?.contentKey ?? null,
    description: item.description ?? '',
  }));
}

async function clearItems(ctx, draft) {
  await deleteItems(ctx, draft);
  await releaseFiles(ctx, draft.id);
}

function newDraft(ctx, draftKey) {
  const id = ctx.newId();
  const undecided = { remark: null, submittedAt: null, approvedOn: null, paidOn: null };
  return {
    id,
    companyId: ctx.company.id,
    employeeId: ctx.caller.id,
    draftKey: draftKey ?? id,
    ...inStatus('draft'),
    ...undecided,
  };
}

/** Stores the body as a new draft, or over `draft`. */
export async function saveDraft(ctx, body, { draft, draftKey } = {}) {
  requireLatestCopy(draft, body.savedAt);
  const templates = await chooseTemplates(ctx, body, draft);
  const { prices, problems } = checkClaim(body, templates.own, {
    currency: ctx.company.currency,
    isDraft: true,
  });
  if (problems) throw invalid(problems);

  await requireRoomForDraft(ctx, body.items?.length ?? 0, draft);
  const claim = draft ?? newDraft(ctx, draftKey);
  const items = await toItemRows(ctx, claim.id, body.items ?? [], prices, templates.own);
  const described = items.find(({ description }) => description);
  const contents = {
    templateId: templates.own.id,
    templateVersion: templates.own.version,
    templateName: templates.own.name,
    values: JSON.stringify(body.values ?? {}),
    total: sumOf(items, 'amount'),
    payable: sumOf(items, 'amount'),
    itemCount: items.length,
    description: described ? [...described.description].slice(0, LISTED_DESCRIPTION_LENGTH).join('') : null,
    savedAt: nextSavedAt(ctx, draft),
  };
  if (draft) await clearItems(ctx, draft);
  await (draft
    ? updateRow(ctx, 'claims', draft.id, contents)
    : insertRow(ctx, 'claims', { ...claim, ...contents }));
  await insertRows(ctx, 'claimItems', items);
  await holdFiles(
    ctx,
    { itemId: claim.id, ownerId: ctx.caller.id },
    items.flatMap(({ receiptFileId }) => receiptFileId ?? []),
  );
  if (items.some(({ amount, rate, taxAmount }) => amount || rate || taxAmount)) await fixCurrency(ctx);
  return describeClaim(ctx, { ...claim, ...contents }, templates);
}

/** The phone names its drafts, so however often one is sent, it is one claim. */
export async function saveDraftByKey(ctx, draftKey, body) {
  if (draftKey.length > LIMITS.nameLength)
    throw invalid({ key: `Use at most ${LIMITS.nameLength} characters.` });
  const stored = await findByKey(ctx, { employeeId: ctx.caller.id, draftKey });
  return saveDraft(ctx, body, { draft: stored && requireDraft(stored), draftKey });
}

/** Answers `{claim}`, which is null where the caller has none with this key. */
export async function readByKey(ctx, draftKey) {
  const stored = await findByKey(ctx, { employeeId: ctx.caller.id, draftKey });
  return { claim: stored ? await describeClaim(ctx, stored) : null };
}

export async function deleteDraft(ctx, id) {
  const draft = requireDraft(await requireOwnClaim(ctx, id));
  await clearItems(ctx, draft);
  await deleteClaim(ctx, draft);
  return { id };
}

/** Answers the copy that was already made, if there is one. */
export async function copyToDraft(ctx, id) {
  const { currency } = ctx.company;
  const row = await requireOwnClaim(ctx, id);
  if (!isClosed(row)) throw conflict('Only a rejected or withdrawn claim can be copied.');
  const draftKey = keyOfCopy(row);
  const copy = await findByKey(ctx, { employeeId: row.employeeId, draftKey });
  if (copy) {
    ctx.unchanged();
    return { ...(await describeClaim(ctx, copy)), notCopied: [] };
  }
  const { own, current } = await templatesOf(ctx, row);
  const original = {
    values: toClaim(row, currency).values,
    items: (await selectItems(ctx, row)).map((item) => toItemInput(toItem(item, currency))),
  };
  const { lost, ...moved } = moveToVersion(original, own, current, currency);
  return { ...(await saveDraft(ctx, { templateId: current.id, ...moved }, { draftKey })), notCopied: lost };
}

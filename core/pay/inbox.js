// The employee's side: their own documents, and their consent to getting them here.
import { notFound, Refusal } from '../common/errors.js';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { findRow } from '../database/rows.js';
import { PDF } from '../files/rules.js';
import { Download } from '../runtime/download.js';
import { lockFor } from '../runtime/locks.js';
import { signLink } from '../runtime/signedLinks.js';
import { findHold } from './holds.js';
import { current, DOCUMENT_COLUMNS, toDocument } from './records.js';
import { savedFileName } from './rules/periods.js';

const SHOWN_ON_HOME = 3;
const AFTER_EVERY_PERIOD = '9999';

const standing = (db) =>
  db.selectFrom('payDocuments').select(DOCUMENT_COLUMNS).where('withdrawnAt', 'is', null);
const own = (db, p) => standing(db).where('employeeId', '=', p.employeeId);

const listByPublication = pagedList(own, { toItem: toDocument });

const selectByPeriod = prepared((db, p) =>
  own(db, p)
    .where('kind', '=', p.kind)
    .where(({ eb, refTuple, tuple }) => eb(refTuple('period', 'id'), '<', tuple(p.period, p.id)))
    .orderBy('period', 'desc')
    .orderBy('id', 'desc')
    .limit(rowLimit(p.limit)),
);

/** Newest first: of one kind by period, and of both by publication. */
export async function listOwnDocuments(ctx, query) {
  const employeeId = ctx.caller.id;
  if (!query.kind) return listByPublication(ctx, { ...query, employeeId });
  const { kind, limit = DEFAULT_PAGE_SIZE, cursor = AFTER_EVERY_PERIOD } = query;
  const [period, id = ''] = cursor.split('_');
  const rows = await selectByPeriod(ctx, { employeeId, kind, period, id, limit: limit + 1 });
  return toPage(rows, limit, toDocument, (row) => `${row.period}_${row.id}`);
}

const selectUnopened = prepared((db, p) =>
  db
    .selectFrom('payDocuments')
    .select(DOCUMENT_COLUMNS)
    .where('employeeId', '=', p.employeeId)
    .where('openedAt', 'is', null)
    .$call(current)
    .orderBy('id', 'desc')
    .limit(SHOWN_ON_HOME),
);

export const listNewDocuments = async (ctx) =>
  (await selectUnopened(ctx, { employeeId: ctx.caller.id })).map(toDocument);

const findStanding = preparedOne((db, p) => standing(db).where('id', '=', p.id));

export async function requireOwnDocument(ctx, id) {
  const document = await findStanding(ctx, { id });
  if (document?.employeeId !== ctx.caller.id) throw notFound('document');
  return toDocument(document);
}

const markOpened = preparedOne((db, p) =>
  db
    .updateTable('payDocuments')
    .set(({ fn, val }) => ({ openedAt: fn.coalesce('openedAt', val(p.openedAt)) }))
    .where('id', '=', p.id)
    .where('withdrawnAt', 'is', null)
    .returning('id'),
);

/** The first link counts as opening, so that a withdrawal never misses someone who may have read it. */
export async function linkToDocument(ctx, id) {
  const [document, hold] = await Promise.all([requireOwnDocument(ctx, id), findHold(ctx, ctx.caller.id)]);
  if (hold) {
    const message =
      'Your password was reset. Your pay documents open once your manager or an admin confirms that it was you.';
    throw new Refusal(403, 'reset_unconfirmed', message);
  }
  if (!document.openedAt) {
    const lock = lockFor(ctx.company.id, ctx.caller.id);
    const stillStands = await ctx.services.database.write(lock, (connection) =>
      markOpened({ connection }, { id, openedAt: ctx.instant }),
    );
    if (!stillStands) throw notFound('document');
  }
  return { ...signLink(ctx, `/pay-documents/${id}/content`), name: savedFileName(document), mediaType: PDF };
}

/** Before the caller takes all their documents at once. While a reset is unconfirmed they get none. */
export async function markAllOpened(ctx) {
  const { company, caller, instant } = ctx;
  if (await findHold(ctx, caller.id)) return;
  await ctx.services.database.write(lockFor(company.id, caller.id), ({ db }) =>
    db
      .updateTable('payDocuments')
      .set({ openedAt: instant })
      .where('employeeId', '=', caller.id)
      .where('openedAt', 'is', null)
      .where('withdrawnAt', 'is', null)
      .execute(),
  );
}

export async function openLinkedDocument(ctx, id) {
  const document = await findStanding(ctx, { id });
  if (!document) throw notFound('document');
  return new Download({
    fileId: document.fileId,
    name: savedFileName(document),
    mediaType: PDF,
    inline: true,
  });
}

export async function readConsent(ctx) {
  const consent = await findRow(ctx, 'payConsents', ctx.caller.id);
  return {
    required: ctx.company.requireDeliveryConsent,
    given: Boolean(consent?.given),
    changedAt: consent?.changedAt ?? null,
  };
}

export async function setConsent(ctx, { given }) {
  const before = await readConsent(ctx);
  if (before.changedAt && before.given === given) {
    ctx.unchanged();
    return before;
  }
  const changes = { given, changedAt: ctx.instant };
  await ctx.db
    .insertInto('payConsents')
    .values({ id: ctx.caller.id, companyId: ctx.company.id, ...changes })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
  ctx.audit({ action: given ? 'delivery_consent_given' : 'delivery_consent_withdrawn' });
  return { ...before, ...changes };
}

import { conflict, invalid, notFound } from '../common/errors.js';
import { distinct } from '../common/lists.js';
import { fromMinor, toMinor } from '../common/money.js';
import { can } from '../common/permissions.js';
import { NEW_YEAR } from '../common/years.js';
import { requireFreeName } from '../company/names.js';
import { fixCurrency } from '../company/settings.js';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { decoder, insertRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { toStoredFields } from '../common/customFields.js';
import { nextLimits } from './rules/limits.js';
import { nextRates } from './rules/rates.js';
import { describeDifferences } from './rules/versions.js';
import { findTemplatePriceProblems } from './schemas.js';

const COLUMNS = [
  'templateId as id',
  'versions.version',
  'name',
  'fields',
  'maxPerItem',
  'receiptRequired',
  'versions.active',
  'unitName',
  'unitRate',
  'rates',
  'yearlyLimits',
  'yearStartsOn',
  'asksTax',
  'taxRates',
  'savedAt',
];

const decode = decoder({
  flags: ['receiptRequired', 'active', 'asksTax'],
  json: ['fields', 'rates', 'yearlyLimits', 'taxRates'],
});

function toTemplate({ company }, row) {
  const template = decode(row);
  template.companyId = company.id;
  template.maxPerItem &&= fromMinor(template.maxPerItem, company.currency);
  template.rateFrom = template.rates.at(-1)?.from ?? null;
  template.yearlyLimit = template.yearlyLimits.at(-1)?.limit ?? null;
  return template;
}

const allVersions = (db, p) =>
  db
    .selectFrom('claimTemplates as templates')
    .innerJoin('claimTemplateVersions as versions', 'templateId', 'templates.id')
    .select(COLUMNS)
    .where('templates.companyId', '=', p.companyId);

const currentVersions = (db, p) => allVersions(db, p).whereRef('versions.version', '=', 'templates.version');

const selectCurrent = preparedOne((db, p) => currentVersions(db, p).where('templates.id', '=', p.id));

const selectAllCurrent = prepared(currentVersions);

const selectVersion = preparedOne((db, p) =>
  allVersions(db, p).where('templates.id', '=', p.id).where('versions.version', '=', p.version),
);

const selectPage = pagedList(
  (db, p) => currentVersions(db, p).where('versions.active', 'in', [p.active, p.orActive]),
  { idColumn: 'templates.id' },
);

const selectNames = prepared((db, p) =>
  currentVersions(db, p)
    .clearSelect()
    .select(['templates.id', 'name', 'versions.active'])
    .orderBy('templates.id'),
);

const selectLimited = prepared((db, p) =>
  currentVersions(db, p).where('versions.active', '=', 1).where('yearlyLimits', '<>', '[]'),
);

const selectHistory = prepared((db, p) =>
  allVersions(db, p)
    .innerJoin('employees', 'employees.id', 'savedBy')
    .select('fullName as savedByName')
    .where('templates.id', '=', p.id)
    .where('versions.version', '<', p.before)
    .orderBy('versions.version', 'desc')
    .limit(rowLimit(p.limit)),
);

async function readTemplate(ctx, select, values) {
  const row = await select(ctx, { ...values, companyId: ctx.company.id });
  return row && toTemplate(ctx, row);
}

/** The template as it is now, or as it was in `version`. Undefined where there is none. */
export const findTemplate = (ctx, id, version) =>
  readTemplate(ctx, version ? selectVersion : selectCurrent, { id, version });

export async function requireTemplate(ctx, id) {
  const template = await findTemplate(ctx, id);
  if (!template) throw notFound('claim template');
  return template;
}

// A draft begun on a phone may reach the server after its template has changed. The pass shows that this
// person was handed that version, so nobody can pick an older, laxer one that they never had.
const passText = (ctx, id, version) => `claim template ${ctx.caller.id} ${id} ${version}`;

export const withPass = (ctx, template) => ({
  ...template,
  versionPass: ctx.services.crypto.sign(passText(ctx, template.id, template.version)),
});

export const hasPass = (ctx, { templateId, templateVersion, versionPass = '' }) =>
  ctx.services.crypto.isSigned(passText(ctx, templateId, templateVersion), versionPass);

/** Retired templates are listed to admins alone. */
export async function listTemplates(ctx, { active, ...query }) {
  const wanted = can(ctx.caller, 'admin') ? active : true;
  const page = await selectPage(ctx, {
    ...query,
    companyId: ctx.company.id,
    active: wanted ?? true,
    orActive: wanted ?? false,
  });
  return { ...page, items: page.items.map((row) => withPass(ctx, toTemplate(ctx, row))) };
}

export const listTemplateNames = async (ctx) =>
  (await selectNames(ctx, { companyId: ctx.company.id })).map(decoder({ flags: ['active'] }));

/** The templates in use that have, or once had, a yearly limit. */
export const listLimitedTemplates = async (ctx) =>
  (await selectLimited(ctx, { companyId: ctx.company.id })).map((row) => toTemplate(ctx, row));

export async function listVersions(ctx, id, { limit = DEFAULT_PAGE_SIZE, cursor }) {
  const newest = (await requireTemplate(ctx, id)).version;
  const before = /^\d{1,9}$/.test(cursor) ? Number(cursor) : newest + 1;
  const rows = await selectHistory(ctx, { id, before, limit: limit + 1, companyId: ctx.company.id });
  const versions = rows.map((row) => toTemplate(ctx, row));
  const compared = versions.map((template, index) => ({
    ...template,
    changes: versions[index + 1]
      ? describeDifferences(versions[index + 1], template, ctx.company.currency)
      : [],
  }));
  return toPage(compared, limit, undefined, ({ version }) => String(version));
}

async function addVersion(ctx, previous, body) {
  const { currency } = ctx.company;
  const problems = findTemplatePriceProblems(body, currency);
  if (problems) throw invalid(problems);
  const others = await selectAllCurrent(ctx, { companyId: ctx.company.id });
  requireFreeName(others, body.name, 'template', previous);
  if (body.maxPerItem || body.unitRate || body.yearlyLimit) await fixCurrency(ctx);
  const pricing = {
    unitName: body.unitRate ? (body.unitName ?? 'unit') : null,
    unitRate: body.unitRate ? String(body.unitRate) : null,
  };
  const yearlyLimit = body.yearlyLimit ? fromMinor(toMinor(body.yearlyLimit, currency), currency) : null;
  const taxRates = distinct((body.taxRates ?? []).map((rate) => String(Number(rate))));
  const version = previous.version + 1;
  await insertRow(ctx, 'claimTemplateVersions', {
    templateId: previous.id,
    version,
    name: body.name,
    fields: toStoredFields(body.fields, previous.fields, version),
    maxPerItem: body.maxPerItem ? toMinor(body.maxPerItem, currency) : null,
    receiptRequired: body.receiptRequired,
    active: body.active ?? previous.active,
    ...pricing,
    rates: nextRates(previous, { ...pricing, rateFrom: body.rateFrom }, ctx.today),
    yearlyLimits: nextLimits(previous, yearlyLimit, ctx.today),
    yearStartsOn: body.yearStartsOn ?? NEW_YEAR,
    asksTax: Boolean(body.asksTax) || taxRates.length > 0,
    taxRates,
    savedBy: ctx.caller.id,
    savedAt: ctx.instant,
  });
  return findTemplate(ctx, previous.id, version);
}

export async function createTemplate(ctx, body) {
  const { id } = await insertRow(ctx, 'claimTemplates', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    version: 1,
  });
  ctx.audit({ details: { name: body.name } });
  return addVersion(
    ctx,
    { id, version: 0, fields: [], active: true, yearlyLimit: null, yearlyLimits: [] },
    body,
  );
}

export async function changeTemplate(ctx, id, body) {
  const previous = await requireTemplate(ctx, id);
  if (body.version && body.version !== previous.version) {
    throw conflict(
      'Someone changed this template while you were editing it. Open it again to see their version.',
      'template_changed',
    );
  }
  const template = await addVersion(ctx, previous, body);
  await updateRow(ctx, 'claimTemplates', id, { version: template.version });
  const { fields, rates, yearlyLimits, savedAt, ...settings } = template;
  ctx.audit({
    details: { name: previous.name },
    changes: describeChanges(previous, settings),
  });
  return template;
}

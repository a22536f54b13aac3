import { FIRST_YEAR, yearOf } from '../common/dates.js';
import { invalid, notFound } from '../common/errors.js';
import { requireFreeName } from '../company/names.js';
import { pagedList } from '../database/paging.js';
import { insertRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { listLeaveTypes, readLedgers, staffPages, toType } from './ledger.js';
import { findOverdrawn } from './rules/balance.js';
import { describeOverdraft } from './rules/wording.js';

const BLANK_TYPE = {
  allowHalfDay: false,
  requiresAttachment: false,
  active: true,
  unlimited: false,
  defaultDays: null,
  carryCapDays: null,
  carryExpiresOn: null,
  earlierTerms: [],
};

const BALANCE_FIELDS = ['defaultDays', 'carryExpiresOn', 'unlimited'];

export const pageOfTypes = pagedList(
  (db, p) => db.selectFrom('leaveTypes').selectAll().where('companyId', '=', p.companyId),
  { toItem: toType },
);

export async function requireType(ctx, id) {
  const type = (await listLeaveTypes(ctx)).find((each) => each.id === id);
  if (!type) throw notFound('leave type');
  return type;
}

export async function createType(ctx, fields) {
  requireFreeName(await listLeaveTypes(ctx), fields.name, 'leave type');
  ctx.audit({ details: { name: fields.name } });
  return insertRow(ctx, 'leaveTypes', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    termsSince: yearOf(ctx.today),
    ...BLANK_TYPE,
    ...fields,
  });
}

async function requireNobodyOverdrawn(ctx, type, typeAfter, field) {
  for await (const staff of staffPages(ctx)) {
    for (const { employee, ledger } of await readLedgers(ctx, staff, FIRST_YEAR)) {
      const overdrawn = findOverdrawn({ before: ledger, type, typeAfter, fromYear: FIRST_YEAR });
      if (overdrawn)
        throw invalid({ [field]: describeOverdraft(employee.fullName, overdrawn) }, 'insufficient_balance');
    }
  }
}

/** Terms that were set before this year stay in force for the years that have passed. */
function keepPastTerms({ termsSince, earlierTerms, defaultDays, carryExpiresOn }, thisYear) {
  if (termsSince >= thisYear) return {};
  return {
    termsSince: thisYear,
    earlierTerms: [...earlierTerms, { until: thisYear - 1, defaultDays, carryExpiresOn }],
  };
}

export async function updateType(ctx, id, fields) {
  const before = await requireType(ctx, id);
  requireFreeName(await listLeaveTypes(ctx), fields.name, 'leave type', before);
  const changes = describeChanges(before, fields);
  const balanceField = BALANCE_FIELDS.find((field) => changes[field]);
  const stored = { ...fields, ...(balanceField && keepPastTerms(before, yearOf(ctx.today))) };
  const after = { ...before, ...stored };
  if (balanceField) await requireNobodyOverdrawn(ctx, before, after, balanceField);
  await updateRow(ctx, 'leaveTypes', id, stored);
  ctx.audit({ details: { name: before.name }, changes });
  return after;
}

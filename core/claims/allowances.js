// What is left of a person's yearly limits. Pending and approved claims use them up.
import { addDays } from '../common/dates.js';
import { onlyPage } from '../common/lists.js';
import { fromMinor, toMinor } from '../common/money.js';
import { ANNIVERSARY, yearAround } from '../common/years.js';
import { preparedOne } from '../database/prepared.js';
import { findEmployee } from '../people/records.js';
import { allowanceOn, limitOfYear } from './rules/limits.js';
import { listLimitedTemplates } from './templates.js';

const sumUsed = preparedOne((db, p) =>
  db
    .selectFrom('claimItems as item')
    .select(({ fn }) => fn.sum('item.payable').as('used'))
    .where('item.employeeId', '=', p.employeeId)
    .where('item.live', '=', 1)
    .where('item.date', '>=', p.from)
    .where('item.date', '<=', p.to)
    .where((eb) =>
      eb(
        eb.selectFrom('claims').select('templateId').whereRef('claims.id', '=', 'item.claimId'),
        '=',
        p.templateId,
      ),
    ),
);

/** `{from, to, limit, used, remaining}` in minor units, for each year with a limit that holds one of these dates. */
export async function readAllowances(ctx, template, employeeId, dates) {
  if (template.yearlyLimits.length === 0) return [];
  const { joinDate } = template.yearStartsOn === ANNIVERSARY ? await findEmployee(ctx, employeeId) : {};
  const years = [];
  for (const date of dates) {
    if (date && !allowanceOn(years, date)) years.push(yearAround(date, template.yearStartsOn, joinDate));
  }
  const allowances = [];
  for (const year of years.filter((one) => limitOfYear(template, one))) {
    const limit = toMinor(limitOfYear(template, year), ctx.company.currency);
    const used = Number((await sumUsed(ctx, { ...year, employeeId, templateId: template.id })).used);
    allowances.push({ ...year, limit, used, remaining: Math.max(0, limit - used) });
  }
  return allowances;
}

export const toAllowance = ({ from, to, limit, used, remaining }, currency) => ({
  from,
  to,
  limit: fromMinor(limit, currency),
  used: fromMinor(used, currency),
  remaining: fromMinor(remaining, currency),
});

/** The caller's year for each template with a limit, and the `previous` one, which late receipts still draw on. */
export async function listAllowances(ctx, { date = ctx.today }) {
  const { currency } = ctx.company;
  const items = [];
  for (const template of await listLimitedTemplates(ctx)) {
    const [year] = await readAllowances(ctx, template, ctx.caller.id, [date]);
    if (!year) continue;
    const [previous] = await readAllowances(ctx, template, ctx.caller.id, [addDays(year.from, -1)]);
    items.push({
      templateId: template.id,
      ...toAllowance(year, currency),
      previous: previous ? toAllowance(previous, currency) : null,
    });
  }
  return onlyPage(items);
}

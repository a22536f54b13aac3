// Periods as the API returns them.
import { openDirectory } from '../approvals/directory.js';
import { readClosedDates } from '../company/closedDates.js';
import { everyPage } from '../database/paging.js';
import { pageOfAdjustedRows, pageOfPeriods, pageOfRows, requirePeriod } from './records.js';
import { describeTotals } from './rules/figures.js';

export const describePeriod = ({ companyId, leaveTypes, totals, ...period }) => ({
  ...period,
  peopleCount: totals.peopleCount,
  adjustedCount: totals.adjustedCount,
  totals: describeTotals(totals, leaveTypes),
});

export const describeRow = ({ totals, ...person }, { leaveTypes }) =>
  Object.assign(person, describeTotals(totals, leaveTypes));

export async function listPeriods(ctx, { status = 'closed', ...query }) {
  const page = await pageOfPeriods(ctx, { ...query, status, companyId: ctx.company.id });
  return { ...page, items: page.items.map(describePeriod) };
}

export async function readPeriod(ctx, id) {
  const period = await requirePeriod(ctx, id);
  const rows = [];
  for await (const page of everyPage(ctx, pageOfRows, { periodId: id })) {
    rows.push(...page.map((row) => describeRow(row, period)));
  }
  return { ...describePeriod(period), rows };
}

export async function readSummary(ctx, id) {
  const [period, closed] = await Promise.all([requirePeriod(ctx, id), readClosedDates(ctx)]);
  const { nameOf } = openDirectory(ctx);
  return {
    ...describePeriod(period),
    closedByName: await nameOf(period.closedBy),
    reopenedByName: await nameOf(period.reopenedBy),
    canReopen: period.status === 'closed' && period.to === closed.to,
  };
}

export async function listRows(ctx, id, { adjusted, ...query }) {
  const period = await requirePeriod(ctx, id);
  const page = await (adjusted ? pageOfAdjustedRows : pageOfRows)(ctx, { ...query, periodId: id });
  return { ...page, items: page.items.map((row) => describeRow(row, period)) };
}

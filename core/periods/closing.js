import { conflict, invalid } from '../common/errors.js';
import { spanning } from '../company/changedDays.js';
import { everyPage } from '../database/paging.js';
import { insertRow, insertRows, updateRow } from '../database/rows.js';
import { forgetChanges, noteChanges } from './changes.js';
import { countPeriod } from './counting.js';
import { listClosedPeriods, pageOfAdjustedRows, requirePeriod } from './records.js';
import { findDatesProblem } from './rules/dates.js';
import { describePeriod, describeRow } from './views.js';

/** Refuses dates that cannot be closed next, and returns the periods that are closed. */
export async function requireNextDates(ctx, dates) {
  const closed = await listClosedPeriods(ctx);
  const problem = findDatesProblem(dates, closed.at(-1), ctx.today);
  if (problem) throw invalid(problem);
  return closed;
}

export async function prepareClose(ctx, { from, to }) {
  const closed = await requireNextDates(ctx, { from, to });
  // Periods are ordered by id, whatever the clock of the process that closed the last one said.
  const period = { id: ctx.services.newId(closed.at(-1)?.id), from, to, closedAt: ctx.instant };
  return { period, followsId: closed.at(-1)?.id, ...(await countPeriod(ctx, period, closed)) };
}

export async function closePeriod(ctx, { period, followsId, rows, blocks, totals, leaveTypes, changes }) {
  if ((await listClosedPeriods(ctx)).at(-1)?.id !== followsId) {
    throw conflict(
      'Someone else has just closed or reopened a period. Nothing more was closed.',
      'changed_meanwhile',
    );
  }
  const { id: periodId, from, to, closedAt } = period;
  await insertRow(ctx, 'periods', {
    id: periodId,
    companyId: ctx.company.id,
    startDate: from,
    endDate: to,
    status: 'closed',
    closedAt,
    closedBy: ctx.caller.id,
    leaveTypes,
    totals,
  });
  const toStoredRow = ({ employeeId, fullName, email, employeeNumber, ...content }) => ({
    id: ctx.newId(),
    periodId,
    employeeId,
    fullName,
    email,
    employeeNumber,
    adjusted: content.adjustedDates.length > 0,
    content,
  });
  const toStoredBlock = ({ employeeId, datesOfId, entries }) => ({
    periodId,
    employeeId,
    datesOfId,
    entries,
  });
  await insertRows(ctx, 'periodRows', rows.map(toStoredRow));
  await insertRows(ctx, 'periodDays', blocks.map(toStoredBlock));
  await forgetChanges(
    ctx,
    changes.map(({ id }) => id),
  );
  ctx.audit({ details: { from, to } });
  const stored = await requirePeriod(ctx, periodId);
  return { ...describePeriod(stored), rows: rows.map((row) => describeRow(row, stored)) };
}

/** The period keeps its file, but no longer counts. The days that it adjusted go back to waiting for a close. */
export async function reopenPeriod(ctx, id, { reason }) {
  const period = await requirePeriod(ctx, id);
  if (period.status !== 'closed') throw conflict('This period has already been reopened.');
  if ((await listClosedPeriods(ctx)).at(-1).id !== id)
    throw conflict('Only the latest period can be reopened.');
  for await (const rows of everyPage(ctx, pageOfAdjustedRows, { periodId: id })) {
    await noteChanges(
      ctx,
      rows.map(({ employeeId, adjustedDates }) => spanning(employeeId, adjustedDates)),
    );
  }
  const reopened = {
    status: 'reopened',
    reopenedAt: ctx.instant,
    reopenedBy: ctx.caller.id,
    reopenReason: reason,
  };
  await updateRow(ctx, 'periods', id, reopened);
  ctx.audit({
    details: { from: period.from, to: period.to },
    changes: { reason: { from: null, to: reason } },
  });
  return describePeriod(await requirePeriod(ctx, id));
}

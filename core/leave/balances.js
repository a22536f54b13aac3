import { yearOf } from '../common/dates.js';
import { readCalendar } from '../people/calendars.js';
import { listLeaveTypes, listStaff, readLedger, readLedgerOfType, readLedgers } from './ledger.js';
import { balancesOf } from './rules/balance.js';
import { statementOf } from './rules/statement.js';
import { requireType } from './types.js';

export async function readBalances(ctx, employee, year = yearOf(ctx.today), asOf = ctx.today) {
  const types = await listLeaveTypes(ctx);
  return types.length === 0 ? [] : balancesOf(await readLedger(ctx, employee, year), types, year, asOf);
}

export async function readStatement(ctx, employee, { leaveTypeId, year = yearOf(ctx.today) }) {
  const type = await requireType(ctx, leaveTypeId);
  const statement = statementOf(await readLedgerOfType(ctx, employee, year, type.id), type, year, ctx.today);
  return Object.assign(statement, { employeeId: employee.id, employeeName: employee.fullName });
}

/** All that `assessRequest` needs: for any dates, or only for those of one request. */
export const readPlanner = async (ctx, employee, { startDate, endDate } = {}) => ({
  types: await listLeaveTypes(ctx),
  ledger: await readLedger(ctx, employee, startDate && yearOf(startDate)),
  calendar: await readCalendar(ctx, employee, startDate, endDate),
});

export const namedPerson = ({ id, fullName, employeeNumber }) => ({ id, fullName, employeeNumber });

/** A page of the staff, each with their balances. */
export async function readGrid(ctx, { year = yearOf(ctx.today), ...page }) {
  const types = await listLeaveTypes(ctx);
  const { items, nextCursor } = await listStaff(ctx, page);
  const rows = (await readLedgers(ctx, items, year)).map(({ employee, ledger }) => ({
    ...namedPerson(employee),
    balances: balancesOf(ledger, types, year, ctx.today),
  }));
  return { items: rows, nextCursor };
}

// What a close would leave out: requests that are undecided, and shifts with no clock-out.
import { filterUnended, listMissingClockOuts } from '../attendance/index.js';
import { openDirectory } from '../approvals/directory.js';
import { holdsToday, stepIdOf } from '../approvals/rules/steps.js';
import { byText } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { prepared } from '../database/prepared.js';
import { staffPages } from '../leave/records.js';
import { maySee } from '../people/visibility.js';
import { requireNextDates } from './closing.js';

const MOST_LISTED = 50;

const undecidedIn = (db, p, table) =>
  db
    .selectFrom('approvals')
    .innerJoin(`${table} as item`, 'item.id', 'approvals.itemId')
    .innerJoin('employees', 'employees.id', 'approvals.requesterId')
    .select(['approvals.id', 'itemType', 'steps', 'stepIndex', 'requesterId as employeeId', 'fullName'])
    .where('approvals.companyId', '=', p.companyId)
    .where('approvals.status', '=', 'pending')
    .orderBy('approvals.id');

const selectUndecidedHours = prepared((db, p) =>
  undecidedIn(db, p, 'timeCorrections')
    .select(['day as from', 'day as to'])
    .where(({ or, between }) => or(['day', 'shiftDay'].map((column) => between(column, p.from, p.to)))),
);

const selectUndecidedLeave = prepared((db, p) =>
  undecidedIn(db, p, 'leaveRequests')
    .select(['item.startDate as from', 'item.endDate as to'])
    .where('item.endDate', '>=', p.from)
    .where('item.startDate', '<=', p.to),
);

async function listUnendedShifts(ctx, { from, to }) {
  const shifts = [];
  for await (const people of staffPages(ctx, { includeLeavers: true })) {
    for (const shift of await listMissingClockOuts(
      ctx,
      await filterUnended(ctx, people, from, to),
      from,
      to,
    )) {
      shifts.push({ ...shift, person: people.find(({ id }) => id === shift.employeeId) });
    }
  }
  return shifts;
}

const earliestOf = async (rows, dateKey, describe) => ({
  count: rows.length,
  items: await Promise.all(rows.sort(byText(dateKey)).slice(0, MOST_LISTED).map(describe)),
});

/** Undecided requests for dates that are already closed are among them, since they would be adjustments. */
export async function readOpenItems(ctx, dates) {
  const { caller } = ctx;
  const [first = dates] = await requireNextDates(ctx, dates);
  const reach = { companyId: ctx.company.id, from: first.from, to: dates.to };
  const directory = openDirectory(ctx);

  async function describeRequest({ id, steps, stepIndex, ...request }) {
    const step = JSON.parse(steps)[stepIndex];
    return {
      ...request,
      id: stepIdOf(id, stepIndex),
      approverName: await directory.nameOf(step.approverId),
      canOpen: can(caller, 'admin') || holdsToday(step, caller.id, ctx.today),
    };
  }
  const describeShift = async ({ person, ...shift }) => ({
    ...shift,
    fullName: person.fullName,
    approverName: await directory.nameOf(person.approverId),
    canOpen: maySee(caller, person),
  });

  return {
    hours: await earliestOf(await selectUndecidedHours(ctx, reach), 'from', describeRequest),
    leave: await earliestOf(await selectUndecidedLeave(ctx, reach), 'from', describeRequest),
    clockOuts: await earliestOf(await listUnendedShifts(ctx, dates), 'date', describeShift),
  };
}

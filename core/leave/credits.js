// Days in lieu: asked for by the date worked, and approved like leave.
import { openApproval, requireVisible, withdrawApproval, withTrail } from '../approvals/index.js';
import { describeDate } from '../common/dates.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { workOn } from '../company/rules/calendar.js';
import { pagedList } from '../database/paging.js';
import { preparedOne } from '../database/prepared.js';
import { insertRow, requireRow, updateRow } from '../database/rows.js';
import { readCalendar } from '../people/calendars.js';
import { findEmployee } from '../people/records.js';
import { listLeaveTypes, requireType } from './records.js';
import { takesCredits } from './rules/days.js';
import { LEAVE_FLOW } from './rules/flow.js';
import { isOffered } from './rules/policy.js';
import { monthsAfter } from './rules/service.js';
import { creditWarningsOf } from './rules/warnings.js';

const selectPage = pagedList(
  (db, p) =>
    db
      .selectFrom('leaveCredits')
      .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
      .selectAll('leaveCredits')
      .select('leaveTypes.name as leaveTypeName')
      .where('employeeId', '=', p.employeeId),
  { idColumn: 'leaveCredits.id' },
);

const findLive = preparedOne((db, p) =>
  db
    .selectFrom('leaveCredits')
    .select('id')
    .where('employeeId', '=', p.employeeId)
    .where('expiresOn', '>', p.workedOn)
    .where('workedOn', '=', p.workedOn)
    .where('status', 'in', ['pending', 'approved']),
);

export const pageOfCredits = (ctx, employee, { limit, cursor }) =>
  selectPage(ctx, { limit, cursor, employeeId: employee.id });

async function requireCredit(ctx, id) {
  const credit = await requireRow(ctx, 'leaveCredits', id, 'request');
  return { ...credit, leaveTypeName: (await requireType(ctx, credit.leaveTypeId)).name };
}

export const requireVisibleCredit = async (ctx, id) =>
  requireVisible(ctx, await requireCredit(ctx, id), 'request');

async function requireCreditType(ctx, calendar, { leaveTypeId, workedOn }) {
  const type = (await listLeaveTypes(ctx)).filter(takesCredits).find(({ id }) => id === leaveTypeId);
  if (!type || !isOffered({ employeeId: ctx.caller.id, calendar }, type, workedOn))
    throw invalid({ leaveTypeId: 'Choose a type that takes days in lieu.' });
  return type;
}

export async function askForCredit(ctx, asked) {
  const { workedOn, days } = asked;
  const employeeId = ctx.caller.id;
  const calendar = await readCalendar(ctx, ctx.caller, workedOn, workedOn);
  const type = await requireCreditType(ctx, calendar, asked);
  if (workedOn > ctx.today) throw invalid({ workedOn: 'Ask once you have worked the day.' });
  if (!workOn(calendar, workedOn).employed)
    throw invalid({ workedOn: 'You were not employed on this date.' });
  if (await findLive(ctx, { employeeId, workedOn }))
    throw invalid({ workedOn: `You have already asked for days in lieu of ${describeDate(workedOn)}.` });

  const credit = await insertRow(ctx, 'leaveCredits', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId,
    ...asked,
    expiresOn: monthsAfter(workedOn, type.creditLastsMonths),
    status: 'pending',
    createdAt: ctx.instant,
  });
  await openApproval(ctx, {
    itemType: 'leave_credit',
    itemId: credit.id,
    requesterId: employeeId,
    section: type.id,
    figure: days,
    summary: { leaveTypeName: type.name, workedOn, days },
  });
  return withTrail(ctx, { ...credit, leaveTypeName: type.name });
}

export async function withdrawCredit(ctx, id) {
  const credit = await requireVisibleCredit(ctx, id);
  if (credit.employeeId !== ctx.caller.id)
    throw forbidden('Only the person who asked for the days can cancel.');
  if (credit.status !== 'pending') throw conflict(`This request is already ${credit.status}.`);
  await withdrawApproval(ctx, id);
  await updateRow(ctx, 'leaveCredits', id, { status: 'cancelled' });
  return withTrail(ctx, { ...credit, status: 'cancelled' });
}

export const creditKind = {
  flow: LEAVE_FLOW,
  async describe(ctx, { itemId }) {
    const credit = await requireCredit(ctx, itemId);
    const { employeeId, workedOn } = credit;
    const employee = await findEmployee(ctx, employeeId);
    const calendar = await readCalendar(ctx, employee, workedOn, workedOn);
    const { holiday, shift } = workOn(calendar, workedOn);
    return {
      ...credit,
      holidayName: holiday?.name ?? null,
      warnings: creditWarningsOf(employee, credit, shift, ctx.today),
    };
  },
  finish: (ctx, { itemId, decision }) => updateRow(ctx, 'leaveCredits', itemId, { status: decision }),
};

// A request keeps the days that it was submitted with until an admin confirms a recount.
import { sql } from 'kysely';
import { yearOf } from '../common/dates.js';
import { groupBy, onlyPage } from '../common/lists.js';
import { prepared } from '../database/prepared.js';
import { findEmployee, requireEmployee } from '../people/records.js';
import { workdaysOf } from '../people/rules.js';
import { cancelByAdmin, redateByAdmin } from './corrections.js';
import { listLeaveTypes, readLedger, toRequest, withStatus } from './ledger.js';
import { listHolidays } from './presence.js';
import { namedRequests, summaryOf } from './requests.js';
import { findConflict } from './rules/assessment.js';
import { withRequest } from './rules/balance.js';
import { countDays, HOLDING_STATUSES, isSameDates, listDates, workingDayTest } from './rules/slots.js';

const REQUESTS_PER_PAGE = 250;
const REMARK = 'Holidays or working days changed.';

const candidates = (db, p) =>
  namedRequests(db)
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select('employees.workdays')
    .where(
      sql`("leaveRequests"."endDate", "leaveRequests"."id")`,
      '>',
      sql`(${sql.val(p.endDate)}, ${sql.val(p.id)})`,
    )
    .orderBy('leaveRequests.endDate')
    .orderBy('leaveRequests.id')
    .limit(REQUESTS_PER_PAGE);

const selectOfCompany = prepared((db, p) =>
  candidates(db, p).where('leaveRequests.companyId', '=', p.companyId).where('status', '=', p.status),
);

const selectOfPerson = prepared((db, p) =>
  candidates(db, p)
    .where('employeeId', '=', p.employeeId)
    .$call(withStatus([p.status])),
);

/** Every pending request, and approved leave that has not ended: the company's, or one person's. */
async function* openAndFutureRequests(ctx, employeeId) {
  const select = employeeId ? selectOfPerson : selectOfCompany;
  for (const status of HOLDING_STATUSES) {
    let last = { endDate: status === 'pending' ? '' : ctx.today, id: '' };
    while (last) {
      const rows = await select(ctx, { ...last, companyId: ctx.company.id, employeeId, status });
      yield rows.map(toRequest);
      await ctx.pause();
      last = rows[REQUESTS_PER_PAGE - 1];
    }
  }
}

/** Days of approved leave that have passed stay as they were taken. */
function recountDates(request, isWorkingDay, today) {
  const isPast = ({ date }) => request.status !== 'pending' && date < today;
  return [...request.dates.filter(isPast), ...listDates(request, isWorkingDay).filter((day) => !isPast(day))];
}

async function touchedByEmployee(ctx, employeeId) {
  const { today } = ctx;
  const holidays = await listHolidays(ctx, '0', '9');
  const tests = new Map();
  const touched = [];
  for await (const page of openAndFutureRequests(ctx, employeeId)) {
    for (const { workdays: stored, ...request } of page) {
      if (!tests.has(stored)) {
        const workdays = workdaysOf({ workdays: JSON.parse(stored) }, ctx.company);
        tests.set(stored, workingDayTest({ workdays, holidays }));
      }
      const dates = recountDates(request, tests.get(stored), today);
      if (!isSameDates(dates, request.dates)) touched.push({ request, dates });
    }
  }
  return groupBy(touched, ({ request }) => request.employeeId);
}

const daysGained = ({ request, dates }) => countDays(dates) - request.days;

/** Requests that give days back go first, since they may pay for those that grow. */
async function planRecount(ctx, { onlyEmployeeId, requestIds }) {
  const types = await listLeaveTypes(ctx);
  const wanted = requestIds && new Set(requestIds);
  const plans = [];
  for (const [employeeId, touched] of await touchedByEmployee(ctx, onlyEmployeeId)) {
    const employee = await findEmployee(ctx, employeeId);
    const fromYear = Math.min(...touched.map(({ request }) => yearOf(request.startDate)));
    let ledger = await readLedger(ctx, employee, fromYear);
    for (const { request, dates } of touched.sort((one, other) => daysGained(one) - daysGained(other))) {
      if (wanted && !wanted.has(request.id)) continue;
      const problem = findConflict(ledger, types, { ...request, dates })?.message ?? null;
      if (!problem) ledger = withRequest(ledger, { ...request, dates });
      plans.push({ employee, request, dates, problem });
    }
    await ctx.pause();
  }
  return plans;
}

const toItem = ({ employee, request, dates, problem }) => ({
  id: request.id,
  employeeId: employee.id,
  employeeName: employee.fullName,
  status: request.status,
  ...summaryOf(request),
  newDays: countDays(dates),
  problem,
});

export async function previewRecount(ctx, { employeeId }) {
  const onlyEmployeeId = employeeId && (await requireEmployee(ctx, employeeId)).id;
  return onlyPage((await planRecount(ctx, { onlyEmployeeId })).map(toItem));
}

/** A request left with no day is cancelled. One that would overdraw or overlap stays as it is. */
export async function runRecount(ctx, { requestIds }) {
  const plans = await planRecount(ctx, { requestIds });
  const possible = plans.filter(({ problem }) => !problem);
  for (const { request, dates } of possible) {
    if (dates.length === 0) await cancelByAdmin(ctx, request, `${REMARK} No working day is left in it.`);
    else await redateByAdmin(ctx, request, { dates }, { code: 'leave_recounted', remark: REMARK });
    await ctx.pause();
  }
  if (possible.length === 0) ctx.unchanged();
  return { recounted: possible.length, heldBack: plans.filter(({ problem }) => problem).map(toItem) };
}

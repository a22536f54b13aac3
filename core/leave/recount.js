// A request keeps the days that it was submitted with until an admin confirms a recount.
import { sql } from 'kysely';
import { distinct, groupBy, onlyPage } from '../common/lists.js';
import { prepared } from '../database/prepared.js';
import { readCalendars } from '../people/calendars.js';
import { findEmployees, requireEmployee } from '../people/records.js';
import { cancelByAdmin, redateByAdmin } from './corrections.js';
import { readLedger } from './ledger.js';
import { listLeaveTypes, requireTypeAmong, withStatus } from './records.js';
import { namedRequests, summaryOf, toWholeRequest } from './requests.js';
import { findConflict } from './rules/assessment.js';
import { withRequest } from './rules/ledger.js';
import { countDays, HOLDING_STATUSES, isSameDates, listDates, withoutSlots } from './rules/slots.js';

const REQUESTS_PER_PAGE = 250;
const REMARK = 'Holidays or working days changed.';

const candidates = (db, p) =>
  namedRequests(db)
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

/** Every pending request, and approved leave that runs to `since` or later: the company's, or one person's. */
async function* requestsSince(ctx, since, employeeId) {
  const select = employeeId ? selectOfPerson : selectOfCompany;
  for (const status of HOLDING_STATUSES) {
    let last = { endDate: status === 'pending' ? '' : since, id: '' };
    while (last) {
      const rows = await select(ctx, { ...last, companyId: ctx.company.id, employeeId, status });
      yield rows.map(toWholeRequest);
      await ctx.pause();
      last = rows[REQUESTS_PER_PAGE - 1];
    }
  }
}

/** Days of approved leave before `since` stay as they were taken. */
function recountDates(request, calendar, { since, types }) {
  const stays = ({ date }) => request.status !== 'pending' && date < since;
  const counted = listDates(request, calendar, requireTypeAmong(types, request.leaveTypeId));
  return [
    ...request.dates.filter(stays),
    ...withoutSlots(counted, request.givenBack).filter((day) => !stays(day)),
  ];
}

async function touchedIn(ctx, requests, { since, types, people, revise = (calendar) => calendar }) {
  if (requests.length === 0) return [];
  const owners = people ?? (await findEmployees(ctx, distinct(requests.map(({ employeeId }) => employeeId))));
  const dates = requests.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  const calendars = await readCalendars(ctx, owners, dates[0], dates.at(-1));
  return requests
    .map((request) => ({
      employee: owners.find(({ id }) => id === request.employeeId),
      request,
      dates: recountDates(request, revise(calendars.get(request.employeeId)), { since, types }),
    }))
    .filter((touched) => !isSameDates(touched.dates, touched.request.dates));
}

async function touchedByEmployee(ctx, { people, ...change }) {
  const touched = [];
  for (const person of people ?? [null]) {
    for await (const page of requestsSince(ctx, change.since, person?.id))
      touched.push(...(await touchedIn(ctx, page, { ...change, people: person && [person] })));
  }
  return groupBy(touched, ({ employee }) => employee.id);
}

const daysGained = ({ request, dates }) => countDays(dates) - request.days;

/** Requests that give days back go first, since they may pay for those that grow. */
async function planRecount(ctx, { requestIds, ...change }) {
  const types = await listLeaveTypes(ctx);
  const wanted = requestIds && new Set(requestIds);
  const plans = [];
  for (const touched of (await touchedByEmployee(ctx, { ...change, types })).values()) {
    const [{ employee }] = touched;
    const [asOf] = touched.map(({ request }) => request.startDate).sort();
    let ledger = await readLedger(ctx, employee, { asOf }, types);
    for (const { request, dates } of touched.sort((one, other) => daysGained(one) - daysGained(other))) {
      if (wanted && !wanted.has(request.id)) continue;
      const problem = findConflict(ledger, { ...request, dates })?.message ?? null;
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

export async function previewRecount(ctx, { employeeId, since = ctx.today }) {
  const people = employeeId && [await requireEmployee(ctx, employeeId)];
  return onlyPage((await planRecount(ctx, { people, since })).map(toItem));
}

/** A request left with no day is cancelled. One that would overdraw or overlap stays as it is. */
async function applyPlans(ctx, plans) {
  const possible = plans.filter(({ problem }) => !problem);
  for (const { request, dates } of possible) {
    if (dates.length === 0) await cancelByAdmin(ctx, request, `${REMARK} No working day is left in it.`);
    else await redateByAdmin(ctx, request, { dates }, { code: 'leave_recounted', remark: REMARK });
    await ctx.pause();
  }
  return { recounted: possible.length, heldBack: plans.filter(({ problem }) => problem).map(toItem) };
}

export async function runRecount(ctx, { requestIds, since = ctx.today }) {
  const result = await applyPlans(ctx, await planRecount(ctx, { requestIds, since }));
  if (result.recounted === 0) ctx.unchanged();
  return result;
}

export async function followCalendarChange(ctx, { apply, recounts, ...change }) {
  const plans = await planRecount(ctx, change);
  for (const plan of plans) recounts.push(toItem(plan));
  if (apply) await applyPlans(ctx, plans);
}

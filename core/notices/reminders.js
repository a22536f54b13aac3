// Reminders reach a person on the morning of a day that they work, by their own clock.
import { countStepsOlderThan, listHeldAsDeputy } from '../approvals/index.js';
import { listMissingClockOuts } from '../attendance/index.js';
import { addDays, DAY_MS, HOUR_MS, toInstant } from '../common/dates.js';
import { distinct, groupBy } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { findCompanyById } from '../company/records.js';
import { everyPage, pagedList } from '../database/paging.js';
import { preparedOne } from '../database/prepared.js';
import { readBalancesOf } from '../leave/index.js';
import { readCalendars, withTermsAt } from '../people/calendars.js';
import { toEmployee, working } from '../people/records.js';
import { localDate, localTime, momentAt } from '../runtime/zone.js';
import { notify } from './notify.js';
import { waitingNotice } from './rules/approvals.js';
import { LOOK_BACK_DAYS, overdueBefore, worksOn } from './rules/reminders.js';

const MORNING = { from: '08:00', to: '12:00' };
const DAYS_OF_WARNING = 30;
const DAYS_OF_CLOCKING = 14;
const PEOPLE_BETWEEN_PAUSES = 50;

const listCompanies = pagedList((db) => db.selectFrom('companies').select('id'));

const listStaff = pagedList(
  (db, p) => db.selectFrom('employees').selectAll().where('companyId', '=', p.companyId).$call(working),
  { toItem: toEmployee },
);

const approversAmong = (people) => people.filter((person) => can(person, 'approver'));

/** Nothing is written when a deputy's dates begin, so what already waits then is told on their first morning. */
async function findInherited(ctx, people, { today }) {
  const notices = [];
  for (const { id } of approversAmong(people)) {
    for (const approval of await listHeldAsDeputy(ctx, id, today)) notices.push(waitingNotice(approval, id));
  }
  return notices;
}

async function findOverdue(ctx, people, { today, timezone, calendars }) {
  const reminders = [];
  for (const { id } of approversAmong(people)) {
    const cutoff = toInstant(momentAt(timezone, overdueBefore(calendars.get(id), today)));
    const count = await countStepsOlderThan(ctx, id, today, cutoff);
    if (count > 0)
      reminders.push({ employeeId: id, kind: 'overdue', itemType: 'approvals', date: today, count });
  }
  return reminders;
}

async function findExpiring(ctx, people, { today }) {
  const expiresSoon = ({ expiring, expiresOn }) =>
    expiring > 0 && expiresOn >= today && expiresOn <= addDays(today, DAYS_OF_WARNING);
  return (await readBalancesOf(ctx, people, { asOf: today })).flatMap(({ employee, balances }) =>
    distinct(balances.filter(expiresSoon).map(({ expiresOn }) => expiresOn)).map((date) => ({
      employeeId: employee.id,
      kind: 'days_expiring',
      itemType: 'balances',
      date,
    })),
  );
}

async function findMissingClockOuts(ctx, people, { today }) {
  const days = await listMissingClockOuts(ctx, people, addDays(today, -DAYS_OF_CLOCKING), addDays(today, -1));
  return days.map(({ employeeId, date }) => ({
    employeeId,
    kind: 'clock_out_missing',
    itemType: 'timesheet',
    date,
  }));
}

/** The reminders for those of some people, all in one zone, who work today. */
async function findReminders(ctx, people, timezone) {
  const today = localDate(timezone, ctx.now);
  const calendars = await readCalendars(ctx, people, addDays(today, -LOOK_BACK_DAYS), today);
  const atWork = people.filter(({ id }) => worksOn(calendars.get(id), today));
  if (atWork.length === 0) return [];
  const reminders = [];
  for (const find of [findInherited, findOverdue, findExpiring, findMissingClockOuts])
    reminders.push(...(await find(ctx, atWork, { today, timezone, calendars })));
  return reminders;
}

const selectGiven = preparedOne((db, p) =>
  db
    .selectFrom('notices')
    .select('id')
    .where('employeeId', '=', p.employeeId)
    .where('kind', '=', p.kind)
    .where('itemType', '=', p.itemType)
    .where('itemId', '=', p.itemId)
    .limit(1),
);

/** Nobody is reminded of the same item twice. A reminder that is about no record has its date as its item. */
async function withoutGiven(ctx, reminders) {
  const fresh = new Map();
  for (const found of reminders) {
    const reminder = { itemId: found.date, ...found };
    const { employeeId, kind, itemId } = reminder;
    if (!(await selectGiven(ctx, reminder))) fresh.set(`${employeeId} ${kind} ${itemId}`, reminder);
  }
  return [...fresh.values()];
}

function morningAt(timezone, ms) {
  const time = localTime(timezone, ms);
  return time >= MORNING.from && time < MORNING.to ? localDate(timezone, ms) : null;
}

async function remindCompany(ctx, lastRunAt, { write, signal }) {
  const { company, now } = ctx;
  for await (const page of everyPage(ctx, listStaff, { companyId: company.id }, PEOPLE_BETWEEN_PAUSES)) {
    if (signal.aborted) throw signal.reason;
    for (const [timezone, people] of groupBy(await withTermsAt(ctx, page), (person) => person.timezone)) {
      const morning = morningAt(timezone, now);
      if (!morning || morning === morningAt(timezone, lastRunAt)) continue;
      const reminders = await withoutGiven(ctx, await findReminders(ctx, people, timezone));
      if (reminders.length > 0) await write((writing) => notify(writing, reminders), { company });
    }
  }
}

export const sendReminders = {
  everyMs: HOUR_MS,
  async run(job) {
    const { input, reading } = job;
    const startedAt = reading().now;
    for await (const companies of everyPage(reading(), listCompanies, {})) {
      for (const { id } of companies) {
        const ctx = reading({ company: await findCompanyById(reading(), id) });
        await remindCompany(ctx, input?.startedAt ?? startedAt - DAY_MS, job);
      }
    }
    return { startedAt };
  },
};

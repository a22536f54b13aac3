// Calendar feeds. Nothing here reads a leave type or a reason, so neither can reach a calendar.
import { addDays } from '../common/dates.js';
import { conflict, forbidden, notFound } from '../common/errors.js';
import { onlyPage } from '../common/lists.js';
import { can, losesPermission } from '../common/permissions.js';
import { regions } from '../company/groups.js';
import { listHolidays } from '../company/holidays.js';
import { findCompanyById } from '../company/records.js';
import { ownHolidays } from '../company/rules/calendar.js';
import { everyPage, pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { chunksOf, findRow, insertRow } from '../database/rows.js';
import { withStatus } from '../leave/index.js';
import { TAKEN_STATUSES } from '../leave/rules/slots.js';
import { readToday } from '../people/calendars.js';
import { findEmployee } from '../people/records.js';
import { withAccessOn } from '../people/rules.js';
import { forScopes, teamOf } from '../people/scopes.js';
import { Download } from '../runtime/download.js';
import { absenceEvents, FEED_PERMISSIONS, FEED_TITLES, holidayEvent } from './rules/feeds.js';

const MOST_FEEDS = 20;
const DAYS_BACK = 90;
const DAYS_AHEAD = 730;
const PEOPLE_BETWEEN_PAUSES = 50;

const mayHave = (person, { scope }) => can(person, FEED_PERMISSIONS[scope]);

const selectOwn = prepared((db, p) =>
  db
    .selectFrom('calendarFeeds')
    .select(['id', 'scope', 'createdAt'])
    .where('employeeId', '=', p.id)
    .orderBy('id', 'desc'),
);

const selectByToken = preparedOne((db, p) =>
  db.selectFrom('calendarFeeds').selectAll().where('tokenDigest', '=', p.tokenDigest),
);

const deleteFeed = prepared((db, p) => db.deleteFrom('calendarFeeds').where('id', '=', p.id));

export const listFeeds = async (ctx) => onlyPage(await selectOwn(ctx, ctx.caller));

/** The address is in this answer alone. It is a path where the server does not know its public URL. */
export async function createFeed(ctx, { scope }) {
  const { caller, services } = ctx;
  if (!mayHave(caller, { scope })) throw forbidden("Only admins can follow the whole company's calendar.");
  if ((await selectOwn(ctx, caller)).length >= MOST_FEEDS)
    throw conflict(`You can have ${MOST_FEEDS} calendar feeds. Revoke one first.`);
  const token = services.randomToken();
  const feed = { id: ctx.newId(), scope, createdAt: ctx.instant };
  await insertRow(ctx, 'calendarFeeds', {
    ...feed,
    companyId: ctx.company.id,
    employeeId: caller.id,
    tokenDigest: services.crypto.digest(token),
  });
  return { ...feed, url: `${services.publicUrl ?? ''}/calendars/${token}/leave.ics` };
}

export async function revokeFeed(ctx, id) {
  const feed = await findRow(ctx, 'calendarFeeds', id);
  if (feed?.employeeId !== ctx.caller.id) throw notFound('calendar feed');
  await deleteFeed(ctx, feed);
  return {};
}

/** Otherwise an old address would come back to life when its owner is rehired, or made an admin again. */
export async function revokeLostFeeds(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    if (!losesPermission(before, after)) continue;
    for (const feed of await selectOwn(ctx, after)) if (!mayHave(after, feed)) await deleteFeed(ctx, feed);
  }
}

const selectAbsences = (ctx, ids, { from, to }) =>
  ctx.db
    .selectFrom('employees')
    .innerJoin('leaveRequests', 'employeeId', 'employees.id')
    .select(['leaveRequests.id', 'fullName', 'dates'])
    .where('employees.id', 'in', ids)
    .where('leaveRequests.endDate', '>=', from)
    .where('startDate', '<=', to)
    .$call(withStatus(TAKEN_STATUSES))
    .execute();

const selectPeople = forScopes((narrow) =>
  prepared((db, p) => narrow(db.selectFrom('employees').select('id'), p)),
);

const listStaffIds = pagedList(
  (db, p) => db.selectFrom('employees').select('id').where('companyId', '=', p.companyId),
  { toItem: ({ id }) => id },
);

async function* absencesIn(ctx, scope, owner, period) {
  if (scope === 'me') yield await selectAbsences(ctx, [owner.id], period);
  else if (scope === 'team') {
    const team = (await selectPeople(ctx, teamOf(owner))).map(({ id }) => id);
    for (const ids of chunksOf(team, PEOPLE_BETWEEN_PAUSES)) {
      yield await selectAbsences(ctx, ids, period);
      await ctx.pause();
    }
  } else {
    for await (const ids of everyPage(
      ctx,
      listStaffIds,
      { companyId: ctx.company.id },
      PEOPLE_BETWEEN_PAUSES,
    ))
      yield await selectAbsences(ctx, ids, period);
  }
}

async function readHolidayEvents(ctx, scope, owner, { from, to }) {
  const { digest } = ctx.services.crypto;
  const holidays = (await listHolidays(ctx, from, to)).map((holiday) => ({
    ...holiday,
    id: digest(JSON.stringify([ctx.company.id, holiday.date, holiday.name, holiday.part])),
  }));
  if (scope !== 'company') return ownHolidays(holidays, owner.terms).map((holiday) => holidayEvent(holiday));
  const names = new Map((await regions.list(ctx)).map(({ id, name }) => [id, name]));
  return holidays.map((holiday) =>
    holidayEvent(
      holiday,
      holiday.regionIds.map((id) => names.get(id)),
    ),
  );
}

async function* eventsIn(ctx, scope, owner) {
  const period = { from: addDays(ctx.today, -DAYS_BACK), to: addDays(ctx.today, DAYS_AHEAD) };
  yield await readHolidayEvents(ctx, scope, owner, period);
  for await (const rows of absencesIn(ctx, scope, owner, period)) {
    yield rows.flatMap((row) => absenceEvents({ ...row, dates: JSON.parse(row.dates) }));
  }
}

export async function openFeed(ctx, token) {
  const feed = await selectByToken(ctx, { tokenDigest: ctx.services.crypto.digest(token) });
  if (!feed) throw notFound('calendar feed');
  ctx.actAs({ company: await findCompanyById(ctx, feed.companyId) });
  const owner = await findEmployee(ctx, feed.employeeId);
  if (!mayHave(withAccessOn(owner, await readToday(ctx, owner)), feed)) throw notFound('calendar feed');

  const { writeCalendar } = await ctx.services.loadTool('calendars');
  const title = `${ctx.company.name}: ${FEED_TITLES[feed.scope]}`;
  return new Download({
    name: 'leave.ics',
    mediaType: 'text/calendar; charset=utf-8',
    content: writeCalendar({ title, now: ctx.now }, eventsIn(ctx, feed.scope, owner)),
  });
}

import { MOST_COUNTED } from '../approvals/rules/counts.js';
import { notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { withNeedsAction } from './needsAction.js';
import { titleOf } from './rules/kinds.js';

/** What someone was told as a deputy is theirs only while they stand in, as the items themselves are. */
const inboxOf = (db, p) =>
  db
    .selectFrom('notices')
    .where('employeeId', '=', p.employeeId)
    .where(({ eb, exists, selectFrom }) =>
      eb('forId', 'is', null).or(
        exists(
          selectFrom('deputies')
            .select('deputyId')
            .whereRef('deputies.id', '=', 'forId')
            .where('deputyId', '=', p.employeeId)
            .where('deputies.startDate', '<=', p.today)
            .where('deputies.endDate', '>=', p.today),
        ),
      ),
    );

const callerToday = ({ caller, today }) => ({ employeeId: caller.id, today });

export const noticesOf = (db, p) =>
  inboxOf(db, p)
    .leftJoin('employees', 'employees.id', 'subjectId')
    .select(['notices.id', 'kind', 'itemType', 'itemId', 'details', 'notices.createdAt', 'readAt'])
    .select('fullName as subjectName');

export function toNotice({ details, ...row }) {
  const notice = Object.assign(row, JSON.parse(details));
  notice.title = titleOf(notice);
  return notice;
}

const unread = (query) => query.where('readAt', 'is', null);

const selectUnreadCount = preparedOne((db, p) =>
  db
    .selectFrom(unread(inboxOf(db, p)).select('id').limit(MOST_COUNTED).as('counted'))
    .select(({ fn }) => fn.countAll().as('unreadNotices')),
);

export const countUnread = (ctx) => selectUnreadCount(ctx, callerToday(ctx));

const selectPage = pagedList(noticesOf, { idColumn: 'notices.id', toItem: toNotice });

export async function listNotices(ctx, query) {
  const page = await selectPage(ctx, { ...query, ...callerToday(ctx) });
  return { ...page, ...(await countUnread(ctx)), items: await withNeedsAction(ctx, page.items) };
}

function markingRead(narrow) {
  const update = prepared((db, p) =>
    narrow(unread(db.updateTable('notices')), p)
      .where('employeeId', '=', p.employeeId)
      .set({ readAt: p.readAt }),
  );
  return (ctx, id) => update(ctx, { id, employeeId: ctx.caller.id, readAt: ctx.instant });
}

const markRead = markingRead((query, p) => query.where('id', '=', p.id));

/** Stops at the newest notice that the caller saw, so that one which came meanwhile stays unread. */
export const markReadThrough = markingRead((query, p) => query.where('id', '<=', p.id));

export const markItemRead = markingRead((query, p) => query.where('itemId', '=', p.id));

const selectOne = preparedOne((db, p) => noticesOf(db, p).where('notices.id', '=', p.id));

export async function readNotice(ctx, id) {
  const row = await selectOne(ctx, { id, ...callerToday(ctx) });
  if (!row) throw notFound('notice in your inbox');
  await markRead(ctx, id);
  const [notice] = await withNeedsAction(ctx, [toNotice({ ...row, readAt: row.readAt ?? ctx.instant })]);
  return notice;
}

const deleteAboutOthers = prepared((db, p) =>
  db.deleteFrom('notices').where('employeeId', '=', p.id).where('kind', 'in', ['waiting', 'overdue']),
);

/** Someone who no longer approves keeps no list of what their colleagues asked for. */
export async function clearFormerApprovers(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    if (can(before, 'approver') && !can(after, 'approver')) await deleteAboutOthers(ctx, after);
  }
}

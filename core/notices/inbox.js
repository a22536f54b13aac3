import { MOST_COUNTED } from '../approvals/rules/counts.js';
import { notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { withNeedsAction } from './needsAction.js';
import { titleOf } from './rules/kinds.js';

export const noticesOf = (db, p) =>
  db
    .selectFrom('notices')
    .leftJoin('employees', 'employees.id', 'subjectId')
    .select(['notices.id', 'kind', 'itemType', 'itemId', 'details', 'notices.createdAt', 'readAt'])
    .select('fullName as subjectName')
    .where('employeeId', '=', p.employeeId);

export function toNotice({ details, ...row }) {
  const notice = Object.assign(row, JSON.parse(details));
  notice.title = titleOf(notice);
  return notice;
}

const unread = (query, p) => query.where('employeeId', '=', p.employeeId).where('readAt', 'is', null);

const selectUnreadCount = preparedOne((db, p) =>
  db
    .selectFrom(unread(db.selectFrom('notices'), p).select('id').limit(MOST_COUNTED).as('counted'))
    .select(({ fn }) => fn.countAll().as('unreadNotices')),
);

export const countUnread = (ctx) => selectUnreadCount(ctx, { employeeId: ctx.caller.id });

const selectPage = pagedList(noticesOf, { idColumn: 'notices.id', toItem: toNotice });

export async function listNotices(ctx, query) {
  const page = await selectPage(ctx, { ...query, employeeId: ctx.caller.id });
  return { ...page, ...(await countUnread(ctx)), items: await withNeedsAction(ctx, page.items) };
}

function markingRead(narrow) {
  const update = prepared((db, p) =>
    narrow(unread(db.updateTable('notices'), p), p).set({ readAt: p.readAt }),
  );
  return (ctx, id) => update(ctx, { id, employeeId: ctx.caller.id, readAt: ctx.instant });
}

const markRead = markingRead((query, p) => query.where('id', '=', p.id));

/** Stops at the newest notice that the caller saw, so that one which came meanwhile stays unread. */
export const markReadThrough = markingRead((query, p) => query.where('id', '<=', p.id));

export const markItemRead = markingRead((query, p) => query.where('itemId', '=', p.id));

const selectOne = preparedOne((db, p) => noticesOf(db, p).where('notices.id', '=', p.id));

export async function readNotice(ctx, id) {
  const row = await selectOne(ctx, { id, employeeId: ctx.caller.id });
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

import { DAY_MS, toInstant } from '../common/dates.js';
import { can } from '../common/permissions.js';
import { pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { asTheyStand } from './present.js';
import { queueOf } from './queue.js';
import { MOST_COUNTED } from './rules/counts.js';

const ITEMS_SHOWN = 3;
// One item can have several decisions, of which only the latest is shown.
const DECISIONS_READ = 3 * ITEMS_SHOWN;
const RECENT_MS = 14 * DAY_MS;

const ITEM_COLUMNS = ['itemType', 'itemId', 'status', 'summary', 'createdAt', 'closedAt'];

const countOf = (db, rows) =>
  db.selectFrom(rows.limit(MOST_COUNTED).as('counted')).select(({ fn }) => fn.countAll().as('count'));

const countQueue = preparedOne((db, p) => countOf(db, queueOf(db, p).select('approvalId')));

const countKind = preparedOne((db, p) =>
  countOf(db, queueOf(db, p).select('approvalId').where('itemType', '=', p.itemType)),
);

export async function countQueueByKind(ctx) {
  const queue = { approverId: ctx.caller.id, today: ctx.today };
  const count = async (itemType) => [itemType, (await countKind(ctx, { ...queue, itemType })).count];
  return Object.fromEntries(await Promise.all(Object.keys(ctx.services.approvalKinds).map(count)));
}

const selectOwn = prepared((db, p) => {
  const own = db.selectFrom('approvals').where('requesterId', '=', p.requesterId);
  const pending = own.where('closedAt', 'is', null);
  const decided = own
    .where('closedAt', '>', p.since)
    .where('status', 'in', ['approved', 'rejected', 'recorded']);
  const latest = (rows, name, limit) =>
    db
      .selectFrom(
        rows.select(ITEM_COLUMNS).orderBy('closedAt', 'desc').orderBy('id', 'desc').limit(limit).as(name),
      )
      .selectAll()
      .select(countOf(db, pending.select('id')).as('pendingCount'));
  return latest(pending, 'pending', ITEMS_SHOWN).unionAll(latest(decided, 'decided', DECISIONS_READ));
});

const toItem = ({ itemType, itemId, status, summary, createdAt, closedAt }) => ({
  itemType,
  itemId,
  status,
  summary: JSON.parse(summary),
  submittedAt: createdAt,
  decidedAt: closedAt,
});

const selectPending = pagedList(
  (db, p) =>
    db
      .selectFrom('approvals')
      .select(['id', ...ITEM_COLUMNS])
      .where('requesterId', '=', p.requesterId)
      .where('closedAt', 'is', null),
  { toItem: (row) => ({ id: row.id, ...toItem(row) }) },
);

export async function listPendingItems(ctx, query) {
  const page = await selectPending(ctx, { ...query, requesterId: ctx.caller.id });
  return { ...page, items: await asTheyStand(ctx, page.items) };
}

const isLatestOfItem = (row, index, rows) => rows.findIndex(({ itemId }) => itemId === row.itemId) === index;

export async function homeSection(ctx) {
  const { id } = ctx.caller;
  const [queue, own] = await Promise.all([
    can(ctx.caller, 'approver') ? countQueue(ctx, { approverId: id, today: ctx.today }) : null,
    selectOwn(ctx, { requesterId: id, since: toInstant(ctx.now - RECENT_MS) }),
  ]);
  const pending = own.filter(({ closedAt }) => !closedAt);
  const decided = own
    .filter(({ closedAt }) => closedAt)
    .filter(isLatestOfItem)
    .slice(0, ITEMS_SHOWN);
  const items = await asTheyStand(ctx, [...pending, ...decided].map(toItem));
  return {
    approvalsWaiting: queue?.count ?? 0,
    pendingCount: own[0]?.pendingCount ?? 0,
    pendingItems: items.filter(({ decidedAt }) => !decidedAt),
    recentDecisions: items.filter(({ decidedAt, status }) => decidedAt && status !== 'pending'),
  };
}

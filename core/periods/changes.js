// Notes which days have changed, so that a close counts those again and not the whole of history.
import { changeOfTerms, EARLIEST, LATEST, spanning } from '../company/changedDays.js';
import { preparedForIds } from '../database/idLists.js';
import { everyPage, pagedList } from '../database/paging.js';
import { insertRows } from '../database/rows.js';

const CHANGES_PER_PAGE = 5000;

/** Dates that are still open are noted too, since a close may be reading them at this moment. */
export const noteChanges = (ctx, changes) =>
  insertRows(
    ctx,
    'changedDays',
    changes.map(({ subjectId, from, to }) => ({
      id: ctx.newId(),
      companyId: ctx.company.id,
      subjectId,
      startDate: from,
      endDate: to,
    })),
  );

const workingTermsOf = ({ terms }) => terms.map(({ departmentId, ...entry }) => entry);

function changesOfEmployment({ before, after }) {
  if (!before) return [{ subjectId: after.id, from: after.joinDate ?? EARLIEST, to: LATEST }];
  const moved = (field, unset) =>
    before[field] === after[field]
      ? []
      : [spanning(after.id, [before[field] ?? unset, after[field] ?? unset])];
  return [
    ...moved('joinDate', EARLIEST),
    ...moved('endDate', LATEST),
    ...changeOfTerms(after.id, workingTermsOf(before), workingTermsOf(after)),
  ];
}

export const noteStaffChanges = (ctx, staffChanges) =>
  noteChanges(ctx, staffChanges.flatMap(changesOfEmployment));

const selectChanges = pagedList((db, p) =>
  db
    .selectFrom('changedDays')
    .select(['id', 'subjectId', 'startDate as from', 'endDate as to'])
    .where('companyId', '=', p.companyId),
);

export async function listChanges(ctx) {
  const changes = [];
  for await (const page of everyPage(ctx, selectChanges, { companyId: ctx.company.id }, CHANGES_PER_PAGE))
    changes.push(...page);
  return changes;
}

export const forgetChanges = preparedForIds((db, _, ids) =>
  db.deleteFrom('changedDays').where('id', 'in', ids),
);

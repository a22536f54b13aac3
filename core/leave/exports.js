import { yearOf } from '../common/dates.js';
import { groupBy } from '../common/lists.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { readBalancesOf } from './balances.js';
import { listLeaveTaken } from './presence.js';
import { listLeaveTypes, staffPages } from './records.js';
import { hasFigures } from './rules/balance.js';
import { totalDays } from './rules/days.js';

const BALANCE_COLUMNS = {
  name: 'Leave type',
  year: numberColumn('Year'),
  granted: numberColumn('Granted'),
  adjusted: numberColumn('Adjusted'),
  carried: numberColumn('Carried'),
  expired: numberColumn('Expired'),
  taken: numberColumn('Taken'),
  pending: numberColumn('Pending'),
  available: numberColumn('Remaining'),
  credited: numberColumn('In lieu'),
  earned: numberColumn('Earned so far'),
  from: dateColumn('Year starts'),
  to: dateColumn('Year ends'),
};

async function* balanceRows(ctx, query) {
  for await (const people of staffPages(ctx, { includeLeavers: true })) {
    yield (await readBalancesOf(ctx, people, query)).flatMap(({ employee, balances }) =>
      balances
        .filter((balance) => hasFigures(balance) && !(employee.endDate && employee.endDate < balance.from))
        .map((balance) => [
          ...personCells(employee),
          ...Object.keys(BALANCE_COLUMNS).map((key) => balance[key]),
        ]),
    );
  }
}

/** A row for each person and type that has a figure, if only 0. Those who left before the year are left out. */
export function exportBalances(ctx, query) {
  const year = query.year ?? yearOf(ctx.today) + (query.yearOffset ?? 0);
  const columns = [...PERSON_HEADER, ...Object.values(BALANCE_COLUMNS)];
  return exportDownload(ctx, {
    name: `leave-balances-${year}`,
    format: query.format,
    sheets: [{ name: 'Balances', columns, batches: balanceRows(ctx, query) }],
  });
}

async function* takenRows(ctx, from, to) {
  const names = new Map((await listLeaveTypes(ctx)).map(({ id, name }) => [id, name]));
  for await (const people of staffPages(ctx, { includeLeavers: true })) {
    const taken = await listLeaveTaken(
      ctx,
      people.map(({ id }) => id),
      from,
      to,
    );
    const takenBy = groupBy(taken, ({ employeeId }) => employeeId);
    yield people.flatMap((employee) =>
      [...groupBy(takenBy.get(employee.id) ?? [], ({ requestId }) => requestId).values()].map((days) => [
        ...personCells(employee),
        names.get(days[0].leaveTypeId),
        days[0].date,
        days.at(-1).date,
        totalDays(days),
      ]),
    );
  }
}

/** A row for each approved request, holding only its days within the period. */
export function exportTaken(ctx, { from, to, format }) {
  const columns = [
    ...PERSON_HEADER,
    'Leave type',
    dateColumn('First day'),
    dateColumn('Last day'),
    numberColumn('Days'),
  ];
  return exportDownload(ctx, {
    name: `leave-taken-${from}-to-${to}`,
    format,
    sheets: [{ name: 'Leave taken', columns, batches: takenRows(ctx, from, to) }],
  });
}

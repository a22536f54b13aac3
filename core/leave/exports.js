import { datesWithin, yearOf } from '../common/dates.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { csvDownload } from '../runtime/download.js';
import { listLeaveTypes, readLedgers, staffPages } from './ledger.js';
import { balancesOf, hasFigures } from './rules/balance.js';
import { countDays, TAKEN_STATUSES } from './rules/slots.js';

async function* rowsByPerson(ctx, fromYear, rowsOf) {
  const types = await listLeaveTypes(ctx);
  for await (const people of staffPages(ctx, { includeLeavers: true })) {
    yield (await readLedgers(ctx, people, fromYear)).flatMap(({ employee, ledger }) =>
      rowsOf(ledger, types, employee).map((row) => [...personCells(employee), ...row]),
    );
  }
}

const BALANCE_COLUMNS = {
  'Leave type': 'name',
  Year: 'year',
  Granted: 'granted',
  Adjusted: 'adjusted',
  Carried: 'carried',
  Expired: 'expired',
  Taken: 'taken',
  Pending: 'pending',
  Remaining: 'available',
};

/** A row for each person and type that has a figure. Those who left before the year are left out. */
export function exportBalances(ctx, { year = yearOf(ctx.today) }) {
  const rowsOf = (ledger, types, { endDate }) =>
    (endDate && yearOf(endDate) < year ? [] : balancesOf(ledger, types, year, ctx.today))
      .filter(hasFigures)
      .map((balance) => Object.values(BALANCE_COLUMNS).map((key) => balance[key]));
  const header = [...PERSON_HEADER, ...Object.keys(BALANCE_COLUMNS)];
  return csvDownload(`leave-balances-${year}.csv`, header, rowsByPerson(ctx, year, rowsOf));
}

/** A row for each approved request, holding only its days within the period. */
export function exportTaken(ctx, { from, to }) {
  const rowsOf = ({ requests }, types) =>
    requests
      .filter(({ status }) => TAKEN_STATUSES.includes(status))
      .map(({ leaveTypeId, dates }) => ({ leaveTypeId, dates: datesWithin(dates, from, to) }))
      .filter(({ dates }) => dates.length > 0)
      .sort((one, other) => one.dates[0].date.localeCompare(other.dates[0].date))
      .map(({ leaveTypeId, dates }) => [
        types.find(({ id }) => id === leaveTypeId).name,
        dates[0].date,
        dates.at(-1).date,
        countDays(dates),
      ]);
  const header = [...PERSON_HEADER, 'Leave type', 'First day', 'Last day', 'Days'];
  return csvDownload(`leave-taken-${from}-to-${to}.csv`, header, rowsByPerson(ctx, yearOf(from), rowsOf));
}

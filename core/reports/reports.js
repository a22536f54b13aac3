// A report is computed from its records each time, a batch of people after another. docs/reports.md has the rules.
import { currencyDigits } from '../common/currencies.js';
import { byText } from '../common/lists.js';
import { departments } from '../company/groups.js';
import { DEFAULT_PAGE_SIZE, pageOfList } from '../database/paging.js';
import { chunksOf } from '../database/rows.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { attendance } from './attendance.js';
import { leaveEarned, leaveTaken } from './leave.js';
import { coveredPeople, requireFilters, withinFilters } from './people.js';
import { GROUPING_TITLES, REPORTS } from './rules/catalogue.js';
import { GROUPINGS, personIdOf } from './rules/groupings.js';
import { createTally, showFigures, sortRows } from './rules/sums.js';
import { spend } from './spend.js';

const SOURCES = { 'leave-taken': leaveTaken, 'leave-earned': leaveEarned, spend, attendance };

const MOST_BARS = 8;
const ROWS_PER_WRITE = 500;

const byDate = byText('date');

function withDefaults({ groupings, main, onOneDate }, query) {
  const { by = groupings[0], sort = main, direction = sort === 'name' ? 'asc' : 'desc', asOf } = query;
  return { ...query, by, sort, direction, ...(onOneDate && { from: asOf, to: asOf }) };
}

async function* entriesOf(ctx, name, query) {
  await requireFilters(ctx, query);
  for await (const people of coveredPeople(ctx, REPORTS[name], query))
    yield withinFilters(await SOURCES[name].readEntries(ctx, people, query), query);
}

/** The named rows of each of these groupings, from one reading of the entries. */
async function rowsOf(ctx, { figures }, batches, groupings) {
  const tallies = groupings.map((by) => createTally(figures, GROUPINGS[by].keyOf));
  for await (const entries of batches) tallies.forEach((tally) => tally.add(entries));
  const known = await departments.list(ctx);
  return groupings.map((by, index) =>
    tallies[index].rows().map((row) => Object.assign(row, GROUPINGS[by].describe(row.first, known))),
  );
}

const showRow = ({ company }, { figures }, { first, ...row }) =>
  Object.assign(row, showFigures(figures, row, company.currency));

/** Every month in order, or else the largest few rows. `otherCount` is how many more have something to show. */
function chartOf(ctx, report, rows, by, figure) {
  const isTimeline = by === 'month';
  const order = isTimeline ? { by, sort: 'name', direction: 'asc' } : { by, sort: figure };
  const charted = sortRows(
    rows.filter((row) => isTimeline || row[figure]),
    order,
  );
  const bars = (isTimeline ? charted : charted.slice(0, MOST_BARS)).map((row) => ({
    key: row.key,
    name: row.name,
    value: showRow(ctx, report, row)[figure],
  }));
  return { by, figure, bars, otherCount: charted.length - bars.length };
}

export async function readReport(ctx, name, asked) {
  const report = REPORTS[name];
  const query = withDefaults(report, asked);
  const { by, sort, direction } = query;
  const { currency } = ctx.company;
  const groupings = by === 'person' && report.byLeaveType && !query.leaveTypeId ? [by, 'leaveType'] : [by];
  const [rows, charted = rows] = await rowsOf(ctx, report, entriesOf(ctx, name, query), groupings);
  const [totals] = createTally(report.figures, () => 'all')
    .add(rows)
    .rows();
  const { items, nextCursor } = pageOfList(sortRows(rows, query), query);
  return {
    period: { from: asked.from, to: asked.to, asOf: asked.asOf },
    by,
    sort,
    direction,
    currency,
    totals: showFigures(report.figures, totals, currency),
    chart: chartOf(ctx, report, charted, groupings.at(-1), sort === 'name' ? report.main : sort),
    rowCount: rows.length,
    items: items.map((row) => showRow(ctx, report, row)),
    nextCursor,
  };
}

/** The row with the key `row`, and the requests, claim items or days that add up to it, newest first. */
export async function readRecords(ctx, name, asked) {
  const report = REPORTS[name];
  const query = withDefaults(report, asked);
  const { by, row: key, cursor = 0, limit = DEFAULT_PAGE_SIZE } = query;
  let newest = [];
  // A department's year can hold a million days, so only those up to just past this page are kept.
  async function* entriesOfRow() {
    for await (const all of entriesOf(ctx, name, { employeeId: personIdOf(by, key), ...query })) {
      const entries = all.filter((entry) => GROUPINGS[by].keyOf(entry) === key);
      newest = newest
        .concat(await SOURCES[name].toRecords(ctx, entries))
        .sort((one, other) => byDate(other, one))
        .slice(0, Number(cursor) + limit + 1);
      yield entries;
    }
  }
  const [[row]] = await rowsOf(ctx, report, entriesOfRow(), [by]);
  return { row: row ? showRow(ctx, report, row) : null, ...pageOfList(newest, query) };
}

function figureColumn({ title, unit }, currency) {
  if (unit === 'money') return numberColumn(`${title} (${currency})`, { decimals: currencyDigits(currency) });
  return numberColumn(unit === 'minutes' ? `${title} (minutes)` : title);
}

/** By the key of a row's field, or of the query's. */
const columnsOf = ({ figures, byLeaveType, onOneDate }, by, currency) => ({
  ...(by === 'person'
    ? { employeeNumber: 'Employee number', name: 'Name', ...(byLeaveType && { leaveTypeName: 'Leave type' }) }
    : { name: GROUPING_TITLES[by] }),
  ...(onOneDate ? { to: dateColumn('As of') } : { from: dateColumn('From'), to: dateColumn('To') }),
  ...Object.fromEntries(
    Object.entries(figures).map(([key, figure]) => [key, figureColumn(figure, currency)]),
  ),
});

export async function exportReport(ctx, name, asked) {
  const report = REPORTS[name];
  const query = withDefaults(report, asked);
  const { by, from, to, format } = query;
  const [rows] = await rowsOf(ctx, report, entriesOf(ctx, name, query), [by]);
  const columns = columnsOf(report, by, ctx.company.currency);
  const toCells = (row) => {
    const fields = Object.assign(showRow(ctx, report, row), { from, to });
    return Object.keys(columns).map((key) => fields[key]);
  };
  async function* batches() {
    for (const chunk of chunksOf(sortRows(rows, query), ROWS_PER_WRITE)) {
      yield chunk.map(toCells);
      await ctx.pause();
    }
  }
  return exportDownload(ctx, {
    name: report.onOneDate ? `${name}-${to}` : `${name}-${from}-to-${to}`,
    format,
    sheets: [{ name: 'Report', columns: Object.values(columns), batches: batches() }],
  });
}

import { datesWithin, daysBetween } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { everyPage } from '../database/paging.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { listVisibleEmployees } from '../people/visibility.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { pairUp, readShiftsOfMany, withLatenessExcused } from './records.js';
import { totalOf } from './rules/pairs.js';
import { isOnStaff } from './team.js';

const LONGEST_PERIOD_DAYS = 366;
// A page of people is sized to this, so that a long period holds up other requests no more than a short one.
const PERSON_DAYS_PER_PAGE = 1500;

const FIGURES = [
  ...['Settled hours', 'Unsettled hours'].map((title) => numberColumn(title, { decimals: 2 })),
  ...['Settled minutes', 'Unsettled minutes', 'Settled days', 'Late days', 'Missing clock-outs'].map(
    (title) => numberColumn(title),
  ),
];

function figuresOf(pairs) {
  const minutes = [totalOf(pairs, 'minutes'), totalOf(pairs, 'proposedMinutes')];
  return [
    ...minutes.map((total) => (total / 60).toFixed(2)),
    ...minutes,
    new Set(pairs.filter((pair) => pair.minutes > 0).map(({ date }) => date)).size,
    totalOf(pairs, 'late'),
    totalOf(pairs, 'missing'),
  ];
}

const LAYOUTS = {
  person: {
    columns: [dateColumn('From'), dateColumn('To')],
    rowsOf: (pairs, person, { from, to }) =>
      pairs.length > 0 || isOnStaff(person, from, to) ? [[from, to, ...figuresOf(pairs)]] : [],
  },
  day: {
    columns: [dateColumn('Date')],
    rowsOf: (pairs) =>
      [...new Set(pairs.map(({ date }) => date))].map((date) => [
        date,
        ...figuresOf(datesWithin(pairs, date, date)),
      ]),
  },
};

export const EXPORT_LAYOUTS = Object.keys(LAYOUTS);

async function* rowBatches(ctx, { from, to }, layout) {
  const pageSize = Math.ceil(PERSON_DAYS_PER_PAGE / (daysBetween(from, to) + 5));
  const listPeople = (_, page) => listVisibleEmployees(ctx, page, 'payroll');
  for await (const people of everyPage(ctx, listPeople, {}, pageSize)) {
    const ids = people.map(({ id }) => id);
    const shiftsById = await readShiftsOfMany(ctx, ids, from, to);
    const rows = [];
    for (const person of people) {
      const inPeriod = datesWithin(pairUp(ctx, shiftsById.get(person.id)), from, to);
      const pairs = await withLatenessExcused(ctx, person, inPeriod);

      rows.push(...layout.rowsOf(pairs, person, { from, to }).map((row) => [...personCells(person), ...row]));
    }
    yield rows;
  }
}

export function exportHours(ctx, { from, to, by = 'person', format }) {
  if (daysBetween(from, to) >= LONGEST_PERIOD_DAYS) {
    throw invalid({ to: `Export at most ${LONGEST_PERIOD_DAYS} days at a time.` });
  }
  const columns = [...PERSON_HEADER, ...LAYOUTS[by].columns, ...FIGURES];
  return exportDownload(ctx, {
    name: `hours-${from}-to-${to}`,
    format,
    sheets: [{ name: 'Hours', columns, batches: rowBatches(ctx, { from, to }, LAYOUTS[by]) }],
  });
}

import { daysBetween } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { everyPage } from '../database/paging.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { listVisibleEmployees } from '../people/visibility.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { readHours } from './days.js';
import { totalsOf } from './rules/days.js';
import { isOnStaff } from './team.js';

const LONGEST_PERIOD_DAYS = 366;

const inHours = (title, figure) => [
  numberColumn(title, { decimals: 2 }),
  (totals) => (totals[figure] / 60).toFixed(2),
];
const inMinutes = (title, figure) => [numberColumn(title), (totals) => totals[figure]];
const counted = (title, countIn) => [
  numberColumn(title),
  (_, days) => days.reduce((sum, day) => sum + countIn(day), 0),
];

/** Each is a column, and how to read it from some days and their totals. */
const FIGURES = [
  inHours('Settled hours', 'minutes'),
  inHours('Unsettled hours', 'proposedMinutes'),
  inMinutes('Settled minutes', 'minutes'),
  inMinutes('Unsettled minutes', 'proposedMinutes'),
  counted('Settled days', ({ minutes }) => minutes > 0),
  counted('Late days', ({ lateMinutes }) => lateMinutes > 0),
  counted('Missing clock-outs', ({ pairs }) => pairs.filter(({ missing }) => missing).length),
  inMinutes('Scheduled minutes', 'scheduledMinutes'),
  inMinutes('Break minutes', 'breakMinutes'),
  inMinutes('Extra minutes', 'extraMinutes'),
  inMinutes('Rest-day minutes', 'restDayMinutes'),
  inMinutes('Holiday minutes', 'holidayMinutes'),
  inMinutes('Late minutes', 'lateMinutes'),
  counted('Absent days', ({ absent }) => absent),
];

function cellsOf(days) {
  const totals = totalsOf(days);
  return FIGURES.map(([, read]) => read(totals, days));
}

const hasRecord = ({ pairs, absent }) => pairs.length > 0 || absent;

const LAYOUTS = {
  person: {
    columns: [dateColumn('From'), dateColumn('To')],
    rowsOf: ({ person, days }, { from, to }) =>
      days.some(hasRecord) || isOnStaff(person, from, to) ? [[from, to, ...cellsOf(days)]] : [],
  },
  day: {
    columns: [dateColumn('Date')],
    rowsOf: ({ days }) =>
      days
        .filter((day) => hasRecord(day) || day.scheduledMinutes > 0)
        .map((day) => [day.date, ...cellsOf([day])]),
  },
};

export const EXPORT_LAYOUTS = Object.keys(LAYOUTS);

async function* rowBatches(ctx, { from, to }, layout) {
  const listPeople = (_, page) => listVisibleEmployees(ctx, page, 'payroll');
  const rowsOf = (sheet) =>
    layout.rowsOf(sheet, { from, to }).map((row) => [...personCells(sheet.person), ...row]);
  for await (const people of everyPage(ctx, listPeople, {})) {
    for await (const sheets of readHours(ctx, people, from, to)) yield sheets.flatMap(rowsOf);
  }
}

export function exportHours(ctx, { from, to, by = 'person', format }) {
  if (daysBetween(from, to) >= LONGEST_PERIOD_DAYS) {
    throw invalid({ to: `Export at most ${LONGEST_PERIOD_DAYS} days at a time.` });
  }
  const columns = [...PERSON_HEADER, ...LAYOUTS[by].columns, ...FIGURES.map(([column]) => column)];
  return exportDownload(ctx, {
    name: `hours-${from}-to-${to}`,
    format,
    sheets: [{ name: 'Hours', columns, batches: rowBatches(ctx, { from, to }, LAYOUTS[by]) }],
  });
}

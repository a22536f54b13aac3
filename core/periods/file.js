// A period's file for payroll. It is made only of what the close stored.
import { firstFew } from '../common/lists.js';
import { everyPage } from '../database/paging.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { pageOfRows, readEntriesIn, requirePeriod } from './records.js';

const PEOPLE_PER_PAGE = 50;
// A spreadsheet's cell has a limit. The sheet of days has every date.
const MOST_DATES_IN_CELL = 400;

const inHours = (title, name) => ({
  title,
  name,
  decimals: 2,
  toCell: (minutes) => (minutes / 60).toFixed(2),
});
const asCounted = (title, name) => ({ title, name, toCell: (value) => value });

const figuresOf = ({ leaveTypes }) => [
  { ...inHours('Scheduled hours', 'scheduledMinutes'), needsSchedule: true },
  inHours('Worked hours', 'minutes'),
  asCounted('Worked minutes', 'minutes'),
  { ...inHours('Extra hours', 'extraMinutes'), needsSchedule: true },
  inHours('Rest-day hours', 'restDayMinutes'),
  inHours('Holiday hours', 'holidayMinutes'),
  asCounted('Late minutes', 'lateMinutes'),
  asCounted('Absent days', 'absentDays'),
  ...leaveTypes.map(({ id, name }) => asCounted(`Leave days: ${name}`, id)),
];

const columnsOf = (figures, suffix = '') =>
  figures.map(({ title, decimals }) => numberColumn(title + suffix, { decimals }));

const cellsOf = (figures, values, { hasSchedule }) =>
  figures.map(({ name, toCell, needsSchedule }) =>
    needsSchedule && !hasSchedule && !values[name] ? null : toCell(values[name] ?? 0),
  );

const pagesOf = (ctx, period) => everyPage(ctx, pageOfRows, { periodId: period.id }, PEOPLE_PER_PAGE);

async function* peopleRows(ctx, period, figures) {
  for await (const rows of pagesOf(ctx, period)) {
    yield rows.map(({ totals, adjustedDates, ...person }) => [
      ...personCells(person),
      person.department,
      period.from,
      period.to,
      ...cellsOf(figures, totals.own, totals),
      ...cellsOf(figures, totals.adjustment, totals),
      firstFew(adjustedDates, MOST_DATES_IN_CELL).join(', '),
    ]);
  }
}

async function* dayRows(ctx, period, figures) {
  for await (const rows of pagesOf(ctx, period)) {
    const ids = rows.map(({ employeeId }) => employeeId);
    const entries = await readEntriesIn(ctx, ids, { periodId: period.id });
    yield rows.flatMap((row) =>
      entries
        .get(row.employeeId)
        .map((entry) => [
          ...personCells(row),
          entry.date,
          entry.date < period.from ? 'Adjustment' : 'This period',
          ...cellsOf(figures, entry.figures, row.totals),
        ]),
    );
  }
}

/** CSV holds one sheet, so `by: 'day'` puts the days first. */
export async function exportPeriod(ctx, id, { format, by }) {
  const period = await requirePeriod(ctx, id);
  const figures = figuresOf(period);
  const people = {
    name: 'People',
    columns: [
      ...PERSON_HEADER,
      'Department',
      dateColumn('From'),
      dateColumn('To'),
      ...columnsOf(figures),
      ...columnsOf(figures, ' (adjustment)'),
      'Adjusted dates',
    ],
    batches: peopleRows(ctx, period, figures),
  };
  const days = {
    name: 'Days',
    columns: [...PERSON_HEADER, dateColumn('Date'), 'Entry', ...columnsOf(figures)],
    batches: dayRows(ctx, period, figures),
  };
  const name = [
    period.status === 'reopened' && 'reopened',
    'period',
    period.from,
    'to',
    period.to,
    by === 'day' && 'days',
  ];
  return exportDownload(ctx, {
    name: name.filter(Boolean).join('-'),
    format,
    sheets: by === 'day' ? [days, people] : [people, days],
  });
}

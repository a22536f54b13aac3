import { adjustmentOf } from '../../core/periods/rules/figures';
import { formatDays, formatMinutes } from './format';

const TIME_LINES = [
  ['scheduledMinutes', 'Scheduled', formatMinutes],
  ['minutes', 'Worked', formatMinutes],
  ['extraMinutes', 'Extra', formatMinutes],
  ['restDayMinutes', 'On rest days', formatMinutes],
  ['holidayMinutes', 'On holidays', formatMinutes],
  ['lateMinutes', 'Late', formatMinutes],
  ['absentDays', 'Absent', formatDays],
];

const lineOf = (key, label, format, own, adjustment) => ({
  key,
  label,
  own: own ? format(own) : null,
  adjustment: adjustment ? `${adjustment > 0 ? '+' : '−'}${format(Math.abs(adjustment))}` : null,
});

/** `[{key, label, value}]` for a person's or a period's figures that are not 0. `part` is `own` or `adjustment`. */
export const listFigures = (figures, part) =>
  [
    ...TIME_LINES.map(([name, ...words]) =>
      lineOf(name, ...words, figures[name], figures[adjustmentOf(name)]),
    ),
    ...figures.leave.map((type) =>
      lineOf(type.leaveTypeId, type.name, formatDays, type.days, type.adjustmentDays),
    ),
  ]
    .filter((line) => line[part])
    .map((line) => ({ key: line.key, label: line.label, value: line[part] }));

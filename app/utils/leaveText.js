import { addDays } from '../../core/common/dates';
import { describeYearStart, NEW_YEAR } from '../../core/common/years';
import { describeDays, hasYear } from '../../core/leave/rules/days';
import { dotted, formatDate, formatDateRange, formatDay, plural } from './format';

export const PART_NAMES = { full: 'Full day', am: 'Morning', pm: 'Afternoon' };

export const withPart = (text, part) =>
  part === 'full' ? text : `${text} (${PART_NAMES[part].toLowerCase()})`;

export const signedDays = (days) => `${days > 0 ? '+' : ''}${days}`.replace('-', '−');

// '4 – 6 Jan 2027', or with half days '9 Apr 2027 (afternoon) – 12 Apr 2027 (morning)'.
export function formatPeriod({ startDate, endDate, startHalf, endHalf }) {
  const first = withPart(formatDate(startDate), startHalf);
  if (startDate === endDate) return first;
  if (startHalf === 'full' && endHalf === 'full') return formatDateRange(startDate, endDate);
  return `${first} – ${withPart(formatDate(endDate), endHalf)}`;
}

// `[{date, part}]` as runs of whole days: ['Thu 7 Jan – Fri 8 Jan', 'Mon 11 Jan (morning)'].
export function formatRuns(dates) {
  const runs = [];
  for (const { date, part } of dates) {
    const run = runs.at(-1);
    if (part === 'full' && run?.part === 'full' && addDays(run.to, 1) === date) run.to = date;
    else runs.push({ from: date, to: date, part });
  }
  return runs.map(({ from, to, part }) =>
    from === to ? withPart(formatDay(from), part) : `${formatDay(from)} – ${formatDay(to)}`,
  );
}

// `[{date, part, pending}]` as runs, the approved ones first.
export const formatAbsence = (dates) => [
  ...formatRuns(dates.filter(({ pending }) => !pending)),
  ...formatRuns(dates.filter(({ pending }) => pending)).map((run) => `${run}, pending`),
];

const formatMonthDay = (monthDay) => formatDate(`2000-${monthDay}`).split(' ', 2).join('\u00A0');

export const describeExpiring = ({ expiring, expiresOn }) =>
  `${describeDays(expiring)} ${expiring === 1 ? 'expires' : 'expire'} after ${formatMonthDay(expiresOn.slice(5))}`;

function describeAllowance({ earning, defaultDays, serviceSteps = [], creditLastsMonths }) {
  const figures = [defaultDays, ...serviceSteps.map(({ days }) => days)].filter((days) => days !== null);
  if (figures.length === 0) return creditLastsMonths ? 'Earned by work on a day off' : 'Days set per person';
  const range = figures.length > 1 ? `${figures[0]} to ` : '';
  return `${range}${describeDays(figures.at(-1))} ${earning === 'per_event' ? 'for each event' : 'a year'}`;
}

function describeYear({ earning, yearStartsOn = NEW_YEAR, carryCapDays, carryExpiresOn }) {
  const until = carryExpiresOn ? ` until ${formatMonthDay(carryExpiresOn)}` : '';
  return [
    yearStartsOn !== NEW_YEAR && `from ${describeYearStart(yearStartsOn)}`,
    earning === 'monthly' && 'earned monthly',
    carryCapDays > 0 && `carries up to ${carryCapDays}${until}`,
  ];
}

export function describeType(type) {
  const { unlimited, waitMonths } = type;
  return dotted([
    unlimited ? 'Unlimited' : describeAllowance(type),
    ...(hasYear(type) ? describeYear(type) : []),
    waitMonths > 0 && `after ${plural(waitMonths, 'month', 'months')}`,
    type.countsCalendarDays && 'calendar days',
    !!type.offeredTo && 'for some people',
    type.allowHalfDay && 'half days',
    type.requiresAttachment && 'needs an attachment',
  ]);
}

export const NOBODY_MATCHES = {
  icon: 'search-outline',
  title: 'Nobody matches',
  message: 'Try a name, email or employee number.',
};

export const BOOKED_IS_NOT_TAKEN =
  'Do not take off leave that is booked for later: it comes off when you record it here.';

export const OWN_CHANGE_WAITS = 'The change to your own balance waits for another admin.';

export const typeOptions = (types) => types.map(({ id, name }) => ({ value: id, label: name }));

export const describeEarned = ({ earned, entitled }) => `${earned} of ${describeDays(entitled)}`;

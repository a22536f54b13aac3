import { addDays } from '../../core/common/dates';
import { describeDays } from '../../core/leave/rules/days';
import { dotted, formatDate, formatDateRange, formatDay } from './format';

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

const formatMonthDay = (monthDay) => formatDate(`2000-${monthDay}`).split(' ', 2).join('\u00A0');

export const describeExpiring = ({ expiring, expiresOn }) =>
  `${describeDays(expiring)} ${expiring === 1 ? 'expires' : 'expire'} after ${formatMonthDay(expiresOn.slice(5))}`;

export function describeType(type) {
  const { unlimited, defaultDays, carryCapDays, carryExpiresOn } = type;
  const allowance = defaultDays === null ? 'Days set per person' : `${describeDays(defaultDays)} a year`;
  const until = carryExpiresOn ? ` until ${formatMonthDay(carryExpiresOn)}` : '';
  return dotted([
    unlimited ? 'Unlimited' : allowance,
    !unlimited && carryCapDays > 0 && `carries up to ${carryCapDays}${until}`,
    type.allowHalfDay && 'half days',
    type.requiresAttachment && 'needs an attachment',
  ]);
}

export const NOBODY_MATCHES = {
  icon: 'search-outline',
  title: 'Nobody matches',
  message: 'Try a name, email or employee number.',
};

import { firstFew } from '../../core/common/lists';
import { ALWAYS } from '../../core/company/rules/terms';
import { describeShift, formatShift } from '../../core/company/rules/wording';
import { dotted, formatDateRange, formatDays, formatWeekdays, plural } from './format';

export const NO_DATING = { since: 'today', effectiveFrom: '' };

/** For today no date is sent, since only the server knows each person's own. */
export const datingOf = ({ since, effectiveFrom }) =>
  since === 'today' ? {} : { effectiveFrom: since === ALWAYS ? ALWAYS : effectiveFrom };

/** The values of `WeekFields` for a person, or for nobody yet. */
export const weekValuesOf = (employee, company) => ({
  scheduleId: employee?.scheduleId ?? '',
  hasOwnWorkdays: Boolean(employee?.workdays),
  workdays: employee?.workdays ?? company.workdays,
  workStart: employee?.workStart ?? '',
});

export const weekOf = ({ scheduleId, hasOwnWorkdays, workdays, workStart }) => ({
  scheduleId: scheduleId || null,
  workdays: !scheduleId && hasOwnWorkdays ? workdays : null,
  workStart: (!scheduleId && workStart) || null,
});

export const HOLIDAY_PARTS = { am: 'Morning only', pm: 'Afternoon only' };

export { describeShift, formatShift };

export function describePattern({ days, startsOn, worksHolidays }) {
  const times = new Set(days.filter(Boolean).map(formatShift));
  const worked = days.flatMap((shift, index) => (shift ? index + 1 : []));
  return dotted([
    startsOn ? `${plural(worked.length, 'day')} in every ${days.length}` : formatWeekdays(worked),
    times.size === 0 && 'Rostered shifts only',
    times.size === 1 && [...times][0],
    worksHolidays && 'Works holidays',
  ]);
}

/** What the fields of `weekOf` amount to. `nameOf` comes from `useGroups`. */
export function describeWeek({ scheduleId, workdays, workStart }, nameOf) {
  if (scheduleId) return nameOf(scheduleId);
  return dotted([workdays ? formatWeekdays(workdays) : 'Company’s week', workStart && `from ${workStart}`]);
}

const REQUESTS_SHOWN = 30;

function describeRecount({ employeeName, leaveTypeName, startDate, endDate, days, newDays, problem }) {
  const request = `${employeeName}, ${leaveTypeName}, ${formatDateRange(startDate, endDate)}`;
  if (problem) return `${request}: stays at ${formatDays(days)}. ${problem}`;
  if (newDays === 0) return `${request}: cancelled, since no working day is left`;
  return `${request}: ${days} → ${formatDays(newDays)}`;
}

export const describeRecounts = (recounts) => firstFew(recounts.map(describeRecount), REQUESTS_SHOWN);

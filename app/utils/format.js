import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dateAtOffset, MINUTE_MS, timeAtOffset } from '../../core/common/dates';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

// parseISO reads a bare date as local midnight and format writes local time, so no zone can move the day.
const calendar = (pattern) => (date) => (date ? format(parseISO(date), pattern) : '');

// '2027-01-04' as '4 Jan 2027', 'Mon 4 Jan' and 'Monday 4 January 2027'; '2027-01' as 'January 2027'.
export const formatDate = calendar('d MMM yyyy');
export const formatDay = calendar('EEE d MMM');
export const formatShortDay = calendar('EEEEEE d');
export const formatLongDate = calendar('EEEE d MMMM yyyy');
export const formatMonth = calendar('MMMM yyyy');

// '4 – 6 Jan 2027': what both ends share is said once.
export function formatDateRange(start, end) {
  if (start === end) return formatDate(start);
  const share = (length) => start.slice(0, length) === end.slice(0, length);
  let formatStart = formatDate;
  if (share('YYYY-MM'.length)) formatStart = calendar('d');
  else if (share('YYYY'.length)) formatStart = calendar('d MMM');
  return `${formatStart(start)} – ${formatDate(end)}`;
}

function wallClock(instant, offsetMinutes) {
  const moment = new Date(instant);
  const offset = offsetMinutes ?? -moment.getTimezoneOffset();
  return { date: dateAtOffset(moment.getTime(), offset), time: timeAtOffset(moment.getTime(), offset) };
}

// '09:05' and '4 Jan 2027, 09:05', at the given UTC offset or else in the device's zone.
export const formatTime = (instant, offsetMinutes) => (instant ? wallClock(instant, offsetMinutes).time : '');

export function formatInstant(instant, offsetMinutes) {
  if (!instant) return '';
  const { date, time } = wallClock(instant, offsetMinutes);
  return `${formatDate(date)}, ${time}`;
}

const groupThousands = (decimal) =>
  String(decimal).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const formatNumber = (number) => groupThousands(Number(Number(number).toFixed(2)));

// '1 claim', '2 claims'; `plural(3, 'person', 'people')`.
export const plural = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;

export const formatDays = (days) => plural(days, 'day');

// How long ago, without the "ago": '3 days'.
export function formatAge(instant, now = Date.now()) {
  const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
  if (minutes < 1) return 'under a minute';
  if (minutes < 60) return plural(minutes, 'minute');
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? plural(hours, 'hour') : formatDays(Math.floor(hours / 24));
}

// 450 as '7h 30m'.
export function formatMinutes(minutes) {
  const whole = Math.round(Math.abs(minutes));
  return `${minutes < 0 ? '-' : ''}${Math.floor(whole / 60)}h ${String(whole % 60).padStart(2, '0')}m`;
}

// ('1234.50', 'USD') as 'USD 1,234.50'. The digits are never turned into a float.
export const formatMoney = (amount, currency) => [currency, groupThousands(amount)].filter(Boolean).join(' ');

export const formatWeekdays = (days) => days.map((day) => WEEKDAY_NAMES[day - 1].slice(0, 3)).join(', ');

export const capitalised = (text) => text.replace(/^./, (letter) => letter.toUpperCase());

// One line of facts, without those that are absent: 'E101 · Approver'.
export const dotted = (parts) => parts.filter(Boolean).join(' · ');

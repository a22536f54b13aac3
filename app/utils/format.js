import {
  dateAtOffset,
  describeDate,
  isoWeekday,
  MINUTE_MS,
  MONTH_NAMES,
  timeAtOffset,
  WEEKDAY_NAMES,
} from '../../core/common/dates';

export { describeWeekdays as formatWeekdays, WEEKDAY_NAMES } from '../../core/common/dates';
export { capitalised, dotted } from '../../core/common/wording';

// Read from the date's own digits. Through a local Date, Hermes shows the day before where clocks change at midnight.
const calendar = (write) => (date) => (date ? write(date.slice(0, 'YYYY-MM-DD'.length)) : '');
const dayOf = (date) => String(Number(date.slice(8)));
const weekdayOf = (date) => WEEKDAY_NAMES[isoWeekday(date) - 1];
const monthNameOf = (date) => MONTH_NAMES[date.slice(5, 7) - 1];
const dayAndMonth = (date) => `${dayOf(date)} ${monthNameOf(date).slice(0, 3)}`;

// '2027-01-04' as '4 Jan 2027', 'Mon 4 Jan', 'Mo 4' and 'Monday 4 January 2027'; '2027-01' as 'January 2027'.
export const formatDate = calendar(describeDate);
export const formatDay = calendar((date) => `${weekdayOf(date).slice(0, 3)} ${dayAndMonth(date)}`);
export const formatShortDay = calendar((date) => `${weekdayOf(date).slice(0, 2)} ${dayOf(date)}`);
export const formatMonth = calendar((date) => `${monthNameOf(date)} ${date.slice(0, 4)}`);
export const formatLongDate = calendar((date) => `${weekdayOf(date)} ${dayOf(date)} ${formatMonth(date)}`);

// '4 – 6 Jan 2027': what both ends share is said once.
export function formatDateRange(start, end) {
  if (start === end) return formatDate(start);
  const share = (length) => start.slice(0, length) === end.slice(0, length);
  let formatStart = formatDate;
  if (share('YYYY-MM'.length)) formatStart = calendar(dayOf);
  else if (share('YYYY'.length)) formatStart = calendar(dayAndMonth);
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

export function formatSize(bytes) {
  const megabytes = bytes / 1024 / 1024;
  if (megabytes < 1) return `${Math.ceil(bytes / 1024)} KB`;
  const [figure, unit] = megabytes < 1024 ? [megabytes, 'MB'] : [megabytes / 1024, 'GB'];
  return `${formatNumber(figure.toFixed(1))} ${unit}`;
}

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
  return `${minutes < 0 ? '-' : ''}${groupThousands(Math.floor(whole / 60))}h ${String(whole % 60).padStart(2, '0')}m`;
}

// ('1234.50', 'USD') as 'USD 1,234.50'. The digits are never turned into a float.
export const formatMoney = (amount, currency) => [currency, groupThousands(amount)].filter(Boolean).join(' ');

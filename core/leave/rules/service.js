// Months of service run from the join date: someone who joins on 14 March completes one on 13 April.
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

// Every monthly balance asks for dozens of these dates, so they are counted in whole months, without Date.
const monthNumberOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

const dayOf = (date) => Number(date.slice(8));

const lengthOf = (month) =>
  month % 12 === 1 && isLeap(Math.floor(month / 12)) ? 29 : MONTH_LENGTHS[month % 12];

const twoDigits = (number) => (number < 10 ? `0${number}` : number);

const dateIn = (month, day) => `${Math.floor(month / 12)}-${twoDigits((month % 12) + 1)}-${twoDigits(day)}`;

/** The same day of the month, `months` later. Where that month is too short, it is the first of the next. */
export function monthsAfter(date, months) {
  const month = monthNumberOf(date) + months;
  return dayOf(date) > lengthOf(month) ? dateIn(month + 1, 1) : dateIn(month, dayOf(date));
}

/** The day before `monthsAfter`. */
export function endOfMonths(date, months) {
  const month = monthNumberOf(date) + months;
  if (dayOf(date) === 1) return dateIn(month - 1, lengthOf(month - 1));
  return dateIn(month, Math.min(dayOf(date) - 1, lengthOf(month)));
}

/** How many months of service since `start` are complete at the end of a date. */
export function monthsServedBy(start, date) {
  const byMonthEnd = monthNumberOf(date) - monthNumberOf(start) + (dayOf(start) === 1 ? 1 : 0);
  return Math.max(0, date < endOfMonths(start, byMonthEnd) ? byMonthEnd - 1 : byMonthEnd);
}

export function monthsServedBefore(start, date) {
  const served = monthsServedBy(start, date);
  return served > 0 && endOfMonths(start, served) === date ? served - 1 : served;
}

export function monthsBegunBefore(start, date) {
  const served = monthsServedBy(start, date);
  return monthsAfter(start, served) < date ? served + 1 : served;
}

import { addDays, isDate, yearOf } from '../common/dates.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME = /[t\s]\d\d?:\d\d(:\d\d(\.\d+)?)?\s?([ap]m)?\s?(z|utc|[+-]\d\d(:?\d\d)?)?$/;
const ORDINAL = /(\d)(st|nd|rd|th)\b( of)?/;

const isNumber = (part) => /^\d+$/.test(part);

const monthOf = (part) =>
  isNumber(part) ? part : String(MONTHS.findIndex((name) => part.length >= 3 && name.startsWith(part)) + 1);

function toDate(year, month, day, latestYear) {
  // A two-digit year is the last one that ends so.
  const fullYear = /^\d\d$/.test(year) ? latestYear - ((latestYear - Number(year)) % 100) : year;
  const date = `${fullYear}-${monthOf(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : null;
}

/** `{date}` where the spelling allows one reading, else the readings `{dmy, mdy}`. An impossible one is null. */
function readingsOf(text, latestYear) {
  if (/^\d{5}(\.0+)?$/.test(text)) return { date: addDays(SPREADSHEET_DAY_ZERO, Number(text)) };
  const bare = text.toLowerCase().replace(WEEKDAY, '').replace(TIME, '').replace(ORDINAL, '$1');
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ?? bare.match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return { date: null };

  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return { date: toDate(first, second, third, latestYear) };
  const dmy = toDate(third, second, first, latestYear);
  const mdy = toDate(third, first, second, latestYear);
  if (!isNumber(first)) return { date: mdy };
  return !isNumber(second) || dmy === mdy ? { date: dmy } : { dmy, mdy };
}

/** How dates are written where a company is, or undefined where both orders are met. */
export function usualOrderIn({ timezone, currency }) {
  if (timezone.startsWith('America/')) return currency === 'USD' ? 'mdy' : undefined;
  return /^(Europe|Africa|Australia|Asia)\/(?!Manila)/.test(timezone) ? 'dmy' : undefined;
}

/** A date that fits only one order may be a slip, so an unusual order needs at least half of the dates to prove it. */
function provenOrder(readings, usualOrder) {
  const proofs = readings.filter(({ dmy, mdy }) => !dmy !== !mdy).map(({ dmy }) => (dmy ? 'dmy' : 'mdy'));
  if (new Set(proofs).size !== 1) return undefined;
  const unproven = readings.filter(({ dmy, mdy }) => dmy && mdy);
  return proofs[0] === usualOrder || proofs.length >= unproven.length ? proofs[0] : undefined;
}

/**
 * Makes the reader of one column's dates, which answers `{value}` or `{problem}`. Day against month is settled by
 * the column's own dates or, where they leave it open or disagree, by `chosenOrder`.
 */
export function dateReader(texts, { today, yearsAhead, usualOrder, chosenOrder }) {
  const latestYear = yearOf(today) + yearsAhead;
  const readings = new Map([...new Set(texts)].map((text) => [text, readingsOf(text, latestYear)]));
  const order = provenOrder([...readings.values()], usualOrder) ?? chosenOrder;

  return (text) => {
    const { date, dmy, mdy } = readings.get(text);
    if (dmy && mdy) {
      if (order) return { value: order === 'dmy' ? dmy : mdy };
      return { problem: `"${text}" could be day first or month first. Choose the order.`, need: 'dateOrder' };
    }
    const value = date ?? dmy ?? mdy;
    return value ? { value } : { problem: `"${text}" is not a date. Write it as 2024-03-31.` };
  };
}

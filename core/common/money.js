// Money is a whole number of minor units inside and a decimal string outside. Arithmetic is BigInt's.
import { currencyDigits } from './currencies.js';

/** The most that one amount may be. A claim's 200 of them still add up below 2^53. */
export const MAX_MINOR_UNITS = 9_999_999_999_999;

const DECIMAL = /^(-?)(\d{1,20})(?:\.(\d{1,20}))?$/;

export const isDecimal = (text) => DECIMAL.test(text);

/** "12.50" is 125 units at one decimal place: zeros at the end add no precision. */
function readDecimal(text) {
  const [, sign, whole, fraction = ''] = DECIMAL.exec(text);
  const significant = fraction.replace(/0+$/, '');
  return { units: BigInt(sign + whole + significant), places: significant.length };
}

const powerOfTen = (exponent) => BigInt('1'.padEnd(exponent + 1, '0'));

/** Why this is not a figure above zero with at most so many decimals, or undefined. */
export function findFigureProblem(text, maxPlaces, tooPrecise = `Use at most ${maxPlaces} decimals.`) {
  if (!isDecimal(text)) return 'Enter a number such as 12.50.';
  const { units, places } = readDecimal(text);
  if (units <= 0n) return 'Must be more than 0.';
  return places > maxPlaces ? tooPrecise : undefined;
}

/** The product of two decimals above zero, in minor units, rounded half up. */
export function multiplyToMinor(left, right, currency) {
  const [a, b] = [left, right].map(readDecimal);
  const divisor = powerOfTen(a.places + b.places);
  const scaled = a.units * b.units * powerOfTen(currencyDigits(currency));
  return Number((scaled * 2n + divisor) / (divisor * 2n));
}

/** `minor` × `part` ÷ `whole`, all whole numbers, rounded half up. */
export const shareOf = (minor, part, whole) =>
  Number((BigInt(minor) * BigInt(part) * 2n + BigInt(whole)) / (BigInt(whole) * 2n));

/** For text in which `findAmountProblem` finds none. */
export const toMinor = (text, currency) => multiplyToMinor(text, '1', currency);

/** Minor units, as a number or a BigInt, to a decimal string with all the currency's decimals. */
export function fromMinor(minor, currency) {
  const digits = currencyDigits(currency);
  const text = String(minor).padStart(digits + 1, '0');
  return digits === 0 ? text : `${text.slice(0, -digits)}.${text.slice(-digits)}`;
}

export function findSizeProblem(minor, currency) {
  if (minor === 0) return `This comes to less than ${currency} ${fromMinor(1, currency)}.`;
  return minor > MAX_MINOR_UNITS ? `Must be ${fromMinor(MAX_MINOR_UNITS, currency)} or less.` : undefined;
}

/** Why this is not an amount of the currency, or undefined. */
export function findAmountProblem(text, currency) {
  const digits = currencyDigits(currency);
  const tooPrecise =
    digits === 0 ? `${currency} has no decimals.` : `${currency} has only ${digits} decimals.`;
  return findFigureProblem(text, digits, tooPrecise) ?? findSizeProblem(toMinor(text, currency), currency);
}

/** A BigInt, so that no number of amounts can overflow it. An absent amount counts as nothing. */
export const sumMinor = (amounts) => amounts.reduce((sum, amount) => sum + BigInt(amount ?? 0), 0n);

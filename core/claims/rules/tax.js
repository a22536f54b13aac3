// The tax within an item's amount, in the company's currency.
import { isBlank } from '../../common/customFields.js';
import { findAmountProblem, findFigureProblem, isDecimal, shareOf, toMinor } from '../../common/money.js';

const RATE_PLACES = 3;
const HUNDRED_PERCENT = 100 * 10 ** RATE_PLACES;

// A zero-rated receipt holds no tax, so this is the one amount that may be 0.
const isZero = (text) => isDecimal(text) && Number(text) === 0;

export const findTaxRateProblem = (text) =>
  isZero(text)
    ? undefined
    : (findFigureProblem(text, RATE_PLACES) ?? (Number(text) > 100 && 'Must be 100 or less.'));

export const offersTaxRate = ({ taxRates = [] }, rate) =>
  taxRates.some((offered) => Number(offered) === Number(rate));

/** At 9%, 109.00 holds 9.00. */
function taxWithin(minor, percent) {
  const rate = Math.round(Number(percent) * 10 ** RATE_PLACES);
  return shareOf(minor, rate, HUNDRED_PERCENT + rate);
}

/** The `tax` within an item that comes to `minor`, or null with the `problem` as `[part, message]`. */
export function priceTax({ taxRate, taxAmount }, minor, template, currency) {
  const refuse = (...problem) => ({ tax: null, problem });
  const isTyped = !isBlank(taxAmount);
  const unreadable = isTyped && !isZero(taxAmount) && findAmountProblem(taxAmount, currency);
  if (unreadable) return refuse('taxAmount', unreadable);
  const typed = isTyped ? toMinor(taxAmount, currency) : null;

  if (isBlank(taxRate)) {
    return minor && typed >= minor
      ? refuse('taxAmount', 'The tax must be less than the amount.')
      : { tax: typed };
  }
  if (!offersTaxRate(template, taxRate)) return refuse('taxRate', 'Choose one of the template’s tax rates.');
  const tax = minor && taxWithin(minor, taxRate);
  return isTyped && typed !== tax
    ? refuse('taxAmount', 'Leave the tax out: it is worked out from its rate.')
    : { tax };
}

/** Where less than an item's amount is paid, its tax shrinks alike. */
export const taxPaid = ({ taxAmount, amount, payable }) =>
  taxAmount && amount && shareOf(taxAmount, payable, amount);

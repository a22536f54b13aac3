import {
  findAmountProblem,
  findFigureProblem,
  findSizeProblem,
  multiplyToMinor,
  toMinor,
} from '../../common/money.js';
import { isBlank } from '../../common/customFields.js';
import { rateOn } from './rates.js';

export const UNIT_RATE_PLACES = 6;
const QUANTITY_PLACES = 3;
const EXCHANGE_RATE_PLACES = 12;

const FOREIGN_PARTS = ['originalAmount', 'originalCurrency', 'rate'];

const given = (item, parts) => parts.filter((part) => !isBlank(item[part]));

const isForeign = (item) => given(item, FOREIGN_PARTS).length > 0;

// Each way of pricing says which parts it `needs`, what is wrong with each, and its two `factors`.

const byQuantity = (template) => ({
  needs: ['quantity'],
  refuses: { parts: FOREIGN_PARTS, message: 'This template is priced by quantity.' },
  problemWith: { quantity: (text) => findFigureProblem(text, QUANTITY_PLACES) },
  factors: ({ quantity, date }) => [quantity, rateOn(template, date)],
});

const NO_QUANTITY = { parts: ['quantity'], message: 'This template has no rate per unit. Enter an amount.' };

const problemsWithOriginal = ({ originalCurrency }, currency) => ({
  originalAmount: (text) =>
    originalCurrency ? findAmountProblem(text, originalCurrency) : 'Choose the currency of this amount.',
  originalCurrency: (code) => code === currency && `Enter ${currency} as a plain amount, without a rate.`,
});

const byExchange = (item, currency) => ({
  needs: FOREIGN_PARTS,
  refuses: NO_QUANTITY,
  problemWith: {
    ...problemsWithOriginal(item, currency),
    rate: (text) => findFigureProblem(text, EXCHANGE_RATE_PLACES),
  },
  factors: ({ originalAmount, rate }) => [originalAmount, rate],
});

const byAmount = (currency) => ({
  needs: ['amount'],
  refuses: NO_QUANTITY,
  problemWith: { amount: (text) => findAmountProblem(text, currency) },
  factors: ({ amount }) => [amount, '1'],
});

function byCardCharge(item, currency) {
  const plain = byAmount(currency);
  return {
    ...plain,
    needs: ['originalAmount', 'originalCurrency', 'amount'],
    problemWith: { ...plain.problemWith, ...problemsWithOriginal(item, currency) },
  };
}

function wayOfPricing(item, template, currency) {
  if (template.unitRate) return byQuantity(template);
  if (!isForeign(item)) return byAmount(currency);
  return (isBlank(item.rate) && !isBlank(item.amount) ? byCardCharge : byExchange)(item, currency);
}

/** An `amount` sent beside the parts that it is worked out from must agree with them. */
function findStatedAmountProblem(stated, minor, currency) {
  if (isBlank(stated)) return undefined;
  const agrees = !findAmountProblem(stated, currency) && toMinor(stated, currency) === minor;
  return agrees ? undefined : 'Leave the amount out: it is worked out from the quantity or the rate.';
}

/**
 * What an item comes to in the company's currency: `minor`, or null while parts are `missing` or there
 * are `problems`, given as `[part, message]`.
 */
export function priceItem(item, template, currency) {
  const { needs, refuses, problemWith, factors } = wayOfPricing(item, template, currency);
  const missing = needs.filter((part) => isBlank(item[part]));
  const faultyParts = [
    ...given(item, refuses.parts).map((part) => [part, refuses.message]),
    ...given(item, needs).map((part) => [part, problemWith[part](String(item[part]))]),
  ].filter(([, message]) => message);
  if (faultyParts.length > 0) return { minor: null, missing, problems: faultyParts };

  const minor = missing.length > 0 ? null : multiplyToMinor(...factors(item).map(String), currency);
  const problem =
    !needs.includes('amount') &&
    (findSizeProblem(minor, currency) ?? findStatedAmountProblem(item.amount, minor, currency));
  return problem
    ? { minor: null, missing, problems: [['amount', problem]] }
    : { minor, missing, problems: [] };
}

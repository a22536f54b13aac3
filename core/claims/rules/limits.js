// Yearly limits. A template's `yearlyLimits` are `[{from, limit}]`, oldest first, by the day that each was set.

/** A year that has ended keeps the limit that it ended with. Any other has today's, which may be none. */
export const limitOfYear = ({ yearlyLimits, yearlyLimit }, year) =>
  yearlyLimits.filter(({ from }) => from <= year.to).at(-1)?.limit ?? yearlyLimit;

export const nextLimits = (previous, limit, today) =>
  limit === previous.yearlyLimit
    ? previous.yearlyLimits
    : [...previous.yearlyLimits.filter(({ from }) => from < today), { from: today, limit }];

export const allowanceOn = (allowances, date) =>
  allowances.find(({ from, to }) => from <= date && date <= to);

/**
 * How much of each of `[{date, amount}]` is within what is left of its year, first come first served.
 * `allowances` are `[{from, to, remaining}]` for the years that have a limit. All are in minor units.
 */
export function fitToAllowances(items, allowances) {
  const unspent = allowances.map((allowance) => ({ ...allowance }));
  return items.map(({ date, amount }) => {
    const allowance = amount && date && allowanceOn(unspent, date);
    if (!allowance) return amount;
    const payable = Math.min(amount, allowance.remaining);
    allowance.remaining -= payable;
    return payable;
  });
}

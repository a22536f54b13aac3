// A template's `rates` are `[{from, rate}]`, oldest first. The first has no `from`: it holds for all earlier days.
import { FIRST_YEAR } from '../../common/dates.js';

/** As a `rateFrom`, this replaces every earlier rate, which mends a mistake. */
export const ALWAYS = `${FIRST_YEAR}-01-01`;

const unitOf = ({ unitRate, unitName }) => (unitRate ? unitName.toLowerCase() : null);

/** 40 miles are not 40 kilometres, so quantities and rates carry over only while the unit stays. */
export const isPricedAlike = (one, other) => unitOf(one) === unitOf(other);

/** The rate in force on a date, or the newest. A template kept with a phone's draft may have no `rates`. */
export const rateOn = ({ rates, unitRate }, date) =>
  rates?.filter(({ from }) => !from || !date || from <= date).at(-1)?.rate ?? unitRate;

/** A claim keeps its own version's form, but each date has one rate whichever version asks. */
export const withCurrentRates = (own, current) =>
  own !== current && own.unitRate && isPricedAlike(own, current) ? { ...own, rates: current.rates } : own;

/** The rates of a template's next version. Its newest rate, sent again with a date, moves to that date. */
export function nextRates(previous, { unitName, unitRate: rate, rateFrom }, today) {
  if (!rate) return [];
  const first = [{ from: null, rate }];
  if (rateFrom === ALWAYS || !isPricedAlike(previous, { unitName, unitRate: rate })) return first;

  const isSameRate = (entry) => Number(entry.rate) === Number(rate);
  const isUnchanged = isSameRate(previous.rates.at(-1));
  if (isUnchanged && !rateFrom) return previous.rates;
  const from = rateFrom ?? today;
  const earlier = (isUnchanged ? previous.rates.slice(0, -1) : previous.rates).filter(
    (entry) => !entry.from || entry.from < from,
  );
  if (earlier.length === 0) return first;
  return isSameRate(earlier.at(-1)) ? earlier : [...earlier, { from, rate }];
}

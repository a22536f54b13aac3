// Each year carries into the next, so a balance rests on a person's whole history. But a cap forgets: a year that
// leaves the same whether it began with nothing or with all that it could have makes the years before it irrelevant.
import { accountOf, broughtInto, carryCapOf, creditsOf, NOTHING_BROUGHT } from './account.js';
import { periodOf } from './policy.js';

export const periodBefore = (ledger, { type, year, spell }) => periodOf(ledger, type, year - 1, spell);

const toOpening = ({ year, spell }, { days, credits }) => ({ year, spell, days, credits });

/** What is brought into a period, from a ledger that holds the whole history. */
export const openingOf = (ledger, period) => toOpening(period, broughtInto(ledger, period));

/** As `openingOf`, from a ledger that reaches back only to the period `before`; or undefined if that leaves it open. */
export function inferOpening(ledger, period, before) {
  const cap = carryCapOf(ledger, before);
  const credits = creditsOf(ledger, before);
  if (cap === 0 && !creditsOf(ledger, period).some(({ workedOn }) => workedOn < period.from))
    return toOpening(period, NOTHING_BROUGHT);
  if (credits.some(({ workedOn }) => workedOn < before.from)) return undefined;

  const leavesWith = (days) => {
    const openings = { [period.type.id]: toOpening(before, { days, credits: [] }) };
    return accountOf({ ...ledger, openings }, before).leaves;
  };
  const least = leavesWith(0);
  const isSettled =
    (least.days === cap && credits.length === 0) ||
    JSON.stringify(least) === JSON.stringify(leavesWith(carryCapOf(ledger, periodBefore(ledger, before))));
  return isSettled ? toOpening(period, least) : undefined;
}

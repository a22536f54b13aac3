// The leave that draws on a period.
import { groupBy } from '../../common/lists.js';
import { roundDays } from './days.js';
import { rateOn } from './earning.js';
import { entitlementOf, typeIn } from './ledger.js';
import { periodOn } from './policy.js';
import { dayShare } from './slots.js';

const everCountsAgainst = (type, id) =>
  type.alsoCountsAgainstId === id || type.earlierTerms.some((terms) => terms.alsoCountsAgainstId === id);

/** The types whose balance a request of this type may touch: its own, and any that it also counts against. */
export const typesDrawnOn = ({ types }, type) => [
  type,
  ...types.filter(({ id }) => everCountsAgainst(type, id)),
];

export function requestsOn(ledger, { id }) {
  const linked = ledger.types.filter((type) => everCountsAgainst(type, id)).map((type) => type.id);
  return ledger.requests.filter(
    ({ leaveTypeId, startDate }) =>
      leaveTypeId === id ||
      (linked.includes(leaveTypeId) &&
        periodOn(ledger, typeIn(ledger, leaveTypeId), startDate).policy.alsoCountsAgainstId === id),
  );
}

/** A spell also answers for dates after its end, so that leave that was taken past a last day is never uncounted. */
function dateTest({ calendar }, { from, to, spell, joinDate }) {
  const first = spell > 0 && joinDate > from ? joinDate : from;
  const nextSpell = calendar.spells[spell + 1];
  return (date) => date >= first && date <= to && !(nextSpell && date >= nextSpell.joinDate);
}

/** Leave that is booked past a coming last day costs nothing, since it is cancelled when the person leaves. */
const keptDatesOf = ({ leavesOn }, { dates }) =>
  leavesOn ? dates.filter(({ date }) => date <= leavesOn) : dates;

const toSpending = (request, { date, part }) => ({ date, days: dayShare(part), request });

/** `[{date, days, request}]` for each date of leave in a period. */
export function spendingsOf(ledger, period) {
  const isInPeriod = dateTest(ledger, period);
  const spendings = [];
  for (const request of requestsOn(ledger, period.type)) {
    if (request.endDate < period.from || request.startDate > period.to) continue;
    for (const day of keptDatesOf(ledger, request))
      if (isInPeriod(day.date)) spendings.push(toSpending(request, day));
  }
  return spendings;
}

/** Leave that was filed before its type became `per_event` is an event by itself. */
export const eventDateOf = ({ eventDate, startDate }) => eventDate ?? startDate;

/** The most that can be taken for an event on a date. */
export function daysForEvent(ledger, period, date) {
  const { rounding } = period.policy;
  return entitlementOf(ledger, period).entitledDays ?? roundDays(rateOn(ledger, period, date).rate, rounding);
}

/** `[{date, days, spendings}]`. An event is listed in the period of its date, with all its leave whenever taken. */
export function eventsOf(ledger, period) {
  const isInPeriod = dateTest(ledger, period);
  return [...groupBy(requestsOn(ledger, period.type), eventDateOf)]
    .filter(([date]) => isInPeriod(date))
    .map(([date, requests]) => ({
      date,
      days: daysForEvent(ledger, period, date),
      spendings: requests.flatMap((request) =>
        keptDatesOf(ledger, request).map((day) => toSpending(request, day)),
      ),
    }));
}

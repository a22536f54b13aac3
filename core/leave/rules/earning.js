// What a policy grants one person in one period, and by which dates.
import { addDays, daysBetween } from '../../common/dates.js';
import { distinct } from '../../common/lists.js';
import { scheduleOn } from '../../company/rules/calendar.js';
import { termOn } from '../../company/rules/terms.js';
import { roundDays, total } from './days.js';
import { entitlementOf } from './ledger.js';
import {
  endOfMonths,
  monthsAfter,
  monthsBegunBefore,
  monthsServedBefore,
  monthsServedBy,
} from './service.js';

const sum = (entries, valueOf) => entries.reduce((result, entry) => result + valueOf(entry), 0);

/** A part-timer's `daysAWeek` and `share` of full time on a date; or null. */
function partTimeOn(calendar, date) {
  if (calendar.terms.length === 0) return null;
  const { days } = scheduleOn(calendar, date);
  const daysAWeek = (7 * sum(days, (shift) => shift?.leaveDays ?? 0)) / days.length;
  const share = daysAWeek / termOn(calendar.company, 'workdays', date).length;
  return share < 1 ? { daysAWeek, share } : null;
}

/** The person's own yearly figure, from the latest year that set one; or null. */
export function continuingDaysOf({ entitlements }, { type, year, spell }) {
  const rows = entitlements.filter(
    (row) => row.rate && row.leaveTypeId === type.id && row.spell === spell && row.year <= year,
  );
  return rows.sort((one, other) => other.year - one.year)[0]?.rate.days ?? null;
}

/** The yearly `rate` on a date, with what it is made of: the `yearly` figure, and a part-timer's `daysAWeek`. */
export function rateOn(ledger, period, date, ownDays = continuingDaysOf(ledger, period)) {
  if (ownDays !== null) return { rate: ownDays, yearly: ownDays, daysAWeek: null };
  const { policy, joinDate } = period;
  const step =
    joinDate && policy.serviceSteps.findLast(({ afterMonths }) => monthsAfter(joinDate, afterMonths) <= date);
  const yearly = step?.days ?? policy.defaultDays ?? 0;
  const partTime = policy.scaleByWorkdays ? partTimeOn(ledger.calendar, date) : null;
  return { rate: yearly * (partTime?.share ?? 1), yearly, daysAWeek: partTime?.daysAWeek ?? null };
}

/** `[{from, rate, yearly, daysAWeek}]` from one date to another, with an entry for each change. */
function ratesWithin(ledger, period, first, last, ownDays) {
  const { policy, joinDate } = period;
  const { terms, company, schedules } = ledger.calendar;
  const dated = policy.scaleByWorkdays ? terms.concat(company, ...Object.values(schedules)) : [];
  const changes = [
    ...(joinDate ? policy.serviceSteps.map(({ afterMonths }) => monthsAfter(joinDate, afterMonths)) : []),
    ...dated.map(({ from }) => from),
  ].filter((date) => date && date > first && date <= last);
  return [first, ...distinct(changes).sort()]
    .map((from) => Object.assign(rateOn(ledger, period, from, ownDays), { from }))
    .filter(({ rate }, index, all) => rate !== all[index - 1]?.rate);
}

const daysFrom = (first, last) => Math.max(0, daysBetween(first, last) + 1);

// Each way of earning answers the stretches that have been earned by a date: a rate, its dates, and the share of a
// year that they are worth. `risesOn` lists the dates on which more can be taken than the day before.
const METHODS = {
  upfront(period, first, last, ratesFrom) {
    const rates = ratesFrom(first);
    const yearLength = daysBetween(period.from, monthsAfter(period.from, 12));
    const stretchesBy = (date) =>
      rates
        .filter(({ from }) => from <= date)
        .map((rate, index, begun) => {
          const to = begun[index + 1] ? addDays(begun[index + 1].from, -1) : date;
          return { rate, from: rate.from, to, years: daysFrom(rate.from, to) / yearLength };
        });
    return { stretchesBy, risesOn: () => [] };
  },

  monthly(period, first, last, ratesFrom) {
    const start = period.joinDate ?? period.from;
    const earlier = monthsServedBefore(start, first);
    const rates = ratesFrom(monthsAfter(start, earlier));
    const monthsBeforeRate = rates.map(({ from }) => monthsBegunBefore(start, from));
    const stretchesBy = (date) =>
      rates.flatMap((rate, index) => {
        const since = monthsBeforeRate[index];
        const until = Math.min(monthsServedBy(start, date), monthsBeforeRate[index + 1] ?? Infinity);
        if (until <= since) return [];
        return {
          rate,
          from: monthsAfter(start, since),
          to: endOfMonths(start, until),
          years: (until - since) / 12,
        };
      });
    const risesOn = () =>
      Array.from({ length: monthsServedBy(start, last) - earlier }, (_, index) =>
        endOfMonths(start, earlier + index + 1),
      );
    return { stretchesBy, risesOn };
  },

  fixed(period, first, last, ratesFrom) {
    const rates = ratesFrom(first);
    const stretchesBy = (date) => {
      const rate = rates.findLast(({ from }) => from <= date) ?? rates[0];
      return [{ rate, from: rate.from, to: last, years: 1 }];
    };
    return { stretchesBy, risesOn: () => rates.map(({ from }) => from) };
  },
};

const NOT_EMPLOYED = { stretchesBy: () => [], risesOn: () => [] };

const employedPart = ({ from, to, joinDate, endDate }) => [
  joinDate > from ? joinDate : from,
  endDate && endDate < to ? endDate : to,
];

/** The share of some days for the part of a period in which the person is employed, to the nearest half day. */
export function prorate(days, period) {
  const share = daysFrom(...employedPart(period)) / daysFrom(period.from, period.to);
  return share === 1 ? days : Math.min(days, roundDays(days * share, 'half'));
}

export const daysOfStretch = ({ rate, years }) => rate.rate * years;

function roundStretches(stretches, { rounding }) {
  const days = sum(stretches, daysOfStretch);
  if (rounding !== 'half_if_partial') return roundDays(days, rounding);
  // Only an upgrade stores this rounding, for years that began before it: they left a whole year's figure as typed.
  const whole = Math.max(0, ...stretches.map(({ rate }) => rate.yearly));
  return total(days) === whole ? whole : Math.min(roundDays(days, 'half'), Math.max(whole, total(days)));
}

function sourceOf({ defaultDays, serviceSteps }, typedDays, ownDays) {
  if (typedDays !== null) return 'own';
  if (ownDays !== null) return 'continuing';
  return defaultDays === null && serviceSteps.length === 0 ? 'none' : 'default';
}

/**
 * A period's grant. Each function but the last takes a date.
 *
 *   source       `own` for a figure typed for this year, `continuing`, `default` or `none`
 *   grantedOn    the year's days, which depend on the date only for a `fixed` type
 *   stretchesOn  what those days are made of, before rounding
 *   earnedBy     the part that has been earned
 *   usableBy     the part that can be taken on days up to the date
 *   risesOn      lists the dates on which `usableBy` may rise
 */
export function grantOf(ledger, period) {
  const { policy } = period;
  const [first, last] = employedPart(period);
  const typedDays = entitlementOf(ledger, period).entitledDays;
  const ownDays = continuingDaysOf(ledger, period);
  const ratesFrom = (date) => ratesWithin(ledger, period, date, last, ownDays);
  const method = first > last ? NOT_EMPLOYED : METHODS[policy.earning](period, first, last, ratesFrom);
  const whole = method.stretchesBy(last);
  const wholeDays = typedDays ?? roundStretches(whole, policy);
  const isFixed = policy.earning === 'fixed';

  function earnedBy(date) {
    if (date >= last) return wholeDays;
    const stretches = method.stretchesBy(date);
    if (typedDays === null) return roundStretches(stretches, policy);
    const [earned, all] = [stretches, whole].map((some) => sum(some, ({ years }) => years));
    if (earned >= all) return typedDays;
    const typed = { rate: { rate: typedDays, yearly: typedDays }, years: earned / all };
    return Math.min(typedDays, roundStretches([typed], policy));
  }

  return {
    source: sourceOf(policy, typedDays, ownDays),
    continuingDays: ownDays,
    grantedOn: isFixed ? earnedBy : () => wholeDays,
    stretchesOn: (date) => (isFixed ? method.stretchesBy(date) : whole),
    earnedBy,
    usableBy: policy.earning === 'upfront' ? () => wholeDays : earnedBy,
    risesOn: method.risesOn,
  };
}

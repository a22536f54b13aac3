import { describeDate } from '../../common/dates.js';
import { groupBy } from '../../common/lists.js';
import { ANNIVERSARY } from '../../common/years.js';
import { accountOf, byDate } from './account.js';
import { balanceOf } from './balance.js';
import { describeDays, roundDays, total, totalDays } from './days.js';
import { daysOfStretch } from './earning.js';
import { typeIn } from './ledger.js';
import { findPeriod } from './policy.js';

const ROUNDED_TO = { whole: 'whole day', none: 'hundredth' };

const dayAndMonth = (date) => describeDate(date).slice(0, -5);

function describeStretch({ period, grant }, { rate, from, to, years }) {
  const yearly = `${describeDays(rate.yearly)} a year`;
  const isWholeYear = years === 1 && (period.policy.earning !== 'fixed' || from === period.from);
  const dates = isWholeYear ? '' : ` from ${dayAndMonth(from)} to ${dayAndMonth(to)}`;
  if (rate.daysAWeek === null) {
    return { text: yearly + dates, note: grant.source === 'continuing' ? 'Their own yearly figure' : null };
  }
  return {
    text: `${describeDays(roundDays(rate.daysAWeek, 'none'))} a week${dates}`,
    note: `Full time is ${yearly}`,
  };
}

function grantLines(account, { granted }, asOf) {
  const { period, grant, events } = account;
  const line = (days, text, note = null) => ({ kind: 'granted', days, text, note });
  if (grant.source === 'unlimited') return [];
  if (events.length > 0)
    return events.map(({ date, days }) => line(days, `For the event on ${describeDate(date)}`));
  if (period.policy.earning === 'per_event') return [line(granted, 'For each event')];
  if (grant.source === 'own') return [line(granted, 'Granted for this year')];
  if (grant.source === 'none') return account.credits.length > 0 ? [] : [line(0, 'No days are granted')];

  const stretches = grant.stretchesOn(asOf);
  if (stretches.length === 0) return [line(0, 'Nothing is earned in this year')];
  const lines = stretches.map((stretch) => {
    const { text, note } = describeStretch(account, stretch);
    return line(stretches.length === 1 ? granted : roundDays(daysOfStretch(stretch), 'none'), text, note);
  });
  const days = total(granted, -totalDays(lines));
  const text = `Rounded to the nearest ${ROUNDED_TO[period.policy.rounding] ?? 'half day'}`;
  return days === 0 ? lines : [...lines, { kind: 'rounded', days, text }];
}

function carryLines({ carried, carryExpiresOn, entitlement }) {
  const text = entitlement.carriedDays === null ? 'Carried from last year' : 'Carried, as set by an admin';
  const note = carryExpiresOn && `Usable until ${describeDate(carryExpiresOn)}`;
  return carried ? [{ kind: 'carried', days: carried, text, note }] : [];
}

function startLines({ entitlement: { takenBefore }, undated: days }) {
  if (!days) return [];
  const { on, daysLeft } = takenBefore;
  const text = days > 0 ? 'Taken before leave was kept here' : 'Brought from earlier records';
  const note = `${daysLeft === null ? 'As given' : `${describeDays(daysLeft)} left`} on ${describeDate(on)}`;
  return [{ kind: 'opening', days: -days, date: takenBefore.date, text, note }];
}

const creditLines = ({ credits, period }) =>
  credits.map(({ id, date, days, expiresOn }) => ({
    kind: 'credited',
    days,
    date,
    creditId: id,
    text: `In lieu of ${describeDate(date)}${date < period.from ? ', left from last year' : ''}`,
    note: `Usable until ${describeDate(expiresOn)}`,
  }));

const expiryLines = ({ expiring, period }, asOf) =>
  expiring
    .filter(({ left, expiresOn }) => left > 0 && expiresOn <= period.to && expiresOn < asOf)
    .map(({ id, left, expiresOn }) => ({
      kind: 'expired',
      days: -left,
      date: expiresOn,
      text: id ? 'Days in lieu expired' : 'Carried days expired',
      note: `Not used by ${describeDate(expiresOn)}`,
    }));

const requestLines = (ledger, { spendings, period }) =>
  [...groupBy(spendings, ({ request }) => request)]
    .filter(([request]) => request)
    .map(([{ id, status, leaveTypeId }, own]) => ({
      kind: 'request',
      days: -totalDays(own),
      date: own[0].date,
      endDate: own.at(-1).date,
      requestId: id,
      status,
      note:
        leaveTypeId === period.type.id ? null : `${typeIn(ledger, leaveTypeId).name}, which also counts here`,
    }));

/** A balance with the lines that add up to it. Each line's `balance` is the sum so far. */
export function statementOf(ledger, type, when) {
  const balance = balanceOf(ledger, type, when);
  const account = accountOf(ledger, findPeriod(ledger, type, when));
  const { policy, joinDate } = account.period;
  const dated = [
    ...creditLines(account),
    ...requestLines(ledger, account),
    ...startLines(account),
    ...expiryLines(account, when.asOf),
  ].sort(byDate);

  let sum = 0;
  const lines = [
    ...grantLines(account, balance, when.asOf),
    ...carryLines(account),
    ...account.entitlement.adjustments.map((adjustment) => ({ kind: 'adjusted', ...adjustment })),
    ...dated,
  ].map((line) => {
    sum = total(sum, line.days);
    return Object.assign(line, { balance: policy.unlimited ? null : sum });
  });
  const countsService = policy.serviceSteps.length > 0 || policy.yearStartsOn === ANNIVERSARY;
  return Object.assign(balance, {
    defaultDays: policy.defaultDays,
    needsJoinDate: !joinDate && !policy.unlimited && countsService,
    lines,
  });
}

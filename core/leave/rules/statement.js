import { datesWithin } from '../../common/dates.js';
import { byText } from '../../common/lists.js';
import { balanceOf, findEntitlement, termsOf } from './balance.js';
import { firstDayOf, lastDayOf, total } from './days.js';
import { countDays } from './slots.js';

function requestLines({ requests }, leaveTypeId, year) {
  return requests
    .filter((request) => request.leaveTypeId === leaveTypeId)
    .map(({ id, status, dates }) => ({
      id,
      status,
      dates: datesWithin(dates, firstDayOf(year), lastDayOf(year)),
    }))
    .filter(({ dates }) => dates.length > 0)
    .map(({ id, status, dates }) => ({
      kind: 'request',
      days: -countDays(dates),
      date: dates[0].date,
      endDate: dates.at(-1).date,
      requestId: id,
      status,
    }));
}

/** A balance with the lines that add up to it. Each line's `balance` is the sum so far. */
export function statementOf(ledger, type, year, today) {
  const balance = balanceOf(ledger, type, year, today);
  const adjustments = type.unlimited ? [] : (findEntitlement(ledger, type.id, year)?.adjustments ?? []);
  const spent = [
    ...requestLines(ledger, type.id, year),
    ...(balance.expired ? [{ kind: 'expired', days: -balance.expired, date: balance.expiresOn }] : []),
  ].sort(byText('date'));

  let sum = 0;
  const lines = [
    ...(type.unlimited ? [] : [{ kind: 'granted', days: balance.granted }]),
    ...(balance.carried ? [{ kind: 'carried', days: balance.carried }] : []),
    ...adjustments.map((adjustment) => ({ kind: 'adjusted', ...adjustment })),
    ...spent,
  ].map((line) => {
    sum = total(sum, line.days);
    return Object.assign(line, { balance: type.unlimited ? null : sum });
  });
  return Object.assign(balance, { defaultDays: termsOf(type, year).defaultDays, lines });
}

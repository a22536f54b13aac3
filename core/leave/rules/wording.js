import { describeDate } from '../../common/dates.js';
import { nameYear } from '../../common/years.js';
import { describeDays, totalDays } from './days.js';

export const describePeriod = ({ startDate, endDate }) =>
  startDate === endDate ? describeDate(startDate) : `${describeDate(startDate)} to ${describeDate(endDate)}`;

export const describeClash = (request, typeName) =>
  `This overlaps the ${request.status === 'pending' ? 'pending' : 'approved'} ${typeName} request for ${describePeriod(request)}.`;

function describeCause({ period, grant, expiring }, { endDate }) {
  const lapsed = expiring.findLast(({ left, expiresOn }) => left > 0 && expiresOn < endDate);
  if (lapsed) {
    return ` ${lapsed.id ? 'Days in lieu' : 'Carried days'} can be used only until ${describeDate(lapsed.expiresOn)}.`;
  }
  const isEarly = grant.usableBy(endDate) < grant.usableBy(period.to);
  return isEarly ? ' Days cannot be taken before they are earned.' : '';
}

/** Why a request does not fit, given the account that it overdraws. */
export function describeShortfall(account, request) {
  const { period, grant, adjusted, carried, credits, events, shortfall } = account;
  const [{ name, creditLastsMonths }, year, missing] = [
    period.type,
    nameYear(period),
    describeDays(shortfall),
  ];
  const event = events.find(({ days, spendings }) => totalDays(spendings) > days);
  if (event) {
    return `Not enough balance: ${name} gives ${describeDays(event.days)} for the event on ${describeDate(event.date)}, so this is ${missing} short.`;
  }
  if (period.from > request.endDate) {
    return `Not enough balance: these days were carried into ${year} and used there. ${name} for ${year} would be ${missing} short.`;
  }
  if (grant.source === 'none' && !adjusted && !carried && credits.length === 0) {
    return creditLastsMonths
      ? `Not enough balance: ${name} is ${missing} short. Ask for days in lieu of the dates worked first.`
      : `There is no ${name} entitlement for ${year}, and the type has no default days, so the balance is ${missing} short. An admin can grant them.`;
  }
  return `Not enough balance: ${name} for ${year} is ${missing} short.${describeCause(account, request)}`;
}

/** Why an admin's change is refused. */
export const describeOverdraft = (fullName, { period, shortfall }) =>
  `${fullName} already holds ${describeDays(shortfall)} more of ${period.type.name} in ${nameYear(period)} than this would allow.`;

function describeGrant({ entitledDays, continuing }) {
  if (entitledDays === null) return 'Follow the type’s days';
  return `${describeDays(entitledDays)} ${continuing ? 'a year, from this year on' : 'for this year'}`;
}

/** One of the changes of changes.js, for the admin who decides it. */
export function describeChange(change) {
  const { adjustment, entitledDays, carriedDays, carriedFixed, daysLeft, daysTaken, on } = change;
  if (adjustment)
    return `${adjustment.days > 0 ? 'Add' : 'Take away'} ${describeDays(Math.abs(adjustment.days))}`;
  if (on && (daysLeft ?? daysTaken ?? null) === null) return 'Remove the starting figure';
  if (on) {
    return `${describeDays(daysLeft ?? daysTaken)} ${daysLeft === undefined ? 'taken by' : 'left on'} ${describeDate(on)}`;
  }
  const carry =
    carriedFixed === false || carriedDays === undefined ? '' : `${describeDays(carriedDays)} carried`;
  return (
    [entitledDays !== undefined && describeGrant(change), carry].filter(Boolean).join(', ') ||
    'Carry what last year leaves'
  );
}

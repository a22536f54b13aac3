import { describeDate } from '../../common/dates.js';
import { describeDays } from './days.js';

export const describePeriod = ({ startDate, endDate }) =>
  startDate === endDate ? describeDate(startDate) : `${describeDate(startDate)} to ${describeDate(endDate)}`;

export const describeClash = (request, typeName) =>
  `This overlaps the ${request.status === 'pending' ? 'pending' : 'approved'} ${typeName} request for ${describePeriod(request)}.`;

/** Why a request does not fit. `drawsOnYear` is false where only the carry into a later year falls short. */
export function describeShortfall(balance, drawsOnYear) {
  const { name, year, lasting, grantSource, entitled, carried, expired, expiring, expiresOn } = balance;
  const missing = describeDays(-lasting);
  if (!drawsOnYear) {
    return `Not enough balance: these days were carried into ${year} and used there. ${name} for ${year} would be ${missing} short.`;
  }
  if (grantSource === 'none' && !entitled && !carried) {
    return `There is no ${name} entitlement for ${year}, and the type has no default days, so the balance is ${missing} short. An admin can grant them.`;
  }
  const expiry =
    expired || expiring ? ` Carried days can be used only until ${describeDate(expiresOn)}.` : '';
  return `Not enough balance: ${name} for ${year} is ${missing} short.${expiry}`;
}

/** Why an admin's change is refused. */
export const describeOverdraft = (fullName, { name, year, lasting }) =>
  `${fullName} already holds ${describeDays(-lasting)} more of ${name} in ${year} than this would allow.`;

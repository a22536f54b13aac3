import { DAY_MS, HOUR_MS, SECOND_MS } from '../../common/dates.js';
import { NOTICE_KINDS } from './kinds.js';

export const PRIORITIES = { urgent: 0, usual: 1, bulk: 2 };

export const FIRST_RETRY_MS = 15 * SECOND_MS;

/** The kinds of mail that have no notice. Nobody can turn them off. */
const ACCOUNT_MAIL = ['invite', 'reset', 'test'];

export const isCompulsory = (kind) => ACCOUNT_MAIL.includes(kind) || Boolean(NOTICE_KINDS[kind].isSecurity);

export function priorityOf(kind) {
  if (isCompulsory(kind)) return PRIORITIES.urgent;
  return NOTICE_KINDS[kind].isBulk ? PRIORITIES.bulk : PRIORITIES.usual;
}

/** A reset link that arrives long after it was asked for looks like someone else's doing. */
export const isTooLate = ({ kind, queuedAt }, ms) =>
  ms - queuedAt > (kind === 'reset' ? HOUR_MS : 3 * DAY_MS);

/** When a mail that has just failed is tried again, or null if it is given up. A test reports its first outcome. */
export function nextTryAt(mail, { isPermanent }, now) {
  const at = now + Math.min(FIRST_RETRY_MS * 2 ** (mail.attempts - 1), HOUR_MS);
  return isPermanent || mail.kind === 'test' || isTooLate(mail, at) ? null : at;
}

// The kinds of notice. A title is also a mail's subject, so it says what kind of thing it is and whose, and no more.
import { describeDate } from '../../common/dates.js';

const NOUNS = {
  leave: 'leave request',
  leave_cancellation: 'leave cancellation',
  leave_credit: 'request for time off in lieu',
  leave_balance: 'balance change',
  claim: 'claim',
  time_correction: 'time correction',
  profile: 'profile change',
  password_reset: 'password reset',
  payslip: 'pay slip',
  tax_statement: 'tax statement',
};

const noun = ({ itemType }) => NOUNS[itemType] ?? 'request';

// By the notice's `action`. Any other is told as a change.
const ADMIN_ACTIONS = {
  leave_recorded: 'Leave was recorded for you',
  leave_revoked: 'Your leave was cancelled',
  time_correction_entered: 'Your hours were corrected',
  time_correction_entered_by_manager: 'Your hours were corrected',
  payment_undone: 'Your claim is no longer marked as paid',
};

/**
 * `several` words one mail about many notices of a kind. Mail that `isSecurity` cannot be turned off, and goes out
 * first. Mail that `isBulk` goes out last.
 */
export const NOTICE_KINDS = {
  waiting: {
    title: (notice) => `A ${noun(notice)} from ${notice.subjectName} is waiting for you`,
    several: (count) => `${count} new requests are waiting for you`,
  },
  overdue: {
    title: ({ count }) =>
      `${count === 1 ? 'A request has' : `${count} requests have`} waited for you over two working days`,
    isBulk: true,
  },
  decided: {
    title: (notice) =>
      `Your ${noun(notice)} was ${notice.decision}${notice.isAmended ? ' with changes' : ''}`,
    several: (count) => `${count} of your requests were decided`,
  },
  changed: {
    title: (notice) => ADMIN_ACTIONS[notice.action] ?? `Your ${noun(notice)} was changed`,
    several: (count) => `${count} of your records were changed`,
  },
  paid: {
    title: () => 'Your claim was paid',
    several: (count) => `${count} of your claims were paid`,
    isBulk: true,
  },
  document_published: {
    title: (notice) =>
      notice.count === 1 ? `You have a new ${noun(notice)}` : `You have ${notice.count} new ${noun(notice)}s`,
    isBulk: true,
  },
  document_unopened: { title: (notice) => `You have not yet opened your ${noun(notice)}`, isBulk: true },
  document_withdrawn: {
    title: (notice) =>
      notice.count === 1
        ? `A ${noun(notice)} of yours was withdrawn`
        : `${notice.count} of your ${noun(notice)}s were withdrawn`,
    isBulk: true,
  },
  days_expiring: {
    title: ({ date }) => `Some of your leave days expire on ${describeDate(date)}`,
    isBulk: true,
  },
  clock_out_missing: {
    title: ({ date }) => `You did not clock out on ${describeDate(date)}`,
    several: (count) => `You did not clock out on ${count} days`,
    isBulk: true,
  },
  email_changed: { title: () => 'The email of your account was changed', isSecurity: true },
  password_changed: { title: () => 'Your password was changed', isSecurity: true },
  sensitive_changed: { title: () => 'A sensitive detail of your profile was changed', isSecurity: true },
};

export const titleOf = (notice) => NOTICE_KINDS[notice.kind].title(notice);

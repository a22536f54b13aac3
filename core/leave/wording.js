import { describeDays } from './rules/days.js';
import { describePeriod } from './rules/wording.js';

export const auditActions = {
  leave_requested: 'Applied for leave',
  leave_withdrawn: 'Cancelled a leave request',
  leave_cancellation_requested: 'Asked to cancel leave',
  leave_recorded: 'Recorded leave for someone',
  leave_shortened: "Shortened someone's leave",
  leave_recounted: "Recounted someone's leave",
  leave_revoked: "Cancelled someone's leave",
  leave_displaced: "Gave back days of someone's leave",
  leave_credit_requested: 'Asked for days in lieu',
  leave_credit_withdrawn: 'Cancelled a request for days in lieu',
  own_balance_change_requested: 'Asked to change their own leave balance',
  leave_opening_given: ({ typeName }) => `Gave the starting balance of ${typeName}`,
  entitlement_set: 'Set an entitlement',
  balance_adjusted: 'Adjusted a leave balance',
  leave_type_added: ({ name }) => `Added the leave type ${name}`,
  leave_type_changed: ({ name }) => `Changed the leave type ${name}`,
  entitlement_imported: ({ typeName, year, from, to }) => ({
    text: 'Imported an entitlement',
    changes: { [`${typeName} ${year}`]: { from, to } },
  }),
  leave_granted: ({ typeName, year, days, people }) => ({
    text: 'Granted leave days',
    changes: { [`${typeName} ${year}`]: { from: null, to: `${days} for each of ${people}` } },
  }),
  leave_year_closed: ({ year, people }) => ({
    text: 'Ran the leave year end',
    changes: { [`people closed for ${year}`]: { from: null, to: people } },
  }),
};

const describeLeave = (leave) => `${describeDays(leave.days)} (${describePeriod(leave)})`;

export const trailNotes = {
  leave_recorded: 'Recorded this leave',
  leave_revoked: 'Cancelled this leave',
  leave_displaced: ({ from, to }) =>
    `Gave back ${describeDays(from.days - to.days)}, which leaves ${to.days}`,
  leave_shortened: ({ from, to }) => `Shortened from ${describeLeave(from)} to ${describeLeave(to)}`,
  leave_recounted: ({ from, to }) => `Recounted from ${describeLeave(from)} to ${describeLeave(to)}`,
};

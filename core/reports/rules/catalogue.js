// What each report shows. The server, the exports and the screens all follow this table.

const figure = (title, unit) => ({ title, unit });

/**
 *   access, seesAll   who may open it, and who then sees the whole company in place of their own reports
 *   groupings         what a row can stand for, the default first
 *   figures, main     its columns, and the one that is sorted and charted by default
 *   byLeaveType       whether a person has a row for each type, and a type can be chosen
 *   onOneDate         whether it takes `asOf` in place of a period
 */
export const REPORTS = {
  'leave-taken': {
    title: 'Leave taken',
    access: 'approver',
    seesAll: 'admin',
    groupings: ['person', 'leaveType', 'department', 'month'],
    figures: { days: figure('Days', 'days') },
    main: 'days',
    byLeaveType: true,
  },
  'leave-earned': {
    title: 'Leave earned and not taken',
    access: 'approver',
    seesAll: 'admin',
    groupings: ['person'],
    figures: {
      earned: figure('Earned', 'days'),
      carried: figure('Carried', 'days'),
      expired: figure('Expired', 'days'),
      taken: figure('Taken', 'days'),
      accrued: figure('Not taken', 'days'),
    },
    main: 'accrued',
    byLeaveType: true,
    onOneDate: true,
  },
  spend: {
    title: 'Spend',
    access: 'approverOrFinance',
    seesAll: 'finance',
    groupings: ['template', 'category', 'department', 'month', 'person'],
    figures: {
      itemCount: figure('Items', 'count'),
      net: figure('Before tax', 'money'),
      tax: figure('Tax', 'money'),
      amount: figure('Amount', 'money'),
    },
    main: 'amount',
  },
  attendance: {
    title: 'Late, absent and extra hours',
    access: 'approver',
    seesAll: 'admin',
    groupings: ['person', 'department', 'month'],
    figures: {
      lateDays: figure('Late days', 'count'),
      lateMinutes: figure('Time late', 'minutes'),
      absentDays: figure('Absent days', 'count'),
      extraMinutes: figure('Extra time', 'minutes'),
    },
    main: 'lateMinutes',
  },
};

export const GROUPING_TITLES = {
  person: 'Person',
  leaveType: 'Leave type',
  department: 'Department',
  month: 'Month',
  template: 'Template',
  category: 'Category',
};

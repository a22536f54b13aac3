import { formatDate, formatDateRange, formatMinutes, formatMoney, formatNumber } from './format';

/** By the name of its screen: each report of the server's catalogue, and how a menu shows it. */
export const REPORT_SCREENS = {
  LeaveTakenReport: {
    report: 'leave-taken',
    icon: 'calendar-outline',
    description: 'Approved days, by person and type',
  },
  LeaveEarnedReport: {
    report: 'leave-earned',
    icon: 'hourglass-outline',
    description: 'What each person has built up by a date',
  },
  SpendReport: { report: 'spend', icon: 'receipt-outline', description: 'Approved claims and their tax' },
  AttendanceReport: {
    report: 'attendance',
    icon: 'time-outline',
    description: 'Hours against each person’s schedule',
  },
};

const FORMATS = { days: formatNumber, count: formatNumber, minutes: formatMinutes, money: formatMoney };

/** Money is shown with its `currency` where one is given. */
export const formatFigure = ({ unit }, value, currency) => FORMATS[unit](value, currency);

export const formatReportPeriod = ({ asOf, from, to }) =>
  asOf ? `On ${formatDate(asOf)}` : formatDateRange(from, to);

import { isDate } from '../../core/common/dates';
import { capitalised, formatDate, formatWeekdays } from './format';
import { FIELD_LABELS } from './profile';
import { describeShift } from './terms';

export const AUDIT_KINDS = {
  people: { label: 'Employees', icon: 'people-outline' },
  profile: { label: 'Profile', icon: 'person-outline' },
  approvals: { label: 'Approvals', icon: 'checkmark-done-outline' },
  leave: { label: 'Leave', icon: 'calendar-outline' },
  claims: { label: 'Claims', icon: 'receipt-outline' },
  attendance: { label: 'Attendance', icon: 'time-outline' },
  pay: { label: 'Pay documents', icon: 'document-text-outline' },
  company: { label: 'Settings', icon: 'settings-outline' },
  accounts: { label: 'Accounts', icon: 'key-outline' },
  files: { label: 'Files', icon: 'attach' },
};

const LABELS = {
  ...FIELD_LABELS,
  nationalIdMasked: 'National ID',
  approver: 'Manager',
  workdays: 'Working days',
  workStart: 'Start time',
  graceMinutes: 'Grace in minutes',
  timezone: 'Time zone',
  lat: 'Latitude',
  lng: 'Longitude',
  radiusM: 'Radius in metres',
  allowHalfDay: 'Half days',
  carryCapDays: 'Most days carried',
  carryExpiresOn: 'Carried days expire',
  maxPerItem: 'Limit per item',
  unitName: 'Unit',
  unitRate: 'Rate',
};

// 'showServerTime' as 'show server time'. One such as 'Annual 2027' is already in words.
const spacedOut = (field) =>
  field.includes(' ') ? field : field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

export const labelOf = (field) => LABELS[field] ?? capitalised(spacedOut(field));

export function showValue(field, value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'workdays') return value ? formatWeekdays(value) : 'The company’s';
  if (field === 'days' && Array.isArray(value)) return value.map(describeShift).join('; ');
  if (field === 'regions') return value.join(', ') || 'Everyone';
  if (field === 'sites') return value.join(', ') || 'All sites';
  if (Array.isArray(value)) return value.join(', ') || 'None';
  if ((value ?? '') === '') return 'Empty';
  if (field === 'role' || field === 'status') return capitalised(value.replaceAll('_', ' '));
  if (typeof value === 'object') return JSON.stringify(value);
  return isDate(String(value)) ? formatDate(value) : String(value);
}

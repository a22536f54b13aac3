import { capitalised, FIELD_LABELS } from './profile';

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

const LABELS = { ...FIELD_LABELS, nationalIdMasked: 'National ID', siteIds: 'Sites' };

// 'showServerTime' as 'Show server time'.
export const labelOf = (field) =>
  LABELS[field] ?? capitalised(field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

export function showValue(value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map(showValue).join(', ') || 'None';
  if ((value ?? '') === '') return 'Empty';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

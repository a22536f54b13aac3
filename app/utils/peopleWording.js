import { isWorking } from '../../core/people/rules.js';
import { formatDate } from './format';

export const ROLE_OPTIONS = [
  { value: 'employee', label: 'Employee', description: 'Their own leave, claims, hours and documents' },
  { value: 'approver', label: 'Approver', description: 'Also decides the requests that reach them' },
  { value: 'admin', label: 'Admin', description: 'Also sets up and runs the company' },
];

export const PERMISSION_OPTIONS = [
  { value: 'finance', label: 'Finance', description: 'Exports and pays approved claims' },
  { value: 'payroll', label: 'Payroll', description: 'Publishes pay documents and exports hours' },
];

export const permissionNames = ({ role, permissions }) =>
  PERMISSION_OPTIONS.filter(({ value }) => role !== 'admin' && permissions?.includes(value)).map(
    ({ label }) => label,
  );

export const roleName = (role) => ROLE_OPTIONS.find(({ value }) => value === role).label;

/** StatusPill's props for anyone who is not simply at work, else null. */
export function standingOf(employee) {
  const { documentsOnly, endDate, activated } = employee;
  if (employee.erasedAt) return { label: 'Erased', icon: 'trash-outline' };
  if (documentsOnly) return { label: 'Documents only', icon: 'document-text-outline' };
  if (!isWorking(employee)) return { label: 'Deactivated', icon: 'remove-circle-outline' };
  if (endDate) return { label: `Leaves ${formatDate(endDate)}`, tone: 'warning' };
  return activated ? null : { label: 'Not activated', tone: 'info', icon: 'mail-outline' };
}

// How an entry's kind and changes read, on the screen, in the export and to a search.
import { describeDate, describeWeekdays, isDate } from '../common/dates.js';
import { capitalised } from '../common/wording.js';
import { describeShift } from '../company/rules/wording.js';
import { FIELD_LABELS } from '../profile/rules.js';

/** The actor of an entry that nobody made. */
export const THE_SERVER = 'The server';

export const KIND_LABELS = {
  people: 'Employees',
  profile: 'Profile',
  approvals: 'Approvals',
  leave: 'Leave',
  claims: 'Claims',
  attendance: 'Attendance',
  pay: 'Pay documents',
  company: 'Settings',
  accounts: 'Accounts',
  files: 'Files',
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

function showValue(field, value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'workdays') return value ? describeWeekdays(value) : 'The company’s';
  if (field === 'days' && Array.isArray(value)) return value.map(describeShift).join('; ');
  if (field === 'regions') return value.join(', ') || 'Everyone';
  if (field === 'sites') return value.join(', ') || 'All sites';
  if (Array.isArray(value)) return value.join(', ') || 'None';
  if ((value ?? '') === '') return 'Empty';
  if (field === 'role' || field === 'status') return capitalised(value.replaceAll('_', ' '));
  if (typeof value === 'object') return JSON.stringify(value);
  return isDate(String(value)) ? describeDate(value) : String(value);
}

export const describeMove = (field, { from, to }) =>
  from === null ? showValue(field, to) : `${showValue(field, from)} → ${showValue(field, to)}`;

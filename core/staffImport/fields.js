// What a column can fill, and the headers that say so.
import { takesDays } from '../leave/rules/days.js';
import { fold } from '../people/words.js';

const combine = (starts, ends) => starts.flatMap((start) => ends.map((end) => `${start} ${end}`.trim()));

const MANAGER = [
  'Manager',
  'Line manager',
  'Reporting manager',
  'Supervisor',
  'Approver',
  'Reports to',
  'Reporting to',
];
const CONTACT = ['Emergency contact', 'Emergency', 'Next of kin'];

// A field's title, then its headers. Where a sheet has two headers for one field, the earlier one is read.
const FIELDS = {
  employeeNumber: [
    'Employee number',
    combine(
      ['Employee', 'Emp', 'Staff', 'Personnel', 'Payroll', 'Badge'],
      ['number', 'no', 'ID', 'code', '#'],
    ),
  ],
  fullName: ['Full name', ['Full name', 'Employee name', 'Staff name', 'Name']],
  firstName: ['First name', ['First name', 'Given name', 'Forename', 'First names', 'Forenames']],
  middleName: ['Middle name', ['Middle name', 'Middle names']],
  lastName: ['Last name', ['Last name', 'Family name', 'Surname']],
  email: [
    'Email',
    combine(
      ['Work', 'Company', 'Business', 'Office', 'Employee', '', 'User'],
      ['email', 'email address', 'email ID'],
    ),
  ],
  phone: [
    'Phone',
    combine(
      ['Phone', 'Mobile', 'Mobile phone', 'Cell', 'Work mobile', 'Telephone', 'Tel', 'Handphone', 'HP'],
      ['', 'number', 'no'],
    ),
  ],
  dateOfBirth: ['Date of birth', ['Date of birth', 'Birth date', 'DOB', 'Birthday']],
  joinDate: [
    'Join date',
    [
      ...combine(['Join', 'Joining', 'Joined', 'Hire', 'Hiring'], ['date']),
      ...combine(['Joined', 'Hired'], ['on']),
      ...combine(['Date'], ['joined', 'joining', 'of joining', 'of hire', 'hired']),
      'Start date',
    ],
  ],
  role: ['Role', ['Role']],
  approverId: ['Manager', ["Manager's email", ...combine(MANAGER, ['email', 'ID', 'number', '', 'name'])]],
  siteIds: ['Sites', ['Sites', 'Site', 'Work sites', 'Work site']],
  address: ['Address', ['Address', 'Home address', 'Current address']],
  jobTitle: ['Job title', ['Job title', 'Position', 'Job position', 'Designation']],
  departmentId: ['Department', ['Department', 'Department name', 'Dept']],
  regionId: ['Region', ['Region']],
  scheduleId: ['Schedule', ['Schedule', 'Work schedule']],
  workdays: ['Working days', ['Working days', 'Workdays']],
  workStart: ['Start time', ['Start time', 'Work start time']],
  endDate: [
    'End date',
    [
      ...combine(['End', 'Termination', 'Leaving', 'Relieving', 'Exit', 'Departure'], ['date']),
      ...combine(['Date'], ['of termination', 'of leaving', 'of exit', 'left', 'terminated']),
      'Last day',
      'Last working day',
    ],
  ],
  status: [
    'Status (current or left)',
    ['Status', 'Employee status', 'Employment status', 'Active', 'Is active'],
  ],
  emergencyName: [
    'Emergency contact name',
    [...combine(CONTACT, ['name']), 'Emergency contact', 'Next of kin'],
  ],
  emergencyRelationship: ['Emergency contact relationship', combine(CONTACT, ['relationship', 'relation'])],
  emergencyPhone: [
    'Emergency contact phone',
    combine(CONTACT, ['phone', 'phone number', 'mobile', 'number', 'no', 'home phone']),
  ],
};

export const FIELD_TITLES = Object.fromEntries(
  Object.entries(FIELDS).map(([field, [title]]) => [field, title]),
);

/** `{field: message}` as a row's errors. */
export const withTitles = (problems) =>
  Object.entries(problems ?? {}).map(([field, message]) => `${FIELD_TITLES[field] ?? field}: ${message}`);

export const keyOf = (header) => fold(header).replace(/[^\p{L}\p{N}#]/gu, '');

const MEANINGS = new Map(
  Object.entries(FIELDS).flatMap(([field, [, headers]]) =>
    headers.map((header, rank) => [keyOf(header), { field, rank }]),
  ),
);

// These say how to fill a column. Any other aside says whose it is, or which: "Name (next of kin)", "Email (work)".
const INSTRUCTION = /\([^()]*\b(required|optional|mandatory|format|as per|as in|yy|yyyy|hh)\b[^()]*\)/gi;

export function meaningOf(header) {
  const bare = header.replace(INSTRUCTION, '');
  return MEANINGS.get(keyOf(bare)) ?? MEANINGS.get(keyOf(bare.replace(/^([^(]*)(\(.*)$/s, '$2$1')));
}

const LEAVE_FIGURES = {
  days: { title: 'this year’s days', words: /\bthis year\b/ },
  yearly: { title: 'days each year', words: /\b(yearly|(a|per|each) (year|annum))\b/ },
  left: { title: 'days left on a date', words: /\b(balance|remaining|left)\b/ },
};

/** The fields that a leave column can fill, as `{field, title, slot, figure, leaveType}`. */
export const leaveFieldsOf = (leaveTypes) =>
  leaveTypes.filter(takesDays).flatMap((leaveType) =>
    Object.entries(LEAVE_FIGURES).map(([figure, { title }]) => ({
      field: `${figure}:${leaveType.id}`,
      title: `${leaveType.name}: ${title}`,
      // This year's days and a yearly figure would replace each other.
      slot: `${figure === 'left' ? 'left' : 'days'}:${leaveType.id}`,
      figure,
      leaveType,
    })),
  );

// "Annual", "Annual leave" and "Annual (days)" are one type.
const stemOf = (header) => keyOf(header.replace(/\b(leave|days|entitlement)\b/gi, ''));

/** The leave fields that a header could mean. A type's name alone is this year's days, as in the template. */
export function leaveMeaningsOf(header, leaveFields) {
  const named = (simplify, text, wanted) =>
    leaveFields.filter(
      ({ figure, leaveType }) =>
        figure === wanted && simplify(text) && simplify(leaveType.name) === simplify(text),
    );
  const exact = named(keyOf, header, 'days');
  if (exact.length > 0) return exact;
  const text = fold(header).replaceAll('_', ' ');
  const figure = Object.keys(LEAVE_FIGURES).find((key) => LEAVE_FIGURES[key].words.test(text)) ?? 'days';
  return named(stemOf, text.replace(LEAVE_FIGURES[figure].words, ''), figure);
}

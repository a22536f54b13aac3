import { invalid } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { takesDays } from '../leave/rules/days.js';
import { fold } from '../people/words.js';

/** A header is looked for among this many rows that are not empty. */
export const HEADER_SEARCH_ROWS = 30;

export const TOO_MANY_ROWS = `This sheet is over the limit of ${LIMITS.sheetRows.toLocaleString('en')} rows.`;

// The first name is the template's. Where a sheet has two names for one column, the earlier one is read.
const NAMES = {
  employeeNumber: [
    'Employee number',
    'Employee no',
    'Employee ID',
    'Employee code',
    'Employee #',
    'Emp no',
    'Emp ID',
    'Staff number',
    'Staff no',
    'Staff ID',
    'Personnel number',
    'Payroll number',
  ],
  fullName: ['Full name', 'Employee name', 'Staff name', 'Name'],
  email: ['Email', 'Work email', 'Employee email', 'Email address'],
  phone: ['Phone', 'Phone number', 'Phone no', 'Mobile', 'Mobile number', 'Mobile phone', 'Telephone', 'Tel'],
  dateOfBirth: ['Date of birth', 'Birth date', 'DOB', 'Birthday'],
  joinDate: [
    'Join date',
    'Joining date',
    'Date joined',
    'Date of joining',
    'Hire date',
    'Date of hire',
    'Start date',
  ],
  role: ['Role'],
  approverId: [
    'Manager email',
    "Manager's email",
    'Approver email',
    'Manager',
    'Line manager',
    'Approver',
    'Reports to',
  ],
  siteIds: ['Sites', 'Site', 'Work sites', 'Work site'],
  address: ['Address', 'Home address'],
  firstName: ['First name', 'Given name', 'Forename'],
  lastName: ['Last name', 'Family name', 'Surname'],
};

export const COLUMN_TITLES = Object.fromEntries(
  Object.entries(NAMES).map(([field, [title]]) => [field, title]),
);

const { address, firstName, lastName, ...TEMPLATE_TITLES } = COLUMN_TITLES;

const keyOf = (title) => fold(title).replace(/[^\p{L}\p{N}#]/gu, '');

// "Join date (dd/mm/yyyy)" and "Email (required)".
const withoutAside = (title) => title.replace(/\([^()]*\)/g, '');

const MEANINGS = new Map(
  Object.entries(NAMES).flatMap(([field, names]) =>
    names.map((name, rank) => [keyOf(name), { field, rank }]),
  ),
);

const meaningOf = (title) => MEANINGS.get(keyOf(withoutAside(title)));

/** How many columns these cells name, or 0 if none of them could say who a row is. */
export function headerScore(cells) {
  const fields = new Set(cells.map((cell) => meaningOf(cell)?.field).filter(Boolean));
  return fields.has('email') || fields.has('employeeNumber') ? fields.size : 0;
}

// "Annual", "Annual leave" and "Annual (days)" are one type.
const stemOf = (title) => keyOf(title.replace(/\b(leave|days|entitlement)\b/gi, ''));

function leaveMeaningOf(title, leaveTypes) {
  const [exact, loose] = [keyOf, stemOf].map((simplify) =>
    leaveTypes.filter(({ name }) => simplify(title) && simplify(name) === simplify(title)),
  );
  const matches = exact.length > 0 ? exact : loose;
  if (matches.length > 1) throw invalid({ file: `The column "${title}" fits more than one leave type.` });
  return matches[0] && { field: matches[0].id, leaveType: matches[0], rank: exact.length > 0 ? 0 : 1 };
}

export const templateHeader = (leaveTypes) => [
  ...Object.values(TEMPLATE_TITLES),
  ...leaveTypes.filter(takesDays).map(({ name }) => name),
];

/** The `columns` that are read, as `{field, index, title, leaveType?}`, and the titles of those `ignored`. */
export function readHeader(cells, leaveTypes) {
  const types = leaveTypes.filter(takesDays);
  const named = cells
    .map((title, index) => ({ title, index, ...(meaningOf(title) ?? leaveMeaningOf(title, types)) }))
    .filter(({ title }) => title);
  const chosen = new Map();
  for (const column of named.filter(({ field }) => field).sort((one, other) => one.rank - other.rank)) {
    const rival = chosen.get(column.field);
    if (rival?.rank === column.rank)
      throw invalid({ file: `Two columns are named "${column.title}". Remove one.` });
    if (!rival) chosen.set(column.field, column);
  }
  // Half a name must not replace a whole one.
  if (chosen.has('fullName') || !chosen.has('firstName') || !chosen.has('lastName')) {
    chosen.delete('firstName');
    chosen.delete('lastName');
  }
  const isRead = (column) => chosen.get(column.field) === column;
  return {
    columns: named.filter(isRead),
    ignored: named.filter((column) => !isRead(column)).map(({ title }) => title),
  };
}

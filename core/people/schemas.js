import {
  choice,
  date,
  email,
  flag,
  id,
  integer,
  listOf,
  name,
  note,
  pageQuery,
  phone,
  queryOf,
  record,
  REQUIRED,
  text,
  timeOfDay,
  weekdays,
} from '../common/fields.js';
import { GRANTABLE_PERMISSIONS } from '../common/permissions.js';
import { datingShape, shiftSchema } from '../company/schemas.js';

const LONGEST_PASTE = 200_000;

export const MOST_PEOPLE_AT_ONCE = 1000;

export const MOST_ROSTER_ENTRIES = 5000;

export const ROLES = ['employee', 'approver', 'admin'];

/** What a person may ask to change about themselves. */
export const particularsShape = {
  fullName: name(),
  email: email(),
  phone: phone(text()).nullable(),
  address: note().nullable(),
  dateOfBirth: date().nullable(),
  nationalId: text().nullable(),
};

const withoutSchedule = (field) =>
  field
    .nullable()
    .test(
      'one-week',
      'A schedule has its own days and times.',
      (value, { parent }) => !value || !parent.scheduleId,
    );

const termsShape = {
  regionId: id().nullable(),
  departmentId: id().nullable(),
  scheduleId: id().nullable(),
  workdays: withoutSchedule(weekdays()),
  workStart: withoutSchedule(timeOfDay()),
};

const employeeSchema = record({
  ...particularsShape,
  ...termsShape,
  email: email().nullable(),
  role: choice(ROLES),
  permissions: listOf(choice(GRANTABLE_PERMISSIONS).required(), GRANTABLE_PERMISSIONS.length),
  employeeNumber: name().nullable(),
  jobTitle: name().nullable(),
  joinDate: date().nullable(),
  endDate: date().nullable(),
  approverId: id().nullable(),
  siteIds: listOf(id(), 200),
  active: flag(),
  documentsOnly: flag(),
});

export const employeeChangesSchema = employeeSchema.shape(datingShape);

export const newEmployeeSchema = employeeSchema.shape({
  fullName: name().required(),
  email: email()
    .nullable()
    .test('signs-in', 'Give an email or an employee number, to sign in with.', (value, { parent }) =>
      Boolean(value || parent.employeeNumber),
    ),
});

export const manyChangesSchema = record({
  employeeIds: listOf(id(), MOST_PEOPLE_AT_ONCE).required().min(1, 'Choose at least one person.'),
  ...termsShape,
  approverId: id().nullable(),
  ...datingShape,
});

export const rehireSchema = record({ joinDate: date().required() });

const rosterEntry = record({
  employeeId: id().required(),
  date: date().required(),
  shift: shiftSchema.test('or-reset', (shift, { parent, createError }) => {
    if (parent.reset)
      return shift === undefined || createError({ message: 'Give a shift or reset, not both.' });
    return shift !== undefined || createError({ message: REQUIRED });
  }),
  reset: flag(),
});

export const rosterSchema = record({ entries: listOf(rosterEntry, MOST_ROSTER_ENTRIES).required().min(1) });

export const rosterPasteSchema = record({
  week: date().required(),
  text: text(LONGEST_PASTE).required(),
  breakMinutes: integer(0, 720),
});

export const rosterQuery = pageQuery({ week: date(), search: text(), regionId: id(), departmentId: id() });

export const employeeListQuery = pageQuery({
  search: text(),
  status: choice(['current', 'left']),
  order: choice(['name']),
  regionId: id(),
  departmentId: id(),
  scheduleId: id(),
  approverId: id(),
});

export const peopleQuery = pageQuery({ search: text(), includeLeavers: flag(), approversOnly: flag() });

export const leaverReviewQuery = queryOf({ endDate: date() });

export const invitesSchema = record({
  replaceOpenCodes: flag(),
  withoutEmail: flag(),
  serverUrl: text().matches(/^https?:\/\/[^\s?#]+$/, 'Enter an address such as https://hr.example.com.'),
});

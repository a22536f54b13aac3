import {
  choice,
  date,
  email,
  flag,
  id,
  listOf,
  name,
  note,
  pageQuery,
  queryOf,
  record,
  text,
  timeOfDay,
  weekdays,
} from '../common/fields.js';

export const ROLES = ['employee', 'approver', 'admin'];

/** What a person may ask to change about themselves. */
export const particularsShape = {
  fullName: name(),
  email: email(),
  phone: text().nullable(),
  address: note().nullable(),
  dateOfBirth: date().nullable(),
  nationalId: text().nullable(),
};

export const employeeChangesSchema = record({
  ...particularsShape,
  role: choice(ROLES),
  employeeNumber: name().nullable(),
  joinDate: date().nullable(),
  endDate: date().nullable(),
  approverId: id().nullable(),
  siteIds: listOf(id(), 200),
  workdays: weekdays().nullable(),
  workStart: timeOfDay().nullable(),
  active: flag(),
  documentsOnly: flag(),
});

export const newEmployeeSchema = employeeChangesSchema.shape({
  fullName: name().required(),
  email: email().required(),
});

export const employeeListQuery = pageQuery({
  search: text(),
  status: choice(['current', 'left']),
  order: choice(['name']),
});

export const peopleQuery = pageQuery({ search: text(), includeLeavers: flag(), approversOnly: flag() });

export const leaverReviewQuery = queryOf({ endDate: date() });

export const importQuery = queryOf({ dryRun: flag(), dateOrder: choice(['dmy', 'mdy']) });

export const invitesSchema = record({
  replaceOpenCodes: flag(),
  serverUrl: text().matches(/^https?:\/\/[^\s?#]+$/, 'Enter an address such as https://hr.example.com.'),
});

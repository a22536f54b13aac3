import { daysBetween, isDate } from '../common/dates.js';
import {
  choice,
  date,
  decimal,
  flag,
  id,
  integer,
  lastDate,
  listOf,
  name,
  note,
  record,
  satisfying,
  text,
  year,
} from '../common/fields.js';
import { LIMITS } from '../common/limits.js';
import { distinct } from '../common/lists.js';
import { yearStart } from '../common/years.js';
import { isExact, ROUNDINGS } from './rules/days.js';
import { EARNINGS } from './rules/policy.js';
import { PARTS } from './rules/slots.js';

const MOST_DAYS = 1000;
const MOST_DAYS_IN_LIEU = 10;
const MOST_MONTHS = 600;
const MOST_STEPS = 50;
const MOST_NAMED_PEOPLE = 1000;
const MOST_PEOPLE_AT_ONCE = 20_000;

export const days = (least = 0) =>
  satisfying(decimal(least, MOST_DAYS), isExact, 'Use at most three decimals.');

export const signedDays = () => days(-MOST_DAYS);

const monthDay = () =>
  satisfying(text(), (value) => isDate(`2000-${value}`), 'Enter a month and day as MM-DD, such as 03-31.');

const serviceSteps = () =>
  satisfying(
    listOf(record({ afterMonths: integer(0, MOST_MONTHS).required(), days: days().required() }), MOST_STEPS),
    (steps) => distinct(steps.map((step) => step?.afterMonths)).length === steps.length,
    'Give each length of service once.',
  );

const ids = () => listOf(id(), MOST_NAMED_PEOPLE);

export const typeChangesSchema = record({
  name: name(),
  allowHalfDay: flag(),
  requiresAttachment: flag(),
  active: flag(),
  unlimited: flag(),
  defaultDays: days().nullable(),
  carryCapDays: days().nullable(),
  carryExpiresOn: monthDay().nullable(),
  yearStartsOn: yearStart(),
  earning: choice(EARNINGS),
  serviceSteps: serviceSteps(),
  scaleByWorkdays: flag(),
  rounding: choice(ROUNDINGS),
  waitMonths: integer(0, MOST_MONTHS).nullable(),
  countsCalendarDays: flag(),
  alsoCountsAgainstId: id().nullable(),
  offeredTo: record({ regionIds: ids(), departmentIds: ids(), employeeIds: ids() }).nullable(),
  displacesLeave: flag(),
  creditLastsMonths: integer(1, MOST_MONTHS).nullable(),
});

export const newTypeSchema = typeChangesSchema.shape({ name: name().required() });

const typeAndYear = { leaveTypeId: id().required(), year: year().required() };

export const cancellationSchema = record({ expected: record({ status: text().required() }) });

export const entitlementSchema = record({
  employeeId: id().required(),
  ...typeAndYear,
  entitledDays: days().nullable(),
  continuing: flag(),
  carriedDays: days(),
  carriedFixed: flag(),
});

export const adjustmentSchema = record({
  employeeId: id().required(),
  ...typeAndYear,
  days: satisfying(signedDays(), (value) => value !== 0, 'Enter the days to add or take away.').required(),
  reason: note().required(),
});

export const grantSchema = record({
  ...typeAndYear,
  entitledDays: days().required(),
  employeeIds: ids().min(1, 'Choose at least one person.'),
  prorate: flag(),
  replace: flag(),
});

const opening = () =>
  satisfying(
    record({ employeeId: id().required(), daysLeft: signedDays().nullable(), daysTaken: days().nullable() }),
    ({ daysLeft, daysTaken }) => (daysLeft === undefined) !== (daysTaken === undefined),
    'Give either the days left or the days taken.',
  );

export const openingsSchema = record({
  leaveTypeId: id().required(),
  on: date(),
  entries: listOf(opening(), MOST_NAMED_PEOPLE).required(),
  complete: flag(),
});

export const creditSchema = record({
  leaveTypeId: id().required('Choose a leave type.'),
  workedOn: date().required(),
  days: days().moreThan(0).max(MOST_DAYS_IN_LIEU).required(),
  reason: note().required('Say what the work was.'),
});

/** Which leave year a read is about: see `findPeriod`. */
export const yearQuery = { year: year(), yearOffset: integer(-100, 100), asOf: date() };

export const recountSchema = record({ requestIds: listOf(id(), 20_000), since: date() });

const isWithinSpan = (endDate, { parent: { startDate } }) =>
  ![startDate, endDate].every((value) => typeof value === 'string' && isDate(value)) ||
  daysBetween(startDate, endDate) < LIMITS.leaveRequestDays;

const hasOneHalf = (endHalf, { parent: { startDate, endDate, startHalf } }) =>
  startDate !== endDate || !startHalf || !endHalf || startHalf === endHalf;

export const periodSchema = record({
  startDate: date().required(),
  endDate: lastDate('startDate')
    .required()
    .test('span', `One request can span at most ${LIMITS.leaveRequestDays} calendar days.`, isWithinSpan),
  startHalf: choice(PARTS),
  endHalf: choice(PARTS).test('one-half', 'A one-day request takes one part of the day.', hasOneHalf),
});

const leaveSchema = periodSchema.shape({
  leaveTypeId: id().required('Choose a leave type.'),
  eventDate: date().nullable(),
});

export const requestSchema = leaveSchema.shape({
  reason: note().nullable(),
  attachmentId: id().nullable(),
});

const remark = note().required('Say why. It goes in the trail.');

export const recordedLeaveSchema = requestSchema.shape({ employeeId: id().required(), remark });

export const leaveForManySchema = leaveSchema.shape({
  employeeIds: listOf(id(), MOST_PEOPLE_AT_ONCE).min(1, 'Choose at least one person.'),
  regionId: id(),
  departmentId: id(),
  remark,
});

export const shortenSchema = periodSchema.shape({ remark });

export const revokeSchema = record({ remark });

import { daysBetween, isDate } from '../common/dates.js';
import {
  choice,
  date,
  decimal,
  flag,
  id,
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
import { isExact } from './rules/days.js';
import { PARTS } from './rules/slots.js';

const MOST_DAYS = 1000;

export const days = (least = 0) =>
  satisfying(decimal(least, MOST_DAYS), isExact, 'Use at most three decimals.');

const monthDay = () =>
  satisfying(text(), (value) => isDate(`2000-${value}`), 'Enter a month and day as MM-DD, such as 03-31.');

export const typeChangesSchema = record({
  name: name(),
  allowHalfDay: flag(),
  requiresAttachment: flag(),
  active: flag(),
  unlimited: flag(),
  defaultDays: days().nullable(),
  carryCapDays: days().nullable(),
  carryExpiresOn: monthDay().nullable(),
});

export const newTypeSchema = typeChangesSchema.shape({ name: name().required() });

const typeAndYear = { leaveTypeId: id().required(), year: year().required() };

export const cancellationSchema = record({ expected: record({ status: text().required() }) });

export const entitlementSchema = record({
  employeeId: id().required(),
  ...typeAndYear,
  entitledDays: days().nullable(),
  carriedDays: days(),
  carriedFixed: flag(),
});

export const adjustmentSchema = record({
  employeeId: id().required(),
  ...typeAndYear,
  days: satisfying(
    days(-MOST_DAYS),
    (value) => value !== 0,
    'Enter the days to add or take away.',
  ).required(),
  reason: note().required(),
});

export const grantSchema = record({
  ...typeAndYear,
  entitledDays: days().required(),
  employeeIds: listOf(id(), 1000).min(1, 'Choose at least one person.'),
  prorate: flag(),
  replace: flag(),
});

export const yearEndSchema = record({ year: year().required() });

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

export const requestSchema = periodSchema.shape({
  leaveTypeId: id().required('Choose a leave type.'),
  reason: note().nullable(),
  attachmentId: id().nullable(),
});

const remark = note().required('Say why. It goes in the trail.');

export const recordedLeaveSchema = requestSchema.shape({ employeeId: id().required(), remark });

export const shortenSchema = periodSchema.shape({ remark });

export const revokeSchema = record({ remark });

import { isDate } from '../common/dates.js';
import {
  choice,
  currency,
  date,
  decimal,
  email,
  flag,
  id,
  integer,
  listOf,
  name,
  record,
  satisfying,
  text,
  timeOfDay,
  weekdays,
} from '../common/fields.js';
import { LONGEST_CYCLE_DAYS, shiftMinutes } from './rules/shifts.js';
import { ALWAYS } from './rules/terms.js';

const MOST_REGIONS_OF_HOLIDAY = 200;
const MOST_HOLIDAYS_AT_ONCE = 366;

const effectiveFrom = satisfying(
  text(),
  (value) => value === ALWAYS || isDate(value),
  `Enter a real date, as YYYY-MM-DD, or "${ALWAYS}".`,
);

/** For a change to what people work: from when it holds, and whether to recount the leave that it touches. */
export const datingShape = { effectiveFrom, recount: flag() };

const requiring = (schema, ...keys) =>
  schema.shape(Object.fromEntries(keys.map((key) => [key, schema.fields[key].required()])));

export const newCompanySchema = record({
  code: name()
    .required()
    .matches(/^[a-z0-9][\w.-]{0,63}$/i, 'Use up to 64 letters, digits or hyphens, such as acme.'),
  name: name().required(),
  timezone: name().required(),
  currency: currency().required(),
  adminName: name().required(),
  adminEmail: email().required(),
});

// A month leaves time to review a shift. Null is for ever.
const keptDays = () => integer(30, 3650).nullable();

export const settingsSchema = record({
  name: name(),
  timezone: name(),
  currency: currency(),
  showServerTime: flag(),
  selfieRequired: flag(),
  workdays: weekdays(),
  workStart: timeOfDay(),
  graceMinutes: integer(0, 720),
  requireDeliveryConsent: flag(),
  selfiesKeptDays: keptDays(),
  positionsKeptDays: keptDays(),
  ...datingShape,
});

const SMALLEST_RADIUS_M = 1;
const LARGEST_RADIUS_M = 100_000;

export const latitude = () => decimal(-90, 90);
export const longitude = () => decimal(-180, 180);

export const siteChangesSchema = record({
  name: name(),
  lat: latitude(),
  lng: longitude(),
  radiusM: integer(SMALLEST_RADIUS_M, LARGEST_RADIUS_M),
  selfieRequired: flag(),
  active: flag(),
});

export const newSiteSchema = requiring(siteChangesSchema, 'name', 'lat', 'lng', 'radiusM');

const groupShape = { name: name(), active: flag() };

const regionSchema = record({ ...groupShape, timezone: name() });

export const newRegionSchema = requiring(regionSchema, 'name', 'timezone');

export const regionChangesSchema = regionSchema.shape({ effectiveFrom });

export const departmentChangesSchema = record({ ...groupShape, headId: id().nullable() });

export const newDepartmentSchema = requiring(departmentChangesSchema, 'name');

const hasTimes = ({ start, end }) => [start, end].every((time) => typeof time === 'string');

const fitsInShift = (minutes, { parent }) =>
  !(minutes && hasTimes(parent) && minutes >= shiftMinutes(parent));

/** Null is a day off. */
export const shiftSchema = record({
  start: timeOfDay().required(),
  end: timeOfDay()
    .nullable()
    .test('has-length', 'Must differ from the start.', (end, { parent }) => !end || end !== parent.start),
  breakMinutes: integer(0, 720).test('fits', 'Must be shorter than the shift.', fitsInShift),
  leaveDays: decimal(0.5, 1).oneOf([1, 0.5]),
}).nullable();

const scheduleSchema = record({
  ...groupShape,
  days: listOf(shiftSchema, LONGEST_CYCLE_DAYS).min(1),
  startsOn: date().nullable(),
  worksHolidays: flag(),
});

export const newScheduleSchema = requiring(scheduleSchema, 'name', 'days');

export const scheduleChangesSchema = scheduleSchema.shape(datingShape);

export const holidayChangesSchema = record({
  date: date(),
  name: name(),
  regionIds: listOf(id(), MOST_REGIONS_OF_HOLIDAY).nullable(),
  part: choice(['am', 'pm']).nullable(),
});

export const holidaySchema = requiring(holidayChangesSchema, 'date', 'name');

export const holidayBatchSchema = record({
  holidays: listOf(holidaySchema, MOST_HOLIDAYS_AT_ONCE).required().min(1),
});

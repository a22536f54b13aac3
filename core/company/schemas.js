import {
  currency,
  decimal,
  email,
  flag,
  integer,
  name,
  record,
  timeOfDay,
  weekdays,
} from '../common/fields.js';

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

export const newSiteSchema = siteChangesSchema.shape(
  Object.fromEntries(
    ['name', 'lat', 'lng', 'radiusM'].map((key) => [key, siteChangesSchema.fields[key].required()]),
  ),
);

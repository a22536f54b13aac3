import { currency, email, flag, integer, name, record, timeOfDay, weekdays } from '../common/fields.js';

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

import { choice, date, decimal, flag, id, instant, note, record, timeOfDay } from '../common/fields.js';
import { latitude, longitude } from '../company/schemas.js';

const CENTURY_MS = 3.2e12;

export const clockEventSchema = record({
  id: id()
    .required()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'Must be a uuid.'),
  type: choice(['in', 'out']).required(),
  deviceTime: instant().required(),
  lat: latitude().required(),
  lng: longitude().required(),
  // Not required here, so that a fix without one is refused as `poor_accuracy`.
  accuracyM: decimal(0, Number.MAX_VALUE).nullable(),
  photoFileId: id().nullable(),
  offline: flag(),
  mocked: flag(),
  clockOffsetMs: decimal(-CENTURY_MS, CENTURY_MS).nullable(),
});

const requiredIfDated = (field, whenDated) =>
  field.when('date', ([given], schema) =>
    (given !== undefined) === whenDated
      ? schema.required()
      : schema.test({
          message: 'Give either inAt and outAt, or date, inTime and outTime.',
          test: (value) => value === undefined,
        }),
  );

/** The times are two instants, or a date and two times on the company's clock. */
export const correctionSchema = record({
  inAt: requiredIfDated(instant(), false),
  outAt: requiredIfDated(instant(), false),
  date: date(),
  inTime: requiredIfDated(timeOfDay(), true),
  outTime: requiredIfDated(timeOfDay(), true),
  reason: note().required('Say why the time needs correcting.'),
  inEventId: id().nullable(),
  replacesId: id().nullable(),
  employeeId: id(),
});

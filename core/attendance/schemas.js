import { choice, date, decimal, flag, id, instant, note, record, timeOfDay } from '../common/fields.js';
import { latitude, longitude } from '../company/schemas.js';

const CENTURY_MS = 3.2e12;

const requiredWithPosition = (field) =>
  field.when('withoutPosition', ([isWithout], schema) => (isWithout ? schema : schema.required()));

export const clockEventSchema = record({
  id: id()
    .required()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'Must be a uuid.'),
  type: choice(['in', 'out']).required(),
  deviceTime: instant().required(),
  withoutPosition: flag().when('type', ([type], schema) =>
    schema.test({
      message: 'Only a clock-in can be made without a position.',
      test: (value) => !value || type === 'in',
    }),
  ),
  lat: requiredWithPosition(latitude()),
  lng: requiredWithPosition(longitude()),
  // Not required here, so that a fix without one is refused as `poor_accuracy`.
  accuracyM: decimal(0, Number.MAX_VALUE).nullable(),
  photoFileId: id().nullable(),
  offline: flag(),
  mocked: flag(),
  clockOffsetMs: decimal(-CENTURY_MS, CENTURY_MS).nullable(),
});

const absent = (schema, message) => schema.test({ message, test: (value) => value === undefined });

const NAMES_OF_SHIFT = ['inEventId', 'replacesId'];

/** One end of a shift. Where the shift is named, the `other` end alone will do. */
const endOfShift = (field, { isDated, other }) =>
  field.when(['date', 'void', ...NAMES_OF_SHIFT], ([given, removes, ...names], schema) => {
    if (removes) return absent(schema, 'A shift that is removed takes no times.');
    if ((given !== undefined) !== isDated)
      return absent(schema, 'Give either inAt and outAt, or date, inTime and outTime.');
    if (!names.some(Boolean)) return schema.required();
    return schema.test({
      message: 'Give a start, an end or both.',
      test: (value, { parent }) => Boolean(value ?? parent[other]),
    });
  });

/** The times are instants, or a date and times on the person's clock. */
export const correctionSchema = record({
  inAt: endOfShift(instant(), { isDated: false, other: 'outAt' }),
  outAt: endOfShift(instant(), { isDated: false, other: 'inAt' }),
  date: date(),
  inTime: endOfShift(timeOfDay(), { isDated: true, other: 'outTime' }),
  outTime: endOfShift(timeOfDay(), { isDated: true, other: 'inTime' }),
  void: flag().when(NAMES_OF_SHIFT, (names, schema) =>
    schema.test({ message: 'Name the shift to remove.', test: (value) => !value || names.some(Boolean) }),
  ),
  reason: note().required('Say why the time needs correcting.'),
  inEventId: id().nullable(),
  replacesId: id().nullable(),
  employeeId: id(),
});

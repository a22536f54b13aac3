import { object } from 'yup';
import { fieldList } from '../common/customFields.js';
import { choice, date, flag, id, integer, name, phone, record } from '../common/fields.js';
import { particularsShape } from '../people/schemas.js';
import { FAMILY_RELATIONSHIPS } from './rules.js';

const neededToAdd = (field) =>
  field.when(['id', 'remove'], {
    is: (rowId, remove) => !rowId && !remove,
    then: (schema) => schema.required(),
  });

const relative = (shape) =>
  record({
    id: id().when('remove', { is: true, then: (schema) => schema.required() }),
    remove: flag(),
    name: neededToAdd(name()),
    ...shape,
  });

const AFTER_BY_SECTION = new Map([
  ['particulars', record(particularsShape)],
  ['emergency', relative({ relationship: neededToAdd(name()), phone: neededToAdd(phone()) })],
  [
    'family',
    relative({ relationship: neededToAdd(choice(FAMILY_RELATIONSHIPS)), dateOfBirth: date().nullable() }),
  ],
]);

export const profileEntrySchema = record({
  section: id().required(),
  after: object()
    .required()
    .when('section', ([section], anyObject) => AFTER_BY_SECTION.get(section)?.required() ?? anyObject),
  attachmentId: id().nullable(),
});

export const profileChangeSchema = profileEntrySchema.shape({ resendOfId: id().nullable() });

const expiry = flag().test('fits-field', (isExpiry, { parent, createError }) => {
  if (!isExpiry) return true;
  if (parent.type !== 'date') return createError({ message: 'Only a date can be an expiry.' });
  return (
    !parent.sensitive || createError({ message: 'An expiry is shown on Home, so it cannot be sensitive.' })
  );
});

const sectionShape = {
  name: name(),
  fields: fieldList({ sensitive: flag(), expiry }).min(1, 'Add at least one field.'),
  proofRequired: flag(),
  adminOnly: flag(),
  active: flag(),
};

export const newSectionSchema = record({
  ...sectionShape,
  name: sectionShape.name.required(),
  fields: sectionShape.fields.required(),
});

export const sectionChangesSchema = record({ ...sectionShape, version: integer(1, Number.MAX_SAFE_INTEGER) });

import { object } from 'yup';
import { choice, date, flag, id, name, record, satisfying } from '../common/fields.js';
import { particularsShape } from '../people/schemas.js';
import { FAMILY_RELATIONSHIPS, SECTION_FIELDS } from './rules.js';

const neededToAdd = (field) =>
  field.when(['id', 'remove'], {
    is: (rowId, remove) => !rowId && !remove,
    then: (schema) => schema.required(),
  });

// Spaces, brackets, extensions and the digits of any script are kept as typed.
const phone = () => satisfying(name(), (value) => /\p{Nd}/u.test(value), 'Enter a phone number.');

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

export const profileChangeSchema = record({
  section: choice(Object.keys(SECTION_FIELDS)).required(),
  after: object()
    .required()
    .when('section', ([section], anyObject) => AFTER_BY_SECTION.get(section)?.required() ?? anyObject),
  attachmentId: id().nullable(),
});

// Turns what was sent into a change, or refuses it.
import { checkValues, isBlank, valueOf } from '../common/customFields.js';
import { invalid, notFound, Refusal } from '../common/errors.js';
import { REQUIRED } from '../common/fields.js';
import { requireFreeEmail } from '../people/employees.js';
import { findDateProblems, toStoredFields } from '../people/rules.js';
import { listPendingChanges, readRelatives } from './records.js';
import {
  actionOf,
  fieldsOf,
  findPendingOn,
  isMasked,
  maskValue,
  MOST_RELATIVES_IN_SECTION,
  particularsOf,
  pickFields,
  rowIdOf,
  toChange,
} from './rules.js';
import { readValues } from './values.js';

const ALREADY_PENDING =
  'A change to this is already waiting for approval. It must be decided or withdrawn first.';

const atFields = (problems) =>
  Object.fromEntries(problems.map(([key, message]) => [`after.${key}`, message]));

function requireSoundBirthDate({ today }, person, { dateOfBirth }) {
  const problem = dateOfBirth && findDateProblems(person, { ...person, dateOfBirth }, today).dateOfBirth;
  if (problem) throw invalid({ 'after.dateOfBirth': problem });
}

async function changeToParticulars(ctx, { employee, sent }) {
  // The national ID is masked here, before anything is stored or answered.
  const { nationalIdMasked, ...plain } = toStoredFields(sent);
  const asked = { ...plain, ...('nationalId' in sent && { nationalId: nationalIdMasked }) };
  const change = toChange('particulars', particularsOf(employee), asked);
  if (change.after.email) await requireFreeEmail(ctx, employee.id, change.after.email, 'after.email');
  requireSoundBirthDate(ctx, employee, change.after);
  return change;
}

async function changeToRelative(ctx, { employee, section, sent }, pending) {
  const rows = (await readRelatives(ctx, employee.id))[section];
  const current = rows.find(({ id }) => id === sent.id);
  if (sent.id && !current) throw notFound(section === 'family' ? 'family member' : 'emergency contact');
  const added = pending.filter((other) => other.section === section && actionOf(other) === 'add');
  if (!current && rows.length + added.length >= MOST_RELATIVES_IN_SECTION) {
    throw invalid({ after: `At most ${MOST_RELATIVES_IN_SECTION} people can be listed here.` });
  }
  const change = toChange(section, current, sent);
  requireSoundBirthDate(ctx, {}, change.after);
  return { ...change, relativeName: (current ?? sent).name };
}

/** In a request that is sent again, a sensitive value that is left masked stands for the one asked for before. */
function unmasked(field, value, earlier) {
  if (!field?.sensitive || !isMasked(value)) return value;
  const askedBefore = valueOf(earlier?.after ?? {}, field.key);
  if (!isBlank(askedBefore) && maskValue(field, askedBefore) === value) return askedBefore;
  throw invalid(atFields([[field.key, 'Type the whole value.']]));
}

async function changeToOwnSection(
  ctx,
  { employee, section, ownSection: { fields }, sent, earlier },
  pending,
) {
  const fieldAt = (key) => fields.find((field) => field.key === key);
  const asked = Object.fromEntries(
    Object.entries(sent).map(([key, value]) => [key, unmasked(fieldAt(key), value, earlier)]),
  );
  const current = await readValues(ctx, employee.id, section);
  const result = { ...current, ...asked };
  const isMissing = ({ key, required }) =>
    required && isBlank(valueOf(result, key)) && !findPendingOn(pending, { section, field: key });
  const problems = [
    ...checkValues(asked, fields, { isDraft: true }),
    ...fields.filter(isMissing).map(({ key }) => [key, REQUIRED]),
  ];
  if (problems.length > 0) throw invalid(atFields(problems));
  const keysInOrder = fields.map(({ key }) => key).filter((key) => Object.hasOwn(asked, key));
  return toChange(section, current, pickFields(asked, keysInOrder));
}

function requireFreeFields(change, pending) {
  const { section } = change;
  const held = fieldsOf(change).filter((field) =>
    findPendingOn(pending, { section, rowId: rowIdOf(change), field }),
  );
  if (held.length === 0) return;
  const fields = atFields(held.map((field) => [field, ALREADY_PENDING]));
  throw new Refusal(409, 'change_pending', ALREADY_PENDING, { fields });
}

const BUILT_IN = { particulars: changeToParticulars, emergency: changeToRelative, family: changeToRelative };

/**
 * `asked` has the `employee`, the `section`, its record `ownSection` unless it is built in, the values `sent`, and the
 * `earlier` request where that is being sent again.
 */
export async function draftChange(ctx, asked) {
  const pending = await listPendingChanges(ctx, asked.employee.id);
  const change = await (asked.ownSection ? changeToOwnSection : BUILT_IN[asked.section])(ctx, asked, pending);
  if (fieldsOf(change).length === 0)
    throw invalid({ after: 'Nothing here differs from what is on record.' }, 'no_change');
  requireFreeFields(change, pending);
  return { relativeName: null, ...change };
}

// Whose one page or file is. It is theirs only on proof: their number or email, together with their name.
import { distinct, groupBy } from '../../common/lists.js';
import { nameWords } from './directory.js';
import { heldBack } from './problems.js';

const only = (ids) => (ids.length === 1 ? ids[0] : undefined);
const idsOf = (marks) => distinct(marks.flatMap(({ ids }) => ids));
const valuesOf = (fields) => distinct(fields.map(({ value }) => value));
const ofKind = (marks, ...kinds) => marks.filter(({ kind }) => kinds.includes(kind));

function namesOf(directory, ids) {
  const names = ids.slice(0, 2).map(directory.nameOf);
  return ids.length > 2 ? `${names.join(', ')} and ${ids.length - 2} more` : names.join(' and ');
}

/** What an admin pointed to is the owner's, whatever the labels of that kind say. */
function ownersFields(fields, ...kinds) {
  const all = ofKind(fields, ...kinds);
  return all.some(({ isPointed }) => isPointed) ? all.filter(({ isPointed }) => isPointed) : all;
}

export const numbersOf = ({ fields }) => ownersFields(fields, 'number');

/** A label that appears again with another value, or with none, may open a second statement. */
function findRepeatedLabel(marks) {
  const byLabel = groupBy(marks.fields, ({ label }) => nameWords(label).join(''));
  const isBlankAgain = (fields) => fields.length > 1 && fields[0].kind === 'number' && !fields[0].value;
  return [...byLabel.values(), numbersOf(marks)].find(
    (fields) => valuesOf(fields).length > 1 || isBlankAgain(fields),
  )?.[0];
}

/** The owner's name as each label gives it, in words. A surname and forenames in their own boxes are one name. */
function labelledNames(fields) {
  const filled = ownersFields(fields, 'name', 'namePart').filter(({ value }) => value);
  const parts = [...new Map(ofKind(filled, 'namePart').map(({ value, words }) => [value, words])).values()];
  return [...ofKind(filled, 'name').map(({ words }) => words), ...(parts.length > 0 ? [parts.flat()] : [])];
}

/** A file with no text is never matched. Its name can suggest someone. */
function judgeUnread({ inName, isLocked }) {
  const sure = idsOf(inName.filter(({ isSure }) => isSure));
  const suggestedEmployeeId = only(
    sure.length > 0 ? sure : idsOf(inName.filter(({ isLeading }) => isLeading)),
  );
  if (suggestedEmployeeId) return { ...heldBack('unchecked'), suggestedEmployeeId, peopleIds: sure };
  return { ...heldBack(isLocked ? 'locked' : 'no_text'), peopleIds: sure };
}

/** A name alone only suggests, and with others at once only where nothing speaks against it. */
function judgeByName(directory, marks, ids) {
  const [number] = numbersOf(marks);
  const id = only(ids);
  if (ids.length > 1) return heldBack('namesakes', directory.nameOf(ids[0]));
  if (!id) return number?.value ? heldBack('unknown_number', number.value) : heldBack(marks.unnamedCode);

  const suggest = (...problem) => ({ ...heldBack(...problem), suggestedEmployeeId: id });
  if (ofKind(marks.fields, 'email').some(({ value }) => value)) return suggest('unknown_email');
  if (!number || !directory.hasNumber(id))
    return suggest('suggested', 'It gives their name, but not their number or email.');
  if (!number.value) return suggest('blank_number');
  return directory.differsOnlyInZeros(id, number.value)
    ? suggest('suggested', 'It gives their name, and their number but for the leading zeros.')
    : suggest('unknown_number', number.value);
}

function describeProof({ kind, value, label, isPointed }, name) {
  const shown = value.includes('@') ? value : value.toUpperCase();
  if (kind === 'file') return `“${shown}” in the file’s name, and ${name}`;
  if (!label) return `“${shown}” in the text, and ${name}`;
  return `“${shown}” ${isPointed ? 'where you pointed' : `at “${label}”`}, and ${name}`;
}

/**
 * Returns `{employeeId, proof}`, or why it is held back. Either way `peopleIds` are those whom it may be about.
 * `chosenId` is the person for whom an admin means it. A mention that `recurs` across the batch, as a manager's does, casts no doubt.
 */
export function judge(directory, marks) {
  if (!marks.hasText) return judgeUnread(marks);
  const { fields, inName, chosenId } = marks;
  const mentions = marks.mentions.filter(({ isAside }) => !isAside);
  const names = labelledNames(fields);
  const isNamed = (id) =>
    names.length > 0
      ? names.every((words) => directory.isNameOf(id, words))
      : idsOf(ofKind(mentions, 'name', 'shortName')).includes(id);

  const numbers = numbersOf(marks);
  const firm = [...numbers, ...ofKind(fields, 'email'), ...inName.filter(({ isSure }) => isSure)];
  // These can be a coincidence, or a contact's, so they count only where no number stands at its label.
  const loose = [
    ...ofKind(fields, 'reference'),
    ...inName,
    ...ofKind(mentions, 'email').filter(({ isUnique }) => isUnique || names.length > 0),
  ];
  const claims = [...firm, ...(numbers.some(({ value }) => value) ? [] : loose)];
  const claim = claims.find(({ kind, ids }) => kind !== 'folder' && ids.some(isNamed));

  const named = [
    ...names.flatMap(directory.namesIn),
    ...ofKind(mentions, 'name', 'email').filter(({ recurs }) => !recurs),
  ];
  const ownerId =
    claim?.ids.find(isNamed) ??
    idsOf(firm)[0] ??
    idsOf(named).find((id) => id === chosenId) ??
    idsOf(named)[0];
  const otherIds = idsOf([...firm, ...named].filter(({ ids }) => !ids.includes(ownerId)));
  const peopleIds = ownerId ? [ownerId, ...otherIds] : [];
  const verdict = (outcome) => ({ ...outcome, peopleIds });

  const repeated = findRepeatedLabel(marks);
  if (repeated) return verdict(heldBack('several_statements', repeated));
  if (marks.unreadPages > 0) return verdict({ ...heldBack('too_long'), suggestedEmployeeId: ownerId });
  if (chosenId && !ownerId && names.length > 0 && !isNamed(chosenId))
    return verdict(heldBack('name_and_text_differ'));
  if (!claim && idsOf(firm).length === 1) {
    const isAnothers = !isNamed(ownerId) && (names.length > 0 || otherIds.length > 0);
    if (isAnothers) return verdict(heldBack('name_and_text_differ', directory.nameOf(ownerId)));
    if (!isNamed(ownerId)) return verdict({ ...heldBack('no_name'), suggestedEmployeeId: ownerId });
  }
  if (otherIds.length > 0) return verdict(heldBack('several_people', namesOf(directory, peopleIds)));
  if (claim) {
    const name = `the name ${directory.nameOf(ownerId)}`;
    return verdict({ employeeId: ownerId, proof: describeProof(claim, name) });
  }
  return verdict(judgeByName(directory, marks, idsOf(named).filter(isNamed)));
}

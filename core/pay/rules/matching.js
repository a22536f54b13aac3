// Decides whose each file or page is. Any doubt holds it back: a wrong guess gives one person another's pay.
import { distinct } from '../../common/lists.js';
import { confirms, hintsBeside, holdsName, markIssuers, NO_MENTIONS, only, weighTexts } from './evidence.js';
import { findInFileName } from './mentions.js';
import { heldBack } from './problems.js';

const othersIn = (text, ownerId) =>
  distinct([...text.identified, ...text.hints(ownerId)]).filter((id) => id !== ownerId);

function namesOf(directory, ids) {
  const names = ids.slice(0, 2).map(directory.nameOf);
  return ids.length > 2 ? `${names.join(', ')} and ${ids.length - 2} more` : names.join(' and ');
}

/** Beside a person's name, a single number that nobody has may simply be payroll's own number for them. */
const mayBeTheirNumber = (text, id) =>
  text.unknown.length === 1 && text.numbers.length === 0 && holdsName(text, id);

function heldForNumber({ unknown }, suggestedEmployeeId, directory) {
  const verdict =
    unknown.length === 1 && directory.differsOnlyInZeros(suggestedEmployeeId, unknown[0])
      ? heldBack('suggested', 'It gives their number, but for the leading zeros.')
      : heldBack('unknown_number', unknown[0]);
  return { ...verdict, suggestedEmployeeId };
}

function judgePage(text, directory) {
  if (!text.hasText) return heldBack('no_text');
  const [ownerId] = text.identified;
  if (ownerId) {
    const others = othersIn(text, ownerId);
    if (others.length > 0) return heldBack('several_people', namesOf(directory, [ownerId, ...others]));
    const isTheirs =
      text.unknown.length === 0 || (mayBeTheirNumber(text, ownerId) && !directory.hasNumber(ownerId));
    return isTheirs ? { employeeId: ownerId } : heldBack('unknown_number', text.unknown[0]);
  }
  const hints = text.hints();
  if (text.unknown.length > 0) return heldForNumber(text, only(hints), directory);
  if (hints.length > 1) return heldBack('several_people', namesOf(directory, hints));
  if (hints.length === 0) return heldBack('unnamed_page');
  return {
    ...heldBack('suggested', 'The text mentions them, but with no labelled number or email.'),
    suggestedEmployeeId: hints[0],
  };
}

/** `texts` holds what each page of one PDF mentions. Answers entries with `firstPage` and `lastPage`. */
export function matchPages(directory, texts, { unnamedPagesFollow = false } = {}) {
  const entries = [];
  const asItems = (pages) => pages.map((text) => ({ text }));
  for (const [index, text] of weighTexts(asItems(markIssuers(asItems(texts)))).entries()) {
    const verdict = judgePage(text, directory);
    const before = entries.at(-1)?.employeeId;
    // Even a signatory's name stops a page from following: the page may be the signatory's own statement.
    const follows =
      unnamedPagesFollow &&
      text.hasText &&
      [...text.identified, ...text.unknown, ...text.outOfPlace, ...hintsBeside(text, before)].length === 0;
    if (before && (follows || verdict.employeeId === before)) entries.at(-1).lastPage = index + 1;
    else entries.push({ ...verdict, firstPage: index + 1, lastPage: index + 1 });
  }
  return entries;
}

function judgeUnnamedFile({ text, inName, inFolder, isLocked }, directory) {
  const inText =
    text.identified.length > 0 ? othersIn(text, text.identified[0]).concat(text.identified[0]) : text.hints();
  if (inText.length > 1) return heldBack('several_people', namesOf(directory, inText));
  const clues = [
    [inText, 'The text mentions them, but the file’s name does not.'],
    [inFolder.sure, 'The folder’s name is theirs, but the file’s name is not.'],
    [inName.leading, 'The file’s name starts with their number, but their name was not found in the text.'],
  ].filter(([ids]) => ids.length > 0);
  const suggestedEmployeeId = only(distinct(clues.flatMap(([ids]) => ids)));
  if (text.unknown.length > 0) return heldForNumber(text, suggestedEmployeeId, directory);
  if (suggestedEmployeeId) return { ...heldBack('suggested', clues[0][1]), suggestedEmployeeId };

  const guess = only(inText) ?? only(inName.unsure);
  if (isLocked) return { ...heldBack('locked'), suggestedEmployeeId: guess };
  return { ...heldBack(text.hasText ? 'unnamed_file' : 'no_text'), suggestedEmployeeId: guess };
}

function judgeFile(file, directory) {
  const { text, claimed, inFolder } = file;
  if (claimed.length === 0) return judgeUnnamedFile(file, directory);
  if (claimed.length > 1) return heldBack('several_people', namesOf(directory, claimed));

  const [ownerId] = claimed;
  const isConfirmed = confirms(text, ownerId);
  // Where nothing in the text is the owner's, a signatory's name may be that of the real owner.
  const others = distinct([
    ...othersIn(text, ownerId),
    ...(isConfirmed ? [] : hintsBeside(text, ownerId)),
    ...inFolder.sure.filter((id) => id !== ownerId),
  ]);
  if (others.length > 0) {
    return isConfirmed
      ? heldBack('several_people', namesOf(directory, [ownerId, ...others]))
      : heldBack('name_and_text_differ', namesOf(directory, claimed), namesOf(directory, others));
  }
  if (text.unknown.length > 0 && !mayBeTheirNumber(text, ownerId))
    return heldForNumber(text, ownerId, directory);
  return { employeeId: ownerId };
}

/** `files` are `{name, folder, text, isLocked}`. Answers one verdict for each, in order. */
export function matchFiles(directory, files) {
  const inNames = files.map(({ name }) => findInFileName(directory, name));
  const texts = markIssuers(
    files.map(({ text = NO_MENTIONS }, index) => ({
      text,
      vouchedFor: [...inNames[index].sure, ...inNames[index].leading],
    })),
  );
  const items = files.map(({ folder, isLocked }, index) => {
    const [text, inName] = [texts[index], inNames[index]];
    const claimed = distinct([...inName.sure, ...inName.unsure.filter((id) => holdsName(text, id))]);
    return { text, isLocked, inName, claimed, inFolder: findInFileName(directory, folder ?? '') };
  });
  return weighTexts(items).map((text, index) => judgeFile({ ...items[index], text }, directory));
}

// Decides whose each file or page is. Any doubt holds it back: a wrong guess gives one person another's pay.
import { findInFileName } from './mentions.js';
import { heldBack } from './problems.js';

// Someone who is mentioned on this many other people's statements is their signatory, manager or contact.
const RECURRING_NAME = 2;
const RECURRING_EMAIL = 3;
// More people than this on a page make it a list, whoever they are.
const MOST_BYSTANDERS = 3;

export const NO_MENTIONS = { hasText: false, numbers: [], unknown: [], emails: [], names: [], codes: [] };

const distinct = (list) => [...new Set(list)];
const only = (ids) => (ids.length === 1 ? ids[0] : undefined);
const holdsName = (text, id) => text.names.some(({ ids }) => ids.includes(id));

export const confirms = (text, id) =>
  holdsName(text, id) || [...text.numbers, ...text.emails, ...text.codes].includes(id);

/** The people other than `ownerId` whom a text mentions without identifying them. A namesake is not another. */
export const hintsBeside = (text, ownerId) =>
  distinct([
    ...text.names.flatMap(({ ids, isDistinctive }) => (isDistinctive && !ids.includes(ownerId) ? ids : [])),
    ...text.codes.filter((id) => id !== ownerId),
  ]);

/** `sightings` are `[id, ownerId]`. Answers the ids seen with at least `least` different owners. */
function recurring(sightings, least) {
  const owners = new Map();
  for (const [id, ownerId] of sightings) owners.set(id, (owners.get(id) ?? new Set()).add(ownerId));
  return new Set([...owners].filter(([, seenWith]) => seenWith.size >= least).map(([id]) => id));
}

/** Gives each text its `identified` people and `hints(ownerId)`, less those who recur across the batch. */
function weighTexts(items) {
  const contacts = recurring(
    items.flatMap(({ text, claimed = [] }) => {
      const people = distinct([...claimed, ...text.numbers, ...text.emails]);
      if (people.length !== 2) return [];
      return text.emails.map((id) => [id, people.find((other) => other !== id)]);
    }),
    RECURRING_EMAIL,
  );
  const identifiedIn = (text) =>
    distinct([...text.numbers, ...text.emails.filter((id) => !contacts.has(id))]);
  const signatories = recurring(
    items.flatMap(({ text, claimed = [] }) => {
      const ownerId = only(distinct([...claimed, ...identifiedIn(text)]));
      const hints = ownerId && confirms(text, ownerId) ? hintsBeside(text, ownerId) : [];
      return hints.length > MOST_BYSTANDERS ? [] : hints.map((id) => [id, ownerId]);
    }),
    RECURRING_NAME,
  );
  return items.map(({ text }) => ({
    ...text,
    identified: identifiedIn(text),
    hints(ownerId) {
      const hints = hintsBeside(text, ownerId);
      return hints.length > MOST_BYSTANDERS ? hints : hints.filter((id) => !signatories.has(id));
    },
  }));
}

const othersIn = (text, ownerId) =>
  distinct([...text.identified, ...text.hints(ownerId)]).filter((id) => id !== ownerId);

function judgePage(text, describe) {
  if (!text.hasText) return heldBack('no_text');
  const [ownerId] = text.identified;
  if (ownerId) {
    const others = othersIn(text, ownerId);
    if (others.length > 0) return heldBack('several_people', describe([ownerId, ...others]));
    return text.unknown.length > 0 ? heldBack('unknown_number', text.unknown[0]) : { employeeId: ownerId };
  }
  const hints = text.hints();
  if (text.unknown.length > 0) {
    return { ...heldBack('unknown_number', text.unknown[0]), suggestedEmployeeId: only(hints) };
  }
  if (hints.length > 1) return heldBack('several_people', describe(hints));
  if (hints.length === 0) return heldBack('unnamed_page');
  return {
    ...heldBack('suggested', 'The text mentions them, but with no labelled number or email.'),
    suggestedEmployeeId: hints[0],
  };
}

function describer(directory) {
  return (ids) => {
    const names = ids.slice(0, 2).map(directory.nameOf);
    return ids.length > 2 ? `${names.join(', ')} and ${ids.length - 2} more` : names.join(' and ');
  };
}

/** `texts` holds what each page of one PDF mentions. Answers entries with `firstPage` and `lastPage`. */
export function matchPages(directory, texts, { unnamedPagesFollow = false } = {}) {
  const describe = describer(directory);
  const entries = [];
  for (const [index, text] of weighTexts(texts.map((page) => ({ text: page }))).entries()) {
    const verdict = judgePage(text, describe);
    const before = entries.at(-1)?.employeeId;
    // Even a signatory's name stops a page from following: the page may be the signatory's own statement.
    const follows =
      unnamedPagesFollow &&
      text.hasText &&
      [...text.identified, ...text.unknown, ...hintsBeside(text, before)].length === 0;
    if (before && (follows || verdict.employeeId === before)) entries.at(-1).lastPage = index + 1;
    else entries.push({ ...verdict, firstPage: index + 1, lastPage: index + 1 });
  }
  return entries;
}

function judgeUnnamedFile({ text, inName, inFolder, isLocked }, describe) {
  const inText =
    text.identified.length > 0 ? othersIn(text, text.identified[0]).concat(text.identified[0]) : text.hints();
  if (inText.length > 1) return heldBack('several_people', describe(inText));
  const clues = [
    [inText, 'The text mentions them, but the file’s name does not.'],
    [inFolder.sure, 'The folder’s name is theirs, but the file’s name is not.'],
    [inName.leading, 'The file’s name starts with their number, but their name was not found in the text.'],
  ].filter(([ids]) => ids.length > 0);
  const suggestedEmployeeId = only(distinct(clues.flatMap(([ids]) => ids)));
  if (text.unknown.length > 0) return { ...heldBack('unknown_number', text.unknown[0]), suggestedEmployeeId };
  if (suggestedEmployeeId) return { ...heldBack('suggested', clues[0][1]), suggestedEmployeeId };

  const guess = only(inText) ?? only(inName.unsure);
  if (isLocked) return { ...heldBack('locked'), suggestedEmployeeId: guess };
  return { ...heldBack(text.hasText ? 'unnamed_file' : 'no_text'), suggestedEmployeeId: guess };
}

function judgeFile(file, describe) {
  const { text, claimed, inFolder } = file;
  if (claimed.length === 0) return judgeUnnamedFile(file, describe);
  if (claimed.length > 1) return heldBack('several_people', describe(claimed));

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
      ? heldBack('several_people', describe([ownerId, ...others]))
      : heldBack('name_and_text_differ', describe(claimed), describe(others));
  }
  if (text.unknown.length > 0)
    return { ...heldBack('unknown_number', text.unknown[0]), suggestedEmployeeId: ownerId };
  return { employeeId: ownerId };
}

/** `files` are `{name, folder, text, isLocked}`. Answers one verdict for each, in order. */
export function matchFiles(directory, files) {
  const items = files.map(({ name, folder, text = NO_MENTIONS, isLocked }) => {
    const inName = findInFileName(directory, name);
    const claimed = distinct([...inName.sure, ...inName.unsure.filter((id) => holdsName(text, id))]);
    return { text, isLocked, inName, claimed, inFolder: findInFileName(directory, folder ?? '') };
  });
  const describe = describer(directory);
  return weighTexts(items).map((text, index) => judgeFile({ ...items[index], text }, describe));
}

// What the mentions in a text amount to, once the whole batch is known.
import { distinct } from '../../common/lists.js';
import { countOwners, findOutOfPlace, SIGNED_FOR } from './placement.js';

// An address on nearly everyone's statement is the one to write to with questions.
const CONTACT_FOR = { least: 3, share: 0.8 };
// More people than this on a page make it a list, whoever they are.
const MOST_BYSTANDERS = 3;

export const NO_MENTIONS = {
  hasText: false,
  numbers: [],
  unknown: [],
  emails: [],
  issuers: [],
  names: [],
  codes: [],
  mentions: [],
};

export const only = (ids) => (ids.length === 1 ? ids[0] : undefined);
export const holdsName = (text, id) =>
  !text.issuers.includes(id) && text.names.some(({ ids }) => ids.includes(id));

export const confirms = (text, id) =>
  holdsName(text, id) ||
  [...text.numbers, ...text.codes].includes(id) ||
  (text.emails.includes(id) && !text.issuers.includes(id));

/** The people other than `ownerId` whom a text mentions without identifying them. A namesake is not another. */
export const hintsBeside = (text, ownerId) =>
  distinct([
    ...text.names.flatMap(({ ids, isDistinctive }) => (isDistinctive && !ids.includes(ownerId) ? ids : [])),
    ...text.codes.filter((id) => id !== ownerId),
  ]);

/**
 * Whoever is mentioned on every statement that mentions anyone cannot be told from its issuer. They become one
 * of its `issuers`, except where a labelled number, or an item's `vouchedFor`, says that it is their own.
 */
export function markIssuers(items) {
  const mentionedIn = ({ emails, names }) => distinct([...emails, ...names.flatMap(({ ids }) => ids)]);
  const [first, ...rest] = items
    .map(({ text }) => [...mentionedIn(text), ...text.numbers])
    .filter((ids) => ids.length > 0);
  const everywhere = rest.length > 0 ? first.filter((id) => rest.every((ids) => ids.includes(id))) : [];
  return items.map(({ text, vouchedFor = [] }) => ({
    ...text,
    issuers: distinct([...text.issuers, ...everywhere.filter((id) => !vouchedFor.includes(id))]).filter(
      (id) => !text.numbers.includes(id),
    ),
  }));
}

/**
 * Gives each text its `identified` people and `hints(ownerId)`, less those who recur across the batch, and those of
 * them who stand `outOfPlace` here.
 */
export function weighTexts(items) {
  const peopleIn = ({ text, claimed = [] }) => distinct([...claimed, ...text.numbers, ...text.emails]);
  const everyone = new Set(items.flatMap(peopleIn));
  const contactFor = countOwners(
    items.flatMap((item) => {
      const people = peopleIn(item);
      if (people.length !== 2) return [];
      return item.text.emails.map((id) => [id, people.find((other) => other !== id)]);
    }),
  );
  const isContact = (id) =>
    contactFor(id) >= Math.max(CONTACT_FOR.least, CONTACT_FOR.share * (everyone.size - 1));
  function identifiedIn(text) {
    const ids = distinct([...text.numbers, ...text.emails.filter((id) => !isContact(id))]);
    return ids.every((id) => text.issuers.includes(id)) ? [] : ids;
  }
  const ownerOf = ({ text, claimed = [] }) => only(distinct([...claimed, ...identifiedIn(text)]));
  const signedFor = countOwners(
    items.flatMap((item) => {
      const ownerId = ownerOf(item);
      const hints = ownerId && confirms(item.text, ownerId) ? hintsBeside(item.text, ownerId) : [];
      return hints.length > MOST_BYSTANDERS ? [] : hints.map((id) => [id, ownerId]);
    }),
  );
  function hintsIn(text, ownerId) {
    // An issuer is never suggested, though beside an owner they still raise doubt.
    const hints = hintsBeside(text, ownerId).filter((id) => ownerId || !text.issuers.includes(id));
    return hints.length > MOST_BYSTANDERS ? hints : hints.filter((id) => signedFor(id) < SIGNED_FOR);
  }
  const outOfPlace = findOutOfPlace(
    items.map((item) => ({
      mentions: item.text.mentions,
      ownerId: ownerOf(item) ?? only(hintsIn(item.text)),
    })),
  );
  return items.map(({ text }, index) => ({
    ...text,
    identified: identifiedIn(text),
    outOfPlace: outOfPlace[index],
    hints(ownerId) {
      const hints = hintsIn(text, ownerId);
      // Standing out of place raises doubt about someone else. It suggests nobody.
      return ownerId || hints.length > 0 ? distinct([...hints, ...outOfPlace[index]]) : hints;
    },
  }));
}

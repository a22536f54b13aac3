// A signatory or contact is overlooked only where they stand as they do on other people's statements.
// Mentioned once more, or in another place, they may have a statement of their own on the same page.
import { distinct, groupBy } from '../../common/lists.js';

// Someone who is on this many other people's statements is their signatory or manager.
export const SIGNED_FOR = 2;
// A place is the owner's when owners stand there this many times as often as anyone else.
const OWNERS_PER_OTHER = 2;

/** `sightings` are `[key, ownerId]`. Answers a function from a key to how many owners it was seen with. */
export function countOwners(sightings) {
  const owners = new Map();
  for (const [key, ownerId] of sightings) owners.set(key, (owners.get(key) ?? new Set()).add(ownerId));
  return (key) => owners.get(key)?.size ?? 0;
}

const placesOf = ({ before, after }, words) => [
  `${before.slice(-words).join(' ')} *`,
  `* ${after.slice(0, words).join(' ')}`,
];

/** Two words tell an owner's place from others. One is enough to know a signature again, beside details that vary. */
function traitsOf({ mentions, ownerId }) {
  const byPerson = groupBy(
    mentions.filter(({ ids }) => !ids.includes(ownerId)),
    ({ ids }) => ids[0],
  );
  return [...byPerson].flatMap(([id, theirs]) =>
    theirs.map((mention, turn) => ({
      ...mention,
      turn: `${id} ${turn}`,
      neighbours: placesOf(mention, 1).map((place) => `${id} ${place}`),
    })),
  );
}

/** `texts` are `{mentions, ownerId}`. Answers, for each, the other people whom it mentions out of their usual place. */
export function findOutOfPlace(texts) {
  const count = (keysOf) =>
    countOwners(
      texts.flatMap((text) => (text.ownerId ? keysOf(text).map((key) => [key, text.ownerId]) : [])),
    );
  const countPlaces = (isOwn) =>
    count(({ mentions, ownerId }) =>
      mentions.filter(({ ids }) => ids.includes(ownerId) === isOwn).flatMap((one) => placesOf(one, 2)),
    );
  const [ownersAt, othersAt] = [countPlaces(true), countPlaces(false)];
  const seenWith = count((text) => traitsOf(text).flatMap(({ turn, neighbours }) => [turn, ...neighbours]));

  const isOwnersPlace = (place) => ownersAt(place) >= OWNERS_PER_OTHER * Math.max(othersAt(place), 1);
  const recurs = (trait) => seenWith(trait) >= SIGNED_FOR;
  const isUsual = ({ turn, neighbours }) => recurs(turn) && neighbours.some(recurs);

  return texts.map((text) =>
    distinct(
      traitsOf(text)
        .filter(
          (mention) =>
            placesOf(mention, 2).some(isOwnersPlace) ||
            // A page of notes is laid out in its own way, and a one-word name may be just a word.
            (text.ownerId && mention.isDistinctive && !isUsual(mention)),
        )
        .flatMap(({ ids }) => ids),
    ),
  );
}

// Which closed days must be counted again, given the `{subjectId, from, to}` changes since the last close.
import { addDays } from '../../common/dates.js';
import { groupBy } from '../../common/lists.js';

// A shift can be clocked out of, or turn out to be an absence, until two days after its date, on any zone's clock.
const DAYS_TO_SETTLE = 3;

/** The days that were not over when a period was closed change with no write that says so. */
export const unfinishedDaysOf = ({ companyId, closedAt, to }) => ({
  subjectId: companyId,
  from: addDays(closedAt, -DAYS_TO_SETTLE),
  to,
});

const subjectsOf = ({ id, companyId, terms }) => [
  id,
  companyId,
  ...terms.flatMap(({ regionId, scheduleId }) => [regionId, scheduleId]),
];

/** `[{people, from, to}]` within one closed period. A person is in at most one. */
export function recountsWithin(period, people, changes) {
  const within = changes.filter(({ from, to }) => from <= period.to && to >= period.from);
  if (within.length === 0) return [];
  const changesOf = groupBy(within, ({ subjectId }) => subjectId);
  const recounts = people.flatMap((person) => {
    const own = subjectsOf(person).flatMap((subjectId) => changesOf.get(subjectId) ?? []);
    if (own.length === 0) return [];
    const dates = own.flatMap(({ from, to }) => [from, to]).sort();
    return { person, from: [dates[0], period.from].sort()[1], to: [dates.at(-1), period.to].sort()[0] };
  });
  return [...groupBy(recounts, ({ from, to }) => from + to).values()].map((alike) => ({
    people: alike.map(({ person }) => person),
    from: alike[0].from,
    to: alike[0].to,
  }));
}

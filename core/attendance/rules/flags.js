import { eventsOf } from './shifts.js';

const raised = (conditions) => Object.keys(conditions).filter((flag) => conditions[flag]);

function flagsOf(events, { lateMinutes, missing, overnight }) {
  return raised({
    outside: events.some((event) => !event.siteId && !event.withoutPosition),
    no_position: events.some((event) => event.withoutPosition),
    offline: events.some((event) => event.offline),
    late: lateMinutes > 0,
    missing_clock_out: missing,
    overnight,
    mock_location: events.some((event) => event.mocked),
  });
}

/** A night shift is meant to pass midnight, so it is news to a manager only if it outlasted its day. */
export const isUnplannedOvernight = ({ overnight, worked, shift: { clockIn } }) =>
  overnight && !(clockIn?.openUntil && worked.to <= clockIn.openUntil);

export const pairFlags = (pair) => flagsOf(eventsOf(pair.shift), pair);

export const eventFlags = (event, pair) =>
  flagsOf([event], event.type === 'in' ? pair : { overnight: pair.overnight });

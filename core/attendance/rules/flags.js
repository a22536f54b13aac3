import { eventsOf } from './shifts.js';

const raised = (conditions) => Object.keys(conditions).filter((flag) => conditions[flag]);

function flagsOf(events, { late, missing, overnight }) {
  return raised({
    outside: events.some((event) => !event.siteId),
    offline: events.some((event) => event.offline),
    late,
    missing_clock_out: missing,
    overnight,
    mock_location: events.some((event) => event.mocked),
  });
}

export const pairFlags = (pair) => flagsOf(eventsOf(pair.shift), pair);

export const eventFlags = (event, pair) =>
  flagsOf([event], event.type === 'in' ? pair : { overnight: pair.overnight });

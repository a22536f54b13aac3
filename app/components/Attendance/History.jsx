import { addDays } from '../../../core/common/dates';
import { formatDay } from '../../utils/format';
import { QueryList } from '../common';
import EventRow from './EventRow';
import LocalEventRow from './LocalEventRow';

const EMPTY = {
  icon: 'time-outline',
  title: 'Nothing clocked yet',
  message: 'Tap Clock In when you start work, and it will appear here.',
};

// `events` stands in for the query's own, to add those that are still on the device.
export default function History({ query, events, today, onCorrect, onDiscard, onShowAll }) {
  const yesterday = addDays(today, -1);
  const nearDays = { [today]: 'Today', [yesterday]: 'Yesterday' };
  const drawEvent = (event) =>
    event.entry ? (
      <LocalEventRow
        event={event}
        onCorrect={() => onCorrect(event)}
        onDiscard={() => onDiscard(event.entry)}
      />
    ) : (
      <EventRow event={event} />
    );
  return (
    <QueryList
      query={query}
      select={(stored) => events ?? stored}
      sectionOf={({ date }) => nearDays[date] ?? formatDay(date)}
      renderItem={drawEvent}
      empty={EMPTY}
      onShowAll={onShowAll}
    />
  );
}

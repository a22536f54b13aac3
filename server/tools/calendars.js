import ical from 'ical-generator';
import { addDays } from '../../core/common/dates.js';
import { oneLine } from '../oneLine.js';

const CLOSING_LINE = 'END:VCALENDAR';

/** iCalendar text, a batch of events at a time. core/notices/rules/feeds.js describes an event. */
export async function* writeCalendar({ title, now }, batches) {
  const calendar = ical({
    prodId: { company: 'Leave Claims', product: 'Feeds' },
    name: oneLine(title),
    ttl: 3600,
  });
  yield calendar.toString().trimEnd().slice(0, -CLOSING_LINE.length);
  for await (const events of batches) {
    const toText = (event) =>
      calendar
        .createEvent({
          id: event.id,
          summary: oneLine(event.title),
          allDay: true,
          start: new Date(event.from),
          // The standard's end is the first day that is not part of the event.
          end: new Date(addDays(event.to, 1)),
          stamp: new Date(now),
          // A colleague's absence must not mark the subscriber as busy.
          transparency: 'TRANSPARENT',
        })
        .toString();
    yield events.map(toText).join('');
    calendar.clear();
  }
  yield `${CLOSING_LINE}\r\n`;
}

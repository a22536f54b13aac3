import { useState } from 'react';
import { describePlace, EVENT_TYPES } from '../../utils/attendance';
import { ListRow } from '../common';
import EventSheet from './EventSheet';
import Flags from './Flags';

// An event that the server holds, which opens its details. Other props go to the ListRow.
export default function EventRow({ event, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { done, icon } = EVENT_TYPES[event.type];
  return (
    <>
      <ListRow
        icon={icon}
        tone={event.type === 'in' ? 'success' : 'neutral'}
        title={done}
        subtitle={describePlace(event)}
        value={event.time}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      >
        <Flags flags={event.flags} />
      </ListRow>
      {isOpen && <EventSheet event={event} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { useState } from 'react';
import { startOfWeek } from '../../../core/common/dates';
import { useFlaggedEventsQuery } from '../../services/api/attendance';
import { describePlace, EVENT_TYPES, FLAGS } from '../../utils/attendance';
import { formatDay } from '../../utils/format';
import { Avatar, Chips, QueryList } from '../common';
import { FileThumbnail } from '../Files';
import EventRow from './EventRow';
import WeekPager from './WeekPager';

const newestFirst = (one, other) => `${other.date} ${other.time}`.localeCompare(`${one.date} ${one.time}`);

const drawEvent = (event) => (
  <EventRow
    event={event}
    icon={undefined}
    leading={<Avatar name={event.fullName} />}
    title={event.fullName}
    subtitle={`${EVENT_TYPES[event.type].noun} at ${event.time} · ${describePlace(event)}`}
    value={null}
    actions={
      event.photoFileId && <FileThumbnail fileId={event.photoFileId} label={`Selfie of ${event.fullName}`} />
    }
  />
);

export default function FlaggedWeek({ today }) {
  const [week, setWeek] = useState(startOfWeek(today));
  const [flag, setFlag] = useState(null);
  const query = useFlaggedEventsQuery({ week });
  const withFlag = (wanted) =>
    (query.currentData ?? []).filter(({ flags }) => !wanted || flags.includes(wanted));
  const options = [[null, { label: 'All' }], ...Object.entries(FLAGS)]
    .map(([value, { label }]) => ({ value, label, count: withFlag(value).length }))
    .filter(({ value, count }) => count > 0 || value === null || value === flag);

  return (
    <QueryList
      query={query}
      header={
        <>
          <WeekPager week={week} today={today} onChange={setWeek} />
          <Chips value={flag} onChange={setFlag} options={options} />
        </>
      }
      keyOf={({ employeeId, id }) => `${employeeId} ${id}`}
      select={() => withFlag(flag).sort(newestFirst)}
      sectionOf={({ date }) => formatDay(date)}
      renderItem={drawEvent}
      empty={{
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: 'Nothing flagged',
        message: 'Late, outside and offline clock events of this week would appear here.',
      }}
    />
  );
}

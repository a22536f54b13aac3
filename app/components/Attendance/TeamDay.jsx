import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addDays } from '../../../core/common/dates';
import { useTeamAttendanceQuery } from '../../services/api/attendance';
import { describeLeave, formatSpan } from '../../utils/attendance';
import { dotted, formatDay, formatMinutes } from '../../utils/format';
import { Avatar, Chips, ListRow, Pager, QueryList, SearchField } from '../common';
import { FileThumbnail } from '../Files';
import Flags from './Flags';

const SEARCHABLE_FROM = 12;

const PRESENCES = {
  in: { label: 'In', tone: 'success' },
  out: { label: 'Out', tone: 'neutral' },
  not_in: { label: 'Not clocked in', tone: 'warning' },
  on_leave: { label: 'On leave', tone: 'info' },
  day_off: { label: 'Day off', tone: 'neutral' },
};
const ORDER = Object.keys(PRESENCES);

const FILTERS = {
  all: { label: 'Everyone', admits: () => true },
  in: { label: 'In', admits: ({ presence }) => presence === 'in' },
  out: { label: 'Out', admits: ({ presence }) => presence === 'out' },
  late: { label: 'Late', admits: ({ flags }) => flags.includes('late') },
  leave: { label: 'On leave', admits: ({ leave }) => Boolean(leave) },
  absent: { label: 'Not clocked in', admits: ({ presence }) => presence === 'not_in' },
};

const inOrder = (one, other) =>
  ORDER.indexOf(one.presence) - ORDER.indexOf(other.presence) || one.fullName.localeCompare(other.fullName);

function describe({ openShift, pairs, leave, holiday, date }) {
  const since = openShift && `Since ${openShift.inTime}${openShift.day === date ? '' : ' yesterday'}`;
  const times = since ? [since, openShift.siteName] : pairs.map((pair) => formatSpan(pair));
  return dotted([...times, leave && describeLeave(leave), holiday]);
}

export default function TeamDay({ today }) {
  const navigation = useNavigation();
  const [date, setDate] = useState(today);
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const query = useTeamAttendanceQuery({ date });
  const people = query.currentData ?? [];
  const matches = ({ fullName }) => fullName.toLowerCase().includes(search.trim().toLowerCase());

  const header = (
    <>
      <Pager
        unit="day"
        title={date === today ? 'Today' : formatDay(date)}
        onPrevious={() => setDate(addDays(date, -1))}
        onNext={date < today ? () => setDate(addDays(date, 1)) : undefined}
      />
      <Chips
        value={filter}
        onChange={setFilter}
        options={Object.entries(FILTERS).map(([value, { label, admits }]) => ({
          value,
          label,
          count: people.filter(admits).length,
        }))}
      />
      {(people.length >= SEARCHABLE_FROM || !!search) && <SearchField value={search} onChange={setSearch} />}
    </>
  );

  const drawPerson = (person) => {
    const { employeeId, fullName, presence, flags, minutes, proposedMinutes, selfies } = person;
    return (
      <ListRow
        leading={<Avatar name={fullName} tone={PRESENCES[presence].tone} />}
        title={fullName}
        subtitle={describe(person)}
        value={minutes + proposedMinutes > 0 ? formatMinutes(minutes + proposedMinutes) : null}
        actions={
          selfies.length > 0 && <FileThumbnail fileId={selfies.at(-1)} label={`Selfie of ${fullName}`} />
        }
        onPress={() => navigation.navigate('Timesheet', { employeeId, week: date })}
      >
        <Flags flags={flags} lead={proposedMinutes > 0 && { status: 'pending', label: 'Awaiting review' }} />
      </ListRow>
    );
  };

  return (
    <QueryList
      query={query}
      header={header}
      keyOf={({ employeeId }) => employeeId}
      select={(items) => items.filter(FILTERS[filter].admits).filter(matches).sort(inOrder)}
      sectionOf={({ presence }) => PRESENCES[presence].label}
      renderItem={drawPerson}
      empty={{
        icon: 'people-outline',
        title: 'Nobody here',
        message:
          people.length > 0 ? 'Try another filter or day.' : 'People who report to you will appear here.',
      }}
    />
  );
}

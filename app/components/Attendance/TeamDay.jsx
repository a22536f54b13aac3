import { useState } from 'react';
import { addDays } from '../../../core/common/dates';
import useClock from '../../hooks/attendance/useClock';
import { useSitesQuery, useTeamAttendanceQuery } from '../../services/api/attendance';
import { useDepartmentsQuery } from '../../services/api/terms';
import { axisOf, timelineOf } from '../../utils/dayTimeline';
import { formatDay } from '../../utils/format';
import { Chips, Grid, Pager, QueryList, SearchField } from '../common';
import GroupField from '../Terms/GroupField';
import TeamRow from './TeamRow';
import { TimelineLegend } from './Timeline';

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

/** Someone is at the sites where they clocked or, until they do, at those that are theirs. */
function isAtSite({ clockedSiteIds, siteIds }, siteId) {
  const theirs = clockedSiteIds.length > 0 ? clockedSiteIds : siteIds;
  return theirs.length === 0 || theirs.includes(siteId);
}

export default function TeamDay({ today }) {
  const [date, setDate] = useState(today);
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const [departmentId, setDepartmentId] = useState('');
  const [siteId, setSiteId] = useState('');
  const query = useTeamAttendanceQuery({ date });
  const { data: departments = [] } = useDepartmentsQuery();
  const { data: sites = [] } = useSitesQuery();
  const { now } = useClock();
  const everyone = query.currentData ?? [];
  const people = everyone
    .filter(
      (person) =>
        (!departmentId || person.departmentId === departmentId) && (!siteId || isAtSite(person, siteId)),
    )
    .map((person) => ({
      ...person,
      tone: PRESENCES[person.presence].tone,
      timeline: timelineOf(person, now),
    }));
  const axis = axisOf(people.map(({ timeline }) => timeline));
  const matches = ({ fullName }) => fullName.toLowerCase().includes(search.trim().toLowerCase());

  const header = (
    <>
      <Pager
        unit="day"
        title={date === today ? 'Today' : formatDay(date)}
        onPrevious={() => setDate(addDays(date, -1))}
        onNext={date < today ? () => setDate(addDays(date, 1)) : undefined}
      />
      {(departments.length > 0 || sites.length > 1) && (
        <Grid minWidth={130}>
          {departments.length > 0 && (
            <GroupField
              label="Department"
              placeholder="All"
              groups={departments}
              value={departmentId}
              onChange={setDepartmentId}
            />
          )}
          {sites.length > 1 && (
            <GroupField label="Site" placeholder="All" groups={sites} value={siteId} onChange={setSiteId} />
          )}
        </Grid>
      )}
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
      {people.length > 0 && <TimelineLegend />}
    </>
  );

  return (
    <QueryList
      query={query}
      header={header}
      keyOf={({ employeeId }) => employeeId}
      select={() => people.filter(FILTERS[filter].admits).filter(matches).sort(inOrder)}
      sectionOf={({ presence }) => PRESENCES[presence].label}
      renderItem={(person) => <TeamRow person={person} axis={axis} />}
      empty={{
        icon: 'people-outline',
        title: 'Nobody here',
        message:
          everyone.length > 0 ? 'Try another filter or day.' : 'People who report to you will appear here.',
      }}
    />
  );
}

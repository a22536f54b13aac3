import { useState } from 'react';
import { addDays, isDate, startOfWeek } from '../../../core/common/dates';
import { byText } from '../../../core/common/lists';
import {
  Button,
  Chips,
  Pager,
  QueryList,
  Row,
  Screen,
  SearchField,
  Stack,
  Text,
} from '../../components/common';
import RecountNotice from '../../components/Leave/RecountNotice';
import PasteSheet from '../../components/Terms/PasteSheet';
import ShiftSheet from '../../components/Terms/ShiftSheet';
import ShiftStrip from '../../components/Terms/ShiftStrip';
import { SPACING } from '../../constants';
import useCompanyTime from '../../hooks/useCompanyTime';
import useDebounced from '../../hooks/useDebounced';
import useLayout from '../../hooks/useLayout';
import useSession from '../../hooks/useSession';
import { useDepartmentsQuery, useRosterInfiniteQuery, useSetRosterMutation } from '../../services/api/terms';
import { formatDateRange, formatDay } from '../../utils/format';

const NAME_WIDTH = 220;

const byName = (people) => [...people].sort(byText('fullName'));

function PersonRow({ person, onOpen }) {
  const { isWide } = useLayout();
  const Frame = isWide ? Row : Stack;
  return (
    <Frame gap="sm" style={{ padding: SPACING.md }}>
      <Text variant="strong" style={isWide && { width: NAME_WIDTH, paddingStart: SPACING.xs }}>
        {person.fullName}
      </Text>
      <ShiftStrip
        days={person.days}
        owner={person.fullName}
        onPress={(index) => onOpen({ person, index })}
        style={isWide && { flex: 1 }}
      />
    </Frame>
  );
}

function DaySheet({ person: { employeeId, fullName, days: week }, index, onClose }) {
  const [setRoster] = useSetRosterMutation();
  const days = week.slice(index).filter(({ employed }) => employed);
  const save = ({ shift, count }) => {
    const change = shift === undefined ? { reset: true } : { shift };
    return setRoster({
      entries: days.slice(0, count).map(({ date }) => ({ employeeId, date, ...change })),
    }).unwrap();
  };
  return (
    <ShiftSheet
      title={`${fullName}, ${formatDay(days[0].date)}`}
      submitTitle="Save"
      dayNames={days.map(({ date }) => formatDay(date))}
      shift={days[0].scheduled}
      suggested={week.find(({ scheduled }) => scheduled)?.scheduled}
      canReset={days.some(({ rostered }) => rostered)}
      onSave={save}
      onClose={onClose}
    />
  );
}

export default function Roster({ navigation, route }) {
  const { isAdmin } = useSession();
  const { today } = useCompanyTime();
  const [text, setText] = useState('');
  const [departmentId, setDepartmentId] = useState(undefined);
  const [opened, setOpened] = useState(null);
  const [isPasting, setPasting] = useState(false);
  const { data: departments = [] } = useDepartmentsQuery(undefined, { skip: !isAdmin });

  const week = startOfWeek(isDate(route.params?.week ?? '') ? route.params.week : today);
  const search = useDebounced(text.trim()) || undefined;
  const query = useRosterInfiniteQuery({ week, search, departmentId });
  const turn = (days) => () => navigation.setParams({ week: addDays(week, days) });
  const inUse = departments
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Screen
      scroll={false}
      gap="sm"
      footer={
        <Button title="Paste from a spreadsheet" icon="clipboard-outline" onPress={() => setPasting(true)} />
      }
    >
      <Pager
        title={formatDateRange(week, addDays(week, 6))}
        unit="week"
        onPrevious={turn(-7)}
        onNext={turn(7)}
      />
      {isAdmin && (
        <SearchField label="Search the roster" placeholder="Name or number" value={text} onChange={setText} />
      )}
      {inUse.length > 0 && (
        <Chips
          label="Department"
          options={[{ label: 'Everyone' }, ...inUse]}
          value={departmentId}
          onChange={setDepartmentId}
        />
      )}
      {isAdmin && <RecountNotice />}
      <QueryList
        query={query}
        keyOf={({ employeeId }) => employeeId}
        select={isAdmin ? undefined : byName}
        renderItem={(person) => <PersonRow person={person} onOpen={setOpened} />}
        footer={
          <Text variant="label" tone="secondary">
            Choose a day to change it. Days in bold are rostered, and the rest follow each person’s schedule.
          </Text>
        }
        empty={{
          icon: 'grid-outline',
          title: 'Nobody to roster',
          message: isAdmin
            ? 'Try another name, department or week.'
            : 'People appear here once an admin makes you their manager.',
        }}
      />
      {!!opened && <DaySheet {...opened} onClose={() => setOpened(null)} />}
      {isPasting && <PasteSheet week={week} onClose={() => setPasting(false)} />}
    </Screen>
  );
}

import {
  Avatar,
  Button,
  Chips,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  StatusPill,
} from '../../components/common';
import useEmployeeList from '../../hooks/people/useEmployeeList';
import useHeader from '../../hooks/useHeader';
import useLayout from '../../hooks/useLayout';
import { dotted } from '../../utils/format';
import { roleName, standingOf } from '../../utils/peopleWording';

const STATUSES = [
  { value: 'current', label: 'Staff' },
  { value: 'left', label: 'Leavers' },
];

const NO_MATCH = {
  icon: 'search-outline',
  title: 'Nobody found',
  message: 'Try the start of a name, an email or an employee number.',
};

const NO_LEAVERS = {
  icon: 'exit-outline',
  title: 'Nobody has left',
  message: 'To end someone’s employment, open their record.',
};

export default function Employees({ navigation }) {
  const { text, setText, status, setStatus, search, query, isAlone } = useEmployeeList();
  const { isWide } = useLayout();
  const importStaff = () => navigation.navigate('StaffImport');
  useHeader({
    actions: [{ icon: 'cloud-upload-outline', label: 'Import staff', onPress: importStaff }],
  });

  const drawEmployee = (employee) => {
    const { id, fullName, employeeNumber, role, email } = employee;
    const standing = standingOf(employee);
    const pill = standing && <StatusPill {...standing} />;
    return (
      <ListRow
        leading={<Avatar name={fullName} />}
        title={fullName}
        subtitle={dotted([employeeNumber, role !== 'employee' && roleName(role), email])}
        trailing={isWide && pill}
        onPress={() => navigation.navigate('Employee', { id })}
      >
        {!isWide && pill}
      </ListRow>
    );
  };

  return (
    <Screen
      scroll={false}
      gap="sm"
      footer={<Button title="Add employee" icon="add" onPress={() => navigation.navigate('EmployeeForm')} />}
    >
      <SearchField
        label="Search employees"
        placeholder="Name, email or number"
        value={text}
        onChange={setText}
      />
      <Chips label="Show" options={STATUSES} value={status} onChange={setStatus} />
      <QueryList
        query={query}
        renderItem={drawEmployee}
        empty={search ? NO_MATCH : NO_LEAVERS}
        footer={
          isAlone && (
            <EmptyState
              icon="people-outline"
              title="It is only you so far"
              message="Bring everyone in from a spreadsheet, or add people one by one."
              action={{ title: 'Import a spreadsheet', icon: 'cloud-upload-outline', onPress: importStaff }}
            />
          )
        }
      />
    </Screen>
  );
}

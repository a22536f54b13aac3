import { useState } from 'react';
import {
  Button,
  Chips,
  EmptyState,
  Grid,
  itemsOf,
  QueryList,
  Row,
  Screen,
  SearchField,
} from '../../components/common';
import EmployeeFilters from '../../components/People/EmployeeFilters';
import EmployeeRow, { columnsOf, EmployeeTableHeading } from '../../components/People/EmployeeRow';
import TermsSheet from '../../components/Terms/TermsSheet';
import useEmployeeList from '../../hooks/people/useEmployeeList';
import useGroups from '../../hooks/terms/useGroups';
import useHeader from '../../hooks/useHeader';
import useLayout from '../../hooks/useLayout';
import { plural } from '../../utils/format';

const STATUSES = [
  { value: 'current', label: 'Staff' },
  { value: 'left', label: 'Leavers' },
];

const NO_MATCH = {
  icon: 'search-outline',
  title: 'Nobody found',
  message: 'Try the start of a name, an email or an employee number, or fewer filters.',
};

const NO_LEAVERS = {
  icon: 'exit-outline',
  title: 'Nobody has left',
  message: 'To end someone’s employment, open their record.',
};

export default function Employees({ navigation }) {
  const {
    text,
    setText,
    status,
    setStatus,
    query,
    isAlone,
    selectedIds,
    setSelectedIds,
    selectingAll,
    toggle,
    ...list
  } = useEmployeeList();
  const groups = useGroups();
  const columns = columnsOf(groups);
  const [isChanging, setChanging] = useState(false);
  const { isWide } = useLayout();
  const importStaff = () => navigation.navigate('StaffImport');
  useHeader({
    actions: [{ icon: 'cloud-upload-outline', label: 'Import staff', onPress: importStaff }],
  });

  const drawEmployee = (employee) => (
    <EmployeeRow
      employee={employee}
      columns={columns}
      checked={selectedIds?.includes(employee.id)}
      onPress={() =>
        selectedIds ? toggle(employee.id) : navigation.navigate('Employee', { id: employee.id })
      }
    />
  );

  const footer = selectedIds ? (
    <Grid minWidth={130} gap="sm">
      <Button
        title="Select all"
        variant="outline"
        disabled={!query.currentData}
        loading={selectingAll.isRunning}
        onPress={selectingAll.run}
      />
      <Button
        title={`Change ${plural(selectedIds.length, 'person', 'people')}`}
        disabled={selectedIds.length === 0}
        onPress={() => setChanging(true)}
      />
    </Grid>
  ) : (
    <Button title="Add employee" icon="add" onPress={() => navigation.navigate('EmployeeForm')} />
  );

  return (
    <Screen scroll={false} gap="sm" footer={footer}>
      <SearchField
        label="Search employees"
        placeholder="Name, email or number"
        value={text}
        onChange={setText}
      />
      <Row wrap gap="none" justify="space-between">
        <Chips label="Show" options={STATUSES} value={status} onChange={setStatus} />
        {!isAlone && (
          <Row gap="none">
            <EmployeeFilters
              groups={groups}
              filters={list.filters}
              count={list.filterCount}
              onChange={list.setFilters}
            />
            <Button
              title={selectedIds ? 'Cancel' : 'Select'}
              variant="plain"
              size="small"
              onPress={() => setSelectedIds(selectedIds ? null : [])}
            />
          </Row>
        )}
      </Row>
      <QueryList
        query={query}
        renderItem={drawEmployee}
        header={isWide && itemsOf(query.currentData).length > 0 && <EmployeeTableHeading columns={columns} />}
        empty={list.isNarrowed ? NO_MATCH : NO_LEAVERS}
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
      {isChanging && (
        <TermsSheet
          employeeIds={selectedIds}
          onSaved={() => setSelectedIds(null)}
          onClose={() => setChanging(false)}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { Button, Grid, Sheet } from '../common';
import GroupField from '../Terms/GroupField';
import EmployeePicker from './EmployeePicker';

// The button that opens the staff list's filters, `count` of which are on.
export default function EmployeeFilters({ groups, filters, count, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const [manager, setManager] = useState(undefined);
  const close = () => setOpen(false);
  const groupFilter = (field, label) => (
    <GroupField
      label={label}
      placeholder="Any"
      groups={groups[field]}
      value={filters[field]}
      onChange={(id) => onChange({ ...filters, [field]: id })}
    />
  );
  const chooseManager = (approverId, person) => {
    setManager(person);
    onChange({ ...filters, approverId });
  };

  return (
    <>
      <Button
        title={count > 0 ? `Filter · ${count}` : 'Filter'}
        icon="funnel-outline"
        variant="plain"
        size="small"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Filter"
        onClose={close}
        footer={
          <Grid>
            <Button title="Clear filters" variant="outline" onPress={() => onChange({})} />
            <Button title="Done" onPress={close} />
          </Grid>
        }
      >
        {groupFilter('departmentId', 'Department')}
        {groupFilter('regionId', 'Region')}
        {groupFilter('scheduleId', 'Schedule')}
        <EmployeePicker
          label="Manager"
          placeholder="Anyone"
          known={[manager]}
          value={filters.approverId}
          onChange={chooseManager}
        />
      </Sheet>
    </>
  );
}

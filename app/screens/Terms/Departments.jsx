import { useState } from 'react';
import { newDepartmentSchema } from '../../../core/company/schemas';
import { FormSheet, TextField } from '../../components/common';
import EmployeePicker from '../../components/People/EmployeePicker';
import GroupList from '../../components/Terms/GroupList';
import InUseField from '../../components/Terms/InUseField';
import useGroupForm from '../../hooks/terms/useGroupForm';
import { useDepartmentsQuery } from '../../services/api/terms';

function describeHead({ headName, headHasLeft }) {
  if (!headName) return 'No head';
  return headHasLeft ? `${headName} has left. Choose a new head` : `Headed by ${headName}`;
}

function DepartmentSheet({ department, onClose }) {
  const { name = '', headId, headName, active = true } = department ?? {};
  const form = useGroupForm({
    what: 'department',
    group: department,
    initialValues: { name, headId: headId ?? '', active },
    schema: newDepartmentSchema,
    toBody: (values) => ({ ...values, headId: values.headId || null }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={department ? 'Edit department' : 'New department'}
      submitTitle="Save department"
      onClose={onClose}
    >
      <TextField label="Name" required placeholder="Such as Sales" {...form.field('name')} />
      <EmployeePicker
        label="Head"
        hint="Approval steps can go to them, so they become an approver."
        known={[{ id: headId, fullName: headName }]}
        {...form.field('headId')}
      />
      {!!department && <InUseField {...form.field('active')} />}
    </FormSheet>
  );
}

export default function Departments() {
  const query = useDepartmentsQuery();
  const [opened, setOpened] = useState(null);
  return (
    <GroupList
      query={query}
      what="department"
      icon="git-network-outline"
      describe={describeHead}
      purpose="Departments group people in lists, and an approval step can go to their head."
      onOpen={(department) => setOpened({ id: department?.id })}
    >
      {!!opened && (
        <DepartmentSheet
          department={query.data.find(({ id }) => id === opened.id)}
          onClose={() => setOpened(null)}
        />
      )}
    </GroupList>
  );
}

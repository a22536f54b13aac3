import { useState } from 'react';
import { manyChangesSchema } from '../../../core/people/schemas';
import useGroups from '../../hooks/terms/useGroups';
import useRecountCheck from '../../hooks/terms/useRecountCheck';
import useForm from '../../hooks/useForm';
import useSession from '../../hooks/useSession';
import { useChangeTermsMutation } from '../../services/api/terms';
import { differ } from '../../utils/formChanges';
import { plural } from '../../utils/format';
import { datingOf, NO_DATING, weekOf, weekValuesOf } from '../../utils/terms';
import { showToast } from '../../utils/toast';
import { Chips, FormSheet } from '../common';
import EmployeePicker from '../People/EmployeePicker';
import DatingFields from './DatingFields';
import GroupField from './GroupField';
import WeekFields from './WeekFields';

const SUBJECTS = ['scheduleId', 'regionId', 'departmentId', 'approverId'];

const fieldsOf = (subject, values) =>
  subject === 'scheduleId' ? weekOf(values) : { [subject]: values[subject] || null };

/** What is in view counts even if it was not edited, since its date may be the change. */
const changingSubjects = (values, initialValues) =>
  SUBJECTS.filter(
    (subject) =>
      subject === values.subject || differ(fieldsOf(subject, values), fieldsOf(subject, initialValues)),
  );

// Changes the terms of the people with these ids. For one person, `employee` gives the values to start from.
export default function TermsSheet({ employeeIds, employee, onSaved, onClose }) {
  const { company } = useSession();
  const groups = useGroups();
  const checkRecounts = useRecountCheck();
  const [change] = useChangeTermsMutation();
  const who = employee?.fullName ?? plural(employeeIds.length, 'person', 'people');

  const [initialValues] = useState({
    subject: 'scheduleId',
    regionId: employee?.regionId ?? '',
    departmentId: employee?.departmentId ?? '',
    approverId: '',
    ...weekValuesOf(employee, company),
    ...NO_DATING,
  });
  const form = useForm({
    subject: employeeIds.join(),
    initialValues,
    schema: manyChangesSchema,
    toBody: (values) =>
      Object.assign(
        { employeeIds, ...datingOf(values) },
        ...changingSubjects(values, initialValues).map((subject) => fieldsOf(subject, values)),
      ),
    async onSubmit(body) {
      await change(await checkRecounts('POST', '/employees/terms', body)).unwrap();
      showToast({ title: `Saved for ${who}` });
      onSaved?.();
      onClose();
    },
  });

  const { subject } = form.values;
  const subjects = [
    { value: 'scheduleId', label: 'Schedule' },
    groups.regionId.length > 0 && { value: 'regionId', label: 'Region' },
    groups.departmentId.length > 0 && { value: 'departmentId', label: 'Department' },
    !employee && { value: 'approverId', label: 'Manager' },
  ].filter(Boolean);

  return (
    <FormSheet form={form} title={`Change for ${who}`} submitTitle="Save change" onClose={onClose}>
      {subjects.length > 1 && <Chips label="What to change" options={subjects} {...form.field('subject')} />}
      {subject === 'scheduleId' && <WeekFields form={form} schedules={groups.scheduleId} />}
      {subject === 'regionId' && (
        <GroupField label="Region" groups={groups.regionId} {...form.field(subject)} />
      )}
      {subject === 'departmentId' && (
        <GroupField label="Department" groups={groups.departmentId} {...form.field(subject)} />
      )}
      {subject === 'approverId' && (
        <EmployeePicker
          label="Manager"
          hint="Approves their requests from now on. With none, the admins do."
          {...form.field(subject)}
        />
      )}
      {changingSubjects(form.values, initialValues).some((each) => each !== 'approverId') && (
        <DatingFields form={form} />
      )}
    </FormSheet>
  );
}

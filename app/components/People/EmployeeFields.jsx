import useEmployeeForm from '../../hooks/people/useEmployeeForm';
import useGroups from '../../hooks/terms/useGroups';
import { PERMISSION_OPTIONS, ROLE_OPTIONS } from '../../utils/peopleWording';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  FormError,
  Grid,
  MultiChoiceField,
  Screen,
  Section,
  TextField,
} from '../common';
import DatingFields from '../Terms/DatingFields';
import GroupField from '../Terms/GroupField';
import WeekFields from '../Terms/WeekFields';
import EmployeePicker from './EmployeePicker';
import SitesField from './SitesField';

// These are someone else's details, so the device must not offer the admin's own.
const LITERAL = { autoComplete: 'off', autoCorrect: false };

export default function EmployeeFields({ employee, onAdded }) {
  const groups = useGroups();
  const form = useEmployeeForm(employee, onAdded);
  const footer = (
    <>
      <FormError error={form.error} />
      <Button
        title={employee ? 'Save changes' : 'Add employee'}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen width="form" gap="xxl" footer={footer}>
      <Card gap="lg">
        <TextField
          label="Full name"
          required
          autoCapitalize="words"
          {...LITERAL}
          {...form.field('fullName')}
        />
        <TextField
          label="Email"
          hint="They sign in with it or, if they have none, with their number."
          inputMode="email"
          autoCapitalize="none"
          {...LITERAL}
          {...form.field('email')}
        />
        <TextField
          label="Employee number"
          hint="Matches pay documents to them. Once given, it is never reused."
          autoCapitalize="characters"
          {...LITERAL}
          {...form.field('employeeNumber')}
        />
      </Card>
      <Section title="Employment">
        <Card gap="lg">
          <TextField label="Job title" {...form.field('jobTitle')} />
          <ChoiceField label="Role" options={ROLE_OPTIONS} {...form.field('role')} />
          {form.values.role !== 'admin' && (
            <MultiChoiceField
              label="Permissions"
              hint="Neither opens anyone’s employee record."
              options={PERMISSION_OPTIONS}
              {...form.field('permissions')}
            />
          )}
          <EmployeePicker
            label="Manager"
            hint="Approves their requests. With none, the admins do."
            known={employee && [{ id: employee.approverId, fullName: employee.approverName }]}
            exceptId={employee?.id}
            {...form.field('approverId')}
          />
          <Grid minWidth={220} gap="lg">
            <DateField
              label="Join date"
              hint="Pro-rates their first year’s leave."
              {...form.field('joinDate')}
            />
            <DateField
              label="End date"
              hint="After it, they can open only their pay documents."
              {...form.field('endDate')}
            />
          </Grid>
        </Card>
      </Section>
      <Section title="Hours and places">
        <Card gap="lg">
          <GroupField label="Region" groups={groups.regionId} {...form.field('regionId')} />
          <GroupField label="Department" groups={groups.departmentId} {...form.field('departmentId')} />
          <WeekFields form={form} schedules={groups.scheduleId} />
          {form.asksSince && <DatingFields form={form} />}
          <SitesField {...form.field('siteIds')} />
        </Card>
      </Section>
      <Section title="Personal" description="They can also fill these in themselves.">
        <Card gap="lg">
          <Grid minWidth={220} gap="lg">
            <TextField label="Phone" inputMode="tel" {...LITERAL} {...form.field('phone')} />
            <DateField label="Date of birth" {...form.field('dateOfBirth')} />
          </Grid>
          <TextField
            label="National ID"
            placeholder={employee?.nationalIdMasked ?? undefined}
            hint="Only its last four characters are kept."
            autoCapitalize="characters"
            {...LITERAL}
            {...form.field('nationalId')}
          />
          <TextField label="Address" multiline {...LITERAL} {...form.field('address')} />
        </Card>
      </Section>
    </Screen>
  );
}

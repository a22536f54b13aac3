import {
  Button,
  Card,
  ChoiceField,
  Columns,
  FormError,
  itemsOf,
  QueryView,
  Screen,
  SelectField,
  Stack,
  Text,
  TextField,
} from '../../components/common';
import EventDateField from '../../components/Leave/EventDateField';
import NoLeaveYet from '../../components/Leave/NoLeaveYet';
import PeriodFields from '../../components/Leave/PeriodFields';
import RecordingPreview from '../../components/Leave/RecordingPreview';
import useGroupOptions from '../../hooks/leave/useGroupOptions';
import useRecordingForMany from '../../hooks/leave/useRecordingForMany';
import useSession from '../../hooks/useSession';
import { useLeaveTypesQuery } from '../../services/api/leave';
import { typeOptions } from '../../utils/leaveText';

function Recording({ types }) {
  const { isAdmin } = useSession();
  const { form, type, preview } = useRecordingForMany(types);
  const { regions, departments } = useGroupOptions();
  const isForEveryone = form.values.audience === 'everyone';
  const audiences = [
    { value: 'chosen', label: 'Chosen people' },
    { value: 'everyone', label: isAdmin ? 'Everyone' : 'My whole team' },
  ];

  return (
    <Screen
      footer={
        <>
          <FormError error={form.error} />
          <Button title="Record as approved" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <Columns gap="xl">
        <Card>
          <SelectField
            label="Leave type"
            required
            options={typeOptions(types)}
            {...form.field('leaveTypeId')}
          />
          <PeriodFields form={form} allowHalfDay={!!type?.allowHalfDay} />
          <EventDateField form={form} type={type} />
          <TextField label="Reason" required hint="Shown in each person’s trail." {...form.field('remark')} />
          <ChoiceField label="For" required options={audiences} {...form.field('audience')} />
          {isForEveryone && regions.length > 0 && (
            <SelectField label="Region" placeholder="Any" options={regions} {...form.field('regionId')} />
          )}
          {isForEveryone && departments.length > 0 && (
            <SelectField
              label="Department"
              placeholder="Any"
              options={departments}
              {...form.field('departmentId')}
            />
          )}
        </Card>
        <Stack gap="xl">
          {preview ? (
            <QueryView query={preview}>
              {({ items }) => (
                <RecordingPreview
                  people={items}
                  chosenIds={isForEveryone ? null : form.values.employeeIds}
                  onChoose={(employeeIds) => form.setValues({ employeeIds })}
                />
              )}
            </QueryView>
          ) : (
            <Text tone="secondary">
              Choose the dates to see the people, each counted by their own schedule.
            </Text>
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

export default function RecordForMany() {
  const query = useLeaveTypesQuery({ forTeam: true });
  const types = itemsOf(query.data).filter(({ active }) => active);
  if (types.length > 0) return <Recording types={types} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <NoLeaveYet />}</QueryView>
    </Screen>
  );
}

import { useState } from 'react';
import { LONGEST_CYCLE_DAYS } from '../../../core/company/rules/shifts';
import {
  Button,
  Card,
  DateField,
  FormError,
  Grid,
  ListRow,
  QueryView,
  Screen,
  Section,
  SegmentedControl,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/common';
import DatedChanges from '../../components/Terms/DatedChanges';
import DatingFields from '../../components/Terms/DatingFields';
import InUseField from '../../components/Terms/InUseField';
import ShiftSheet from '../../components/Terms/ShiftSheet';
import useScheduleForm, { daysOf } from '../../hooks/terms/useScheduleForm';
import useHeader from '../../hooks/useHeader';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useScheduleQuery } from '../../services/api/terms';
import { formatDays, WEEKDAY_NAMES } from '../../utils/format';
import { describePattern, describeShift } from '../../utils/terms';

const REPEATS = [
  { value: 'week', label: 'Every week' },
  { value: 'cycle', label: 'In a cycle' },
];

const LENGTHS = Array.from({ length: LONGEST_CYCLE_DAYS }, (_, index) => ({
  value: index + 1,
  label: formatDays(index + 1),
}));

function Days({ days, isCycle, onChange }) {
  const [opened, setOpened] = useState(null);
  const names = days.map((_, index) => (isCycle ? `Day ${index + 1}` : WEEKDAY_NAMES[index]));
  return (
    <Section title="Days" description="Choose a day to set it, alone or with the days after it.">
      <Card divided>
        {names.map((name, index) => (
          <ListRow
            key={name}
            icon={days[index] ? 'time-outline' : 'remove-outline'}
            tone={days[index] ? 'accent' : 'neutral'}
            title={name}
            subtitle={describeShift(days[index])}
            onPress={() => setOpened(index)}
          />
        ))}
      </Card>
      {opened !== null && (
        <ShiftSheet
          title={names[opened]}
          submitTitle="Done"
          dayNames={names.slice(opened)}
          shift={days[opened]}
          suggested={days.find(Boolean)}
          onSave={({ shift, count }) => onChange([...days].fill(shift, opened, opened + count))}
          onClose={() => setOpened(null)}
        />
      )}
    </Section>
  );
}

function ScheduleFields({ schedule }) {
  const form = useScheduleForm(schedule);
  const isCycle = form.values.repeats === 'cycle';
  const footer = (
    <>
      <FormError error={form.error} />
      <Button title="Save schedule" loading={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen width="form" gap="xxl" footer={footer}>
      <Card gap="lg">
        <TextField label="Name" required placeholder="Such as Four on, four off" {...form.field('name')} />
        <SegmentedControl label="Repeats" options={REPEATS} {...form.field('repeats')} />
        {isCycle && (
          <Grid>
            <SelectField label="Length" required options={LENGTHS} {...form.field('cycleDays')} />
            <DateField label="Date of day 1" required {...form.field('startsOn')} />
          </Grid>
        )}
      </Card>
      <Days days={daysOf(form.values)} isCycle={isCycle} onChange={(days) => form.setValue('days', days)} />
      <Card divided>
        <SwitchField
          label="Works on holidays"
          hint="A shift on a holiday is expected, and leave on it counts."
          {...form.field('worksHolidays')}
        />
        {!!schedule && <InUseField {...form.field('active')} />}
      </Card>
      {form.asksSince && (
        <Card gap="lg">
          <DatingFields form={form} />
        </Card>
      )}
      <DatedChanges terms={schedule?.terms} describe={describePattern} />
    </Screen>
  );
}

export default function ScheduleForm({ route }) {
  const id = route.params?.id;
  const query = useScheduleQuery(id, { skip: !id });
  useRefreshInView(query);
  useHeader({ title: id ? 'Edit schedule' : 'New schedule' });
  if (!id || query.currentData) return <ScheduleFields key={id} schedule={query.currentData} />;
  return (
    <Screen width="form">
      <QueryView query={query} />
    </Screen>
  );
}

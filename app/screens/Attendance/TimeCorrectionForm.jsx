import ShiftTimeFields from '../../components/Attendance/ShiftTimeFields';
import {
  Banner,
  Button,
  Card,
  DateField,
  FormError,
  Screen,
  SwitchField,
  Text,
  TextField,
} from '../../components/common';
import useCorrectionForm from '../../hooks/attendance/useCorrectionForm';
import { formatSpan } from '../../utils/attendance';

export default function TimeCorrectionForm({ route }) {
  const { form, today, isOwn, namesShift, isEndOptional, shiftsThatDay } = useCorrectionForm(route.params);
  const { removes, outTime } = form.values;
  const footer = (
    <>
      <FormError error={form.error} />
      <Button
        title={isOwn ? 'Send for approval' : 'Enter correction'}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      <Text tone="secondary">
        {isOwn
          ? 'Say when you worked. These times count once they are approved, and what was clocked stays on record.'
          : 'These times count at once. The trail shows that you entered them, and what was clocked stays on record.'}
      </Text>
      <Card gap="lg">
        {!removes && <DateField label="Day" required max={today} {...form.field('date')} />}
        {shiftsThatDay.length > 0 && (
          <Banner
            title={`Already on this day: ${shiftsThatDay.map((pair) => formatSpan(pair)).join(', ')}`}
            message="Times that overlap a shift replace its times."
          />
        )}
        {!removes && <ShiftTimeFields form={form} isEndOptional={isEndOptional} />}
        {isEndOptional && !!outTime && !removes && (
          <Banner tone="warning" message="Giving an end closes this shift." />
        )}
        {namesShift && (
          <SwitchField
            label="Remove this shift"
            hint="For one that was recorded by mistake"
            {...form.field('removes')}
          />
        )}
        <TextField label="Reason" required multiline {...form.field('reason')} />
      </Card>
    </Screen>
  );
}

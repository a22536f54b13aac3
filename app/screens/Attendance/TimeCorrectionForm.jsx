import {
  Banner,
  Button,
  Card,
  DateField,
  FormError,
  Grid,
  Screen,
  Text,
  TextField,
  TimeField,
} from '../../components/common';
import useCorrectionForm from '../../hooks/attendance/useCorrectionForm';

export default function TimeCorrectionForm({ route }) {
  const { form, today, isOwn, endsRunningShift } = useCorrectionForm(route.params);
  const { inTime, outTime } = form.values;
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
      {endsRunningShift && (
        <Banner
          tone="warning"
          message="This ends the shift that is running. If you are still working, correct it after you clock out."
        />
      )}
      <Card gap="lg">
        <DateField label="Day" required max={today} {...form.field('date')} />
        <Grid minWidth={130} gap="lg">
          <TimeField label="Started" required {...form.field('inTime')} />
          <TimeField
            label="Ended"
            required
            hint={!!outTime && outTime < inTime && 'On the next day'}
            {...form.field('outTime')}
          />
        </Grid>
        <TextField label="Reason" required multiline {...form.field('reason')} />
      </Card>
    </Screen>
  );
}

import { Button, Card, DateField, FormError, Grid, QueryView, Screen, Text } from '../../components/common';
import EmployeePicker from '../../components/People/EmployeePicker';
import useDeputyForm from '../../hooks/approvals/useDeputyForm';
import useSession from '../../hooks/useSession';
import { useDeputyQuery } from '../../services/api/approvals';

function DeputyForm({ deputy }) {
  const { employee } = useSession();
  const { form, today, removal } = useDeputyForm(deputy);
  return (
    <>
      <Text tone="secondary">
        Going away? On these days your deputy sees everything that waits for you and can decide it. So can
        you, and the trail shows who did.
      </Text>
      <Card gap="lg">
        <EmployeePicker
          label="Deputy"
          required
          hint="Another approver or an admin."
          known={deputy ? [{ id: deputy.deputyId, fullName: deputy.deputyName }] : []}
          approversOnly
          exceptId={employee.id}
          {...form.field('deputyId')}
        />
        <Grid>
          <DateField label="First day" required {...form.field('startDate')} />
          <DateField label="Last day" required min={today} {...form.field('endDate')} />
        </Grid>
      </Card>
      <FormError error={form.error} />
      <Button title="Save deputy" loading={form.submitting} onPress={form.submit} />
      {!!deputy && (
        <Button
          title="Remove deputy"
          variant="outline"
          tone="danger"
          loading={removal.isRunning}
          onPress={removal.run}
        />
      )}
    </>
  );
}

export default function Deputy() {
  return (
    <Screen width="form">
      <QueryView query={useDeputyQuery()}>{({ deputy }) => <DeputyForm deputy={deputy} />}</QueryView>
    </Screen>
  );
}

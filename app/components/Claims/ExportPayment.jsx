import useExportPayment from '../../hooks/claims/useExportPayment';
import { formatDate, plural } from '../../utils/format';
import { Button, Card, DateField, DetailRow, FormError, Section } from '../common';

export default function ExportPayment({ made: { id, paidOn, owedCount } }) {
  const { form, today, undoing, voiding } = useExportPayment(id);

  return (
    <Section title="Payment" description="Employees see this date on their claims.">
      {paidOn ? (
        <Card gap="lg">
          <DetailRow label="Paid on" value={formatDate(paidOn)} tone="success" strong />

          <Button title="Undo" variant="outline" loading={undoing.isRunning} onPress={undoing.run} />
        </Card>
      ) : (
        <Card gap="lg">
          <DateField label="Paid on" required max={today} {...form.field('paidOn')} />
          <FormError error={form.error} />
          <Button
            title={`Mark ${plural(owedCount, 'claim')} as paid`}
            loading={form.submitting}
            onPress={form.submit}
          />
          <Button
            title="Void this export"
            variant="plain"
            tone="danger"
            loading={voiding.isRunning}
            onPress={voiding.run}
          />
        </Card>
      )}
    </Section>
  );
}

import useExportPayment from '../../hooks/claims/useExportPayment';
import { formatDate, plural } from '../../utils/format';
import { Button, Card, DateField, DetailRow, FormError, Section } from '../common';

export default function ExportPayment({ made: { id, paidOn, claimCount, paidElsewhere } }) {
  const { form, undo, undoing } = useExportPayment(id);
  const payable = claimCount - paidElsewhere;
  if (!paidOn && payable === 0) return null;

  return (
    <Section title="Payment" description="Employees see this date on their claims.">
      {paidOn ? (
        <Card gap="lg">
          <DetailRow label="Paid on" value={formatDate(paidOn)} tone="success" strong />
          <FormError error={undoing.error} />
          <Button title="Undo" variant="outline" loading={undoing.isLoading} onPress={undo} />
        </Card>
      ) : (
        <Card gap="lg">
          <DateField label="Paid on" required {...form.field('paidOn')} />
          <FormError error={form.error} />
          <Button
            title={`Mark ${plural(payable, 'claim')} as paid`}
            loading={form.submitting}
            onPress={form.submit}
          />
        </Card>
      )}
    </Section>
  );
}

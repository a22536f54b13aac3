import { SPACING } from '../../constants';
import useCompanyTime from '../../hooks/useCompanyTime';
import { shownStatusOf } from '../../utils/claimsText';
import { showValue } from '../../utils/customFields';
import { formatDate, formatInstant, formatMoney } from '../../utils/format';
import { Card, DetailRow, Row, Stack, StatusPill, Text } from '../common';

/** The total, and what was entered under the labels of the claim's own version. */
export default function ClaimSummary({ claim }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const { template, submittedAt, paidOn } = claim;
  return (
    <Card divided>
      <Stack gap="xs" style={{ padding: SPACING.lg }}>
        <Row justify="space-between">
          <Text variant="strong" tone="secondary">
            {template.name}
          </Text>
          <StatusPill status={shownStatusOf(claim)} />
        </Row>
        <Text variant="display">{formatMoney(claim.total, claim.currency)}</Text>
        <Text selectable variant="label" tone="secondary">
          {claim.reference}
          {!!submittedAt && ` · Submitted ${formatInstant(submittedAt, utcOffsetMinutes)}`}
        </Text>
      </Stack>
      {!!paidOn && <DetailRow label="Paid on" value={formatDate(paidOn)} tone="success" strong />}
      {template.fields.map((field) => (
        <DetailRow key={field.key} label={field.label} value={showValue(field, claim.values)} />
      ))}
    </Card>
  );
}

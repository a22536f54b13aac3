import { claimFieldsOf } from '../../../core/claims/rules/claims';
import { SPACING } from '../../constants';
import useCompanyTime from '../../hooks/useCompanyTime';
import { isReduced, shownStatusOf } from '../../utils/claimsText';
import { showValue } from '../../utils/customFields';
import { formatDate, formatInstant, formatMoney } from '../../utils/format';
import { Card, DetailRow, Row, Stack, StatusPill, Text } from '../common';
import Allowance from './Allowance';

/** The total, and what was entered under the labels of the claim's own version. */
export default function ClaimSummary({ claim, namesClaimant }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const { template, submittedAt, paidOn, currency } = claim;
  return (
    <Card divided>
      <Stack gap="xs" style={{ padding: SPACING.lg }}>
        <Row justify="space-between">
          <Text variant="strong" tone="secondary">
            {template.name}
          </Text>
          <StatusPill status={shownStatusOf(claim)} />
        </Row>
        <Text variant="display">{formatMoney(isReduced(claim) ? claim.payable : claim.total, currency)}</Text>
        <Text selectable variant="label" tone="secondary">
          {claim.reference}
          {!!submittedAt && ` · Submitted ${formatInstant(submittedAt, utcOffsetMinutes)}`}
        </Text>
      </Stack>
      {namesClaimant && <DetailRow label="Claimant" value={claim.employeeName} />}
      {isReduced(claim) && <DetailRow label="Claimed" value={formatMoney(claim.total, currency)} />}
      {claim.allowances?.map((allowance) => (
        <Stack key={allowance.from} style={{ padding: SPACING.lg }}>
          <Allowance allowance={allowance} currency={currency} countsClaim={claim.status !== 'draft'} />
        </Stack>
      ))}
      {!!paidOn && <DetailRow label="Paid on" value={formatDate(paidOn)} tone="success" strong />}
      {claimFieldsOf(template).map((field) => (
        <DetailRow key={field.key} label={field.label} value={showValue(field, claim.values)} />
      ))}
    </Card>
  );
}

import ExportPayment from '../../components/Claims/ExportPayment';
import ReceiptsButton from '../../components/Claims/ReceiptsButton';
import {
  Banner,
  Card,
  Grid,
  QueryView,
  Row,
  Screen,
  Section,
  StatusPill,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useClaimExportQuery } from '../../services/api/claims';
import { paymentPillOf } from '../../utils/claimsText';
import { formatDate, formatInstant, formatMoney, plural } from '../../utils/format';

const describePeriod = ({ from, to }) =>
  [
    from || to ? 'Approved' : 'Approved at any time',
    from && `from ${formatDate(from)}`,
    to && `to ${formatDate(to)}`,
  ]
    .filter(Boolean)
    .join(' ');

export default function ClaimExport({ route }) {
  const query = useClaimExportQuery(route.params.id);
  const { utcOffsetMinutes } = useCompanyTime();
  return (
    <Screen width="form" gap="xxl">
      <QueryView query={query}>
        {(made) => (
          <>
            <Card gap="xs">
              <Row justify="space-between">
                <Text variant="strong" tone="secondary">
                  {plural(made.claimCount, 'claim')} · {plural(made.itemCount, 'item')}
                </Text>
                <StatusPill {...paymentPillOf(made)} />
              </Row>
              <Text variant="display">{formatMoney(made.total, made.currency)}</Text>
              <Text variant="label" tone="secondary">
                {describePeriod(made)} · Exported {formatInstant(made.createdAt, utcOffsetMinutes)}
              </Text>
            </Card>
            {made.paidElsewhere > 0 && (
              <Banner
                tone="warning"
                title={`${plural(made.paidElsewhere, 'claim was', 'claims were')} paid with another export`}
                message="The “Paid on” column of the sheet shows which. They keep their own date."
              />
            )}
            <Section
              title="Files"
              description="The sheet has a row for each item, and names its receipt in the ZIP."
            >
              <Grid minWidth={200}>
                <ExportButton title="Download items" url={`/claims/exports/${made.id}/csv`} />
                <ReceiptsButton exportId={made.id} />
              </Grid>
            </Section>
            <ExportPayment made={made} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

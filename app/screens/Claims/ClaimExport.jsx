import ExportPayment from '../../components/Claims/ExportPayment';
import ReceiptsButton from '../../components/Claims/ReceiptsButton';
import {
  Banner,
  Card,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  StatusPill,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useClaimExportQuery } from '../../services/api/claims';
import { EXPORT_PILLS } from '../../utils/claimsText';
import { formatDate, formatInstant, formatMoney, plural } from '../../utils/format';

const describePeriod = ({ from, to }) =>
  [
    from || to ? 'Approved' : 'Approved at any time',
    from && `from ${formatDate(from)}`,
    to && `to ${formatDate(to)}`,
  ]
    .filter(Boolean)
    .join(' ');

const NOTES = {
  voided: 'Do not pay this export. Its claims were set free for the next one.',
  report: 'Do not pay from this report. Each claim is paid through its own export.',
};

function Files({ made: { id, owedCount } }) {
  return (
    <Section title="Files" description="The sheet has a row for each item, and names its receipt in the ZIP.">
      <Stack>
        {owedCount > 0 && <ExportButton title="Amounts owed" url={`/claims/exports/${id}/owed`} />}
        <ExportButton title="Download items" url={`/claims/exports/${id}/csv`} />
        <ReceiptsButton exportId={id} />
      </Stack>
    </Section>
  );
}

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
                <StatusPill {...EXPORT_PILLS[made.status]} />
              </Row>
              <Text variant="display">{formatMoney(made.total, made.currency)}</Text>
              <Text variant="label" tone="secondary">
                {describePeriod(made)} · Exported {formatInstant(made.createdAt, utcOffsetMinutes)}
              </Text>
            </Card>
            {!!NOTES[made.status] && <Banner message={NOTES[made.status]} />}
            {made.owedCount > 0 && made.owedCount < made.claimCount && (
              <Banner
                tone="warning"
                title={`${plural(made.claimCount - made.owedCount, 'claim belongs', 'claims belong')} to another export`}
                message="Pay by the amounts owed, which leave them out."
              />
            )}
            {made.status !== 'voided' && <Files made={made} />}
            {made.owedCount > 0 && <ExportPayment made={made} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

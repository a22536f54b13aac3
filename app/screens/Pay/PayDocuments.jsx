import LastShift from '../../components/Attendance/LastShift';
import { Banner, Columns, QueryList, Screen, Section, EmptyState, Card } from '../../components/common';
import ConsentCard from '../../components/Pay/ConsentCard';
import DocumentRow from '../../components/Pay/DocumentRow';
import useRefreshInView from '../../hooks/useRefreshInView';
import useSession from '../../hooks/useSession';
import { usePayConsentQuery, usePayDocumentsInfiniteQuery, usePayHoldQuery } from '../../services/api/pay';
import { documentTitle, KIND_ICONS, periodLabel } from '../../utils/pay';

const nothingYet = (kind, title) => (
  <Card>
    <EmptyState
      compact
      icon={KIND_ICONS[kind]}
      title={title}
      message="They appear here when your employer publishes them."
    />
  </Card>
);

export default function PayDocuments() {
  const { documentsOnly } = useSession();
  const statements = usePayDocumentsInfiniteQuery({ kind: 'tax_statement', limit: 6 });
  const slips = usePayDocumentsInfiniteQuery({ kind: 'payslip', limit: 12 });
  const { data: consent } = usePayConsentQuery();
  const hold = usePayHoldQuery();
  useRefreshInView(hold);

  return (
    <Screen onRefresh={() => Promise.all([statements.refetch(), slips.refetch(), hold.refetch()])}>
      {documentsOnly && <LastShift />}
      {!!hold.data?.isClosed && (
        <Banner
          tone="warning"
          icon="lock-closed"
          title="Closed until your password reset is confirmed"
          message="Tell your manager, or an admin who did not give you the code, that it was you. They confirm it under Approvals."
        />
      )}
      {!!consent?.required && !consent.given && <ConsentCard given={false} />}
      <Columns>
        <Section title="Tax statements">
          <QueryList
            query={statements}
            renderItem={(document) => <DocumentRow document={document} />}
            empty={nothingYet('tax_statement', 'No tax statements yet')}
          />
        </Section>
        <Section title="Pay slips">
          <QueryList
            query={slips}
            renderItem={(document) => (
              <DocumentRow
                document={document}
                title={document.formName || document.title ? documentTitle(document) : periodLabel(document)}
              />
            )}
            empty={nothingYet('payslip', 'No pay slips yet')}
          />
        </Section>
      </Columns>
      {!!consent?.required && consent.given && <ConsentCard given />}
    </Screen>
  );
}

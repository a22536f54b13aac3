import {
  Card,
  Columns,
  EmptyState,
  ListRow,
  QueryList,
  Row,
  Screen,
  Section,
  StatusPill,
} from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { usePayBatchesInfiniteQuery } from '../../services/api/pay';
import { formatInstant } from '../../utils/format';
import { batchPill, documentTitle, KIND_ICONS } from '../../utils/pay';

const WAYS = [
  {
    screen: 'PayBatchForm',
    icon: 'people-outline',
    tone: 'accent',
    title: 'Publish for everyone',
    subtitle: 'Many PDFs, a ZIP or one combined PDF',
  },
  {
    screen: 'PublishOne',
    icon: 'person-outline',
    title: 'Publish one document',
    subtitle: 'For one person, or a correction',
  },
  {
    screen: 'DeliveryReport',
    icon: 'mail-open-outline',
    title: 'Delivery report',
    subtitle: 'See who opened theirs, or withdraw one',
  },
];

export default function PublishDocuments({ navigation }) {
  const query = usePayBatchesInfiniteQuery({ limit: 20 });
  const { utcOffsetMinutes } = useCompanyTime();

  const drawBatch = (batch) => (
    <ListRow
      icon={KIND_ICONS[batch.kind]}
      title={documentTitle(batch)}
      subtitle={`${batch.name} · ${formatInstant(batch.createdAt, utcOffsetMinutes)}`}
      onPress={() => navigation.navigate('PayBatch', { id: batch.id })}
    >
      <Row>
        <StatusPill {...batchPill(batch)} />
      </Row>
    </ListRow>
  );

  return (
    <Screen onRefresh={query.refetch}>
      <Columns>
        <Section title="Publish">
          <Card divided>
            {WAYS.map(({ screen, ...row }) => (
              <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
            ))}
          </Card>
        </Section>
        <Section title="Batches">
          <QueryList
            query={query}
            renderItem={drawBatch}
            empty={
              <Card>
                <EmptyState
                  compact
                  icon="documents-outline"
                  title="No batches yet"
                  message="Upload what your payroll program exports. You review every match before anyone sees it."
                  action={{ title: 'Upload an export', onPress: () => navigation.navigate('PayBatchForm') }}
                />
              </Card>
            }
          />
        </Section>
      </Columns>
    </Screen>
  );
}

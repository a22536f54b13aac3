import { useState } from 'react';
import { describeDates } from '../../../core/common/dates';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  ListRow,
  QueryList,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  StatusPill,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import ReopenSheet from '../../components/Periods/ReopenSheet';
import useCompanyTime from '../../hooks/useCompanyTime';
import { usePeriodQuery, usePeriodRowsInfiniteQuery } from '../../services/api/periods';
import { formatDateRange, formatInstant, plural } from '../../utils/format';
import { listFigures } from '../../utils/periods';

function Heading({ period }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const when = (instant) => formatInstant(instant, utcOffsetMinutes);
  return (
    <Stack>
      <Card gap="xs">
        <Row wrap justify="space-between">
          <Text variant="strong" tone="secondary">
            {plural(period.peopleCount, 'person', 'people')}
          </Text>
          <StatusPill status={period.status} />
        </Row>
        <Text variant="title">{formatDateRange(period.from, period.to)}</Text>
        <Text variant="label" tone="secondary">
          Closed by {period.closedByName}, {when(period.closedAt)}
        </Text>
      </Card>
      {period.status === 'reopened' && (
        <Banner
          tone="warning"
          title="Do not pay from this file"
          message={`Reopened by ${period.reopenedByName}, ${when(period.reopenedAt)}: ${period.reopenReason}`}
        />
      )}
    </Stack>
  );
}

function Files({ period }) {
  const url = `/periods/${period.id}/export`;
  return (
    <Section
      title="File for payroll"
      description="A row for each person, and a second sheet with their days."
    >
      <Stack>
        <ExportButton
          title="Download"
          variant={period.status === 'closed' ? 'filled' : 'outline'}
          url={url}
        />
        <ExportButton title="Day by day" url={url} params={{ by: 'day' }} />
      </Stack>
    </Section>
  );
}

function Totals({ totals }) {
  const figures = listFigures(totals, 'own');
  return (
    <Section title="Totals" description="For this period’s own dates.">
      {figures.length === 0 ? (
        <Text tone="secondary">No hours or leave were settled.</Text>
      ) : (
        <Card divided>
          {figures.map(({ key, label, value }) => (
            <DetailRow key={key} label={label} value={value} />
          ))}
        </Card>
      )}
    </Section>
  );
}

function renderAdjusted(row) {
  const lines = listFigures(row, 'adjustment').map(({ label, value }) => `${label} ${value}`);
  return (
    <ListRow title={row.fullName} subtitle={describeDates(row.adjustedDates)}>
      <Text>{lines.join('\n') || 'Moved between days'}</Text>
    </ListRow>
  );
}

function Adjustments({ periodId }) {
  const query = usePeriodRowsInfiniteQuery({ id: periodId, adjusted: true });
  return (
    <Section title="Adjustments" description="What changed in earlier periods after they were closed.">
      <QueryList query={query} keyOf={({ employeeId }) => employeeId} renderItem={renderAdjusted} />
    </Section>
  );
}

export default function Period({ route }) {
  const { id } = route.params;
  const query = usePeriodQuery(id);
  const [isReopening, setReopening] = useState(false);
  return (
    <Screen width="form" gap="xxl" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(period) => (
          <>
            <Heading period={period} />
            <Files period={period} />
            <Totals totals={period.totals} />
            {period.adjustedCount > 0 && <Adjustments periodId={id} />}
            {period.canReopen && (
              <Button
                title="Reopen period"
                variant="outline"
                icon="lock-open-outline"
                onPress={() => setReopening(true)}
              />
            )}
          </>
        )}
      </QueryView>
      {isReopening && <ReopenSheet periodId={id} onClose={() => setReopening(false)} />}
    </Screen>
  );
}

import { suggestPeriod } from '../../../core/periods/rules/dates';
import {
  Button,
  Card,
  itemsOf,
  ListRow,
  QueryList,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { usePeriodsInfiniteQuery } from '../../services/api/periods';
import { dotted, formatDate, formatDateRange, formatInstant, plural } from '../../utils/format';

function NextPeriod({ latest, today, onPress }) {
  const { from, to } = suggestPeriod(latest, today);
  return (
    <Card gap="lg">
      <Stack gap="xxs">
        <Text variant="label" tone="secondary">
          Next period
        </Text>
        <Text variant="title">{formatDateRange(from, to)}</Text>
        {from > today && (
          <Text tone="secondary">It can be closed once it has begun, on {formatDate(from)}.</Text>
        )}
      </Stack>
      {from <= today && <Button title="Review and close" onPress={onPress} />}
    </Card>
  );
}

export default function Periods({ navigation }) {
  const closed = usePeriodsInfiniteQuery();
  const reopened = usePeriodsInfiniteQuery({ status: 'reopened' });
  const { today, utcOffsetMinutes } = useCompanyTime();
  const [latest] = itemsOf(closed.data);
  const review = () => navigation.navigate('ClosePeriod');

  const renderPeriod = ({ id, from, to, closedAt, adjustedCount, reopenReason }) => (
    <ListRow
      icon={reopenReason ? 'lock-open-outline' : 'lock-closed-outline'}
      title={formatDateRange(from, to)}
      subtitle={dotted([
        `Closed ${formatInstant(closedAt, utcOffsetMinutes)}`,
        adjustedCount > 0 && `${plural(adjustedCount, 'person', 'people')} adjusted`,
      ])}
      onPress={() => navigation.navigate('Period', { id })}
    />
  );

  return (
    <Screen width="form" gap="xxl" onRefresh={closed.refetch}>
      {!!latest && <NextPeriod latest={latest} today={today} onPress={review} />}
      <QueryList
        query={closed}
        renderItem={renderPeriod}
        empty={{
          icon: 'lock-closed',
          title: 'No period is closed yet',
          message:
            'Closing fixes everyone’s hours and leave in one file for payroll. Anything approved later goes into the next period.',
          action: { title: 'Review and close', onPress: review },
        }}
      />
      {itemsOf(reopened.data).length > 0 && (
        <Section title="Reopened" description="Kept for reference. Their figures no longer count.">
          <QueryList query={reopened} renderItem={renderPeriod} />
        </Section>
      )}
    </Screen>
  );
}

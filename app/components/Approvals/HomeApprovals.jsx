import { useNavigation } from '@react-navigation/native';
import { countRequests } from '../../utils/approvals';
import { Card, Section } from '../common';
import OwnItemRow from './OwnItemRow';

function OwnItems({ items }) {
  return (
    <Card divided>
      {items.map((item) => (
        <OwnItemRow key={item.itemId + item.submittedAt} item={item} />
      ))}
    </Card>
  );
}

// Up to two siblings, each only if it has something to show, for Home's column to space out.
export default function HomeApprovals({ home }) {
  const navigation = useNavigation();
  const { pendingCount, pendingItems, recentDecisions } = home;
  return (
    <>
      {pendingCount > 0 && (
        <Section
          title="Your pending requests"
          description={`${countRequests(pendingCount)} awaiting a decision`}
          action={{ title: 'See all', onPress: () => navigation.navigate('PendingItems') }}
        >
          <OwnItems items={pendingItems} />
        </Section>
      )}
      {recentDecisions.length > 0 && (
        <Section title="Recent decisions">
          <OwnItems items={recentDecisions} />
        </Section>
      )}
    </>
  );
}

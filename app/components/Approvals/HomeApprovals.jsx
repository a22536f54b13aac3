import { useNavigation } from '@react-navigation/native';
import { countRequests } from '../../utils/approvals';
import { Card, ListRow, Section, StatusPill } from '../common';
import kinds from './kinds';

function OwnItems({ items }) {
  const navigation = useNavigation();
  return (
    <Card divided>
      {items.map(({ itemType, itemId, summary, status, submittedAt }) => {
        const { icon, summarize, ownScreen } = kinds[itemType];
        return (
          <ListRow
            key={itemId + submittedAt}
            {...summarize(summary)}
            icon={icon}
            trailing={<StatusPill status={status} />}
            onPress={() => navigation.navigate(...ownScreen(itemId))}
          />
        );
      })}
    </Card>
  );
}

// Up to two siblings, each only if it has something to show, for Home's column to space out.
export default function HomeApprovals({ home }) {
  const { pendingCount, pendingItems, recentDecisions } = home;
  return (
    <>
      {pendingCount > 0 && (
        <Section
          title="Your pending requests"
          description={`${countRequests(pendingCount)} awaiting a decision`}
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

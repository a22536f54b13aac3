import { useNavigation } from '@react-navigation/native';
import { showCount } from '../../../core/approvals/rules/counts';
import { Card, ListRow, Section, StatusPill } from '../common';
import kinds from './kinds';

const requests = (count) => `${showCount(count)} ${count === 1 ? 'request' : 'requests'}`;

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

// Up to three siblings, each only if it has something to show, for Home's column to space out.
export default function HomeApprovals({ home }) {
  const navigation = useNavigation();
  const { approvalsWaiting, pendingCount, pendingItems, recentDecisions } = home;
  return (
    <>
      {approvalsWaiting > 0 && (
        <Card divided>
          <ListRow
            icon="checkmark-done"
            tone="accent"
            title={`${requests(approvalsWaiting)} to approve`}
            subtitle="Waiting for your decision"
            onPress={() => navigation.navigate('Approvals')}
          />
        </Card>
      )}
      {pendingCount > 0 && (
        <Section title="Your pending requests" description={`${requests(pendingCount)} awaiting a decision`}>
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

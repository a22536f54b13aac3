import { formatNumber } from '../../utils/format';
import { Button, Card, EmptyState, Screen } from '../common';

export default function ImportDone({ outcome: { create, update, hasNewStaff }, navigation }) {
  const summary = `${formatNumber(create)} added, ${formatNumber(update)} changed.`;
  return (
    <Screen width="form">
      <Card>
        <EmptyState
          compact
          icon="checkmark"
          tone="success"
          title="Staff imported"
          message={hasNewStaff ? `${summary} Each new person needs an invite to sign in.` : summary}
        />
        {hasNewStaff && <Button title="Invite them" onPress={() => navigation.replace('Invites')} />}
        <Button title="See employees" variant="outline" onPress={() => navigation.popTo('Employees')} />
      </Card>
    </Screen>
  );
}

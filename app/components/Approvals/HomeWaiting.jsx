import { useNavigation } from '@react-navigation/native';
import { countRequests } from '../../utils/approvals';
import { Card, ListRow } from '../common';

export default function HomeWaiting({ home: { approvalsWaiting } }) {
  const navigation = useNavigation();
  if (!approvalsWaiting) return null;
  return (
    <Card divided>
      <ListRow
        icon="checkmark-done"
        tone="accent"
        title={`${countRequests(approvalsWaiting)} to approve`}
        subtitle="Waiting for your decision"
        onPress={() => navigation.navigate('Approvals')}
      />
    </Card>
  );
}

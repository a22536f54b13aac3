import { rowIdOf } from '../../../core/profile/rules';
import Trail from '../../components/Approvals/Trail';
import { Button, QueryView, Screen, Stack, StatusPill } from '../../components/common';
import ChangeDetails from '../../components/Profile/ChangeDetails';
import useWithdrawal from '../../hooks/profile/useWithdrawal';
import useSession from '../../hooks/useSession';
import { useProfileChangeQuery } from '../../services/api/profile';

export default function ProfileChangeDetail({ navigation, route }) {
  const { id } = route.params;
  const { employee } = useSession();
  const query = useProfileChangeQuery(id);
  const withdrawal = useWithdrawal(id);
  const change = query.currentData;
  const reopen = () =>
    navigation.navigate('ProfileChangeForm', { section: change.section, rowId: rowIdOf(change), from: id });

  const action =
    change?.status === 'pending' ? (
      <Button
        title="Withdraw request"
        variant="outline"
        tone="danger"
        loading={withdrawal.isRunning}
        onPress={withdrawal.run}
      />
    ) : (
      <Button title="Edit and send again" onPress={reopen} />
    );
  const hasAction = change?.employeeId === employee.id && (change.status === 'pending' || change.canResend);

  return (
    <Screen width="form" onRefresh={query.refetch} footer={hasAction && action}>
      <QueryView query={query}>
        {(item) => (
          <Stack gap="xxl">
            <ChangeDetails item={item} action={<StatusPill status={item.status} />} />
            <Trail trail={item.trail} />
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}

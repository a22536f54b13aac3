import Trail from '../../components/Approvals/Trail';
import { Button, QueryView, Screen } from '../../components/common';
import CreditFacts from '../../components/Leave/CreditFacts';
import useAction from '../../hooks/useAction';
import useSession from '../../hooks/useSession';
import { useCancelCreditMutation, useLeaveCreditQuery } from '../../services/api/leave';

export default function CreditDetail({ route }) {
  const { id } = route.params;
  const query = useLeaveCreditQuery(id);
  const { employee } = useSession();
  const [cancel] = useCancelCreditMutation();
  const cancelling = useAction({
    question: {
      title: 'Cancel this request?',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      tone: 'danger',
    },
    send: () => cancel({ id }).unwrap(),
    done: () => ({ title: 'Request cancelled' }),
    failure: 'Not cancelled',
  });
  const { status, employeeId } = query.currentData ?? {};
  const footer = status === 'pending' && employeeId === employee.id && (
    <Button
      title="Cancel request"
      variant="outline"
      tone="danger"
      loading={cancelling.isRunning}
      onPress={cancelling.run}
    />
  );

  return (
    <Screen width="form" gap="xxl" onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>
        {(credit) => (
          <>
            <CreditFacts item={credit} />
            <Trail trail={credit.trail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

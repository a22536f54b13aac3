import DecisionBar, { offersAction } from '../../components/Approvals/DecisionBar';
import StepDetail from '../../components/Approvals/StepDetail';
import { Screen } from '../../components/common';
import { useApprovalStepQuery } from '../../services/api/approvals';

export default function ApprovalDetail({ navigation, route }) {
  const query = useApprovalStepQuery(route.params.id);
  const step = query.currentData;
  return (
    <Screen
      width="form"
      onRefresh={query.refetch}
      footer={offersAction(step) && <DecisionBar key={step.id} step={step} onDecided={navigation.goBack} />}
    >
      <StepDetail query={query} />
    </Screen>
  );
}

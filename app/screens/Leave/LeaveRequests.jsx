import { Screen } from '../../components/common';
import Requests from '../../components/Leave/Requests';
import { useLeaveRequestsInfiniteQuery } from '../../services/api/leave';

export default function LeaveRequests({ navigation, route }) {
  const { status = '', employeeId } = route.params ?? {};
  const query = useLeaveRequestsInfiniteQuery({ status, employeeId });
  return (
    <Screen scroll={false} width="form" gap="md">
      <Requests
        query={query}
        status={status}
        onStatus={(chosen) => navigation.setParams({ status: chosen || undefined })}
      />
    </Screen>
  );
}

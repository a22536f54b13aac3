import { EmptyState, itemsOf, QueryView, Screen } from '../../components/common';
import TypeEditor from '../../components/Leave/TypeEditor';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useLeaveTypesQuery } from '../../services/api/leave';

export default function LeaveTypeForm({ route }) {
  const id = route.params?.id;
  const query = useLeaveTypesQuery(undefined, { skip: !id });
  const type = itemsOf(query.data).find((candidate) => candidate.id === id);
  useRefreshInView(query);
  if (!id || type) return <TypeEditor key={id} type={type} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <EmptyState title="There is no such leave type" />}</QueryView>
    </Screen>
  );
}

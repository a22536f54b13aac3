import { Button, EmptyState, itemsOf, QueryView, Screen } from '../../components/common';
import TypeEditor from '../../components/Leave/TypeEditor';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useLeaveTypesQuery } from '../../services/api/leave';
import { starterFields } from '../../utils/leaveStarters';

export default function LeaveTypeForm({ navigation, route }) {
  const { id, starter } = route.params ?? {};
  const query = useLeaveTypesQuery();
  const types = itemsOf(query.data);
  const type = types.find((candidate) => candidate.id === id);
  useRefreshInView(query);

  if (type) return <TypeEditor key={id} type={type} types={types} />;
  if (!id && (!starter || query.data)) {
    const notice = !starter && (
      <Button
        title="Start from a ready-made type"
        variant="tinted"
        onPress={() => navigation.replace('LeaveStarters')}
      />
    );
    return <TypeEditor key={starter} starter={starterFields(starter, types)} types={types} notice={notice} />;
  }
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <EmptyState title="There is no such leave type" />}</QueryView>
    </Screen>
  );
}

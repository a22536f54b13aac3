import { Button, ListRow, QueryList, Screen, StatusPill } from '../../components/common';
import { useLeaveTypesQuery } from '../../services/api/leave';
import { describeType } from '../../utils/leaveText';

export default function LeaveTypes({ navigation }) {
  const query = useLeaveTypesQuery();
  const add = { title: 'Add leave type', icon: 'add', onPress: () => navigation.navigate('LeaveTypeForm') };
  return (
    <Screen width="form" onRefresh={query.refetch} footer={query.data?.length > 0 && <Button {...add} />}>
      <QueryList
        query={query}
        renderItem={(type) => (
          <ListRow
            icon={type.unlimited ? 'infinite-outline' : 'calendar-outline'}
            title={type.name}
            subtitle={describeType(type)}
            trailing={!type.active && <StatusPill status="inactive" label="Retired" />}
            onPress={() => navigation.navigate('LeaveTypeForm', { id: type.id })}
          />
        )}
        empty={{
          icon: 'pricetags-outline',
          title: 'No leave types yet',
          message: 'Most companies start with Annual, Sick and Unpaid.',
          action: add,
        }}
      />
    </Screen>
  );
}

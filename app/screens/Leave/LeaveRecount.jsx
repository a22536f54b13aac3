import { describeDays } from '../../../core/leave/rules/days';
import { Avatar, Button, itemsOf, ListRow, QueryList, Screen, Text } from '../../components/common';
import useAction from '../../hooks/useAction';
import { useRecountQuery, useRunRecountMutation } from '../../services/api/leave';
import { plural } from '../../utils/format';
import { formatPeriod } from '../../utils/leaveText';

const drawRequest = ({ employeeName, leaveTypeName, days, newDays, problem, ...period }) => (
  <ListRow
    leading={<Avatar name={employeeName} />}
    title={employeeName}
    subtitle={`${leaveTypeName}, ${formatPeriod(period)}`}
    value={`${days} → ${describeDays(newDays)}`}
  >
    {(!!problem || newDays === 0) && (
      <Text variant="label" tone={problem ? 'danger' : 'warning'}>
        {problem ? `Stays as it is. ${problem}` : 'No working day is left, so it will be cancelled.'}
      </Text>
    )}
  </ListRow>
);

export default function LeaveRecount({ route }) {
  const query = useRecountQuery({ employeeId: route.params?.employeeId });
  const [send] = useRunRecountMutation();
  const requestIds = itemsOf(query.data)
    .filter(({ problem }) => !problem)
    .map(({ id }) => id);

  const recount = useAction({
    send: () => send({ requestIds }).unwrap(),
    done: ({ recounted }) => ({ title: `${plural(recounted, 'request')} recounted` }),
    failure: 'Nothing was recounted',
  });

  return (
    <Screen
      scroll={false}
      width="form"
      footer={
        requestIds.length > 0 && (
          <Button
            title={`Recount ${plural(requestIds.length, 'request')}`}
            loading={recount.isRunning}
            onPress={recount.run}
          />
        )
      }
    >
      <QueryList
        query={query}
        renderItem={drawRequest}
        sectionOf={({ problem }) => (problem ? 'Cannot be recounted yet' : 'Counted differently now')}
        select={(items) => [...items].sort((one, other) => Boolean(one.problem) - Boolean(other.problem))}
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: 'Nothing to recount',
          message: 'Every open and future request matches the holidays and working days.',
        }}
      />
    </Screen>
  );
}

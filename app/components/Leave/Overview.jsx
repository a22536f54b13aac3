import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeDays } from '../../../core/leave/rules/days';
import useThisYear from '../../hooks/leave/useThisYear';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useLeaveBalancesQuery, useLeaveRequestsInfiniteQuery } from '../../services/api/leave';
import { formatPeriod } from '../../utils/leaveText';
import { describeStatus } from '../../utils/status';
import {
  Button,
  Chips,
  Columns,
  ListRow,
  QueryList,
  QueryView,
  Screen,
  Section,
  Skeleton,
  Stack,
  StatusPill,
} from '../common';
import Balances from './Balances';
import DateTile from './DateTile';
import YearPager from './YearPager';

const FILTERS = [
  { value: '', label: 'All' },
  ...['pending', 'approved', 'rejected', 'cancelled', 'cancel_pending'].map((value) => ({
    value,
    label: describeStatus(value).label,
  })),
];

// One person's balances and requests: one's own, or for an admin those of `employeeId`.
export default function Overview({ employeeId, mainAction, notice }) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [year, setYear] = useState(useThisYear());
  const [status, setStatus] = useState('');
  const balances = useLeaveBalancesQuery({ year, employeeId });
  const requests = useLeaveRequestsInfiniteQuery({ status, employeeId });

  const drawRequest = (request) => {
    const isAhead = request.status === 'approved' && request.endDate >= today;
    return (
      <ListRow
        leading={<DateTile date={request.startDate} tone={isAhead ? 'accent' : 'neutral'} />}
        title={request.leaveTypeName}
        subtitle={formatPeriod(request)}
        value={describeDays(request.days)}
        trailing={<StatusPill status={request.status} />}
        chevron={false}
        onPress={() => navigation.navigate('LeaveDetail', { id: request.id })}
      />
    );
  };

  return (
    <Screen
      onRefresh={() => Promise.all([balances.refetch(), requests.refetch()])}
      footer={<Button icon="add" {...mainAction} />}
    >
      {notice}
      <Columns weights={[2, 3]}>
        <Section
          title="Balances"
          gap="lg"
          action={
            <Stack style={{ minWidth: 156, marginVertical: -11, marginEnd: -4 }}>
              <YearPager year={year} onChange={setYear} />
            </Stack>
          }
        >
          <QueryView query={balances} skeleton={<Skeleton height={140} />}>
            {({ items }) => <Balances balances={items} employeeId={employeeId} />}
          </QueryView>
        </Section>
        <Section
          title="Requests"
          gap="sm"
          action={{
            title: 'Team calendar',
            icon: 'people-outline',
            onPress: () => navigation.navigate('TeamCalendar', { employeeId }),
          }}
        >
          <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
          <QueryList
            query={requests}
            renderItem={drawRequest}
            empty={{
              icon: 'calendar-outline',
              title: status ? 'Nothing with this status' : 'No leave requests yet',
              message: 'Requests and their decisions appear here.',
              action: { title: 'New request', onPress: mainAction.onPress },
            }}
          />
        </Section>
      </Columns>
    </Screen>
  );
}

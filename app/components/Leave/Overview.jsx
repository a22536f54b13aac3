import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useThisYear from '../../hooks/leave/useThisYear';
import { useLeaveBalancesQuery, useLeaveRequestsInfiniteQuery } from '../../services/api/leave';
import { Button, Columns, QueryView, Screen, Section, Skeleton, Stack } from '../common';
import Balances from './Balances';
import Requests from './Requests';
import YearPager from './YearPager';

const LATEST_REQUESTS = 8;

// One person's balances and latest requests: one's own, or for an admin those of `employeeId`.
export default function Overview({ employeeId, mainAction, notice }) {
  const navigation = useNavigation();
  const [year, setYear] = useState(useThisYear());
  const [status, setStatus] = useState('');
  const balances = useLeaveBalancesQuery({ year, employeeId });
  const requests = useLeaveRequestsInfiniteQuery({ status, employeeId });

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
          <Requests
            query={requests}
            status={status}
            onStatus={setStatus}
            emptyAction={{ title: 'New request', onPress: mainAction.onPress }}
            limit={LATEST_REQUESTS}
            onShowAll={() =>
              navigation.navigate('LeaveRequests', { status: status || undefined, employeeId })
            }
          />
        </Section>
      </Columns>
    </Screen>
  );
}

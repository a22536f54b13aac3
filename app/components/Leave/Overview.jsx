import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLeaveBalancesQuery, useLeaveRequestsInfiniteQuery } from '../../services/api/leave';
import { Button, Columns, QueryView, Screen, Section, Skeleton, Stack } from '../common';
import Balances from './Balances';
import Requests from './Requests';
import YearOffsetPager from './YearOffsetPager';

const LATEST_REQUESTS = 8;

// One person's balances and latest requests: one's own, or for an admin those of `employeeId`.
export default function Overview({ employeeId, mainAction, notice, links }) {
  const navigation = useNavigation();
  const [yearOffset, setYearOffset] = useState(0);
  const [status, setStatus] = useState('');
  const balances = useLeaveBalancesQuery({ yearOffset, employeeId });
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
            <Stack style={{ minWidth: 184, marginVertical: -11, marginEnd: -4 }}>
              <YearOffsetPager
                offset={yearOffset}
                onChange={setYearOffset}
                shown={balances.currentData?.items}
              />
            </Stack>
          }
        >
          <QueryView query={balances} skeleton={<Skeleton height={140} />}>
            {({ items }) => <Balances balances={items} employeeId={employeeId} />}
          </QueryView>
          {links}
        </Section>
        <Section
          title="Requests"
          gap="sm"
          action={{
            title: 'Who is away',
            icon: 'people-outline',
            onPress: () => navigation.navigate('WhoIsAway', { employeeId }),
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

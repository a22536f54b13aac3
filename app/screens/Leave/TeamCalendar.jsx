import { useState } from 'react';
import { monthOf } from '../../../core/common/dates';
import { QueryView, Screen, Skeleton } from '../../components/common';
import TeamMonth from '../../components/Leave/TeamMonth';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useTeamMonthQuery } from '../../services/api/leave';

export default function TeamCalendar({ route }) {
  const { today } = useCompanyTime();
  const [month, setMonth] = useState(monthOf(today));
  const query = useTeamMonthQuery({ month, employeeId: route.params?.employeeId });
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView keepPrevious query={query} skeleton={<Skeleton height={380} />}>
        {(team) => <TeamMonth team={team} month={team.month} onMonthChange={setMonth} today={today} />}
      </QueryView>
    </Screen>
  );
}

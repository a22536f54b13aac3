import History from '../../components/Attendance/History';
import { Screen } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useClockHistoryInfiniteQuery } from '../../services/api/attendance';

export default function ClockHistory() {
  const { today } = useCompanyTime();
  const query = useClockHistoryInfiniteQuery();
  return (
    <Screen scroll={false} width="form">
      <History query={query} today={today} />
    </Screen>
  );
}

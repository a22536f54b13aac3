import { formatRuns } from '../../utils/leaveText';
import { Avatar, ListRow, StatusPill } from '../common';

// A colleague and when they are away. Never why.
export default function AbsenceRow({ person: { fullName, dates } }) {
  const runs = (isPending) => formatRuns(dates.filter(({ pending }) => pending === isPending));
  const isAllPending = runs(false).length === 0;
  const pendingRuns = runs(true).map((run) => (isAllPending ? run : `${run}, pending`));
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={[...runs(false), ...pendingRuns].join('\n')}
      trailing={isAllPending && <StatusPill status="pending" />}
    />
  );
}

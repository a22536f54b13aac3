import { useNavigation } from '@react-navigation/native';
import { describeDays } from '../../../core/leave/rules/days';
import { STATUSES } from '../../../core/leave/rules/slots';
import useCompanyTime from '../../hooks/useCompanyTime';
import { formatPeriod } from '../../utils/leaveText';
import { describeStatus } from '../../utils/status';
import { Chips, ListRow, QueryList, StatusPill } from '../common';
import DateTile from './DateTile';

const FILTERS = [
  { value: '', label: 'All' },
  ...STATUSES.map((value) => ({
    value,
    label: describeStatus(value).label,
  })),
];

// One person's requests under a filter by status. The other props are QueryList's.
export default function Requests({ status, onStatus, emptyAction, ...list }) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();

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
    <>
      <Chips label="Status" options={FILTERS} value={status} onChange={onStatus} />
      <QueryList
        {...list}
        renderItem={drawRequest}
        empty={{
          icon: 'calendar-outline',
          title: status ? 'Nothing with this status' : 'No leave requests yet',
          message: 'Requests and their decisions appear here.',
          action: emptyAction,
        }}
      />
    </>
  );
}

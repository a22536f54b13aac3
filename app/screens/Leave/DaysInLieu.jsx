import { useState } from 'react';
import { describeDays, takesCredits } from '../../../core/leave/rules/days';
import { Button, itemsOf, ListRow, QueryList, Screen, StatusPill } from '../../components/common';
import CreditSheet from '../../components/Leave/CreditSheet';
import DateTile from '../../components/Leave/DateTile';
import { useLeaveCreditsInfiniteQuery, useLeaveTypesQuery } from '../../services/api/leave';
import { formatDate } from '../../utils/format';

export default function DaysInLieu({ navigation }) {
  const [isAsking, setAsking] = useState(false);
  const query = useLeaveCreditsInfiniteQuery({});
  const types = itemsOf(useLeaveTypesQuery().data).filter(takesCredits);
  return (
    <Screen
      scroll={false}
      width="form"
      footer={
        types.length > 0 && <Button title="Ask for days in lieu" icon="add" onPress={() => setAsking(true)} />
      }
    >
      <QueryList
        query={query}
        renderItem={({ id, workedOn, reason, days, status }) => (
          <ListRow
            leading={<DateTile date={workedOn} tone="neutral" />}
            title={`Worked on ${formatDate(workedOn)}`}
            subtitle={reason}
            value={describeDays(days)}
            trailing={<StatusPill status={status} />}
            chevron={false}
            onPress={() => navigation.navigate('CreditDetail', { id })}
          />
        )}
        empty={{
          icon: 'time-outline',
          title: 'No days in lieu yet',
          message: 'After working on a day off, ask for the time back here.',
        }}
      />
      {isAsking && <CreditSheet types={types} onClose={() => setAsking(false)} />}
    </Screen>
  );
}

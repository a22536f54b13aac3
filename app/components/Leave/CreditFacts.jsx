import { describeDays } from '../../../core/leave/rules/days';
import { formatDate, formatLongDate } from '../../utils/format';
import { Banner, Card, DetailRow, ListRow, Stack, StatusPill } from '../common';
import DateTile from './DateTile';

// A request for days in lieu. An approver's `item` also says what kind of day was worked.
export default function CreditFacts({ item, isWaiting }) {
  return (
    <Stack gap="xl">
      {isWaiting && item.warnings.map((warning) => <Banner key={warning} tone="warning" title={warning} />)}
      <Card divided>
        <ListRow
          leading={<DateTile date={item.workedOn} tone="accent" />}
          title={item.leaveTypeName}
          subtitle={`Worked on ${formatLongDate(item.workedOn)}`}
          trailing={<StatusPill status={item.status} />}
        />
        {!!item.holidayName && <DetailRow label="Holiday" value={item.holidayName} />}
        <DetailRow label="In lieu" strong value={describeDays(item.days)} />
        <DetailRow label="Usable until" value={formatDate(item.expiresOn)} />
        <DetailRow label="Reason" value={item.reason} />
      </Card>
    </Stack>
  );
}

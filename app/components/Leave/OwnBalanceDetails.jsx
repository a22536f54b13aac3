import { describeDays } from '../../../core/leave/rules/days';
import { Card, DetailRow } from '../common';

// What an admin has asked to change in their own balance.
export default function OwnBalanceDetails({
  item: { leaveTypeName, yearName, change, reason, before, after },
}) {
  const hasEffect = typeof after === 'number';
  return (
    <Card divided>
      <DetailRow label="Their own balance" value={`${leaveTypeName} ${yearName}`} />
      <DetailRow label="Change" strong value={change} />
      {!!reason && <DetailRow label="Reason" value={reason} />}
      {hasEffect && <DetailRow label="Before" value={describeDays(before)} />}
      {hasEffect && <DetailRow label="After approval" strong value={describeDays(after)} />}
    </Card>
  );
}

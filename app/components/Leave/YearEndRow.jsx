import { formatDate } from '../../utils/format';
import { Avatar, ListRow, StatusPill, Text } from '../common';

function describePlan({ name, available, pending, carried, carriedFixed, expiresOn }) {
  const held = pending ? ` (${pending} pending stay held)` : '';
  const until = expiresOn ? ` until ${formatDate(expiresOn)}` : '';
  const outcome = carriedFixed ? `keeps the typed ${carried}` : `carries ${carried || 'nothing'}`;
  return `${name}: ${available} unused${held}, ${outcome}${until}`;
}

export default function YearEndRow({ person: { fullName, types } }) {
  const isClosed = types.length > 0 && types.every(({ isDone }) => isDone);
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={types.length === 0 && 'No entitlement in this year, or added after it with no join date'}
      trailing={isClosed && <StatusPill tone="success" label="Closed" />}
    >
      {types.map((plan) => (
        <Text key={plan.leaveTypeId} variant="label" tone={plan.problem ? 'danger' : 'secondary'}>
          {plan.problem ?? describePlan(plan)}
        </Text>
      ))}
    </ListRow>
  );
}

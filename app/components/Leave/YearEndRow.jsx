import { dotted, formatDate } from '../../utils/format';
import { Avatar, ListRow, Text } from '../common';

function describeCarry({ name, yearName, hasEnded, available, pending, carried, carriedFixed, expiresOn }) {
  const held = pending ? ` (${pending} pending stay held)` : '';
  const how = carriedFixed ? ', as an admin typed' : '';
  const until = expiresOn ? ` until ${formatDate(expiresOn)}` : '';
  const outcome = carried > 0 && `${carried} ${hasEnded ? 'carried' : 'will carry'}${until}${how}`;
  return dotted([`${name} ${yearName}: ${available} unused${held}`, outcome]);
}

export default function YearEndRow({ person: { fullName, types } }) {
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={types.length === 0 && 'Nothing to carry from this year'}
    >
      {types.map((yearEnd) => (
        <Text key={yearEnd.leaveTypeId} variant="label" tone="secondary">
          {describeCarry(yearEnd)}
          {yearEnd.lost > 0 && (
            <Text variant="label" tone="warning">
              {` · ${yearEnd.lost} ${yearEnd.hasEnded ? 'lost' : 'will be lost'}`}
            </Text>
          )}
        </Text>
      ))}
    </ListRow>
  );
}

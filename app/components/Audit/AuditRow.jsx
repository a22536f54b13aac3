import { AUDIT_KINDS, labelOf, showValue } from '../../utils/audit';
import { dotted } from '../../utils/format';
import { ListRow, Text } from '../common';

export default function AuditRow({ entry, time }) {
  const { kind, action, actorId, actorName, subjectId, subjectName, changes } = entry;
  const about = subjectName && subjectId !== actorId && `for ${subjectName}`;
  return (
    <ListRow
      icon={AUDIT_KINDS[kind]?.icon ?? 'ellipse-outline'}
      title={action}
      subtitle={dotted([time, actorName ?? 'The server', about])}
    >
      {Object.entries(changes ?? {}).map(([field, { from, to }]) => (
        <Text key={field} selectable variant="label" tone="secondary">
          {labelOf(field)}: {from !== null && `${showValue(field, from)} → `}
          <Text variant="label">{showValue(field, to)}</Text>
        </Text>
      ))}
    </ListRow>
  );
}

import { useNavigation } from '@react-navigation/native';
import { describeMove, labelOf, THE_SERVER } from '../../../core/audit/rules';
import { dotted } from '../../utils/format';
import { ListRow, Text } from '../common';

const ICONS = {
  people: 'people-outline',
  profile: 'person-outline',
  approvals: 'checkmark-done-outline',
  leave: 'calendar-outline',
  claims: 'receipt-outline',
  attendance: 'time-outline',
  pay: 'document-text-outline',
  company: 'settings-outline',
  accounts: 'key-outline',
  files: 'attach',
};

export default function AuditRow({ entry, time }) {
  const navigation = useNavigation();
  const { id, kind, action, actorId, actorName, onBehalfOf, subjectId, subjectName, remark, changes } = entry;
  const actor = onBehalfOf ? `${actorName}, as deputy of ${onBehalfOf}` : (actorName ?? THE_SERVER);
  const about = subjectName && subjectId !== actorId && `for ${subjectName}`;
  return (
    <ListRow
      icon={ICONS[kind] ?? 'ellipse-outline'}
      title={entry.document ? `${action}: ${entry.document}` : action}
      subtitle={dotted([time, actor, about])}
      onPress={() => navigation.navigate('AuditEntry', { id })}
    >
      {Object.entries(changes ?? {}).map(([field, change]) => (
        <Text key={field} variant="label" tone="secondary">
          {labelOf(field)}: <Text variant="label">{describeMove(field, change)}</Text>
        </Text>
      ))}
      {!!remark && <Text variant="label">“{remark}”</Text>}
    </ListRow>
  );
}

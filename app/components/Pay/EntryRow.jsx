import { entrySource, personLabel, proofOf } from '../../utils/pay';
import { ListRow, Text } from '../common';

const LOOKS = {
  matched: { icon: 'checkmark', tone: 'success' },
  doubled: { icon: 'copy-outline', tone: 'warning' },
  unmatched: { icon: 'help', tone: 'warning' },
  dropped: { icon: 'remove', tone: 'neutral' },
};
const UNUSABLE = { icon: 'alert', tone: 'danger' };

export default function EntryRow({ entry, onPress }) {
  const { employee, suggestedEmployee, group, problem, isUsable } = entry;
  return (
    <ListRow
      {...(isUsable ? LOOKS[group] : UNUSABLE)}
      title={employee ? personLabel(employee) : entrySource(entry)}
      subtitle={employee ? `${entrySource(entry)}\n${proofOf(entry)}` : problem}
      onPress={isUsable ? onPress : undefined}
    >
      {!!suggestedEmployee && (
        <Text variant="label" tone="accent">{`Suggested: ${personLabel(suggestedEmployee)}`}</Text>
      )}
    </ListRow>
  );
}

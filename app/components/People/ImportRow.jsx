import { dotted, formatDate, formatDays } from '../../utils/format';
import { roleName } from '../../utils/peopleWording';
import { ListRow, StatusPill, Text } from '../common';

export const IMPORT_ACTIONS = {
  error: { label: 'Error', tone: 'danger' },
  create: { label: 'New', tone: 'success', icon: 'add-circle-outline' },
  update: { label: 'Changed', tone: 'info', icon: 'sync-outline' },
  unchanged: { label: 'Unchanged', icon: 'remove-circle-outline' },
};

const factsOf = ({ employee: { role, approverName, dateOfBirth, joinDate }, entitlements }) =>
  dotted([
    role !== 'employee' && roleName(role),
    approverName && `Reports to ${approverName}`,
    dateOfBirth && `Born ${formatDate(dateOfBirth)}`,
    joinDate && `Joined ${formatDate(joinDate)}`,
    ...entitlements.map(({ name, entitledDays }) => `${name} ${formatDays(entitledDays)}`),
  ]);

function notesOf(row) {
  if (row.action === 'error') return row.errors.map((text) => ({ text, tone: 'danger' }));
  if (row.action === 'create') return [{ text: factsOf(row) }].filter(({ text }) => text);
  const notes = row.changes.map(({ column, from, to }) => ({ text: `${column}: ${from ?? 'none'} → ${to}` }));
  const changes = (name) => row.changes.some(({ column }) => column === name);
  if (changes('Full name') && changes('Email')) {
    notes.push({
      text: 'Check that this is the same person: they keep this record’s pay documents.',
      tone: 'warning',
    });
  }
  return notes;
}

export default function ImportRow({ row }) {
  const { fullName, employeeNumber, email } = row.employee;
  return (
    <ListRow
      title={fullName ?? 'No name'}
      subtitle={dotted([`Line ${row.line}`, employeeNumber, email])}
      trailing={<StatusPill {...IMPORT_ACTIONS[row.action]} />}
    >
      {notesOf(row).map(({ text, tone }) => (
        <Text key={text} variant="label" tone={tone}>
          {text}
        </Text>
      ))}
    </ListRow>
  );
}

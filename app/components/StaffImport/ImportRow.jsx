import { isDate } from '../../../core/common/dates';
import { distinct } from '../../../core/common/lists';
import { dotted, formatDate, formatDays, formatWeekdays } from '../../utils/format';
import { roleName } from '../../utils/peopleWording';
import { ListRow, StatusPill, Text } from '../common';

export const IMPORT_ACTIONS = {
  error: { label: 'Error', tone: 'danger' },
  create: { label: 'New', tone: 'success', icon: 'add-circle-outline' },
  update: { label: 'Changed', tone: 'info', icon: 'sync-outline' },
  unchanged: { label: 'Unchanged', icon: 'remove-circle-outline' },
};

function describeLeave({ name, entitledDays, continuing, daysLeft, on }) {
  if (on) return `${name} ${formatDays(daysLeft)} left on ${formatDate(on)}`;
  return `${name} ${formatDays(entitledDays)} ${continuing ? 'each year' : 'this year'}`;
}

/** Every value that a new person is stored with, in a few lines. */
function factsOf({ employee: person, entitlements }) {
  const { role, approverName, joinDate, endDate, workdays, dateOfBirth, emergencyContact } = person;
  return [
    [
      role !== 'employee' && `Role: ${roleName(role)}`,
      person.jobTitle,
      person.departmentName,
      person.regionName,
      person.siteNames,
    ],
    [
      approverName && `Reports to ${approverName}`,
      joinDate && `Joined ${formatDate(joinDate)}`,
      endDate && `${person.active ? 'Last day' : 'Left'} ${formatDate(endDate)}`,
      ...entitlements.map(describeLeave),
    ],
    [
      person.scheduleName,
      workdays && `Works ${formatWeekdays(workdays)}`,
      person.workStart && `Starts at ${person.workStart}`,
    ],
    [
      dateOfBirth && `Born ${formatDate(dateOfBirth)}`,
      person.phone && `Phone ${person.phone}`,
      person.address,
    ],
    [emergencyContact && `Emergency contact: ${Object.values(emergencyContact).join(', ')}`],
  ]
    .map(dotted)
    .filter(Boolean);
}

const shown = (value) => (typeof value === 'string' && isDate(value) ? formatDate(value) : (value ?? 'none'));

function notesOf(row) {
  if (row.action === 'error') return distinct(row.errors).map((text) => ({ text, tone: 'danger' }));
  if (row.note) return [{ text: row.note, tone: 'secondary' }];
  if (row.action === 'create') return factsOf(row).map((text) => ({ text }));
  const notes = [
    ...row.changes.map(({ column, from, to }) => ({ text: `${column}: ${shown(from)} → ${shown(to)}` })),
    ...row.kept.map(({ column, value, inFile }) => ({
      text: `${column} stays ${shown(value)}. The file has ${shown(inFile)}.`,
      tone: 'warning',
    })),
  ];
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

import { actionOf, FIELD_LABELS, fieldsOf } from '../../../core/profile/rules';
import { SPACING } from '../../constants';
import { actionTitle, SECTIONS, showField } from '../../utils/profile';
import { Card, EmptyState, IconButton, Section, Stack } from '../common';
import PendingNote from './PendingNote';
import RelativeRow, { describeRelative } from './RelativeRow';

const EMPTY = {
  emergency: { title: 'No emergency contacts', message: 'Add someone whom your company can call.' },
  family: { title: 'No family members', message: 'Add those who matter for your benefits.' },
};

const EMPTY_FOR_ADMIN = { message: 'Add them here, or let the employee ask on the Me tab.' };

const INSET = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md };

function askedFor(change) {
  const { section, after } = change;
  if (after.remove) return 'To be removed';
  if (!after.id) return `Add ${after.name} · ${describeRelative(section, after)}`;
  return fieldsOf(change)
    .map((field) => `${FIELD_LABELS[field]}: ${showField(section, field, after[field]) || 'to be cleared'}`)
    .join('\n');
}

const drawPending = (changes) =>
  changes.map((change) => (
    <PendingNote key={change.id} change={change}>
      {askedFor(change)}
    </PendingNote>
  ));

// The emergency contacts or the family. `onEdit(rowId)` opens the form, and without an id adds a row.
export default function Relatives({ profile, section, isAdminView, onEdit }) {
  const { title, icon, key } = SECTIONS[section];
  const pending = profile.pendingChanges.filter((change) => change.section === section);
  const additions = pending.filter((change) => actionOf(change) === 'add');

  return (
    <Section title={title} action={{ title: 'Add', label: actionTitle(section, 'add'), onPress: onEdit }}>
      {profile[key].length + additions.length === 0 ? (
        <Card>
          <EmptyState compact icon={icon} {...EMPTY[section]} {...(isAdminView && EMPTY_FOR_ADMIN)} />
        </Card>
      ) : (
        <Card divided>
          {profile[key].map((row) => {
            const changes = pending.filter(({ after }) => after.id === row.id);
            const edit = (
              <IconButton icon="create-outline" label={`Edit ${row.name}`} onPress={() => onEdit(row.id)} />
            );
            return (
              <Stack key={row.id} gap="none">
                <RelativeRow
                  section={section}
                  row={row}
                  actions={!changes.some(({ after }) => after.remove) && edit}
                />
                {changes.length > 0 && (
                  <Stack gap="sm" style={INSET}>
                    {drawPending(changes)}
                  </Stack>
                )}
              </Stack>
            );
          })}
          {additions.length > 0 && (
            <Stack gap="sm" style={[INSET, { paddingTop: SPACING.md }]}>
              {drawPending(additions)}
            </Stack>
          )}
        </Card>
      )}
    </Section>
  );
}

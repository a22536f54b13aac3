import { findPendingOn, particularsOf } from '../../../core/profile/rules';
import { SPACING } from '../../constants';
import { FIELD_LABELS, SECTIONS, showField } from '../../utils/profile';
import { Card, DetailRow, Section, Stack } from '../common';
import PendingNote from './PendingNote';

const section = 'particulars';

export default function Particulars({ me, onEdit }) {
  return (
    <Section
      title={SECTIONS[section].title}
      action={{ title: 'Edit', label: 'Edit particulars', onPress: onEdit }}
    >
      <Card divided>
        {Object.entries(particularsOf(me)).map(([field, value]) => {
          const change = findPendingOn(me.pendingChanges, { section, field });
          return (
            <Stack key={field} gap="none">
              <DetailRow label={FIELD_LABELS[field]} value={showField(section, field, value)} />
              {!!change && (
                <Stack style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
                  <PendingNote change={change}>
                    {showField(section, field, change.after[field]) || 'To be cleared'}
                  </PendingNote>
                </Stack>
              )}
            </Stack>
          );
        })}
      </Card>
    </Section>
  );
}

import { findPendingOn } from '../../../core/profile/rules';
import { SPACING } from '../../constants';
import { labelOf, showValueIn } from '../../utils/profile';
import { Card, DetailRow, Stack } from '../common';
import ExpiryPill from './ExpiryPill';
import PendingNote from './PendingNote';

// A section's values, each with any change that waits.
export default function FieldList({ section, fields, values, pendingChanges }) {
  return (
    <Card divided>
      {fields.map((field) => {
        const change = findPendingOn(pendingChanges, { section, field: field.key });
        const shown = showValueIn(section, field, values);
        return (
          <Stack key={field.key} gap="none">
            <DetailRow label={labelOf(field)} value={shown}>
              {field.expiry && !!shown && <ExpiryPill date={values[field.key]} />}
            </DetailRow>
            {!!change && (
              <Stack style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
                <PendingNote change={change}>
                  {showValueIn(section, field, change.after) || 'To be cleared'}
                </PendingNote>
              </Stack>
            )}
          </Stack>
        );
      })}
    </Card>
  );
}

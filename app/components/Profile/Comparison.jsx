import { actionOf, compareFields } from '../../../core/profile/rules';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { FIELD_LABELS, showField } from '../../utils/profile';
import { Card, DetailRow, Icon, Row, Stack, Text } from '../common';

const BOX = { flex: 1, borderRadius: RADIUS.md, borderWidth: 1, padding: SPACING.md };

function Value({ caption, tone, children }) {
  const { tint, border } = useTheme().tone(tone);
  return (
    <Stack gap="xxs" style={[BOX, { backgroundColor: tint, borderColor: border }]}>
      <Text variant="caption" tone={tone}>
        {caption}
      </Text>
      <Text
        selectable
        variant={children && tone === 'info' ? 'strong' : 'body'}
        tone={children ? undefined : tone}
      >
        {children || 'Empty'}
      </Text>
    </Stack>
  );
}

// The fields that a request changes: before and after side by side, or the whole row that it adds or removes.
export default function Comparison({ change }) {
  const action = actionOf(change);
  const lines = compareFields(change);
  const show = (field, value) => showField(change.section, field, value);

  if (action !== 'edit') {
    return (
      <Card divided>
        {lines.map(({ field, current, after }) => (
          <DetailRow
            key={field}
            label={FIELD_LABELS[field]}
            value={show(field, action === 'add' ? after : current)}
          />
        ))}
      </Card>
    );
  }
  return (
    <Card gap="xl">
      {lines.map(({ field, before, current, after, hasMoved }) => (
        <Stack key={field} gap="sm">
          <Text variant="strong">{FIELD_LABELS[field]}</Text>
          <Row gap="xs" align="stretch">
            <Value caption="Before" tone="neutral">
              {show(field, before)}
            </Value>
            <Icon name="arrow-forward" size="sm" tone="secondary" style={{ alignSelf: 'center' }} />
            <Value caption="Asked for" tone="info">
              {show(field, after)}
            </Value>
          </Row>
          {hasMoved && (
            <Row>
              <Value caption="On record now, changed since this was asked" tone="warning">
                {show(field, current)}
              </Value>
            </Row>
          )}
        </Stack>
      ))}
    </Card>
  );
}

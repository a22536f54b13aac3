import { actionOf, compareFields, labelIn } from '../../../core/profile/rules';
import { RADIUS, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { showValueIn } from '../../utils/profile';
import { Card, DetailRow, Icon, Row, Stack, Text, useTextScale } from '../common';

// On a narrower screen, or with larger text, words would break inside two boxes side by side.
const SIDE_BY_SIDE_WIDTH = 300;
const BOX = { borderRadius: RADIUS.md, borderWidth: 1, padding: SPACING.md };

function Value({ caption, tone, grow, children }) {
  const { tint, border } = useTheme().tone(tone);
  return (
    <Stack grow={grow} gap="xxs" style={[BOX, { backgroundColor: tint, borderColor: border }]}>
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
  const isSideBySide = useLayout().width / useTextScale() >= SIDE_BY_SIDE_WIDTH;
  const Pair = isSideBySide ? Row : Stack;
  const action = actionOf(change);
  const lines = compareFields(change);
  const show = (key, value) =>
    showValueIn(change.section, change.fields?.find((field) => field.key === key) ?? { key }, {
      [key]: value,
    });

  if (action !== 'edit') {
    return (
      <Card divided>
        {lines.map(({ field, current, after }) => (
          <DetailRow
            key={field}
            label={labelIn(change, field)}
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
          <Text variant="strong">{labelIn(change, field)}</Text>
          <Pair gap="xs" align="stretch">
            <Value caption="Before" tone="neutral" grow={isSideBySide}>
              {show(field, before)}
            </Value>
            <Icon
              name={isSideBySide ? 'arrow-forward' : 'arrow-down'}
              size="sm"
              tone="secondary"
              style={{ alignSelf: 'center' }}
            />
            <Value caption="Asked for" tone="info" grow={isSideBySide}>
              {show(field, after)}
            </Value>
          </Pair>
          {hasMoved && (
            <Value caption="On record now, changed since this was asked" tone="warning">
              {show(field, current)}
            </Value>
          )}
        </Stack>
      ))}
    </Card>
  );
}

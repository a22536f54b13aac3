import { formatMoney, plural } from '../../utils/format';
import { Row, Stack, Text } from '../common';

export default function ClaimTotal({ editor: { form, total, currency }, note }) {
  return (
    <Row justify="space-between">
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant="strong">Total · {plural(Object.keys(form.values.items).length, 'item')}</Text>
        {!!note && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </Stack>
      <Text variant="title" maxFontSizeMultiplier={1.5} style={{ flexShrink: 0 }}>
        {formatMoney(total, currency)}
      </Text>
    </Row>
  );
}

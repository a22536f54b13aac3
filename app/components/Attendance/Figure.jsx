import { Stack, Text } from '../common';

export default function Figure({ label, value, note, noteTone = 'warning' }) {
  return (
    <Stack gap="xxs">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="heading">{value || '—'}</Text>
      {!!note && (
        <Text variant="caption" tone={noteTone}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

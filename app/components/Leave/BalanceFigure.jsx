import { Stack, Text } from '../common';

// The headline: "7 remaining", and beneath it what an approval will lower.
export default function BalanceFigure({ balance: { unlimited, available, pending, beforePending } }) {
  if (unlimited)
    return (
      <Text variant="title" style={{ lineHeight: 34 }}>
        Unlimited
      </Text>
    );
  return (
    <Stack gap="none">
      <Text variant="display" tone={available < 0 ? 'danger' : undefined}>
        {available}
        <Text variant="label" tone="secondary" style={{ letterSpacing: 0 }}>
          {' remaining'}
        </Text>
      </Text>
      {pending > 0 && (
        <Text variant="caption" tone="secondary">
          {beforePending} before pending
        </Text>
      )}
    </Stack>
  );
}

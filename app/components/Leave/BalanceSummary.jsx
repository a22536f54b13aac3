import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Icon, Row, Stack, Text } from '../common';
import Legend from './Legend';

const BAR = { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' };

function Figure({ available, isForEachEvent }) {
  if (available === null) return <Text tone="secondary">Unlimited</Text>;
  return (
    <Text variant="title" tone={available < 0 ? 'danger' : undefined}>
      {available}
      <Text variant="label" tone="secondary" style={{ letterSpacing: 0 }}>
        {isForEachEvent ? ' for each event' : ' remaining'}
      </Text>
    </Text>
  );
}

// A balance's name and headline, over one bar of what remains, is pending, was taken and has expired.
export default function BalanceSummary({ balance, opens = false }) {
  const { colors, tone } = useTheme();
  const { name, unlimited, available, pending, taken, expired, beforePending } = balance;
  const isForEachEvent = balance.earning === 'per_event' && taken + pending === 0;
  const spent = [
    { word: 'pending', days: pending, paint: { backgroundColor: colors.accent, opacity: 0.4 } },
    { word: 'taken', days: taken, paint: { backgroundColor: colors.control, opacity: 0.45 } },
    { word: 'expired', days: expired, paint: { backgroundColor: tone('danger').border } },
  ].filter(({ days }) => days > 0);
  const left = { word: 'remaining', days: available, paint: { backgroundColor: colors.accent } };
  const parts = available > 0 ? [left, ...spent] : spent;

  return (
    <Stack gap="sm">
      <Row gap="sm" style={{ minHeight: 28 }}>
        <Row grow wrap justify="space-between" align="baseline" style={{ rowGap: 0 }}>
          <Text variant="strong">{name}</Text>
          <Figure available={available} isForEachEvent={isForEachEvent} />
        </Row>
        {opens && <Icon name="chevron-forward" size="sm" color={colors.control} />}
      </Row>
      {!unlimited && !isForEachEvent && (
        <Row
          aria-hidden
          gap="xxs"
          align="stretch"
          style={[BAR, parts.length === 0 && { backgroundColor: colors.border }]}
        >
          {parts.map(({ word, days, paint }) => (
            <View key={word} style={[{ flex: days, minWidth: 3 }, paint]} />
          ))}
        </Row>
      )}
      {spent.length > 0 && (
        <Row wrap justify="space-between" style={{ rowGap: 2 }}>
          <Legend
            entries={spent.map(({ word, days, paint }) => ({
              label: `${days} ${word}`,
              mark: !unlimited && <View style={[BAR, { width: BAR.height }, paint]} />,
            }))}
          />
          {pending > 0 && !unlimited && (
            <Text variant="caption" tone="secondary">
              {beforePending} before pending
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

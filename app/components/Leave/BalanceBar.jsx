import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Row, Stack } from '../common';
import Legend from './Legend';

const DOT = { width: 8, height: 8, borderRadius: RADIUS.pill };

// A year's days as one bar: what remains, then what is pending, taken and expired.
export default function BalanceBar({ balance, height = 8 }) {
  const { colors, tone } = useTheme();
  const parts = [
    { word: 'remaining', days: balance.available, backgroundColor: colors.accent },
    { word: 'pending', days: balance.pending, backgroundColor: tone('warning').text },
    { word: 'taken', days: balance.taken, backgroundColor: tone('neutral').border },
    { word: 'expired', days: balance.expired, backgroundColor: tone('danger').border },
  ].filter(({ days }) => days > 0);
  const spent = parts.filter(({ word }) => word !== 'remaining');

  return (
    <Stack gap="sm">
      {!balance.unlimited && (
        <Row
          aria-hidden
          gap="xxs"
          style={[
            { height, borderRadius: RADIUS.pill, overflow: 'hidden' },
            parts.length === 0 && { backgroundColor: colors.border },
          ]}
        >
          {parts.map(({ word, days, backgroundColor }) => (
            <View key={word} style={{ flex: days, minWidth: 3, height, backgroundColor }} />
          ))}
        </Row>
      )}
      <Legend
        entries={
          spent.length === 0
            ? [{ label: 'None taken' }]
            : spent.map(({ word, days, backgroundColor }) => ({
                label: `${days} ${word}`,
                mark: !balance.unlimited && <View style={[DOT, { backgroundColor }]} />,
              }))
        }
      />
    </Stack>
  );
}

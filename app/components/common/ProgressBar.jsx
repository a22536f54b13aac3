import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';

const TRACK = { height: 6, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' };

// Fills `value` of `max`, then `pending` more in a paler shade. Without a `label` it is decoration.
export default function ProgressBar({ value, max = 1, pending = 0, tone = 'accent', label }) {
  const theme = useTheme();
  const backgroundColor = theme.tone(tone).text;
  const percentOf = (amount) => (max > 0 ? Math.min(Math.max(amount / max, 0), 1) * 100 : 0);
  const filled = percentOf(value);
  const meaning = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(filled),
      }
    : { 'aria-hidden': true };

  return (
    <View {...meaning} style={[TRACK, { backgroundColor: theme.colors.border }]}>
      <View style={{ width: `${filled}%`, backgroundColor }} />
      <View style={{ width: `${percentOf(pending)}%`, backgroundColor, opacity: 0.35 }} />
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Row, Stack, Text } from '../common';

const LEGEND = { scheduled: 'Scheduled', settled: 'Worked', running: 'At work', waiting: 'To review' };

const styles = StyleSheet.create({
  track: { height: 20, borderRadius: 6, overflow: 'hidden' },
  scheduled: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: 6 },
  worked: { position: 'absolute', top: 5, bottom: 5, minWidth: 4, borderRadius: RADIUS.pill },
  swatch: { width: 16, height: 10, borderRadius: RADIUS.pill },
});

function useFills() {
  const { colors, tone } = useTheme();
  return {
    track: { backgroundColor: colors.field },
    scheduled: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.control },
    settled: { backgroundColor: colors.accent },
    running: { backgroundColor: tone('success').text },
    waiting: { backgroundColor: tone('warning').border, borderWidth: 1, borderColor: tone('warning').text },
  };
}

export function TimelineLegend() {
  const fills = useFills();
  return (
    <Row wrap aria-hidden gap="md">
      {Object.entries(LEGEND).map(([kind, label]) => (
        <Row key={kind} gap="xs">
          <View style={[styles.swatch, fills[kind]]} />
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

// Scheduled against worked. The row beside it says the same in words, so screen readers skip this.
export default function Timeline({ timeline: { scheduled, worked }, axis, style }) {
  const fills = useFills();
  const share = (minutes) => `${(100 * minutes) / (axis.to - axis.from)}%`;
  const placeOf = ({ from, to }) => ({ start: share(from - axis.from), width: share(to - from) });
  return (
    <Stack aria-hidden gap="xxs" style={style}>
      <View style={[styles.track, fills.track]}>
        {!!scheduled && <View style={[styles.scheduled, fills.scheduled, placeOf(scheduled)]} />}
        {worked.map((stretch) => (
          <View
            key={`${stretch.kind} ${stretch.from}`}
            style={[styles.worked, fills[stretch.kind], placeOf(stretch)]}
          />
        ))}
      </View>
      <Row gap="none" justify="space-between">
        {axis.labels.map(({ minute, text }) => (
          <Text key={minute} variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

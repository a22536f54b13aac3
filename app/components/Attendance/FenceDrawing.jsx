import { View } from 'react-native';
import { bearingBetween } from '../../../core/attendance/rules/geofence';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Icon } from '../common';

const SIDE = 88;
const MARGIN = 10;
const SMALLEST_FENCE = 9;
const DOT = 7;
const PIN = 12;

const circle = ({ x, y }, radius) => ({
  position: 'absolute',
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
  borderRadius: radius,
});

/** Scales the fence and the position to fill the frame, north up. Far away, the fence is kept large enough to see. */
function layOut({ site, distanceM }, fix) {
  const across = SIDE - 2 * MARGIN;
  const spread = site.radiusM + Math.max(site.radiusM, distanceM);
  const fence = Math.max((site.radiusM / spread) * across, SMALLEST_FENCE);
  const scale = distanceM > site.radiusM ? (across - fence) / distanceM : across / spread;
  const bearing = bearingBetween(site, fix);
  const along = (length) => ({
    x: SIDE / 2 + length * Math.sin(bearing),
    y: SIDE / 2 - length * Math.cos(bearing),
  });
  const shift = fence - across / 2;
  return {
    fence,
    pin: along(shift),
    person: along(shift + distanceM * scale),
    doubt: Math.min(fix.accuracyM * scale, SIDE),
  };
}

// The position against the site's fence. It is decoration: the words beside it say the same.
export default function FenceDrawing({ place, fix, tone: toneName }) {
  const { colors, tone } = useTheme();
  const frame = { width: SIDE, height: SIDE, borderRadius: RADIUS.lg, backgroundColor: colors.field };
  if (!place?.site) {
    return (
      <View style={[frame, { alignItems: 'center', justifyContent: 'center' }]}>
        <Icon name="locate-outline" size={32} tone="secondary" />
      </View>
    );
  }
  const { fence, pin, person, doubt } = layOut(place, fix);
  const { border, text } = tone(toneName);
  const you = tone('info').text;
  return (
    <View aria-hidden style={[frame, { overflow: 'hidden' }]}>
      <View style={[circle(pin, fence), { backgroundColor: border, borderColor: text, borderWidth: 1.5 }]} />
      <Icon name="business" size={PIN} color={text} style={circle(pin, PIN / 2)} />
      <View style={[circle(person, doubt), { backgroundColor: you, opacity: 0.18 }]} />
      <View
        style={[circle(person, DOT), { backgroundColor: you, borderColor: colors.card, borderWidth: 2 }]}
      />
    </View>
  );
}

import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { MOTION, MotionView, useReducedMotion } from './motion';

export default function Skeleton({ width = '100%', height = 14, radius = RADIUS.sm, style }) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  return (
    <MotionView
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isStill && MOTION.pulse,
        style,
      ]}
    />
  );
}

import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

export const MotionView = Animated.View;
export const MotionPressable = Animated.createAnimatedComponent(Pressable);

export const MOTION = {
  press: { transitionProperty: ['transform', 'opacity'], transitionDuration: 120 },
  pulse: {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: 700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  rise: {
    animationName: { from: { transform: [{ translateY: 48 }] }, to: { transform: [{ translateY: 0 }] } },
    animationDuration: 260,
    animationTimingFunction: 'ease-out',
  },
};

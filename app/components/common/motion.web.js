// The browser animates by itself, which keeps Reanimated out of the web bundle.
import { Pressable, StyleSheet, View } from 'react-native';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => reducedMotion.matches;

export const MotionView = View;
export const MotionPressable = Pressable;

export const MOTION = StyleSheet.create({
  press: { transitionProperty: 'transform, opacity', transitionDuration: '120ms' },
  pulse: {
    animationKeyframes: { to: { opacity: 0.45 } },
    animationDuration: '700ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  rise: {
    animationKeyframes: { from: { transform: 'translateY(24px)' } },
    animationDuration: '200ms',
    animationTimingFunction: 'ease-out',
  },
});

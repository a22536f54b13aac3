import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';

const Held = memo(
  ({ children }) => children,
  (_, { isHeld }) => isHeld,
);

// Puts off redrawing until the screen is returned to. On a covered screen, each measurement costs a whole layout.
export default function StillWhenCovered({ children }) {
  return <Held isHeld={!useIsFocused()}>{children}</Held>;
}

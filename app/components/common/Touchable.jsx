import { useContext, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { LockedContext } from './contexts';
import { MOTION, MotionPressable } from './motion';

const styles = StyleSheet.create({
  shrunk: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  atRest: { opacity: 1, transform: [{ scale: 1 }] },
});

// The base of everything that can be pressed. It shrinks under a finger or, with `shrink={false}`, only takes
// `activeStyle`, which a hovering pointer also brings. `selected` marks the current one of several buttons.
export default function Touchable({
  role = 'button',
  shrink = true,
  selected,
  activeStyle,
  style,
  onPress,
  disabled: isOff,
  ...rest
}) {
  const disabled = useContext(LockedContext) || isOff;
  const [pressed, setPressed] = useState(false);
  const [hovered, setHovered] = useState(false);

  // react-native-web presses only buttons with the space bar.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress(event);
  };
  const platformProps =
    Platform.OS === 'web'
      ? { onKeyDown: pressOnSpace, 'aria-pressed': selected }
      : { 'aria-selected': selected };

  return (
    <MotionPressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[
        shrink && MOTION.press,
        shrink && (pressed ? styles.shrunk : styles.atRest),
        style,
        (pressed || hovered) && !disabled && activeStyle,
      ]}
      {...platformProps}
      {...rest}
    />
  );
}

import { View } from 'react-native';
import { HEIGHT, RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const circle = (side) => ({
  width: side,
  height: side,
  borderRadius: RADIUS.pill,
  alignItems: 'center',
  justifyContent: 'center',
});

// `label` is its name for screen readers. `variant` is plain, outline or tinted.
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  disabled,
  onPress,
  style,
  ...rest
}) {
  const theme = useTheme();
  const { tint } = theme.tone(tone);
  const face = {
    outline: { backgroundColor: theme.colors.card, borderWidth: 1, borderColor: theme.colors.border },
    tinted: { backgroundColor: tint },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[circle(HEIGHT.target), style]}
      activeStyle={{ backgroundColor: tint }}
      {...rest}
    >
      <View style={[circle(36), face, disabled && { opacity: 0.35 }]}>
        <Icon name={icon} tone={tone} />
      </View>
    </Touchable>
  );
}

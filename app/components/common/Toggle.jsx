import { Switch, View } from 'react-native';
import useTheme from '../../hooks/useTheme';

// Only the picture of a switch: its whole row is the control.
export default function Toggle({ checked }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={checked}
        trackColor={{ false: colors.control, true: colors.accent }}
        thumbColor={colors.card}
      />
    </View>
  );
}

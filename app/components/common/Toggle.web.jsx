import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { MOTION } from './motion';

const TRACK = { width: 46, padding: 3, borderRadius: RADIUS.pill };
const THUMB = { width: 22, height: 22, borderRadius: RADIUS.pill };

// Drawn by hand: react-native-web's Switch holds an input, which would be a control inside a control.
export default function Toggle({ checked }) {
  const { colors } = useTheme();
  return (
    <View style={[TRACK, { backgroundColor: checked ? colors.accent : colors.control }]}>
      <View
        style={[
          THUMB,
          MOTION.press,
          { backgroundColor: colors.card, transform: [{ translateX: checked ? 18 : 0 }] },
        ]}
      />
    </View>
  );
}

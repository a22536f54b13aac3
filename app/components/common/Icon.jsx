import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { ICON_SIZE } from '../../constants';
import useInk from './useInk';

// Decoration only: the control around it carries the label. The box holds its place while the font loads.
export default function Icon({ name, size = 'md', tone, color, style }) {
  const ink = useInk(tone);
  const side = ICON_SIZE[size] ?? size;
  return (
    <View aria-hidden style={[{ width: side, height: side }, style]}>
      <Ionicons name={name} size={side} color={color ?? ink} style={{ lineHeight: side }} />
    </View>
  );
}

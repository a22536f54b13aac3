import { View } from 'react-native';
import { SPACING } from '../../constants';

// Children one above the other. `gap` is a key of SPACING; `grow` takes the room that is left.
export default function Stack({ gap = 'lg', align, justify, grow, style, ...rest }) {
  return (
    <View
      style={[
        { gap: SPACING[gap] ?? gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

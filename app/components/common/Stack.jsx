import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import styleFor from './styleFor';

const styles = StyleSheet.create({ grow: { flex: 1 } });
const spaced = styleFor((gap) => ({ rowGap: gap, columnGap: gap }));
const aligned = styleFor((alignItems) => ({ alignItems }));
const justified = styleFor((justifyContent) => ({ justifyContent }));

// Children one above the other. `gap` is a key of SPACING; `grow` takes the room that is left.
export default function Stack({ gap = 'lg', align, justify, grow, style, ...rest }) {
  return (
    <View
      style={[
        spaced(SPACING[gap] ?? gap),
        align && aligned(align),
        justify && justified(justify),
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

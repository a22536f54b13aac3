import FONT_URL from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';
import { ICON_SIZE } from '../../constants';
import styleFor from './styleFor';
import useInk, { inked } from './useInk';

// The browser swaps the font in by itself, where the library would poll for it and then draw every icon again.
document.fonts.add(new FontFace('ionicons', `url("${FONT_URL}")`, { display: 'block' }));

const GLYPH = { display: 'block', flexShrink: 0, fontFamily: 'ionicons', userSelect: 'none' };
const sized = styleFor((side) => ({ ...GLYPH, width: side, height: side, fontSize: side, lineHeight: side }));

export default function Icon({ name, size = 'md', tone, color, style }) {
  const ink = useInk(tone);
  return (
    <Text aria-hidden style={[sized(ICON_SIZE[size] ?? size), inked(color ?? ink), style]}>
      {name in GLYPHS && String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

import useTheme from '../../hooks/useTheme';
import styleFor from './styleFor';

// The colour of text or an icon: the main one, 'secondary', or a tone's.
export default function useInk(name) {
  const { colors, tone } = useTheme();
  if (!name) return colors.text;
  return name === 'secondary' ? colors.secondary : tone(name).text;
}

export const inked = styleFor((color) => ({ color }));

import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Stack from './Stack';
import Text from './Text';

function initialsOf(name) {
  const letters = name.match(/\S+/g)?.map((word) => Array.from(word)[0]) ?? [];
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

export default function Avatar({ name, size = 40, tone = 'accent' }) {
  const { tint } = useTheme().tone(tone);
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: tint }}
    >
      <Text
        variant="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name ?? '')}
      </Text>
    </Stack>
  );
}

import { StyleSheet, Text as NativeText } from 'react-native';
import { TYPE } from '../../constants';
import styleFor from './styleFor';
import TEXT_SCALE from './textScale';
import useInk, { inked } from './useInk';

const BASE = { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] };
const typeset = styleFor((variant) => ({ ...BASE, ...TYPE[variant] }));
const aligned = styleFor((textAlign) => ({ textAlign }));

function enlarged(style, { allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  if (TEXT_SCALE === 1 || !allowFontScaling) return style;
  const scale = Math.min(TEXT_SCALE, maxFontSizeMultiplier);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
}

// `variant` is a key of TYPE, `tone` is 'secondary' or a tone, and `level` makes it a heading.
export default function Text({ variant = 'body', tone, align, level, style, ...rest }) {
  const color = useInk(tone);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={enlarged([typeset(variant), inked(color), align && aligned(align), style], rest)}
      {...rest}
    />
  );
}

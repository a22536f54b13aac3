import { Text as NativeText } from 'react-native';
import { TYPE } from '../../constants';
import useInk from './useInk';

const BASE = { flexShrink: 1, fontVariant: ['tabular-nums'] };

// `variant` is a key of TYPE, `tone` is 'secondary' or a tone, and `level` makes it a heading.
export default function Text({ variant = 'body', tone, align, level, style, ...rest }) {
  const color = useInk(tone);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[BASE, TYPE[variant], { color, textAlign: align }, style]}
      {...rest}
    />
  );
}

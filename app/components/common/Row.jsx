import Stack from './Stack';

// A Stack on its side.
export default function Row({ gap = 'md', align = 'center', wrap, style, ...rest }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}

import { Children } from 'react';
import { View } from 'react-native';
import Row from './Row';
import useTextScale from './useTextScale';

// As many children to a line as fit at `minWidth`, which grows with the text size: tiles, or paired fields.
export default function Grid({ minWidth = 150, gap = 'md', children }) {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useTextScale() };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </Row>
  );
}

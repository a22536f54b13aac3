import { Children } from 'react';
import { View } from 'react-native';
import useLayout from '../../hooks/useLayout';
import Stack from './Stack';

// Each child is a column at desktop width, shared out by `weights`, and they stack on a phone.
export default function Columns({ weights = [], gap = 'xxl', children }) {
  const { isWide } = useLayout();
  return (
    <Stack gap={gap} style={isWide && { flexDirection: 'row', alignItems: 'flex-start' }}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={isWide && { flex: weights[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </Stack>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

// Keeps a tab that is out of sight from the keyboard. It keeps its size too, so returning lays nothing out anew.
export default function TabLayer({ style, children }) {
  return <View style={[style, !useIsFocused() && { visibility: 'hidden' }]}>{children}</View>;
}

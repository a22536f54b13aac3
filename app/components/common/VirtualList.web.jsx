import { FlatList } from 'react-native';

// In a browser FlashList draws and measures its first rows in one go, and no press is answered meanwhile.
export default function VirtualList(props) {
  return <FlatList windowSize={3} maxToRenderPerBatch={4} onEndReachedThreshold={1} {...props} />;
}

import { StyleSheet } from 'react-native';
import Stack from './Stack';

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

// A Stack on its side.
export default function Row({ gap = 'md', align = 'center', wrap, style, ...rest }) {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

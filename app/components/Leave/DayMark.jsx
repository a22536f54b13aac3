import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Row } from '../common';

// A day as two halves, each filled in a tone or left empty.
export default function DayMark({ am, pm = am }) {
  const { colors, tone } = useTheme();
  const half = (name) => ({ width: 11, height: 6, backgroundColor: name ? tone(name).text : colors.border });
  return (
    <Row gap="none" style={{ borderRadius: RADIUS.pill, overflow: 'hidden', marginVertical: 4 }}>
      <View style={half(am)} />
      <View style={half(pm)} />
    </Row>
  );
}

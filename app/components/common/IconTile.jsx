import { View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, tone, size = 40 }) {
  const theme = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.round(size * 0.3),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.tone(tone).tint,
      }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Text from './Text';

const MOST_SHOWN = 99;
const BUBBLE = { minWidth: 22, paddingHorizontal: 6, paddingVertical: 3, borderRadius: RADIUS.pill };

// A count of things that wait. Draws nothing for none.
export default function Badge({ count, tone = 'accent', style }) {
  const theme = useTheme();
  if (!count) return null;
  return (
    <View style={[BUBBLE, { backgroundColor: theme.tone(tone).text }, style]}>
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={{ color: theme.colors.onButton, fontWeight: '700' }}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

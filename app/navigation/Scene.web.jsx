import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarsContext } from '../components/common/contexts';
import useTheme from '../hooks/useTheme';

// Either keeps a screen from the keyboard. With the first, the browser also keeps its styles and layout for the return.
const UNSEEN = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { visibility: 'hidden' };

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFillObject, contain: 'strict' },
  covered: { ...UNSEEN, zIndex: -1 },
  ahead: { visibility: 'hidden', zIndex: -1 },
  header: { zIndex: 1 },
  body: { flex: 1 },
});

// One screen of a navigator, under its header. It stays mounted while another covers it.
// One that `isAhead` of its first visit is unseen too, but the browser goes on laying it out.
function Scene({ descriptor, isFocused, isAhead = false, back = false, hasTabBar = false }) {
  const { colors } = useTheme();
  const { navigation, route, options } = descriptor;
  const hasHeader = options.headerShown !== false;
  const header = hasHeader && options.header({ navigation, route, options, back });
  const unseen = isAhead ? styles.ahead : styles.covered;
  return (
    <View
      aria-hidden={!isFocused}
      style={[styles.scene, isFocused ? { backgroundColor: colors.page } : unseen]}
    >
      {hasHeader && <View style={styles.header}>{header}</View>}
      <View style={styles.body}>
        <BarsContext value={{ hasHeader, hasTabBar }}>{descriptor.render()}</BarsContext>
      </View>
    </View>
  );
}

export default memo(Scene);

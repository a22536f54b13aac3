// React Navigation's routers under views of our own. Its web views load Animated, measure every header, and lay
// a screen out anew each time it is returned to.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Scene from './Scene.web';
import useDrawnTabs from './useDrawnTabs.web';

const FILL = { flex: 1 };

function StackNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View style={FILL}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isFocused={index === state.index} back={index > 0} />
      ))}
    </View>,
  );
}

function TabNavigator({ tabBar, ...props }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  const focused = state.routes[state.index].key;
  const { visited, prepared } = useDrawnTabs(state);

  return render(
    <View style={FILL}>
      <View style={FILL}>
        {state.routes
          .filter(({ key }) => visited.includes(key) || prepared.includes(key))
          .map(({ key }) => (
            <Scene
              key={key}
              descriptor={descriptors[key]}
              isFocused={key === focused}
              isAhead={!visited.includes(key)}
              hasTabBar
            />
          ))}
      </View>
      {tabBar({ state, navigation, insets })}
    </View>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tab = createNavigatorFactory(TabNavigator)();

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { enableScreens } from 'react-native-screens';
import TabBar from '../components/Navigation/TabBar';
import { useDirectory } from './directory';
import { drawHeader, frameScreen, screenProps } from './screenProps';

// Phones have this on already. Without it, a browser only stacks the tabs behind the one in view,
// where the keyboard still reaches their controls.
enableScreens();

const Tab = createBottomTabNavigator();

const drawTabBar = (props) => <TabBar {...props} />;

// The press is answered first. The new tab's content follows, in slices that let the next press in.
// The tab that the app opens on has no press to answer.
function Deferred({ children }) {
  const isOpening = useNavigationState(({ history }) => history.length <= 1);
  return useDeferredValue(true, isOpening) && children;
}

const frameTab = (props) => <Deferred>{frameScreen(props)}</Deferred>;

export default function Tabs() {
  const { tabs } = useDirectory();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={drawTabBar}
      screenOptions={{ header: drawHeader }}
      screenLayout={frameTab}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} {...screenProps(tab)} />
      ))}
    </Tab.Navigator>
  );
}

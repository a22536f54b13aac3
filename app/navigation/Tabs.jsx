import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue } from 'react';
import TabBar from '../components/Navigation/TabBar';
import { useDirectory } from './directory';
import { drawHeader, frameScreen, screenProps } from './screenProps';
import TabLayer from './TabLayer';

const Tab = createBottomTabNavigator();

const drawTabBar = (props) => <TabBar {...props} />;

const drawTabHeader = (props) => <TabLayer>{drawHeader(props)}</TabLayer>;

// The press is answered first. The new tab's content follows, in slices that let the next press in.
function Deferred({ children }) {
  return useDeferredValue(true, false) && children;
}

const frameTab = (props) => (
  <TabLayer style={{ flex: 1 }}>
    <Deferred>{frameScreen(props)}</Deferred>
  </TabLayer>
);

export default function Tabs() {
  const { tabs } = useDirectory();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={drawTabBar}
      screenOptions={{ header: drawTabHeader }}
      screenLayout={frameTab}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} {...screenProps(tab)} />
      ))}
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';
import TabBar from '../components/Navigation/TabBar';
import { useDirectory } from './directory';
import { drawHeader, frameScreen, screenProps } from './screenProps';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
enableScreens();

const Tab = createBottomTabNavigator();

const drawTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
  const { tabs } = useDirectory();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={drawTabBar}
      screenOptions={{ header: drawHeader }}
      screenLayout={frameScreen}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} {...screenProps(tab)} />
      ))}
    </Tab.Navigator>
  );
}

import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import TabBar from '../components/Navigation/TabBar';
import { useDirectory } from './directory';
import { Tab } from './navigators';
import { drawHeader, frameScreen, screenProps } from './screenProps';

const drawTabBar = (props) => <TabBar {...props} />;

// The press is answered first. The new tab's content follows, in slices that let the next press in.
// The tab that the app opens on has no press to answer, nor has one that is prepared unseen.
function Deferred({ children }) {
  const isOpening = useNavigationState(({ history }) => history.length <= 1);
  const isFocused = useIsFocused();
  return useDeferredValue(true, isOpening || !isFocused) && children;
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

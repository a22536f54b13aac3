import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { TABS, useDirectory } from './directory';
import { drawHeader, frameScreen, screenProps } from './screenProps';
import tabAwareRouter from './tabAwareRouter';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// One stack over the tabs holds every other screen, so any screen can open any other and Back retraces the way.
function RootStack() {
  const { start, tabs, everyTab, screens } = useDirectory();
  return (
    <Stack.Navigator
      initialRouteName={start}
      screenOptions={{ header: drawHeader }}
      screenLayout={frameScreen}
      UNSTABLE_router={tabAwareRouter(everyTab.map(({ name }) => name))}
    >
      {tabs.length > 0 && <Stack.Screen name={TABS} component={Tabs} options={{ headerShown: false }} />}
      {screens.map((screen) => (
        <Stack.Screen key={screen.name} {...screenProps(screen)} />
      ))}
    </Stack.Navigator>
  );
}

export default memo(RootStack);

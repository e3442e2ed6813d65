import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenGuard } from '../screens/failures/ScreenGuard';
import { FilesScreen } from '../screens/files/FilesScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={ScreenGuard}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Files" component={FilesScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { TodayScreen } from '../screens/today/TodayScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useOpenTodayRequests } from './useOpenTodayRequests';
import { useTimeZoneRestart } from './useTimeZoneRestart';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { MemorizedScreen } from '../screens/memorized/MemorizedScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useOpenTodayRequests();
  useTimeZoneRestart();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Memorized" getComponent={() => MemorizedScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Coach" getComponent={() => CoachScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

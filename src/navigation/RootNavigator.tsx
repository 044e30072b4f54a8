import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useIsReduceMotionEnabled } from '../components/ReduceMotionProvider';
import { isRtl } from '../i18n/i18n';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { PrivacyScreen } from '../screens/about/PrivacyScreen';
import { ExtraPageScreen } from '../screens/extraPage/ExtraPageScreen';
import { EditPagesScreen } from '../screens/memorized/EditPagesScreen';
import { PrayerScreen } from '../screens/prayer/PrayerScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { LogPagesScreen } from '../screens/routines/log/LogPagesScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { RestoreScreen } from '../screens/signIn/RestoreScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { selectHasMemorizedPages, selectIsPlanLoaded } from '../store/plan/selectors';
import { selectIsRestoring, selectIsSignedIn } from '../store/session/selectors';
import type { RootState } from '../store/types';
import { useColors } from '../theme/ThemeContext';

const Stack = createStackNavigator<RootStackParams>();

/** The screen at the bottom of the stack. */
function selectBaseRoute(state: RootState) {
  if (selectIsRestoring(state)) return 'Restore';
  if (!selectIsPlanLoaded(state)) return 'Welcome';
  return selectHasMemorizedPages(state) ? 'Tabs' : 'Setup';
}

export function RootNavigator() {
  const { primary } = useColors();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const baseRoute = useAppSelector(selectBaseRoute);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: primary, card: primary } }),
    [primary],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={isRtl() ? 'rtl' : 'ltr'}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isReduceMotionEnabled ? 'none' : undefined,
        }}
      >
        {baseRoute === 'Restore' && (
          <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
        )}
        {baseRoute === 'Welcome' && (
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
        {baseRoute === 'Setup' && <Stack.Screen name="Setup" getComponent={() => SetupScreen} />}
        {baseRoute === 'Tabs' && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            {/* Today stays laid out under the reader, so it returns without measuring again. */}
            <Stack.Screen
              name="Reader"
              getComponent={() => ReaderScreen}
              options={{ detachPreviousScreen: false }}
            />
            <Stack.Screen name="ExtraPage" getComponent={() => ExtraPageScreen} />
            <Stack.Screen name="LogPages" getComponent={() => LogPagesScreen} />
            <Stack.Screen name="EditPages" getComponent={() => EditPagesScreen} />
            <Stack.Screen name="Prayer" getComponent={() => PrayerScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
          </>
        )}
        {!isSignedIn && baseRoute !== 'Restore' && (
          <>
            <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
            <Stack.Screen name="Code" getComponent={() => CodeScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { deviceClock } from './clock';
import { deviceCompass } from './compass';
import { createDeviceConnectivity } from './connectivity';
import { deviceFileStore } from './fileStore';
import { deviceHaptics } from './haptics';
import { deviceLocale } from './locale';
import { deviceLocation } from './location';
import { deviceNotifier } from './notifier';
import { DevicePlayer } from './player';
import { createDeviceRecorder } from './recorder';
import { deviceSecureStore } from './secureStore';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { openDeviceSqlConnection } from './sqlConnection';
import { createSyncSocket } from './syncSocket';
import { DeviceTimePicker } from './TimePicker';
import { deviceTimer } from './timer';
import { deviceWakeLock } from './wakeLock';
import { deviceWidgets } from './widgets';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: deviceClock,
    compass: deviceCompass,
    connectivity: createDeviceConnectivity(),
    createId: randomUUID,
    fetch: (input, init) => fetch(input, init),
    fileStore: deviceFileStore,
    haptics: deviceHaptics,
    hideSplashScreen: SplashScreen.hide,
    locale: deviceLocale,
    location: deviceLocation,
    notifier: deviceNotifier,
    openSqlConnection: openDeviceSqlConnection,
    openSystemSettings: () => void Linking.openSettings(),
    player: new DevicePlayer(),
    preferenceStorage: AsyncStorage,
    recorder: createDeviceRecorder(),
    secureStore: deviceSecureStore,
    sharing: deviceSharing,
    syncSocket: createSyncSocket(apiUrl),
    TimePicker: DeviceTimePicker,
    timer: deviceTimer,
    wakeLock: deviceWakeLock,
    widgets: deviceWidgets,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { deviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import type { Services } from './services';
import { openDeviceSqlConnection } from './sqlConnection';
import { DeviceTimePicker } from './TimePicker';
import { deviceWakeLock } from './wakeLock';
import { deviceNotifier } from './notifier';
import { deviceFileStore } from './fileStore';
import { deviceSharing } from './sharing';
import { createDeviceRecorder } from './recorder';
import { DevicePlayer } from './player';
import { deviceSecureStore } from './secureStore';
import { createSyncSocket } from './syncSocket';
import { deviceTimer } from './timer';
import { deviceCompass } from './compass';
import { deviceWidgets } from './widgets';
import { deviceLocale } from './locale';
import { deviceLocation } from './location';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: deviceClock,
    connectivity: createDeviceConnectivity(),
    createId: randomUUID,
    fetch: (input, init) => fetch(input, init),
    haptics: deviceHaptics,
    hideSplashScreen: SplashScreen.hide,
    openSqlConnection: openDeviceSqlConnection,
    openSystemSettings: () => void Linking.openSettings(),
    preferenceStorage: AsyncStorage,
    TimePicker: DeviceTimePicker,
    notifier: deviceNotifier,
    fileStore: deviceFileStore,
    sharing: deviceSharing,
    recorder: createDeviceRecorder(),
    player: new DevicePlayer(),
    secureStore: deviceSecureStore,
    syncSocket: createSyncSocket(apiUrl),
    timer: deviceTimer,
    compass: deviceCompass,
    widgets: deviceWidgets,
    locale: deviceLocale,
    location: deviceLocation,
    wakeLock: deviceWakeLock,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'devSettings';

export type Permission = 'microphone' | 'location' | 'notifications';

export interface DevSettings {
  clockOffsetMs: number;
  isOffline: boolean;
  /** Fails each database write, as a full disk does. */
  isDiskFull: boolean;
  /** Holds each database read, and the tasks queued behind it, until this is false again. */
  isReadStalled: boolean;
  isReadFailing: boolean;
  deniedPermissions: Permission[];
  serverPort: number;
}

let settings: DevSettings = {
  clockOffsetMs: 0,
  isOffline: false,
  isDiskFull: false,
  isReadStalled: false,
  isReadFailing: false,
  deniedPermissions: [],
  serverPort: 8000,
};
const listeners = new Set<() => void>();

export async function loadDevSettings(): Promise<void> {
  const storedSettings: Partial<DevSettings> = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}',
  );
  settings = { ...settings, ...storedSettings };
}

export function getDevSettings(): DevSettings {
  return settings;
}

export function updateDevSettings(changes: Partial<DevSettings>): void {
  settings = { ...settings, ...changes };
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  listeners.forEach((listener) => listener());
}

export function subscribeToDevSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDevSettings(): DevSettings {
  return useSyncExternalStore(subscribeToDevSettings, getDevSettings);
}

export function isPermissionDenied(permission: Permission): boolean {
  return settings.deniedPermissions.includes(permission);
}

import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';

import type { Clock } from './clock';
import type { Compass } from './compass';
import type { Connectivity } from './connectivity';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { LocaleService } from './locale';
import type { LocationService } from './location';
import type { Notifier } from './notifier';
import type { Player } from './player';
import type { Recorder } from './recorder';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { SqlConnection } from './sqlConnection';
import type { SyncSocket } from './syncSocket';
import type { TimePickerProps } from './TimePicker';
import type { Timer } from './timer';
import type { WakeLock } from './wakeLock';
import type { Widgets } from './widgets';

/** Every device capability. An entry point passes them to `App`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  compass: Compass;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  createId: () => string;
  fetch: typeof fetch;
  fileStore: FileStore;
  haptics: Haptics;
  hideSplashScreen: () => void;
  locale: LocaleService;
  location: LocationService;
  notifier: Notifier;
  openSqlConnection: () => Promise<SqlConnection>;
  /** Opens Dawr's page in the phone's settings. */
  openSystemSettings: () => void;
  player: Player;
  preferenceStorage: Storage;
  recorder: Recorder;
  secureStore: SecureStore;
  sharing: Sharing;
  syncSocket: SyncSocket;
  TimePicker: ComponentType<TimePickerProps>;
  timer: Timer;
  wakeLock: WakeLock;
  widgets: Widgets;
}

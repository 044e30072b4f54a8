import { advanceDays, advanceSeconds, setClock } from './clock';
import { updateDevSettings } from './devSettings';
import { updateFakeCompass } from './prayer/fakeCompass';
import { selectTheme } from './themeControl';
import { navigationRef } from '../src/navigation/navigationRef';
import type { Services } from '../src/services/services';

function createDevControls(services: Services) {
  return {
    services,
    advanceDays,
    advanceSeconds,
    openReader: (page: number) => navigationRef.navigate('Reader', { page }),
    selectTheme,
    setClock,
    updateDevSettings,
    updateFakeCompass,
  };
}

declare global {
  var devControls: ReturnType<typeof createDevControls>;
}

/** Gives browser tests and the console the dev menu's actions, as the global `devControls`. */
export function exposeDevControls(services: Services): void {
  globalThis.devControls = createDevControls(services);
}

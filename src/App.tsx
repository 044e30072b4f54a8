import { weakMapMemoize } from '@reduxjs/toolkit';
import type { PropsWithChildren } from 'react';

import { AppProviders } from './AppProviders';
import { AppRoot } from './navigation/AppRoot';
import type { Services } from './services/services';
import { createStore } from './store/createStore';

/**
 * Android mounts `App` again in the same JavaScript runtime when it recreates the activity.
 * A second store would sync and write to the database beside the first.
 */
const getStore = weakMapMemoize(createStore);

/** `children` are drawn over the screens. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <AppProviders services={services} store={getStore(services)}>
      <AppRoot />
      {children}
    </AppProviders>
  );
}

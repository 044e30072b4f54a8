import { type PropsWithChildren, useState } from 'react';

import { AppProviders } from './AppProviders';
import { AppRoot } from './navigation/AppRoot';
import type { Services } from './services/services';
import { createStore } from './store/createStore';

/** `children` are drawn over the screens. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createStore(services));
  return (
    <AppProviders services={services} store={store}>
      <AppRoot />
      {children}
    </AppProviders>
  );
}

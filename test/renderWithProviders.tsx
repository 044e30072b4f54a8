import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createTestStore, type TestDevice } from './createTestStore';
import { AppProviders } from '../src/AppProviders';

/** Renders `element` inside the app's providers. Pass `<AppRoot />` for the whole app. */
export async function renderWithProviders(
  element: ReactElement,
  device: TestDevice = createTestStore(),
) {
  render(
    <AppProviders services={device.services} store={device.store}>
      {element}
    </AppProviders>,
  );
  // Lets the stored preferences load.
  await act(async () => {});
  return device;
}

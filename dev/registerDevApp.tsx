import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { createDevServices } from './createDevServices';
import { exposeDevControls } from './devControls';
import { DevMenu } from './DevMenu';
import { loadDevSettings } from './devSettings';
import { FakeLayoutRoot } from './language/FakeLayoutRoot';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { registerAndroidWidgetTask } from '../src/widgets/android/widgetHost';

const LayoutRoot = Platform.OS === 'web' ? FakeLayoutRoot : Fragment;

async function loadServices(): Promise<Services> {
  await loadDevSettings();
  const services = createDevServices();
  exposeDevControls(services);
  return services;
}

const servicesPromise = loadServices();

function DevApp() {
  const [services, setServices] = useState<Services>();
  useEffect(() => void servicesPromise.then(setServices), []);
  if (!services) return null;
  return (
    <LayoutRoot>
      <App services={services}>
        <DevMenu />
      </App>
    </LayoutRoot>
  );
}

export function registerDevApp(): void {
  void preventAutoHideAsync();
  registerRootComponent(DevApp);
  if (Platform.OS === 'android') registerAndroidWidgetTask();
}

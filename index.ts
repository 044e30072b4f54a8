import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { parseApiUrl } from './src/api/parseApiUrl';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));

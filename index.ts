import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { parseApiUrl } from './src/api/parseApiUrl';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { registerAndroidWidgetTask } from './src/widgets/android/widgetHost';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
if (Platform.OS === 'android') registerAndroidWidgetTask();

import { registerDevApp } from './registerDevApp';

// react-native-web throws and catches an exception as it loads. With developer tools attached and
// the bundle's top level on the stack, Chromium parses the whole bundle again for that stack trace.
if (process.env.EXPO_OS === 'web') queueMicrotask(() => registerDevApp());
else registerDevApp();

import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['dawr://'],
  config: { screens: { Tabs: { screens: { Today: 'today' } } } },
};

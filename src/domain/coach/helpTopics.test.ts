// A new screen or a renamed control fails here until helpTopics.json follows.
import { buildHelpText } from './request';
import { en } from '../../i18n/en';
import type { RootStackParams, TabParams } from '../../navigation/routes';

type ScreenName = keyof TabParams | Exclude<keyof RootStackParams, 'Tabs'>;

const NAMES_BY_SCREEN: Record<ScreenName, string> = {
  Today: en.common.tabs.today,
  Memorized: en.common.tabs.memorized,
  Progress: en.common.tabs.progress,
  Coach: en.common.tabs.coach,
  Settings: en.common.tabs.settings,
  Welcome: 'Welcome',
  SignIn: 'Sign in',
  Code: '6-digit code',
  Setup: 'Setup',
  Reader: 'Reader',
  ExtraPage: 'Extra page',
  Prayer: 'Prayer times',
  About: 'About',
};

test.each(Object.entries(NAMES_BY_SCREEN))(
  'the help text covers the %s screen',
  (_screen, name) => {
    expect(buildHelpText()).toContain(name);
  },
);

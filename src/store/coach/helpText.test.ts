import { buildHelpText } from './helpText';
import { en } from '../../i18n/en';
import { activateLanguage } from '../../i18n/i18n';
import type { RootStackParams, TabParams } from '../../navigation/routes';

type ScreenName = keyof TabParams | Exclude<keyof RootStackParams, 'Tabs'>;

/** A new screen does not compile until it has an entry here. */
const PHRASES_BY_SCREEN: Record<ScreenName, string> = {
  Today: `${en.common.tabs.today} tab`,
  Memorized: `${en.common.tabs.memorized} tab`,
  Progress: `${en.common.tabs.progress} tab`,
  Coach: `${en.common.tabs.coach} tab`,
  Settings: `${en.common.tabs.settings} tab`,
  Welcome: 'welcome screen',
  SignIn: en.account.signIn.action,
  Code: '6-digit code',
  Restore: 'restores history',
  Setup: 'Setup',
  Reader: 'Reader',
  ExtraPage: en.today.extraPage.title,
  LogPages: en.routines.log.title,
  EditPages: en.memorized.edit,
  Prayer: en.prayer.title,
  About: en.about.title,
  Privacy: en.about.privacy.title,
  Licenses: en.about.licenses.title,
};

afterEach(() => activateLanguage('en'));

test.each(Object.entries(PHRASES_BY_SCREEN))('the help text covers %s', (_screen, phrase) => {
  expect(buildHelpText()).toContain(phrase);
});

test.each([
  ['en', 'Edit pages adds or removes pages'],
  ['ar', 'تعديل المحفوظ adds or removes pages'],
] as const)('the help text names a control by its %s label', async (language, expected) => {
  await activateLanguage(language);
  expect(buildHelpText()).toContain(expected);
});

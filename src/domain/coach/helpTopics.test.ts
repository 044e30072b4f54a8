// A new screen or a renamed control fails here until helpTopics.json follows.
import { buildHelpText } from './request';
import { en } from '../../i18n/en';
import type { RootStackParams, TabParams } from '../../navigation/routes';
import { DEFAULT_SETTINGS, MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '../settings';

type ScreenName = keyof TabParams | Exclude<keyof RootStackParams, 'Tabs'>;

const PHRASES_BY_SCREEN: Record<ScreenName, string> = {
  Today: `${en.common.tabs.today} tab`,
  Memorized: `${en.common.tabs.memorized} tab`,
  Progress: `${en.common.tabs.progress} tab`,
  Coach: `${en.common.tabs.coach} tab`,
  Settings: `${en.common.tabs.settings} tab`,
  Welcome: 'Welcome',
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

const CONTROL_LABELS = [
  ...Object.values(en.common.strength),
  ...Object.values(en.progress.tabs),
  en.account.backup.label,
  en.account.deleteAccount.label,
  en.account.eraseGuest.label,
  en.account.signOut.label,
  en.appearance.title,
  en.cycle.title,
  en.dataTransfer.export.label,
  en.dataTransfer.import.label,
  en.language.title,
  en.memorized.page.reviseNow,
  en.prayer.adjustments.title,
  en.prayer.location.title,
  en.prayer.madhab.label,
  en.prayer.method.label,
  en.progress.insights.average,
  en.progress.insights.coverage,
  en.progress.insights.longestStreak,
  en.progress.insights.mistakes,
  en.progress.report.title,
  en.reader.dock.finish,
  en.reader.dock.hideText,
  en.reader.dock.timer,
  en.reader.options.largeText,
  en.reader.options.opensNextPage,
  en.reader.options.showsFirstWords,
  en.reader.similar.title,
  en.reciter.listen,
  en.reciter.repeat.title,
  en.reciter.speed.title,
  en.reciter.storage.cache,
  en.reciter.storage.download,
  en.recordings.record,
  en.reminders.title,
  en.routines.continueFrom.title,
  en.routines.lighten.label,
  en.routines.pause.label,
  en.routines.resume.button,
];

test.each(Object.entries(PHRASES_BY_SCREEN))('the help text covers %s', (_screen, phrase) => {
  expect(buildHelpText()).toContain(phrase);
});

test('the help text names each control by its current label', () => {
  expect(CONTROL_LABELS.filter((label) => !buildHelpText().includes(label))).toEqual([]);
});

test('the help text states the real range and default of the cycle', () => {
  expect(buildHelpText()).toContain(
    `${MIN_CYCLE_DAYS}-${MAX_CYCLE_DAYS} days, default ${DEFAULT_SETTINGS.cycleDays}`,
  );
});

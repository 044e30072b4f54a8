import type { TFunction } from 'i18next';

import { DEFAULT_SETTINGS, MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '../../domain/settings';
import { i18n } from '../../i18n/i18n';

/**
 * Describes the app to the coach's model: in English, but with the labels of the active language.
 * The server cuts the last topics first when a long question leaves too little context.
 */
export function buildHelpText(): string {
  return listTopics(i18n.t)
    .map((sentences) => sentences.join(' '))
    .join('\n');
}

function listTopics(t: TFunction): string[][] {
  return [
    [
      'Schedule:',
      `The daily amount is memorized pages divided by the cycle length (${MIN_CYCLE_DAYS}-${MAX_CYCLE_DAYS} days, default ${DEFAULT_SETTINGS.cycleDays}), rounded up.`,
      'Memorized pages rotate in page order.',
      'Unrevised pages carry over and come first; a day holds at most twice the daily amount, so the round takes longer instead.',
      "Next come weak pages unrevised for 3 days or more, oldest first; once any page has waited longer than the cycle, they take at most half of a day's new pages.",
      'An extra page counts and skips its next turn within one cycle.',
      `A page's strength is its latest rating, or ${t('common.strength.new')}.`,
      'Added pages start tomorrow; removed pages keep their history.',
      'A longer cycle shortens today; a shorter one starts tomorrow.',
      'The streak counts days in a row with a revision; a day that reaches midnight with none is missed and resets it.',
    ],
    [
      `${t('common.tabs.today')} tab:`,
      "Shows today's pages, progress, streak, Hijri date and next prayer.",
      `Tap a page to open the reader, or ${t('today.extraPage.title')} for any memorized page.`,
      `The three-dot menu has ${t('routines.log.title')} (rate pages recited from paper or in prayer, today or yesterday; untimed),`,
      `${t('routines.lighten.label')} (after a carry-over, cuts today to the daily amount and moves the rest to the next days)`,
      `and ${t('routines.pause.label')} (no pages, reminders or missed days until ${t('routines.resume.button')}; the streak is kept).`,
    ],
    [
      'Reader:',
      `Shows the printed page, also offline, with ${t('reader.dock.timer')}, ${t('recordings.record')} (up to 30 minutes), ${t('reciter.listen')}, ${t('reader.dock.hideText')} and ${t('reader.dock.finish')},`,
      `which saves the revision as ${t('common.strength.strong')}, ${t('common.strength.okay')} or ${t('common.strength.weak')}, then offers ${t('common.undo')}.`,
      'Without the timer, the time spent in the reader is saved.',
      "If the microphone was denied, recording is disabled until it is allowed in the phone's settings.",
      'With the text hidden, a tap reveals the next word, and a tap on an ayah number reveals up to it.',
      "The previous page's last words are a cue.",
      'Hold a word to mark a mistake; a mark fades after 3 clean revisions.',
      `Hold an ayah number for ${t('reader.similar.title')} in memorized pages.`,
      `${t('reader.options.title')}: ${t('reader.options.showsFirstWords')}, ${t('reader.options.opensNextPage')}, ${t('reader.options.largeText')}.`,
      `The player has ${t('reciter.title')}, ${t('reciter.speed.title')} and ${t('reciter.repeat.title')} (page, each ayah or a range); a page's audio needs a connection the first time.`,
      'Surahs not marked as memorized are dimmed, and the reciter skips them.',
    ],
    [
      `${t('common.tabs.memorized')} tab:`,
      "Maps each page's strength.",
      `Tap a page for its history and ${t('memorized.page.reviseNow')}.`,
      `${t('memorized.edit')} adds or removes pages, surahs or juz.`,
    ],
    [
      `${t('common.tabs.progress')} tab:`,
      `${t('progress.tabs.calendar')} colours days by pages revised; tap a day, then a revision, to re-rate or delete it.`,
      `A day is ${t('progress.calendar.status.done')} when every planned page is revised, ${t('progress.calendar.status.partial')} when some pages are, and ${t('progress.calendar.status.missed')} when none is.`,
      `${t('progress.tabs.insights')} has a 30-day chart, ${t('progress.insights.coverage')} (share of pages revised within the last cycle), ${t('progress.insights.average')} (only times of 5 s to 2 h),`,
      `${t('progress.insights.longestStreak')}, ${t('progress.insights.weakPages')}, ${t('progress.insights.mistakes')} and ${t('progress.report.title')}, to share with a teacher.`,
      `${t('progress.tabs.recordings')} plays, shares, deletes or backs up each recording.`,
    ],
    [
      `${t('common.tabs.settings')} tab:`,
      `Has ${t('cycle.title')}, ${t('reminders.title')} (none on a finished day), ${t('routines.continueFrom.title')} (tomorrow starts there, with nothing carried over), prayer settings,`,
      `${t('reciter.title')}, ${t('reciter.storage.download')}, ${t('reciter.storage.cache')} (to clear it),`,
      `${t('appearance.title')} (six themes; ${t('appearance.themeNames.night')} darkens the page), ${t('language.title')} (English or Arabic) and ${t('account.section')}.`,
      `${t('dataTransfer.export.label')} and ${t('dataTransfer.import.label')} move everything but recordings to another phone.`,
    ],
    [
      'Account:',
      'It is optional.',
      `${t('account.signIn.action')} sends a 6-digit code, keeps guest data, restores history and syncs phones.`,
      `${t('account.backup.label')} uploads only the recordings marked ${t('recordings.backup.label')}.`,
      `${t('account.signOut.label')} deletes nothing.`,
      `${t('account.deleteAccount.label')}, or a guest's ${t('account.eraseGuest.label')}, cannot be undone.`,
    ],
    [
      'Prayer times and Qibla:',
      "Tap the next prayer on the first tab for the day's times and a compass, worked out offline.",
      `The settings are ${t('prayer.location.title')} (the phone's, or typed coordinates; never sent), ${t('prayer.method.label')},`,
      `${t('prayer.madhab.label')} (${t('prayer.madhab.names.standard')} or ${t('prayer.madhab.names.hanafi')}) and ${t('prayer.adjustments.title')}, to match a mosque.`,
    ],
    [
      'Widgets:',
      "Hold the phone's Home Screen or Lock Screen to add one.",
      "It shows today's progress, the next prayer and the Qibla from north.",
    ],
    [
      `${t('common.tabs.coach')} tab:`,
      'It needs an account and a connection, and has a switch in the settings.',
      "The coach cannot see today's assigned pages, hear recordings or change anything.",
      'The bin icon clears the chat.',
    ],
    [
      'Setup:',
      `After the welcome screen (sign in, or ${t('welcome.continueAsGuest')}), mark what is memorized and set the cycle, reminder, starting page and location.`,
    ],
    [
      `${t('about.title')}:`,
      `In the settings, with ${t('about.privacy.title')}, ${t('about.credits.title')} and ${t('about.licenses.title')}.`,
      'Dawr is free and has no advertising.',
    ],
  ];
}

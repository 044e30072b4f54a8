import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AboutRow } from './AboutRow';
import { AudioSection } from './audio/AudioSection';
import { CycleRow } from './CycleRow';
import { LanguageRow } from './language/LanguageRow';
import { ReminderRow } from './ReminderRow';
import { ThemeSwatches } from './ThemeSwatches';
import { ListSection } from '../../components/list/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';
import { AccountActionsSection } from '../account/AccountActionsSection';
import { AccountSection } from '../account/AccountSection';
import { ExportRow } from '../dataTransfer/ExportRow';
import { ImportRow } from '../dataTransfer/ImportRow';
import { PrayerSettingsSection } from '../prayer/settings/PrayerSettingsSection';
import { ContinueFromRow } from '../routines/continueFrom/ContinueFromRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
      <Sheet>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        >
          <ListSection title={t('settings.revision')}>
            <CycleRow />
            <ReminderRow />
            <ContinueFromRow />
          </ListSection>
          <PrayerSettingsSection />
          <AudioSection />
          <ListSection title={t('appearance.title')}>
            <ThemeSwatches />
            <LanguageRow />
          </ListSection>
          <AccountSection />
          <ListSection title={t('dataTransfer.section')}>
            <ExportRow />
            <ImportRow />
          </ListSection>
          <ListSection>
            <AboutRow />
          </ListSection>
          <AccountActionsSection />
        </ScrollView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter },
  compactContent: { paddingHorizontal: spacing.md },
});

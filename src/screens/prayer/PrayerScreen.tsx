import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QiblaCompass } from './compass/QiblaCompass';
import { PrayerSheet } from './settings/PrayerSheet';
import type { PanelName } from './settings/types';
import { DayTimetable } from './times/DayTimetable';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { useSheetItem } from '../../components/useSheetItem';
import { getQiblaBearing } from '../../domain/prayer/qibla';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/location/selectors';

export function PrayerScreen({ navigation }: RootScreenProps<'Prayer'>) {
  const { t } = useTranslation();
  const options = useAppSelector(selectPrayerOptions);
  const sheet = useSheetItem<PanelName>();
  const openLocationPanel = () => sheet.open('location');
  return (
    <Screen>
      <StackHeader
        title={t('prayer.title')}
        subtitle={options ? t(`prayer.method.names.${options.calcMethod}`) : undefined}
        onBack={navigation.goBack}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('prayer.menu.open')}
            onPress={() => sheet.open('menu')}
          />
        }
      />
      {options ? (
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <QiblaCompass bearing={getQiblaBearing(options)} onRequestLocation={openLocationPanel} />
          <DayTimetable options={options} />
        </ScrollView>
      ) : (
        <Sheet>
          <EmptyState
            icon="location-outline"
            title={t('prayer.location.emptyTitle')}
            message={t('prayer.location.rationale')}
          >
            <Button label={t('prayer.location.set')} onPress={openLocationPanel} />
          </EmptyState>
        </Sheet>
      )}
      <PrayerSheet {...sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

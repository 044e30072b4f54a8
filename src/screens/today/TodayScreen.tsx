import { StyleSheet, View } from 'react-native';

import { TodayHeader } from './TodayHeader';
import { TodayPageList } from './TodayPageList';
import { TodaySummary } from './TodaySummary';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentPause } from '../../store/plan/routineSelectors';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';
import { PrayerStrip } from '../prayer/PrayerStrip';
import { PausedSummary } from '../routines/PausedSummary';

export function TodayScreen() {
  const pause = useAppSelector(selectCurrentPause);
  const gap = useIsCompact() ? spacing.sm : spacing.lg;
  return (
    <Screen>
      <View style={[styles.overview, { gap, paddingBottom: gap }]}>
        <TodayHeader />
        {pause ? <PausedSummary pause={pause} /> : <TodaySummary />}
        <PrayerStrip />
      </View>
      <Sheet>
        <TodayPageList />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { paddingHorizontal: spacing.gutter } });

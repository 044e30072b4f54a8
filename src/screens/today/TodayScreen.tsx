import { StyleSheet, View } from 'react-native';

import { TodayHeader } from './TodayHeader';
import { TodayPageList } from './TodayPageList';
import { TodaySummary } from './TodaySummary';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

export function TodayScreen() {
  const gap = useIsCompact() ? spacing.sm : spacing.lg;
  return (
    <Screen>
      <View style={[styles.overview, { gap, paddingBottom: gap }]}>
        <TodayHeader />
        <TodaySummary />
      </View>
      <Sheet>
        <TodayPageList />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { paddingHorizontal: spacing.gutter } });

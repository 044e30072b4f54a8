import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePublishedTimeline } from './fakeWidgets';
import { renderWidgetNode } from './renderWidgetNode';
import { AppText } from '../../src/components/AppText';
import { LeftToRightView } from '../../src/components/LeftToRightView';
import { Stepper } from '../../src/components/Stepper';
import { useCurrentTime } from '../../src/screens/prayer/useCurrentTime';
import { radii, spacing } from '../../src/theme/tokens';
import { TodayWidget } from '../../src/widgets/android/TodayWidget';

/** Typical sizes in dp, by launcher cells. */
const WIDGET_SIZES = {
  '4x2': { width: 320, height: 156 },
  '2x2': { width: 156, height: 156 },
  '2x1': { width: 130, height: 70 },
  '3x1': { width: 236, height: 84 },
};

/** Draws the Android widget from the last published timeline, now or on a later day. */
export function WidgetGallery() {
  const timeline = usePublishedTimeline();
  const [dayCount, setDayCount] = useState(0);
  const now = addDays(useCurrentTime(), dayCount).getTime();
  if (!timeline) return null;
  return (
    <>
      <Stepper
        value={dayCount}
        valueText={String(dayCount)}
        min={0}
        max={7}
        decreaseLabel="Preview a day earlier"
        increaseLabel="Preview a day later"
        onChange={setDayCount}
      >
        <AppText variant="caption">Days with the app closed: {dayCount}</AppText>
      </Stepper>
      {/* As on Android, the widget applies its direction itself. */}
      <LeftToRightView testID="widget-gallery" style={styles.gallery}>
        {Object.entries(WIDGET_SIZES).map(([sizeName, size]) => (
          <View key={sizeName} testID={`widget-${sizeName}`} style={size}>
            {renderWidgetNode(<TodayWidget timeline={timeline} now={now} {...size} />)}
          </View>
        ))}
      </LeftToRightView>
    </>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: '#2f2c4a',
  },
});

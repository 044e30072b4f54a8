import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fakeCompass,
  type FakeCompassState,
  getFakeCompassState,
  updateFakeCompass,
} from './fakeCompass';
import { WidgetGallery } from './WidgetGallery';
import { ListSection } from '../../src/components/list/ListSection';
import { SwitchRow } from '../../src/components/list/SwitchRow';
import { PillButton } from '../../src/components/PillButton';
import { normalizeDegrees } from '../../src/domain/prayer/angles';
import { useServices } from '../../src/services/ServicesContext';
import { spacing } from '../../src/theme/tokens';

const TURN_DEGREES = [-45, -5, 5, 45];
const COMPASS_STATUSES = ['reliable', 'tilted', 'uncalibrated', 'missing'] as const;

/** The controls of the browser's compass and widgets. A phone has the real ones. */
export function PrayerDevSection() {
  const [compassState, setCompassState] = useState(getFakeCompassState);
  const [isGalleryVisible, setIsGalleryVisible] = useState(false);
  if (useServices().compass !== fakeCompass) return null;

  function changeCompass(changes: Partial<FakeCompassState>) {
    updateFakeCompass(changes);
    setCompassState(getFakeCompassState());
  }

  return (
    <>
      <ListSection title={`Compass: ${compassState.heading}°`}>
        <View style={styles.buttons}>
          {TURN_DEGREES.map((degrees) => (
            <PillButton
              key={degrees}
              label={`${degrees > 0 ? '+' : ''}${degrees}°`}
              onPress={() =>
                changeCompass({ heading: normalizeDegrees(compassState.heading + degrees) })
              }
            />
          ))}
          {COMPASS_STATUSES.map((status) => (
            <PillButton
              key={status}
              label={status}
              isHighlighted={status === compassState.status}
              onPress={() => changeCompass({ status })}
            />
          ))}
        </View>
      </ListSection>
      <ListSection title="Widgets">
        <SwitchRow
          label="Preview the Android widget"
          isOn={isGalleryVisible}
          onChange={setIsGalleryVisible}
        />
      </ListSection>
      {isGalleryVisible && <WidgetGallery />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});

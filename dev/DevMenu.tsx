import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TestLoginSection } from './account/TestLoginSection';
import { advanceDays, advanceSeconds, offsetClock } from './clock';
import { type Permission, updateDevSettings, useDevSettings } from './devSettings';
import { PrayerDevSection } from './prayer/PrayerDevSection';
import { SampleHistorySection } from './samples/SampleHistorySection';
import { useThemeControl } from './themeControl';
import { BottomSheet } from '../src/components/BottomSheet';
import { Icon } from '../src/components/Icon';
import { ListSection } from '../src/components/list/ListSection';
import { SwitchRow } from '../src/components/list/SwitchRow';
import { PillButton } from '../src/components/PillButton';
import { Touchable } from '../src/components/Touchable';
import { spacing } from '../src/theme/tokens';

const FAULTS = [
  { setting: 'isOffline', label: 'Offline' },
  { setting: 'isDiskFull', label: 'Disk full' },
  { setting: 'isReadStalled', label: 'Stall reads' },
  { setting: 'isReadFailing', label: 'Fail reads' },
] as const;
const PERMISSIONS: Permission[] = ['microphone', 'location', 'notifications'];

/** A handle on the screen's end edge that opens the development tools. */
export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const { deniedPermissions, ...settings } = useDevSettings();
  useThemeControl();

  function setPermissionDenied(permission: Permission, isDenied: boolean) {
    const others = deniedPermissions.filter((denied) => denied !== permission);
    updateDevSettings({ deniedPermissions: isDenied ? [...others, permission] : others });
  }

  return (
    <>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="construct" size={10} />
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title="Dev menu"
        subtitle={new Date(offsetClock.now()).toString()}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.clockButtons}>
          <PillButton label="−1 day" onPress={() => advanceDays(-1)} />
          <PillButton label="+1 hour" onPress={() => advanceSeconds(3600)} />
          <PillButton label="+1 day" onPress={() => advanceDays(1)} />
          <PillButton label="Real time" onPress={() => updateDevSettings({ clockOffsetMs: 0 })} />
        </View>
        <ListSection title="Faults">
          {FAULTS.map(({ setting, label }) => (
            <SwitchRow
              key={setting}
              label={label}
              isOn={settings[setting]}
              onChange={(isOn) => updateDevSettings({ [setting]: isOn })}
            />
          ))}
          {PERMISSIONS.map((permission) => (
            <SwitchRow
              key={permission}
              label={`Deny ${permission}`}
              isOn={deniedPermissions.includes(permission)}
              onChange={(isOn) => setPermissionDenied(permission, isOn)}
            />
          ))}
        </ListSection>
        <SampleHistorySection onLoaded={() => setIsOpen(false)} />
        <TestLoginSection onSignedIn={() => setIsOpen(false)} />
        <PrayerDevSection />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '22%',
    end: 0,
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: 8,
    borderBottomStartRadius: 8,
    backgroundColor: 'rgba(0, 0, 0, 0.35)',
  },
  clockButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});

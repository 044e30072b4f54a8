import { saveSettings } from '../../db/repositories/settings';
import type { SettingKey, Settings } from '../../domain/settings';
import { commitEvent } from '../plan/commit';
import { settingsChanged } from '../plan/events';
import type { AppThunk } from '../types';

/** The settings that affect the schedule have their own thunks in `../plan`. */
type IndependentSettingKey = Exclude<SettingKey, 'cycleDays' | 'continueFrom'>;

export function changeSetting<Key extends IndependentSettingKey>(
  key: Key,
  value: Settings[Key],
): AppThunk<Promise<void>> {
  return commitEvent(async (scope) => {
    const changes = { [key]: value };
    await saveSettings(scope, changes);
    return settingsChanged(changes);
  });
}

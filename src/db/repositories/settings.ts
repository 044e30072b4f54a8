import { DEFAULT_SETTINGS, type SettingKey, type Settings } from '../../domain/settings';
import { settings } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { matchLiveRows, saveRows } from '../syncedRows';

/** Returns the user's settings, with the default for each key that has no row. */
export async function getSettings({ db, userId }: ReadScope): Promise<Settings> {
  const rows = await db
    .select({ key: settings.key, value: settings.value })
    .from(settings)
    .where(matchLiveRows(settings, userId));
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

/** Stores one row for each key of `changes`, also if its value is the default. */
export async function saveSettings(scope: WriteScope, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({ key: key as SettingKey, value }));
  await saveRows(scope, settings, rows);
}

import { getSettings, saveSettings } from './settings';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { DEFAULT_SETTINGS } from '../../domain/settings';

test('returns the default for each key that has no row', async () => {
  const { read, write } = await createTestDatabase();
  await write((scope) => saveSettings(scope, { cycleDays: 14 }));
  expect(await read(getSettings)).toEqual({ ...DEFAULT_SETTINGS, cycleDays: 14 });
});

test.each([
  { reminderTime: null },
  { reminderTime: '09:00' },
  { coachEnabled: true },
  { continueFrom: { page: 590, date: '2027-03-02' } },
])('reads back %j with its type', async (changes) => {
  const { read, write } = await createTestDatabase();
  await write((scope) => saveSettings(scope, changes));
  expect(await read(getSettings)).toMatchObject(changes);
});

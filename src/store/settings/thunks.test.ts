import { selectSettings } from './selectors';
import { changeSetting } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { settings } from '../../db/schema';

test('changeSetting updates the store', async () => {
  const { dispatch, select } = await createPlanDriver();
  await dispatch(changeSetting('asrMadhab', 'hanafi'));
  expect(select(selectSettings).asrMadhab).toBe('hanafi');
});

test('changeSetting keeps a row for a setting that returns to its default', async () => {
  const { database, dispatch } = await createPlanDriver();
  await dispatch(changeSetting('asrMadhab', 'hanafi'));
  await dispatch(changeSetting('asrMadhab', 'standard'));
  expect(await database.read((db) => db.select().from(settings))).toMatchObject([
    { key: 'asrMadhab', value: 'standard', deletedAt: null },
  ]);
});

import {
  listEntryIds,
  listPages,
  removePage,
  revisePage,
  selectState,
} from '../../test/sync/actions';
import { createTwoDevices, syncDevices } from '../../test/sync/devices';
import { selectStreak } from '../store/plan/selectors';
import { deleteEntry } from '../store/plan/thunks';
import { selectSettings } from '../store/settings/selectors';
import { changeSetting } from '../store/settings/thunks';

test('a stale device that syncs last undoes nothing', async () => {
  const { first, second } = await createTwoDevices();
  for (const page of [582, 583, 584]) {
    first.services.clock.advanceDays(1);
    await revisePage(first, page);
  }
  await removePage(first, 590);
  second.services.clock.advanceDays(3);
  await second.store.dispatch(changeSetting('reciterId', 2));

  await syncDevices(first, second, first);

  for (const device of [first, second]) {
    expect(await listEntryIds(device)).toHaveLength(3);
    expect(selectState(device, selectStreak).current).toBe(3);
    expect(selectState(device, selectSettings).reciterId).toBe(2);
    expect(listPages(device)).not.toContain(590);
  }
});

test('the later edit wins, also if it is pushed first', async () => {
  const { first, second } = await createTwoDevices();
  await second.store.dispatch(changeSetting('reciterId', 2));
  first.services.clock.advanceSeconds(1);
  await first.store.dispatch(changeSetting('reciterId', 1));

  await syncDevices(first, second);

  expect(selectState(second, selectSettings).reciterId).toBe(1);
});

test("the server's row wins a tie", async () => {
  const { first, second } = await createTwoDevices();
  await first.store.dispatch(changeSetting('reciterId', 1));
  await second.store.dispatch(changeSetting('reciterId', 2));

  await syncDevices(first, second);

  expect(selectState(second, selectSettings).reciterId).toBe(1);
});

test('a null setting reaches another device', async () => {
  const { first, second } = await createTwoDevices();
  await first.store.dispatch(changeSetting('reminderTime', null));
  await syncDevices(first, second);
  expect(selectState(second, selectSettings).reminderTime).toBeNull();
});

test('a deletion on a device whose clock is a day behind reaches the other', async () => {
  const { first, second } = await createTwoDevices();
  const entryId = await revisePage(first);
  await syncDevices(first, second);
  second.services.clock.advanceDays(-1);

  await second.store.dispatch(deleteEntry(entryId));
  await syncDevices(second, first);

  expect(await listEntryIds(first)).toEqual([]);
});

import { askCoach } from './askThunks';
import { draftChanged, selectDraft } from './draftSlice';
import { clearThread, editQuestion } from './threadThunks';
import { createCoachStore, readThread } from '../../../test/createCoachStore';
import { addDevice, syncDevices } from '../../../test/sync/devices';
import { signOut } from '../session/signInThunks';

test('the thread reaches another device', async () => {
  const device = await createCoachStore();
  await device.store.dispatch(askCoach('Question'));
  await syncDevices(device);

  const otherDevice = await addDevice(device.server);

  expect((await readThread(otherDevice)).texts).toEqual(['Question', 'Reply']);
});

test('clearing the thread clears it on another device', async () => {
  const device = await createCoachStore();
  await device.store.dispatch(askCoach('Question'));
  await syncDevices(device);
  const otherDevice = await addDevice(device.server);

  await otherDevice.store.dispatch(clearThread());
  await syncDevices(otherDevice, device);

  expect((await readThread(device)).texts).toEqual([]);
});

test('a reply that arrives after the thread was cleared is dropped', async () => {
  const device = await createCoachStore();
  device.coachRoute.mockImplementation(async () => {
    await device.store.dispatch(clearThread());
    return Response.json({ text: 'Reply' });
  });

  await device.store.dispatch(askCoach('Question'));

  expect((await readThread(device)).texts).toEqual([]);
});

test('editing moves the question in front of the draft', async () => {
  const device = await createCoachStore();
  device.coachRoute.mockRejectedValue(new TypeError('Network request failed'));
  await device.store.dispatch(askCoach('Question'));
  device.store.dispatch(draftChanged('Draft'));

  await device.store.dispatch(editQuestion((await readThread(device)).lastMessage));

  expect(selectDraft(device.store.getState())).toBe('Question\nDraft');
  expect((await readThread(device)).texts).toEqual([]);
});

test('signing out drops the draft', async () => {
  const { store } = await createCoachStore();
  store.dispatch(draftChanged('Private draft'));

  await store.dispatch(signOut());

  expect(selectDraft(store.getState())).toBe('');
});

import { selectIsMicrophoneDenied, selectRecorder } from './selectors';
import { checkMicrophonePermission, startRecording } from './startThunks';
import { createReciterDevice } from '../../../test/audio/createReciterDevice';
import { createGuestStore } from '../../../test/createTestStore';
import { flushMicrotasks } from '../../../test/flushMicrotasks';
import { appForegrounded } from '../appEvents';
import { playReciter } from '../reciter/controlThunks';

test('a double tap starts one recording', async () => {
  const { store } = await createGuestStore();

  await Promise.all([store.dispatch(startRecording(600)), store.dispatch(startRecording(600))]);

  expect(selectRecorder(store.getState())).toMatchObject({ status: 'recording', notice: null });
});

test('a full disk prevents the start', async () => {
  const { store, services } = await createGuestStore();
  services.fileStore.isDiskFull = true;

  await store.dispatch(startRecording(600));

  expect(selectRecorder(store.getState())).toMatchObject({ status: 'idle', notice: 'diskFull' });
});

describe('the microphone permission', () => {
  async function refusePrompt() {
    const device = await createGuestStore();
    device.services.recorder.permission = 'requestable';
    await device.store.dispatch(startRecording(600));
    return device;
  }

  test('is not denied before the first prompt', async () => {
    const { store, services } = await createGuestStore();
    services.recorder.permission = 'requestable';

    await store.dispatch(checkMicrophonePermission());

    expect(selectIsMicrophoneDenied(store.getState())).toBe(false);
  });

  test('stays denied after a refused prompt', async () => {
    const { store } = await refusePrompt();

    await store.dispatch(checkMicrophonePermission());

    expect(selectIsMicrophoneDenied(store.getState())).toBe(true);
  });

  test('is checked again on return to the app', async () => {
    const { store, services } = await refusePrompt();
    services.recorder.permission = 'granted';

    store.dispatch(appForegrounded());
    await flushMicrotasks();

    expect(selectIsMicrophoneDenied(store.getState())).toBe(false);
  });
});

describe('the reciter', () => {
  test('stops when a recording starts', async () => {
    const { store, player } = await createReciterDevice();
    await store.dispatch(playReciter(600));

    await store.dispatch(startRecording(600));

    expect(player.request).toBeNull();
  });

  test('does not start during a recording', async () => {
    const { store, player } = await createReciterDevice();
    await store.dispatch(startRecording(600));

    await store.dispatch(playReciter(600));

    expect(player.request).toBeNull();
  });
});

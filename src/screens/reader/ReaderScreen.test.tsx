import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, View } from 'react-native';

import * as pageViewModule from './page/PageView';
import { ReaderScreen } from './ReaderScreen';
import { createGuestStore, type TestDevice } from '../../../test/createTestStore';
import { renderWithProviders } from '../../../test/renderWithProviders';
import type { RootStackParams } from '../../navigation/routes';
import { selectTodayEntries } from '../../store/plan/selectors';
import * as audioThunks from '../../store/reciter/audioThunks';

const Stack = createStackNavigator<RootStackParams>();
const renderPage = jest.spyOn(pageViewModule, 'PageView');
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

let device: TestDevice;

beforeEach(async () => {
  jest.clearAllMocks();
  device = await createGuestStore();
  jest.useFakeTimers();
  const routes = [{ name: 'Tabs' }, { name: 'Reader', params: { page: 604 } }];
  await renderWithProviders(
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
        <Stack.Screen name="Reader" component={ReaderScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    device,
  );
  await advanceSeconds(1);
});

afterEach(() => jest.useRealTimers());

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

async function advanceSeconds(seconds: number) {
  device.services.clock.advanceSeconds(seconds);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function spendSecondsInBackground(seconds: number) {
  const emitAppState = (status: AppStateStatus) =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));
  emitAppState('background');
  await advanceSeconds(seconds);
  emitAppState('active');
}

async function finishPage() {
  await pressButton('Finish');
  await pressButton('Strong');
}

function listEntries() {
  return selectTodayEntries(device.store.getState());
}

test('the screen stays awake until the reader closes', async () => {
  const releaseLock = device.services.wakeLock.acquire.mock.results[0]!.value;
  expect(releaseLock).not.toHaveBeenCalled();

  screen.unmount();

  expect(releaseLock).toHaveBeenCalled();
});

test('the timer counts time in the background', async () => {
  await pressButton('Start timer');
  await spendSecondsInBackground(300);
  await finishPage();

  expect(listEntries()).toMatchObject([{ durationSec: 300 }]);
});

test('without the timer, the duration omits time in the background', async () => {
  await spendSecondsInBackground(300);
  await advanceSeconds(39);
  await finishPage();

  expect(listEntries()).toMatchObject([{ durationSec: 40 }]);
});

test('a second rating while the sheet closes saves nothing', async () => {
  await finishPage();
  const weakButton = screen.getByLabelText('Weak', { includeHiddenElements: true });
  await act(async () => fireEvent.press(weakButton.parent!));

  expect(listEntries()).toMatchObject([{ rating: 'strong' }]);
});

test('Finish saves a running recording with the entry', async () => {
  await pressButton('Record');
  act(() => device.services.recorder.advanceSeconds(10));
  await finishPage();

  expect(listEntries()).toMatchObject([{ recordingId: expect.any(String) }]);
});

test('Android back with a running timer asks first', async () => {
  await pressButton('Start timer');
  const [, handleBackPress] = addBackListener.mock.calls[0]!;

  act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByText('Leave this page?')).toBeOnTheScreen();
});

test('a screen reader reaches the ayah markers of hidden text, but no word', async () => {
  await pressButton('Hide text');

  expect(screen.queryAllByTestId(/^word-/)).toHaveLength(0);
  expect(screen.getAllByLabelText(/^Ayah \d/)).toHaveLength(15);
});

describe('the page does not render again', () => {
  test('on a timer tick', async () => {
    await pressButton('Start timer');
    renderPage.mockClear();

    await advanceSeconds(5);

    expect(screen.getByText('0:05')).toBeOnTheScreen();
    expect(renderPage).not.toHaveBeenCalled();
  });

  test('on recording progress', async () => {
    await pressButton('Record');
    renderPage.mockClear();

    act(() => device.services.recorder.advanceSeconds(7));

    expect(screen.getByText('0:07')).toBeOnTheScreen();
    expect(renderPage).not.toHaveBeenCalled();
  });

  test('on reciter progress, until the next ayah starts', async () => {
    const timings = {
      '112:1': { startMs: 0, ayahStartMs: 0, endMs: 4000 },
      '112:2': { startMs: 4000, ayahStartMs: 4000, endMs: 8000 },
    };
    const audio = { page: 604, reciterId: 1, uri: 'file:///604.mp3', timings };
    jest.spyOn(audioThunks, 'loadPageAudio').mockReturnValue(async () => audio);
    await pressButton('Listen');
    renderPage.mockClear();

    for (const positionMs of [1000, 2000, 3000, 5000, 6000]) {
      act(() => device.services.player.emitStatus({ positionMs }));
    }

    expect(renderPage.mock.calls.map(([props]) => props.playingVerseKey)).toEqual(['112:2']);
  });
});

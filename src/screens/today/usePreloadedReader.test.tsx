import { screen, userEvent } from '@testing-library/react-native';

import { createGuestStore, type TestDevice } from '../../../test/createTestStore';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { AppRoot } from '../../navigation/AppRoot';
import { selectTodayEntries } from '../../store/plan/selectors';

const FIRST_WORD_ID = 'word-78:1-0';

let device: TestDevice;

beforeEach(async () => {
  device = await renderWithProviders(<AppRoot />, await createGuestStore());
  await screen.findByTestId(FIRST_WORD_ID, { includeHiddenElements: true }, { timeout: 30_000 });
});

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function finishPage() {
  await pressButton('Finish');
  await pressButton('Strong');
  return selectTodayEntries(device.store.getState());
}

test('a screen reader does not reach the preloaded page', () => {
  expect(screen.queryByTestId(FIRST_WORD_ID)).toBeNull();
});

test('the preloaded page does not keep the screen awake', () => {
  expect(device.services.wakeLock.acquire).not.toHaveBeenCalled();
});

test('the revision is timed from the tap that opens the page', async () => {
  const { clock } = device.services;
  clock.advanceSeconds(20);
  const startedAt = clock.now();

  await pressButton('Revise page 582');
  clock.advanceSeconds(30);

  expect(await finishPage()).toMatchObject([{ page: 582, startedAt, durationSec: 30 }]);
});

test('a tap on another page opens that page', async () => {
  await pressButton(/^Page 584,/);

  expect(await finishPage()).toMatchObject([{ page: 584 }]);
});

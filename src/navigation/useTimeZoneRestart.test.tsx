import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppRoot } from './AppRoot';
import { createGuestStore } from '../../test/createTestStore';
import { renderWithProviders } from '../../test/renderWithProviders';

async function renderToday() {
  jest.mocked(AppState.addEventListener).mockClear();
  const { services } = await renderWithProviders(<AppRoot />, await createGuestStore());
  await screen.findByText('4 pages to go');
  return services;
}

function enterForeground() {
  return act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
}

test.each([
  { hasTimeZoneChanged: true, restartCount: 1 },
  { hasTimeZoneChanged: false, restartCount: 0 },
])('a return to Today: %j', async ({ hasTimeZoneChanged, restartCount }) => {
  const { locale } = await renderToday();
  locale.hasTimeZoneChanged = hasTimeZoneChanged;

  await enterForeground();

  expect(locale.restartApp).toHaveBeenCalledTimes(restartCount);
});

test('a return to the reader in another time zone does not restart the app', async () => {
  const { locale } = await renderToday();
  await userEvent.press(screen.getByRole('button', { name: 'Revise page 582' }));
  await screen.findByRole('button', { name: 'Finish' });
  locale.hasTimeZoneChanged = true;

  await enterForeground();

  expect(locale.restartApp).not.toHaveBeenCalled();
});

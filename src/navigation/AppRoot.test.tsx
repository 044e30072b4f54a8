import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppRoot } from './AppRoot';
import { createGuestStore, createTestStore } from '../../test/createTestStore';
import { renderWithProviders } from '../../test/renderWithProviders';

async function restartWithFailingDatabase() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await createGuestStore();
  const openSqlConnection = jest
    .fn(services.openSqlConnection)
    .mockRejectedValueOnce(new Error('database is locked'));
  return renderWithProviders(<AppRoot />, createTestStore({ ...services, openSqlConnection }));
}

test('a fresh install opens Welcome', async () => {
  await renderWithProviders(<AppRoot />);

  expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});

test('a failed start hides the splash screen and shows the error screen', async () => {
  const { services } = await restartWithFailingDatabase();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test('a retry after a failed start opens Today with the saved plan', async () => {
  await restartWithFailingDatabase();

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('4 pages to go')).toBeOnTheScreen();
});

test('dawr://today opens Today from another screen', async () => {
  const addLinkListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderWithProviders(<AppRoot />, await createGuestStore());
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  await act(async () => {
    for (const [, onLink] of addLinkListener.mock.calls) onLink({ url: 'dawr://today' });
  });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { AudioSection } from './AudioSection';
import { createGuestStore } from '../../../../test/createTestStore';
import { renderWithProviders } from '../../../../test/renderWithProviders';

jest.useFakeTimers();

async function renderWithUnreadableStorage() {
  const device = await createGuestStore();
  const getDirectorySize = jest
    .spyOn(device.services.fileStore, 'getDirectorySize')
    .mockRejectedValue(new Error('I/O error'));
  await renderWithProviders(
    <NavigationContainer>
      <AudioSection />
    </NavigationContainer>,
    device,
  );
  return { getDirectorySize, retryButton: await screen.findByText('Try again') };
}

test('storage that cannot be measured is not shown as empty', async () => {
  await renderWithUnreadableStorage();

  expect(screen.queryAllByText('None')).toEqual([]);
});

test('a retry measures the storage again', async () => {
  const { getDirectorySize, retryButton } = await renderWithUnreadableStorage();
  getDirectorySize.mockResolvedValue(2000);

  fireEvent.press(retryButton);

  expect(await screen.findAllByText(/^2\skB$/)).toHaveLength(2);
});

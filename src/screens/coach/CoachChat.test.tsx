import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { CoachChat } from './CoachChat';
import { createGuestStore, type TestDevice } from '../../../test/createTestStore';
import { buildCoachThread } from '../../../test/factories/buildCoachThread';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { coachMessages } from '../../db/schema';
import { saveRows } from '../../db/syncedRows';
import { writeUserData } from '../../store/userData/thunks';

jest.useFakeTimers();

let device: TestDevice;

beforeEach(async () => {
  device = await createGuestStore();
  const thread = buildCoachThread(2);
  await device.store.dispatch(writeUserData((scope) => saveRows(scope, coachMessages, thread)));
});

afterEach(() => jest.restoreAllMocks());

function renderChat() {
  return renderWithProviders(
    <NavigationContainer>
      <CoachChat />
    </NavigationContainer>,
    device,
  );
}

test('the suggested prompts are hidden while the keyboard is open', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await renderChat();

  await screen.findByText('Message 2');
  expect(screen.queryByText('How did my week go?')).toBeNull();
});

test('a thread that could not be read is shown after a retry', async () => {
  const connection = await device.services.openSqlConnection();
  await connection.execute('alter table coachMessages rename to unreadableMessages');
  await renderChat();
  const retryButton = await screen.findByText('Try again');
  await connection.execute('alter table unreadableMessages rename to coachMessages');

  fireEvent.press(retryButton);

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

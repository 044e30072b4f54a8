import { render, screen } from '@testing-library/react-native';

import { App } from './App';
import { createGuestStore } from '../test/createTestStore';

const waitForToday = () => screen.findByLabelText(/^Page 582,/, {}, { timeout: 30_000 });

test('a second mount shows Today without opening the database again', async () => {
  const { services } = await createGuestStore();
  const openSqlConnection = jest.spyOn(services, 'openSqlConnection');
  render(<App services={services} />);
  await waitForToday();
  screen.unmount();

  render(<App services={services} />);
  await waitForToday();

  expect(openSqlConnection).toHaveBeenCalledTimes(1);
});

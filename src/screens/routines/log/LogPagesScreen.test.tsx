import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { LogPagesScreen } from './LogPagesScreen';
import { createGuestStore, type TestDevice } from '../../../../test/createTestStore';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import type { RootStackParams } from '../../../navigation/routes';
import { loadDayDetails, loadPlan } from '../../../store/plan/thunks';

const Stack = createStackNavigator<RootStackParams>();

let device: TestDevice;

beforeEach(async () => {
  device = await createGuestStore();
  jest.useFakeTimers();
  await renderWithProviders(
    <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'LogPages' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
        <Stack.Screen name="LogPages" component={LogPagesScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    device,
  );
  await finishAnimations();
});

afterEach(() => jest.useRealTimers());

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
  await finishAnimations();
}

test.each([
  { dayCount: 1, expectedDate: '2027-01-08' },
  { dayCount: 3, expectedDate: '2027-01-10' },
])('left open for $dayCount days, it logs for yesterday', async ({ dayCount, expectedDate }) => {
  await act(async () => {
    device.services.clock.advanceDays(dayCount);
    await device.store.dispatch(loadPlan());
  });
  await finishAnimations();

  await pressButton('Juz 30');
  await pressButton('Rate');
  await pressButton('Strong');

  const { entries } = await device.store.dispatch(loadDayDetails(expectedDate));
  expect(entries).toHaveLength(23);
});

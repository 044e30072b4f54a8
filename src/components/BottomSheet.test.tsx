import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { renderWithProviders } from '../../test/renderWithProviders';

const Tab = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef<{ Sheets: undefined; Empty: undefined }>();
const EmptyScreen = () => null;

function SheetsScreen() {
  const [isFirstVisible, setIsFirstVisible] = useState(true);
  const [isSecondVisible, setIsSecondVisible] = useState(false);
  return (
    <>
      <BottomSheet
        isVisible={isFirstVisible}
        title="First"
        onClose={() => setIsFirstVisible(false)}
      >
        <Button label="Request second" onPress={() => setIsSecondVisible(true)} />
      </BottomSheet>
      <BottomSheet isVisible={isSecondVisible} title="Second" onClose={jest.fn()}>
        {null}
      </BottomSheet>
    </>
  );
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));
const queryTitle = (title: string) => screen.queryByText(title, { includeHiddenElements: true });

beforeEach(async () => {
  jest.useFakeTimers();
  await renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Tab.Navigator>
        <Tab.Screen name="Sheets" component={SheetsScreen} />
        <Tab.Screen name="Empty" component={EmptyScreen} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  await finishAnimations();
});

afterEach(() => jest.useRealTimers());

test('a sheet is not presented beside another', () => {
  fireEvent.press(screen.getByText('Request second'));

  expect(queryTitle('Second')).toBeNull();
});

test('a delayed sheet is presented once the other is hidden', async () => {
  fireEvent.press(screen.getByText('Request second'));

  fireEvent.press(screen.getByLabelText('Close'));
  await finishAnimations();

  expect(queryTitle('Second')).not.toBeNull();
});

test("a blurred screen's sheet is unmounted", async () => {
  await act(async () => navigationRef.navigate('Empty'));

  expect(queryTitle('First')).toBeNull();
});

test('a sheet is presented again when its screen regains the focus', async () => {
  await act(async () => navigationRef.navigate('Empty'));

  await act(async () => navigationRef.navigate('Sheets'));

  expect(queryTitle('First')).not.toBeNull();
});

import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';
import { Stepper } from './Stepper';
import { renderWithProviders } from '../../test/renderWithProviders';

function DayStepper() {
  const [dayCount, setDayCount] = useState(7);
  return (
    <Stepper
      value={dayCount}
      valueText={`${dayCount} days`}
      min={1}
      max={8}
      decreaseLabel="Fewer"
      increaseLabel="More"
      onChange={setDayCount}
    >
      <AppText>{dayCount}</AppText>
    </Stepper>
  );
}

beforeEach(() => jest.clearAllMocks());

test('a screen reader announces the new value, but not the initial one', async () => {
  await renderWithProviders(<DayStepper />);

  await userEvent.press(screen.getByRole('button', { name: 'More' }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['8 days']]);
});

test('the value cannot be increased past the maximum', async () => {
  await renderWithProviders(<DayStepper />);

  await userEvent.press(screen.getByRole('button', { name: 'More' }));

  expect(screen.getByRole('button', { name: 'More' })).toBeDisabled();
});

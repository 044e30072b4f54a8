import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

jest.useFakeTimers();

test.each([
  [false, 1],
  [true, 0],
])('with isLoading = %s, a press calls onPress %i times', async (isLoading, expectedCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading={isLoading} onPress={onPress} />);

  await userEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

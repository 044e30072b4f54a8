import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { renderWithProviders } from '../../test/renderWithProviders';

jest.useFakeTimers();

test.each(['Cancel', 'Close'])('%s is ignored while the action runs', async (label) => {
  const onCancel = jest.fn();
  await renderWithProviders(
    <ConfirmSheet
      isVisible
      isLoading
      title="Delete it?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  fireEvent.press(screen.getByLabelText(label));

  expect(onCancel).not.toHaveBeenCalled();
});

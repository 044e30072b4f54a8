import { Keyboard } from 'react-native';

import { showToast } from './toast';

test('a toast closes the keyboard, which would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  showToast({ message: 'Saved' });

  expect(dismissKeyboard).toHaveBeenCalled();
});

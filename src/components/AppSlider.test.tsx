import { screen } from '@testing-library/react-native';

import { AppSlider } from './AppSlider';
import { renderWithProviders } from '../../test/renderWithProviders';
import { setSystemDirection } from '../i18n/systemDirection';

test.each([
  ['ltr', 'ltr', false],
  ['ltr', 'rtl', true],
  ['rtl', 'ltr', true],
  ['rtl', 'rtl', false],
] as const)(
  'on an iPhone in an %s language, an %s slider has inverted = %s',
  async (systemDirection, direction, expected) => {
    setSystemDirection(systemDirection);
    await renderWithProviders(<AppSlider testID="slider" direction={direction} />);
    expect(screen.getByTestId('slider').props.inverted).toBe(expected);
  },
);

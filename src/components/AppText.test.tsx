import { screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { renderWithProviders } from '../../test/renderWithProviders';

test('touching Arabic digits are shown apart and read as one number', async () => {
  await renderWithProviders(<AppText>صفحة ١٢٦</AppText>);
  expect(screen.getByLabelText('صفحة ١٢٦').props.children).toBe('صفحة ١٢\u202f٦');
});

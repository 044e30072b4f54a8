import { render, screen } from '@testing-library/react-native';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { TextField } from './TextField';
import { ThemeContext } from '../theme/ThemeContext';
import { THEME_NAMES, themes } from '../theme/themes';

extend([a11yPlugin, mixPlugin]);

test.each(THEME_NAMES)('the placeholder has a contrast of 4.5:1 in the %s theme', (name) => {
  render(
    <ThemeContext value={themes[name]}>
      <TextField label="Name" placeholder="Maryam" />
    </ThemeContext>,
  );

  const color = colord(screen.getByPlaceholderText('Maryam').props.placeholderTextColor);
  const background = colord(themes[name].controlBackground);
  const blendedColor = background.mix(color.alpha(1), color.alpha());
  expect(blendedColor.contrast(background)).toBeGreaterThanOrEqual(4.5);
});

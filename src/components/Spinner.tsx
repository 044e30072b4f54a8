import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';

/** A screen reader skips it, so the text or the control beside it must give the state. */
export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}

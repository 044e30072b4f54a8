import { useWindowDimensions } from 'react-native';

import { COMPACT_WIDTH } from './tokens';

/** True on a narrow screen, or where the system font scale leaves as little room. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

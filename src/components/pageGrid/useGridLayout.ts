import { useWindowDimensions } from 'react-native';

import { CELL_GAP } from './PageCell';
import { spacing } from '../../theme/tokens';

const MIN_CELL_SIZE = 46;

/** Fits as many page cells as possible between the screen's gutters. */
export function useGridLayout() {
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter + CELL_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_SIZE));
  return { columnCount, cellSize: gridWidth / columnCount };
}

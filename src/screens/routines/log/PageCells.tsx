import { StyleSheet, View } from 'react-native';

import type { PageState } from '../../../components/pageGrid/pageAppearances';
import { CELL_GAP, PageCell } from '../../../components/pageGrid/PageCell';
import { useGridLayout } from '../../../components/pageGrid/useGridLayout';

interface PageCellsProps {
  pages: number[];
  getPageState: (page: number) => PageState;
  onPressPage: (page: number) => void;
}

/** Wrapping rows of cells that line up with those of `JuzGrid`. */
export function PageCells({ pages, getPageState, onPressPage }: PageCellsProps) {
  const { cellSize } = useGridLayout();
  return (
    <View style={styles.cells}>
      {pages.map((page) => (
        <PageCell
          key={page}
          page={page}
          state={getPageState(page)}
          size={cellSize}
          onPress={onPressPage}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginStart: -CELL_GAP / 2,
    // The spare width keeps rounding errors from wrapping a row's last cell.
    marginEnd: -CELL_GAP,
  },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildGridRows, type GridRow } from './buildGridRows';
import { JuzHeader } from './JuzHeader';
import { isMarked, type PageState } from './pageAppearances';
import { CELL_GAP, PageCell } from './PageCell';
import { useGridLayout } from './useGridLayout';
import { createRange } from '../../domain/createRange';
import { PAGE_COUNT } from '../../domain/mushaf/juz';
import type { SelectionState } from '../../domain/mushaf/selection';
import { spacing } from '../../theme/tokens';

export const ALL_PAGES = createRange(1, PAGE_COUNT);

/** Points rendered beyond the viewport. It is below the default because a row has many cells. */
const DRAW_DISTANCE = 120;

interface JuzGridProps {
  /** Shows only these pages, and only the juz that have one. Keep its identity stable. */
  pages?: readonly number[];
  /** The juz that is at the top when the grid mounts. */
  initialJuz?: number;
  getPageState: (page: number) => PageState;
  /** Keep its identity stable, so that unchanged cells do not render again. */
  onPressPage: (page: number) => void;
  /** Makes each juz header a checkbox. */
  onToggleJuz?: (pages: number[]) => void;
  header?: ReactElement;
  listRef?: Ref<FlashListRef<GridRow>>;
}

/** The Mushaf's pages, grouped by juz. */
export function JuzGrid({
  pages: shownPages = ALL_PAGES,
  initialJuz,
  getPageState,
  onPressPage,
  onToggleJuz,
  header,
  listRef,
}: JuzGridProps) {
  const { columnCount, cellSize } = useGridLayout();
  const rows = useMemo(() => buildGridRows(shownPages, columnCount), [shownPages, columnCount]);
  const initialRowIndex = rows.findIndex(({ juz }) => juz === initialJuz);

  function renderHeader(row: GridRow) {
    const states = row.pages.map(getPageState);
    return (
      <JuzHeader
        row={row}
        markedCount={states.filter(isMarked).length}
        state={getJuzState(states)}
        onToggle={onToggleJuz}
      />
    );
  }

  function renderPages({ pages }: GridRow) {
    return (
      <View style={styles.cells}>
        {pages.map((page, columnIndex) => (
          <PageCell
            key={columnIndex}
            page={page}
            state={getPageState(page)}
            size={cellSize}
            onPress={onPressPage}
          />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
      renderItem={({ item }) => (item.kind === 'header' ? renderHeader(item) : renderPages(item))}
      keyExtractor={(row) => `${row.kind}-${row.pages[0]}`}
      getItemType={(row) => row.kind}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function getJuzState(pageStates: PageState[]): SelectionState {
  if (!pageStates.some(isMarked)) return 'none';
  return pageStates.every((state) => isMarked(state) && state !== 'some') ? 'all' : 'some';
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  cells: { flexDirection: 'row', marginHorizontal: -CELL_GAP / 2 },
});

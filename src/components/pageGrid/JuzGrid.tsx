import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { buildGridRows, type GridRow } from './buildGridRows';
import { CELL_GAP, PageCell, type PageState } from './PageCell';
import { PortionRow } from './PortionRow';
import { createRange } from '../../domain/createRange';
import { JUZ_COUNT } from '../../domain/mushaf/juz';
import type { SelectionState } from '../../domain/mushaf/selection';
import { spacing } from '../../theme/tokens';

const ALL_JUZ_NUMBERS = createRange(1, JUZ_COUNT);
const MIN_CELL_SIZE = 46;

interface JuzGridProps {
  juzNumbers?: readonly number[];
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
  juzNumbers = ALL_JUZ_NUMBERS,
  getPageState,
  onPressPage,
  onToggleJuz,
  header,
  listRef,
}: JuzGridProps) {
  const { t } = useTranslation();
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter + CELL_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_SIZE));
  const rows = useMemo(() => buildGridRows(juzNumbers, columnCount), [juzNumbers, columnCount]);

  function renderHeader({ juz, pages }: GridRow) {
    const states = pages.map(getPageState);
    const count = pages.length;
    const markedCount = states.filter((state) => state !== 'none').length;
    return (
      <View style={styles.header}>
        <PortionRow
          number={juz}
          title={t('common.juz', { juz })}
          subtitle={
            markedCount === count
              ? t('pageGrid.allPages', { count })
              : t('pageGrid.somePages', { markedCount, count })
          }
          state={getJuzState(states)}
          onToggle={onToggleJuz && (() => onToggleJuz(pages))}
        />
      </View>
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
            size={gridWidth / columnCount}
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
      renderItem={({ item }) => (item.kind === 'header' ? renderHeader(item) : renderPages(item))}
      keyExtractor={(row) => `${row.kind}-${row.pages[0]}`}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function getJuzState(pageStates: PageState[]): SelectionState {
  if (pageStates.every((state) => state === 'none')) return 'none';
  return pageStates.some((state) => state === 'none' || state === 'some') ? 'some' : 'all';
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.xs },
  cells: { flexDirection: 'row', marginHorizontal: -CELL_GAP / 2 },
});

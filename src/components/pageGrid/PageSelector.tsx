import type { FlashListRef } from '@shopify/flash-list';
import { type Dispatch, memo, type SetStateAction, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from './buildGridRows';
import { ALL_PAGES, JuzGrid } from './JuzGrid';
import { SurahList } from './SurahList';
import { JUZ_COUNT, PAGE_COUNT } from '../../domain/mushaf/juz';
import {
  getSelectionState,
  type PageSelection,
  togglePortions,
} from '../../domain/mushaf/selection';
import { getPagePortion } from '../../mushaf/pageIndex';
import { spacing } from '../../theme/tokens';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { SheetTabs } from '../SheetTabs';

interface PageSelectorProps {
  selection: PageSelection;
  setSelection: Dispatch<SetStateAction<PageSelection>>;
  initialJuz?: number;
}

/** The Juz and Surah tabs in which the user marks memorized pages. */
export const PageSelector = memo(function PageSelector({
  selection,
  setSelection,
  initialJuz,
}: PageSelectorProps) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<'juz' | 'surah'>('juz');
  const gridRef = useRef<FlashListRef<GridRow>>(null);

  const togglePages = useCallback(
    (pages: number[]) =>
      setSelection((current) => togglePortions(current, pages.map(getPagePortion))),
    [setSelection],
  );
  const togglePage = useCallback((page: number) => togglePages([page]), [togglePages]);
  const getPageState = (page: number) => getSelectionState(selection, [getPagePortion(page)]);
  const isWholeQuranMarked =
    selection.size === PAGE_COUNT && ALL_PAGES.every((page) => getPageState(page) === 'all');

  const shortcuts = (
    <View style={styles.shortcuts}>
      <PillButton
        role="checkbox"
        aria-checked={isWholeQuranMarked}
        label={t('pageGrid.wholeQuran')}
        icon={isWholeQuranMarked ? 'checkmark-circle' : 'ellipse-outline'}
        isHighlighted={isWholeQuranMarked}
        onPress={() => togglePages(ALL_PAGES)}
      />
      <PillButton
        label={t('pageGrid.goToJuz', { juz: JUZ_COUNT })}
        icon="arrow-down"
        onPress={() => gridRef.current?.scrollToEnd({ animated: false })}
      />
    </View>
  );

  return (
    <>
      <SheetTabs
        tabs={[
          { value: 'juz', label: t('pageGrid.juzTab') },
          { value: 'surah', label: t('pageGrid.surahTab') },
        ]}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      <Sheet>
        {selectedTab === 'juz' ? (
          <JuzGrid
            listRef={gridRef}
            initialJuz={initialJuz}
            header={shortcuts}
            getPageState={getPageState}
            onPressPage={togglePage}
            onToggleJuz={togglePages}
          />
        ) : (
          <SurahList
            selection={selection}
            onToggle={(portions) => setSelection((current) => togglePortions(current, portions))}
          />
        )}
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
  },
});

import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageCells } from './PageCells';
import { PageRangeSheet } from './PageRangeSheet';
import type { LogDraft } from './useLogDraft';
import { AppText } from '../../../components/AppText';
import { ARIA_CHECKED, CheckIndicator } from '../../../components/CheckIndicator';
import { Divider } from '../../../components/Divider';
import { HistoryErrorNotice } from '../../../components/HistoryErrorNotice';
import { JuzGrid } from '../../../components/pageGrid/JuzGrid';
import { PillButton } from '../../../components/PillButton';
import { Touchable } from '../../../components/Touchable';
import { getGroupState } from '../../../domain/pageLog';
import { useAppSelector } from '../../../store/hooks';
import { selectMemorizedPages } from '../../../store/plan/selectors';
import { sizes, spacing } from '../../../theme/tokens';

/** The date's due pages, followed by every memorized page by juz. */
export function LogPageGrid({ draft }: { draft: LogDraft }) {
  const { t } = useTranslation();
  const { duePages, isToday, toggleSelection } = draft;
  const memorizedPages = useAppSelector(selectMemorizedPages);
  const pages = useMemo(() => memorizedPages.map(({ page }) => page), [memorizedPages]);
  const [isRangeSheetVisible, setIsRangeSheetVisible] = useState(false);

  const selection = new Set(draft.selectedPages);
  const getPageState = (page: number) => (selection.has(page) ? 'all' : 'none');
  const togglePage = useCallback((page: number) => toggleSelection([page]), [toggleSelection]);
  const dueState = getGroupState(selection, duePages);
  const dueTitle = t(isToday ? 'routines.log.dueToday' : 'routines.log.dueYesterday');

  function confirmRange(rangePages: number[]) {
    draft.setSelectedPages(rangePages);
    setIsRangeSheetVisible(false);
  }

  const header = (
    <View style={styles.header}>
      {draft.hasReadFailed && <HistoryErrorNotice onRetry={draft.retryRead} />}
      {duePages.length > 0 && (
        <>
          <View>
            <Touchable
              role="checkbox"
              aria-label={dueTitle}
              aria-checked={ARIA_CHECKED[dueState]}
              onPress={() => toggleSelection(duePages)}
              style={styles.titleRow}
            >
              <AppText variant="bodyBold">{dueTitle}</AppText>
              <CheckIndicator state={dueState} />
            </Touchable>
            <PageCells pages={duePages} getPageState={getPageState} onPressPage={togglePage} />
          </View>
          <Divider />
        </>
      )}
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyBold">
          {t('routines.log.allPages')}
        </AppText>
        <PillButton
          icon="swap-horizontal-outline"
          label={t('routines.range.title')}
          onPress={() => setIsRangeSheetVisible(true)}
        />
      </View>
    </View>
  );

  return (
    <>
      <JuzGrid
        pages={pages}
        header={header}
        getPageState={getPageState}
        onPressPage={togglePage}
        onToggleJuz={toggleSelection}
      />
      <PageRangeSheet
        isVisible={isRangeSheetVisible}
        pages={pages}
        onConfirm={confirmRange}
        onClose={() => setIsRangeSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

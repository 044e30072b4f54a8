import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from './buildGridRows';
import { PortionRow } from './PortionRow';
import type { SelectionState } from '../../domain/mushaf/selection';
import { spacing } from '../../theme/tokens';

interface JuzHeaderProps {
  row: GridRow;
  markedCount: number;
  state: SelectionState;
  onToggle?: (pages: number[]) => void;
}

export const JuzHeader = memo(function JuzHeader({
  row: { juz, pages },
  markedCount,
  state,
  onToggle,
}: JuzHeaderProps) {
  const { t } = useTranslation();
  const count = pages.length;

  function formatMarkedCount() {
    if (markedCount === 0) return t('common.pageCount', { count });
    if (markedCount === count) return t('pageGrid.allPages', { count });
    return t('pageGrid.somePages', { markedCount, count });
  }

  return (
    <View style={styles.header}>
      <PortionRow
        number={juz}
        title={t('common.juz', { juz })}
        subtitle={formatMarkedCount()}
        state={state}
        onToggle={onToggle && (() => onToggle(pages))}
      />
    </View>
  );
});

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs } });

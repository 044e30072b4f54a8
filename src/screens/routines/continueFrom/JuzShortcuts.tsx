import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import type { MarkedPage } from '../../../domain/memorizedPages';
import { getPageJuz } from '../../../domain/mushaf/juz';
import { spacing } from '../../../theme/tokens';

interface JuzShortcutsProps {
  /** In ascending order. */
  pages: MarkedPage[];
  selectedPage: number | null;
  onSelect: (page: number) => void;
}

/** A button for each juz, which selects the first of `pages` in it. */
export function JuzShortcuts({ pages, selectedPage, onSelect }: JuzShortcutsProps) {
  const { t } = useTranslation();
  const shortcuts = pages
    .map(({ page }) => ({ page, juz: getPageJuz(page) }))
    .filter(({ juz }, index, all) => juz !== all[index - 1]?.juz);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {shortcuts.map(({ page, juz }) => (
        <PillButton
          key={juz}
          label={t('common.juz', { juz })}
          isHighlighted={page === selectedPage}
          onPress={() => onSelect(page)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.gutter },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

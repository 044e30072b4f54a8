import { useTranslation } from 'react-i18next';

import { PillBar } from '../../../components/PillBar';
import { PillButton } from '../../../components/PillButton';
import type { MarkedPage } from '../../../domain/memorizedPages';
import { getPageJuz } from '../../../domain/mushaf/juz';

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
    <PillBar>
      {shortcuts.map(({ page, juz }) => (
        <PillButton
          key={juz}
          label={t('common.juz', { juz })}
          isHighlighted={page === selectedPage}
          onPress={() => onSelect(page)}
        />
      ))}
    </PillBar>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueFromSheet } from './ContinueFromSheet';
import { PillButton } from '../../../components/PillButton';
import { listSelectedPortions, type PageSelection } from '../../../domain/mushaf/selection';

interface ContinueFromPillProps {
  selection: PageSelection;
  /** Ignored while it is not in `selection`. */
  page: number | null | undefined;
  onChange: (page: number | null) => void;
}

/** Setup's choice of the first page. It appears once there is more than one page to choose from. */
export function ContinueFromPill({ selection, page, onChange }: ContinueFromPillProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (selection.size < 2) return null;

  const chosenPage = page && selection.has(page) ? page : null;

  function confirmPage(nextPage: number | null) {
    onChange(nextPage);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PillButton
        icon="bookmark-outline"
        label={t('routines.continueFrom.pill', {
          page: chosenPage ?? Math.min(...selection.keys()),
        })}
        onPress={() => setIsSheetVisible(true)}
      />
      <ContinueFromSheet
        isVisible={isSheetVisible}
        subtitle={t('routines.continueFrom.setupSubtitle')}
        clearLabel={t('routines.continueFrom.setupClear')}
        pages={listSelectedPortions(selection)}
        initialPage={chosenPage}
        onConfirm={confirmPage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

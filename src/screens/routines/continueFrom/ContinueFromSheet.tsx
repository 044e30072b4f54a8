import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JuzShortcuts } from './JuzShortcuts';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { LiveText } from '../../../components/LiveText';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { MarkedPage } from '../../../domain/memorizedPages';
import { getPageJuz, PAGE_COUNT } from '../../../domain/mushaf/juz';
import { parsePageNumber } from '../../../domain/pageRanges';
import { formatNumber, joinDetails } from '../../../i18n/format';
import { formatSurahNames } from '../../../i18n/surahNames';
import { PageNumberField } from '../PageNumberField';

interface ContinueFromFormProps {
  /** The pages that can be chosen, in ascending order. */
  pages: MarkedPage[];
  initialPage: number | null;
  /** The label of the button that clears `initialPage`. */
  clearLabel: string;
  /** A rejection is shown as a failed save. */
  onConfirm: (page: number | null) => void | Promise<void>;
}

interface ContinueFromSheetProps extends ContinueFromFormProps {
  isVisible: boolean;
  subtitle: string;
  onClose: () => void;
}

export function ContinueFromSheet({
  isVisible,
  subtitle,
  onClose,
  ...formProps
}: ContinueFromSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('routines.continueFrom.title')}
      subtitle={subtitle}
      onClose={onClose}
    >
      <ContinueFromForm {...formProps} />
    </BottomSheet>
  );
}

function ContinueFromForm({ pages, initialPage, clearLabel, onConfirm }: ContinueFromFormProps) {
  const { t } = useTranslation();
  const [canClear] = useState(initialPage !== null);
  const [text, setText] = useState(initialPage === null ? '' : formatNumber(initialPage));
  const [fieldError, setFieldError] = useState<string>();
  const confirmAction = useAsyncAction(async (nextPage: number | null) => onConfirm(nextPage));
  const page = parsePageNumber(text);
  const markedPage = pages.find((candidate) => candidate.page === page);

  function changeText(nextText: string) {
    setText(nextText);
    setFieldError(undefined);
  }

  function submitPage() {
    if (page === null) setFieldError(t('routines.invalidPage', { lastPage: PAGE_COUNT }));
    else if (!markedPage) setFieldError(t('routines.continueFrom.notMemorized', { page }));
    else void confirmAction.run(page);
  }

  return (
    <>
      <PageNumberField
        label={t('routines.continueFrom.pageLabel')}
        value={text}
        errorMessage={fieldError}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={submitPage}
      />
      {fieldError === undefined && (
        <LiveText variant="caption" color={markedPage ? 'accent' : 'textMuted'}>
          {markedPage
            ? joinDetails(
                formatSurahNames(markedPage.surahNumbers),
                t('common.juz', { juz: getPageJuz(markedPage.page) }),
              )
            : t('routines.continueFrom.hint')}
        </LiveText>
      )}
      <JuzShortcuts
        pages={pages}
        selectedPage={page}
        onSelect={(firstPage) => changeText(formatNumber(firstPage))}
      />
      {confirmAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <Button label={t('common.done')} onPress={submitPage} />
      {canClear && (
        <Button label={clearLabel} variant="secondary" onPress={() => confirmAction.run(null)} />
      )}
    </>
  );
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingExceptionGrid } from './RatingExceptionGrid';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListSection } from '../../../components/list/ListSection';
import { SwitchRow } from '../../../components/list/SwitchRow';
import { Notice } from '../../../components/Notice';
import { RatingPicker } from '../../../components/RatingPicker';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { PageRating, Rating } from '../../../domain/entries';
import { cycleException, listPageRatings, type RatingExceptions } from '../../../domain/pageLog';
import { joinDetails } from '../../../i18n/format';
import { formatPageRanges } from '../../../i18n/formatPageRanges';

interface LogRatingFormProps {
  pages: number[];
  /** A rejection is shown as a failed save. */
  onSubmit: (ratings: PageRating[]) => Promise<void>;
}

interface LogRatingSheetProps extends LogRatingFormProps {
  isVisible: boolean;
  dateLabel: string;
  onClose: () => void;
}

export function LogRatingSheet({
  isVisible,
  dateLabel,
  onClose,
  ...formProps
}: LogRatingSheetProps) {
  const { t } = useTranslation();
  const count = formProps.pages.length;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('routines.rating.title', { count })}
      subtitle={joinDetails(
        dateLabel,
        t('routines.rating.pages', { count, pages: formatPageRanges(formProps.pages) }),
      )}
      onClose={onClose}
    >
      <LogRatingForm {...formProps} />
    </BottomSheet>
  );
}

function LogRatingForm({ pages, onSubmit }: LogRatingFormProps) {
  const { t } = useTranslation();
  const [hasExceptions, setHasExceptions] = useState(false);
  const [exceptions, setExceptions] = useState<RatingExceptions>({});
  const cyclePage = useCallback(
    (page: number) => setExceptions((current) => cycleException(current, page)),
    [],
  );
  const submitAction = useAsyncAction((rating: Rating) =>
    onSubmit(listPageRatings(pages, rating, hasExceptions ? exceptions : {})),
  );

  return (
    <>
      {pages.length > 1 && (
        <ListSection>
          <SwitchRow
            label={t('routines.rating.hasExceptions')}
            isOn={hasExceptions}
            onChange={setHasExceptions}
          />
        </ListSection>
      )}
      {hasExceptions && (
        <RatingExceptionGrid pages={pages} exceptions={exceptions} onPressPage={cyclePage} />
      )}
      {submitAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <RatingPicker onSelect={submitAction.run} />
    </>
  );
}

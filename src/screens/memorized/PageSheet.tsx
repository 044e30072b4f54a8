import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHistoryList } from './PageHistoryList';
import { PageStatusCard } from './PageStatusCard';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { ItemSheetProps } from '../../components/useSheetItem';
import { getPageJuz } from '../../domain/mushaf/juz';
import { joinDetails } from '../../i18n/format';
import { formatSurahNames } from '../../i18n/surahNames';
import { getPagePortion } from '../../mushaf/pageIndex';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMemorizedPage } from '../../store/plan/selectors';

export function PageSheet({ page, onHidden, ...sheetProps }: ItemSheetProps & { page: number }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const memorizedPage = useAppSelector((state) => selectMemorizedPage(state, page));
  // A covered screen may stop rendering, so the sheet closes fully before the next screen opens.
  const [nextRoute, setNextRoute] = useState<'Reader' | 'EditPages' | null>(null);
  const { surahNumbers } = memorizedPage ?? getPagePortion(page);
  const juz = getPageJuz(page);

  function closeAndNavigate(route: typeof nextRoute) {
    setNextRoute(route);
    sheetProps.onClose();
  }

  function handleHidden() {
    onHidden();
    if (nextRoute === 'Reader') navigation.navigate('Reader', { page });
    if (nextRoute === 'EditPages') navigation.navigate('EditPages', { juz });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('common.page', { page })}
      subtitle={joinDetails(formatSurahNames(surahNumbers), t('common.juz', { juz }))}
      onHidden={handleHidden}
    >
      {memorizedPage ? (
        <>
          <PageStatusCard memorizedPage={memorizedPage} />
          <Button
            label={t('memorized.page.reviseNow')}
            onPress={() => closeAndNavigate('Reader')}
          />
        </>
      ) : (
        <>
          <Notice message={t('memorized.page.notMemorizedHint')} />
          <Button label={t('memorized.edit')} onPress={() => closeAndNavigate('EditPages')} />
        </>
      )}
      <PageHistoryList page={page} />
    </BottomSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyReportPreview } from './WeeklyReportPreview';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';

export function WeeklyReportRow() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <ListSection>
      <ListRow
        icon="share-outline"
        label={t('progress.report.title')}
        description={t('progress.report.description')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('progress.report.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <WeeklyReportPreview />
      </BottomSheet>
    </ListSection>
  );
}

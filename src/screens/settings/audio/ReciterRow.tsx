import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/list/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectReciter } from '../../../store/reciter/selectors';
import { ReciterSheet } from '../../reader/reciter/ReciterSheet';

/** It names no reciter before the first use, because a guest's app sends no request by itself. */
export function ReciterRow() {
  const { t } = useTranslation();
  const reciter = useAppSelector(selectReciter);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="headset-outline"
        label={t('reciter.title')}
        value={reciter?.name}
        onPress={() => setIsSheetVisible(true)}
      />
      <ReciterSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

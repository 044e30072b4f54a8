import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageForm } from './LanguageForm';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/list/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectLanguagePreference } from '../../../store/language/slice';

export function LanguageRow() {
  const { t } = useTranslation();
  const preference = useAppSelector(selectLanguagePreference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        icon="globe-outline"
        label={t('language.title')}
        value={t(`language.names.${preference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} title={t('language.title')} onClose={closeSheet}>
        <LanguageForm initialPreference={preference} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/PillButton';
import { useSheetItem } from '../../../components/useSheetItem';
import { formatList } from '../../../i18n/format';
import { formatCoordinates } from '../../../i18n/prayerFormats';
import { useAppSelector } from '../../../store/hooks';
import { selectCoordinates } from '../../../store/location/selectors';
import { PrayerSheet } from '../settings/PrayerSheet';
import type { PanelName } from '../settings/types';

/** Setup's button for the location. */
export function LocationPill() {
  const { t } = useTranslation();
  const coordinates = useAppSelector(selectCoordinates);
  const sheet = useSheetItem<PanelName>();
  const label = t('prayer.location.title');
  const value = coordinates ? formatCoordinates(coordinates) : t('prayer.location.notSet');
  return (
    <>
      <PillButton
        icon={coordinates ? 'checkmark-circle' : 'location-outline'}
        label={label}
        aria-label={formatList([label, value])}
        onPress={() => sheet.open('location')}
      />
      <PrayerSheet {...sheet} />
    </>
  );
}

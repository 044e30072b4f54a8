import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/PillButton';
import { formatList } from '../../../i18n/format';
import { formatCoordinates } from '../../../i18n/prayerFormats';
import { useAppSelector } from '../../../store/hooks';
import { selectCoordinates } from '../../../store/location/selectors';
import { PrayerSheet } from '../settings/PrayerSheet';
import { usePrayerSheet } from '../settings/usePrayerSheet';

/** Setup's button for the location. */
export function LocationPill() {
  const { t } = useTranslation();
  const coordinates = useAppSelector(selectCoordinates);
  const sheet = usePrayerSheet();
  const label = t('prayer.location.title');
  const value = coordinates ? formatCoordinates(coordinates) : t('prayer.location.notSet');
  return (
    <>
      <PillButton
        icon={coordinates ? 'checkmark-circle' : 'location-outline'}
        label={label}
        aria-label={formatList([label, value])}
        onPress={() => sheet.openPanel('location')}
      />
      <PrayerSheet {...sheet} />
    </>
  );
}

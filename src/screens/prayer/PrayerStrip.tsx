import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PRAYER_ICONS } from './prayerIcons';
import { PrayerSheet } from './settings/PrayerSheet';
import type { PanelName } from './settings/types';
import { useCurrentTime } from './useCurrentTime';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSheetItem } from '../../components/useSheetItem';
import { getNextPrayer } from '../../domain/prayer/getNextPrayer';
import { getQiblaBearing } from '../../domain/prayer/qibla';
import type { PrayerOptions } from '../../domain/prayer/types';
import { formatList } from '../../i18n/format';
import { formatBearing, formatCountdown, formatPrayerTime } from '../../i18n/prayerFormats';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/location/selectors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { QIBLA_ARROW_PATH } from '../../theme/qiblaArrowPath';
import { useColors } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';

/** Today's line for the next prayer and the Qibla. */
export function PrayerStrip() {
  const { t } = useTranslation();
  const options = useAppSelector(selectPrayerOptions);
  const sheet = useSheetItem<PanelName>();
  return (
    <>
      {options ? (
        <NextPrayerStrip options={options} />
      ) : (
        <Strip
          icon="location-outline"
          label={t('prayer.location.set')}
          title={t('prayer.location.set')}
          detail={t('prayer.location.stripHint')}
          onPress={() => sheet.open('location')}
        />
      )}
      <PrayerSheet {...sheet} />
    </>
  );
}

function NextPrayerStrip({ options }: { options: PrayerOptions }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useRootNavigation();
  const now = useCurrentTime();
  const prayer = getNextPrayer({ now: new Date(now), ...options });
  const bearing = getQiblaBearing(options);

  const title = t('prayer.nameAndTime', {
    name: t(`prayer.names.${prayer.name}`),
    time: formatPrayerTime(prayer),
  });
  const countdown = formatCountdown(prayer.time, now);
  const qiblaText = t('prayer.qibla.labelAndBearing', { bearing: formatBearing(bearing) });
  return (
    <Strip
      icon={PRAYER_ICONS[prayer.name]}
      label={formatList([title, countdown, qiblaText])}
      title={title}
      detail={countdown}
      onPress={() => navigation.navigate('Prayer')}
    >
      <Svg width={15} height={15} viewBox="0 0 100 100">
        <Path d={QIBLA_ARROW_PATH} fill={colors.accent} transform={`rotate(${bearing} 50 50)`} />
      </Svg>
      <AppText variant="caption">{qiblaText}</AppText>
    </Strip>
  );
}

interface StripProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  title: string;
  detail: string;
  onPress: () => void;
  children?: ReactNode;
}

function Strip({ icon, label, title, detail, onPress, children }: StripProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.strip}>
      <Icon name={icon} size={18} />
      <View style={styles.texts}>
        <AppText variant="captionBold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      {children}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.darkOverlay,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginHorizontal: spacing.xs,
  },
}));

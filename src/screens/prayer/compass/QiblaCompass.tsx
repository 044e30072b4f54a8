import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CompassDial } from './CompassDial';
import { type CompassStatus, useQiblaCompass } from './useQiblaCompass';
import { AppText } from '../../../components/AppText';
import { LiveText } from '../../../components/LiveText';
import { Notice } from '../../../components/Notice';
import { formatBearing } from '../../../i18n/prayerFormats';
import type { ColorName } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';

const DIAL_TO_WINDOW_HEIGHT_RATIO = 0.33;
const EMPHASIS_COLORS: Partial<Record<CompassStatus, ColorName>> = {
  aligned: 'strong',
  tilted: 'text',
  uncalibrated: 'text',
};

interface QiblaCompassProps {
  bearing: number;
  /** Called when the user asks for true north, which needs location access. */
  onRequestLocation: () => void;
}

export function QiblaCompass({ bearing, onRequestLocation }: QiblaCompassProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { heading, status, isMagneticNorth } = useQiblaCompass(bearing);
  const emphasisColor = EMPHASIS_COLORS[status];
  return (
    <View style={styles.compass}>
      <View>
        <CompassDial
          size={Math.round(height * DIAL_TO_WINDOW_HEIGHT_RATIO)}
          bearing={bearing}
          heading={heading}
          status={status}
        />
        <AppText variant="heading" isCentered>
          {t('prayer.qibla.bearingFromNorth', { bearing: formatBearing(bearing) })}
        </AppText>
        <LiveText
          variant={emphasisColor ? 'captionBold' : 'caption'}
          color={emphasisColor ?? 'textMuted'}
          isCentered
        >
          {t(`prayer.qibla.status.${status}`)}
        </LiveText>
      </View>
      <CompassHint
        status={status}
        isMagneticNorth={isMagneticNorth}
        onRequestLocation={onRequestLocation}
      />
    </View>
  );
}

interface CompassHintProps extends Pick<QiblaCompassProps, 'onRequestLocation'> {
  status: CompassStatus;
  isMagneticNorth: boolean;
}

function CompassHint({ status, isMagneticNorth, onRequestLocation }: CompassHintProps) {
  const { t } = useTranslation();
  if (status === 'unavailable') {
    return <Notice icon="compass-outline" message={t('prayer.qibla.noSensorHint')} />;
  }
  if (status === 'uncalibrated') {
    return <Notice icon="infinite" message={t('prayer.qibla.calibrationHint')} />;
  }
  if (!isMagneticNorth) return null;
  return (
    <Notice
      icon="magnet-outline"
      message={t('prayer.qibla.magneticNorthHint')}
      action={{ label: t('prayer.qibla.magneticNorthAction'), onPress: onRequestLocation }}
    />
  );
}

const styles = StyleSheet.create({
  compass: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

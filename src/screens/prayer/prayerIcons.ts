import type { IconName } from '../../components/Icon';
import type { TimetableName } from '../../domain/prayer/types';

export const PRAYER_ICONS: Record<TimetableName, IconName> = {
  fajr: 'cloudy-night-outline',
  sunrise: 'sunny-outline',
  dhuhr: 'sunny',
  asr: 'partly-sunny-outline',
  maghrib: 'moon-outline',
  isha: 'moon',
};

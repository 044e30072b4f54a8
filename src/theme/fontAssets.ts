import Ionicons from '@expo/vector-icons/Ionicons';
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './tokens';

export const fontAssets: Record<string, FontSource> = {
  ...Ionicons.font,
  [fontFamilies.regular]: ReadexPro_400Regular,
  [fontFamilies.semiBold]: ReadexPro_600SemiBold,
  [fontFamilies.title]: Amiri_700Bold,
  [fontFamilies.mushaf]: require('../../assets/fonts/UthmanicHafs-v-3.0.ttf'),
};

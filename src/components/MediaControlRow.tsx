import { View, type ViewProps } from 'react-native';

import { isRtl } from '../i18n/i18n';

/** A row that runs left to right in every language, as playback controls do on both platforms. */
export function MediaControlRow({ style, ...viewProps }: ViewProps) {
  const flexDirection = isRtl() ? 'row-reverse' : 'row';
  return <View {...viewProps} style={[{ flexDirection, alignItems: 'center' }, style]} />;
}

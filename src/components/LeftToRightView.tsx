import { View, type ViewProps } from 'react-native';

/** For content that is not mirrored in Arabic: playback controls, charts, codes, English text. */
export function LeftToRightView({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[{ direction: 'ltr' }, style]} />;
}

import { View, type ViewProps } from 'react-native';

/** For content that is not mirrored in Arabic, such as a chart or an English document. */
export function LeftToRightView({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[{ direction: 'ltr' }, style]} />;
}

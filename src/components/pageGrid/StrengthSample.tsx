import { StyleSheet, View } from 'react-native';

import { PAGE_APPEARANCES } from './pageAppearances';
import type { Strength } from '../../domain/memorizedPages';
import { useColors } from '../../theme/ThemeContext';
import { Icon } from '../Icon';

/** A page cell without its number, for legends. */
export function StrengthSample({ strength, size = 24 }: { strength: Strength; size?: number }) {
  const colors = useColors();
  const { fill, text, icon } = PAGE_APPEARANCES[strength];
  return (
    <View
      style={[
        styles.sample,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] },
      ]}
    >
      {icon && <Icon name={icon} size={size * 0.65} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { alignItems: 'center', justifyContent: 'center' },
});

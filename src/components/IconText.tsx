import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';

interface IconTextProps extends Omit<AppTextProps, 'style'> {
  icon: IconName;
  iconColor?: ColorName;
}

/** An item of a read-only list, with an icon as its bullet. */
export function IconText({ icon, iconColor = 'accent', ...textProps }: IconTextProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <AppText {...textProps} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { ColorName } from '../theme/themes';
import { sizes } from '../theme/tokens';

interface IconButtonProps extends Partial<TouchableProps> {
  label: string;
  icon: IconName;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  color,
  iconSize = 24,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

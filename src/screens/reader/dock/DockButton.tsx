import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/themes';
import { sizes, spacing } from '../../../theme/tokens';

interface DockButtonProps {
  /** The name for screen readers, and the default caption. */
  label: string;
  /** The text below the icon, such as a component that renders the elapsed time. */
  caption?: ReactNode;
  icon: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function DockButton({
  label,
  caption = label,
  icon,
  color = 'text',
  isDisabled,
  onPress,
}: DockButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';

interface StepperProps {
  value: number;
  /** A screen reader announces it after each change. */
  valueText: string;
  min: number;
  max: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
  /** Shows the value between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  value,
  valueText,
  min,
  max,
  decreaseLabel,
  increaseLabel,
  onChange,
  children,
}: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        iconSize={20}
        label={decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <LiveRegion announcement={valueText} style={styles.value}>
        {children}
      </LiveRegion>
      <IconButton
        icon="add"
        iconSize={20}
        label={increaseLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { backgroundColor: colors.lightOverlay },
  value: { flexGrow: 1, minWidth: 56, alignItems: 'center' },
}));

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { buildStarPath } from './starGeometry';
import { useColors } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';

const EMBLEM_SIZE = 104;
const COMPACT_EMBLEM_SIZE = 76;

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error, offline or permission state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isCompact = useIsCompact();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {icon && <Emblem icon={icon} size={isCompact ? COMPACT_EMBLEM_SIZE : EMBLEM_SIZE} />}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

function Emblem({ icon, size }: { icon: IconName; size: number }) {
  const colors = useColors();
  const center = size / 2;
  return (
    <View style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={buildStarPath(center, center - 1)}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.55}
        />
        <Path d={buildStarPath(center, center - 8)} fill={colors.lightOverlay} />
      </Svg>
      <Icon name={icon} size={Math.floor(size / 3)} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  compactContent: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  emblem: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.md, marginTop: spacing.md },
});

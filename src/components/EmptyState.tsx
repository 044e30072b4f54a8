import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { buildStarPath } from './starGeometry';
import { useColors } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';

const EMBLEM_SIZE = 104;
const OUTER_STAR_PATH = buildStarPath(EMBLEM_SIZE / 2, EMBLEM_SIZE / 2 - 1);
const INNER_STAR_PATH = buildStarPath(EMBLEM_SIZE / 2, EMBLEM_SIZE / 2 - 8);

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error, offline or permission state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {icon && (
        <View style={styles.emblem}>
          <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} style={StyleSheet.absoluteFill}>
            <Path d={OUTER_STAR_PATH} fill="none" stroke={colors.accent} strokeOpacity={0.55} />
            <Path d={INNER_STAR_PATH} fill={colors.lightOverlay} />
          </Svg>
          <Icon name={icon} size={34} color="accent" />
        </View>
      )}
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

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.md, marginTop: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Title } from './Title';
import { spacing } from '../theme/tokens';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An icon button at the end edge. */
  action?: ReactNode;
}

/** The large centred title of a tab or a first-run screen. */
export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <Title isCentered>{title}</Title>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted" isCentered>
          {subtitle}
        </AppText>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
  action: { position: 'absolute', top: spacing.xxs, end: spacing.sm },
});

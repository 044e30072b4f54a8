import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface ListSectionProps {
  title?: string;
  /** `ListRow`, `SwitchRow` or `RadioRow` elements. */
  children: ReactNode;
}

export function ListSection({ title, children }: ListSectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="caption" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Each row draws a divider above itself; the card clips that of the first row.
  rows: { marginTop: -1 },
});

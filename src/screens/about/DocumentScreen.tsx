import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

/** A pushed screen of scrolling, read-only content. */
export function DocumentScreen({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useRootNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    <Screen>
      <StackHeader title={title} onBack={navigation.goBack} />
      <Sheet>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {children}
        </ScrollView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.gutter } });

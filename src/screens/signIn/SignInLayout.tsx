import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Title } from '../../components/Title';
import { sizes, spacing } from '../../theme/tokens';

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  onBack: () => void;
  children: ReactNode;
}

/** The form starts at the top, so that its field and button stay above the keyboard. */
export function SignInLayout({ title, subtitle, onBack, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
        <Title isCentered style={styles.title}>
          {title}
        </Title>
      </View>
      <AppText variant="caption" color="textMuted" isCentered style={styles.subtitle}>
        {subtitle}
      </AppText>
      <Sheet>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, marginEnd: sizes.touchTarget },
  subtitle: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  form: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
});

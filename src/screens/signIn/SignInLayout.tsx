import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Title } from '../../components/Title';
import { spacing } from '../../theme/tokens';

const LOGO_SIZE = 88;
const MIN_HEIGHT_FOR_LOGO = 800;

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
  const { height } = useWindowDimensions();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => onBack()}
          style={styles.backButton}
        />
        {height >= MIN_HEIGHT_FOR_LOGO && <Logo size={LOGO_SIZE} />}
        <Title isCentered style={styles.title}>
          {title}
        </Title>
        <AppText variant="caption" color="textMuted" isCentered>
          {subtitle}
        </AppText>
      </View>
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
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  backButton: { position: 'absolute', top: spacing.xs, start: spacing.sm },
  title: { marginHorizontal: spacing.xxl },
  form: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBubbleStyles } from './useBubbleStyles';
import { AppText } from '../../components/AppText';
import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

export function TypingIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  const bubbleStyles = useBubbleStyles();
  return (
    <View aria-live="polite" style={[bubbleStyles.bubble, bubbleStyles.assistant, styles.row]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText color="textMuted" style={styles.label}>
        {t('coach.thread.waiting')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: 6 },
  label: { flexShrink: 1 },
});

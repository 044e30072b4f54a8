import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBubbleStyles } from './useBubbleStyles';
import { LiveText } from '../../components/LiveText';
import { Spinner } from '../../components/Spinner';
import { spacing } from '../../theme/tokens';

export function TypingIndicator() {
  const { t } = useTranslation();
  const bubbleStyles = useBubbleStyles();
  return (
    <View style={[bubbleStyles.bubble, bubbleStyles.assistant, styles.row]}>
      <Spinner />
      <LiveText color="textMuted" style={styles.label}>
        {t('coach.thread.waiting')}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: 6 },
  label: { flexShrink: 1 },
});

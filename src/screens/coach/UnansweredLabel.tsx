import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/tokens';

export function UnansweredLabel({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {t('coach.thread.notAnswered')}
      </AppText>
      <TextButton label={t('coach.thread.edit')} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
});

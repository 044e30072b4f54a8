import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FadedEdges } from './FadedEdges';
import { SharedDataList } from './SharedDataList';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme/tokens';
import { useSettingAction } from '../settings/useSettingAction';

export function EnablePrompt() {
  const { t } = useTranslation();
  const saveAction = useSettingAction('coachEnabled');
  return (
    <>
      <FadedEdges>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading" isCentered>
            {t('coach.off.title')}
          </AppText>
          <AppText color="textMuted" isCentered style={styles.message}>
            {t('coach.off.message')}
          </AppText>
          <SharedDataList />
        </ScrollView>
      </FadedEdges>
      <View style={styles.footer}>
        {saveAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
        <Button label={t('coach.off.turnOn')} onPress={() => void saveAction.run(true)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.gutter },
  message: { marginBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FadedEdges } from './FadedEdges';
import { SharedDataList } from './SharedDataList';
import { useCoachToggle } from './useCoachToggle';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/tokens';

export function EnablePrompt() {
  const { t } = useTranslation();
  const setCoachEnabled = useCoachToggle();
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
      <Button
        label={t('coach.off.turnOn')}
        onPress={() => setCoachEnabled(true)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.gutter },
  message: { marginBottom: spacing.md },
  button: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.md },
});

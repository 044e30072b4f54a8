import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentScreen } from './DocumentScreen';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme/tokens';

const TOPICS = [
  { key: 'guest', icon: 'phone-portrait-outline' },
  { key: 'account', icon: 'person-circle-outline' },
  { key: 'recordings', icon: 'mic-outline' },
  { key: 'coach', icon: 'chatbubble-ellipses-outline' },
  { key: 'requests', icon: 'headset-outline' },
  { key: 'location', icon: 'location-outline' },
  { key: 'phoneBackup', icon: 'cloud-outline' },
  { key: 'sharing', icon: 'eye-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <DocumentScreen title={t('about.privacy.title')}>
      <Card style={[styles.row, styles.summary]}>
        <Icon name="shield-checkmark" size={30} color="accent" />
        <AppText variant="bodyBold" style={styles.texts}>
          {t('about.privacy.summary')}
        </AppText>
      </Card>
      {TOPICS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} color="accent" />
          <View style={styles.texts}>
            <AppText role="heading" variant="bodyBold">
              {t(`about.privacy.${key}.title`)}
            </AppText>
            <AppText color="textMuted">{t(`about.privacy.${key}.text`)}</AppText>
          </View>
        </View>
      ))}
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  summary: { alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xxs },
});

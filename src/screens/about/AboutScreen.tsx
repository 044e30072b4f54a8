import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreditsSection } from './CreditsSection';
import { DocumentScreen } from './DocumentScreen';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { Logo } from '../../components/Logo';
import { Title } from '../../components/Title';
import { isArabic } from '../../i18n/i18n';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <DocumentScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size={104} />
        {/* The logo is the Arabic name. */}
        {!isArabic() && <Title>{t('common.appName')}</Title>}
        <AppText variant="caption" color="textMuted" selectable>
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered style={styles.description}>
          {t('about.description')}
        </AppText>
      </View>
      <ListSection>
        <ListRow
          icon="shield-checkmark-outline"
          label={t('about.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text-outline"
          label={t('about.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListSection>
      <CreditsSection />
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  description: { marginTop: spacing.xs },
});

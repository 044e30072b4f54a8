import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Title } from '../../components/Title';
import { useAsyncAction } from '../../components/useAsyncAction';
import { isArabic } from '../../i18n/i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRejectedAccount } from '../../store/session/selectors';
import { continueAsGuest } from '../../store/session/thunks';
import { spacing } from '../../theme/tokens';
import { SessionEndedNotice } from '../account/SessionEndedNotice';

const BENEFITS = [
  { icon: 'calendar-outline', textKey: 'welcome.plan' },
  { icon: 'leaf-outline', textKey: 'welcome.missedDays' },
  { icon: 'cloud-offline-outline', textKey: 'welcome.offline' },
] as const;

const SHORT_SCREEN_HEIGHT = 700;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const rejectedAccount = useAppSelector(selectRejectedAccount);
  const isSessionExpired = rejectedAccount?.rejection === 'expired';
  const guestAction = useAsyncAction(() => dispatch(continueAsGuest()));

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Logo size={isShortScreen ? 112 : 186} />
          <WelcomeHeading />
        </View>
        <Sheet style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          {rejectedAccount ? (
            <SessionEndedNotice />
          ) : (
            BENEFITS.map(({ icon, textKey }) => (
              <View key={textKey} style={styles.benefit}>
                <Icon name={icon} size={22} color="accent" />
                <AppText variant={isShortScreen ? 'caption' : 'body'} style={styles.benefitText}>
                  {t(textKey)}
                </AppText>
              </View>
            ))
          )}
          <View style={styles.actions}>
            {guestAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
            <Button
              label={t('welcome.continueAsGuest')}
              variant={isSessionExpired ? 'secondary' : 'primary'}
              onPress={guestAction.run}
            />
            <Button
              label={t('account.signIn.action')}
              variant={isSessionExpired ? 'primary' : 'secondary'}
              onPress={() => navigation.navigate('SignIn')}
            />
          </View>
        </Sheet>
      </ScrollView>
    </Screen>
  );
}

function WelcomeHeading() {
  const { t } = useTranslation();
  // The logo is already the Arabic name.
  if (isArabic()) {
    return (
      <Title isCentered style={styles.arabicHeading}>
        {t('welcome.tagline')}
      </Title>
    );
  }
  return (
    <>
      <AppText role="heading" variant="display">
        {t('common.appName')}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('welcome.tagline')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  arabicHeading: { marginTop: spacing.md },
  sheet: {
    flexGrow: 0,
    flexBasis: 'auto',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  actions: { gap: 10, marginTop: spacing.sm },
});

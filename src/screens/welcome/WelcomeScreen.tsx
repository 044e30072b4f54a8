import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageButton } from './LanguageButton';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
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
import { createThemedStyles } from '../../theme/createThemedStyles';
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
  const styles = useStyles();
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
          <LanguageButton />
        </View>
        <Sheet style={styles.sheet}>
          {rejectedAccount ? (
            <SessionEndedNotice />
          ) : (
            BENEFITS.map(({ icon, textKey }) => (
              <IconText key={textKey} icon={icon} variant={isShortScreen ? 'caption' : 'body'}>
                {t(textKey)}
              </IconText>
            ))
          )}
        </Sheet>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}>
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
    </Screen>
  );
}

function WelcomeHeading() {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <AppText role="heading" variant="display" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('welcome.tagline')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  arabicHeading: { marginTop: spacing.md },
  sheet: {
    flexGrow: 0,
    flexBasis: 'auto',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  actions: {
    gap: 10,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    backgroundColor: colors.sheetBackground,
  },
}));

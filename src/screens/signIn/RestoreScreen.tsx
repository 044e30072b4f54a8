import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { Title } from '../../components/Title';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../../store/connectivity/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { cancelSignIn } from '../../store/session/signInThunks';
import { syncRequested } from '../../store/sync/events';
import { selectSyncStatus } from '../../store/sync/slice';
import { spacing } from '../../theme/tokens';
import { useAccountAction } from '../account/useAccountAction';

const RING_SIZE = 140;

/** Shown from a sign-in until the account's rows are on the device. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { wakeLock } = useServices();
  const status = useAppSelector(selectSyncStatus);
  const failure = useAppSelector(selectIsOnline) ? status.failure : 'offline';
  const cancelAction = useAccountAction(() => dispatch(cancelSignIn()));

  useEffect(() => wakeLock.acquire(), [wakeLock]);

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.status}>
          <ProgressRing
            progress={status.progress}
            size={RING_SIZE}
            label={t('account.restore.title')}
          >
            <AppText variant="figure" maxFontSizeMultiplier={1.2}>
              {t('account.restore.percent', { percent: Math.floor(status.progress * 100) })}
            </AppText>
          </ProgressRing>
          <Title isCentered style={styles.title}>
            {t(failure ? 'account.restore.failedTitle' : 'account.restore.title')}
          </Title>
          <AppText color="textMuted" isCentered style={styles.message}>
            {t(failure ? 'account.restore.failedMessage' : 'account.restore.message')}
          </AppText>
        </View>
        {failure && <Notice icon="cloud-offline-outline" message={t(`account.sync.${failure}`)} />}
        {cancelAction.errorMessage && (
          <Notice variant="error" message={cancelAction.errorMessage} />
        )}
        {failure && failure !== 'offline' && (
          <Button
            label={t('common.retry')}
            isLoading={status.isSyncing}
            onPress={() => dispatch(syncRequested())}
          />
        )}
        <Button
          label={t('account.restore.cancel')}
          variant="secondary"
          onPress={cancelAction.run}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 300 },
});

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { formatDuration } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { sizes } from '../../theme/tokens';

interface ResendCodeButtonProps {
  /** Epoch milliseconds. Until then the button is replaced by a countdown. */
  availableAt: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ availableAt, isDisabled, onPress }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  // The clock is read on each tick, because timers stop while the user is in the mail app.
  const [now, setNow] = useState(() => clock.now());
  const remainingSec = Math.ceil((availableAt - now) / 1000);
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(interval);
  }, [clock, isWaiting]);

  if (!isWaiting) {
    return (
      <TextButton
        icon="refresh"
        label={t('account.code.resend')}
        disabled={isDisabled}
        onPress={() => onPress()}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('account.code.resendIn', { duration: formatDuration(remainingSec) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

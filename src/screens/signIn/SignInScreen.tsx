import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignInLayout } from './SignInLayout';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { TextField } from '../../components/TextField';
import { parseEmail } from '../../domain/signInInput';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasMemorizedPages } from '../../store/plan/selectors';
import { selectRejectedAccount } from '../../store/session/selectors';
import { requestCode } from '../../store/session/signInThunks';
import { spacing } from '../../theme/tokens';
import { useAccountAction } from '../account/useAccountAction';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasGuestData = useAppSelector(selectHasMemorizedPages);
  const rejectedAccount = useAppSelector(selectRejectedAccount);
  const [text, setText] = useState(rejectedAccount?.user.email ?? '');

  const sendAction = useAccountAction(async (email: string) => {
    await dispatch(requestCode(email));
    if (navigation.isFocused()) navigation.navigate('Code', { email });
  });

  function changeText(newText: string) {
    setText(newText);
    sendAction.setErrorMessage(undefined);
  }

  function submitEmail() {
    const email = parseEmail(text);
    if (email) void sendAction.run(email);
    else sendAction.setErrorMessage(t('account.errors.invalidEmail'));
  }

  return (
    <SignInLayout
      title={t('account.signIn.title')}
      subtitle={t('account.signIn.subtitle')}
      onBack={navigation.goBack}
    >
      <TextField
        label={t('account.signIn.emailLabel')}
        placeholder={t('account.signIn.emailPlaceholder')}
        icon="mail-outline"
        isLeftToRight
        value={text}
        errorMessage={sendAction.errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <Button
        label={t('account.signIn.sendCode')}
        isLoading={sendAction.isPending}
        onPress={submitEmail}
      />
      <View style={styles.hints}>
        <IconText icon="key-outline" variant="caption" color="textMuted">
          {t('account.signIn.noPassword')}
        </IconText>
        <IconText icon="lock-closed-outline" variant="caption" color="textMuted">
          {t('account.signIn.privacy')}
        </IconText>
        {hasGuestData && (
          <IconText icon="phone-portrait-outline" variant="caption" color="textMuted">
            {t('account.signIn.guestData')}
          </IconText>
        )}
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ hints: { gap: spacing.lg, padding: spacing.sm } });

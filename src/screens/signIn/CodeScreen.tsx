import { useTranslation } from 'react-i18next';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';
import { useCodeForm } from './useCodeForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { RootScreenProps } from '../../navigation/routes';

export function CodeScreen({ navigation, route }: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { verifyAction, resendAction, ...form } = useCodeForm(email);
  const isInvalid = verifyAction.errorMessage !== undefined;

  return (
    <SignInLayout
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle', { email })}
      onBack={navigation.goBack}
    >
      <CodeInput code={form.code} isInvalid={isInvalid} onChange={form.changeCode} />
      <AppText
        role={isInvalid ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={isInvalid ? 'weak' : 'textMuted'}
        isCentered
      >
        {verifyAction.errorMessage ?? t('account.code.hint')}
      </AppText>
      <Button
        label={t('account.code.submit')}
        isLoading={verifyAction.isPending}
        onPress={form.submitCode}
      />
      {form.wasResent && <Notice variant="success" message={t('account.code.resent')} />}
      {resendAction.errorMessage && <Notice variant="error" message={resendAction.errorMessage} />}
      <ResendCodeButton
        key={form.resendAvailableAt}
        availableAt={form.resendAvailableAt}
        isDisabled={resendAction.isPending}
        onPress={resendAction.run}
      />
    </SignInLayout>
  );
}

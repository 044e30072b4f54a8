import { useTranslation } from 'react-i18next';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';
import { useCodeForm } from './useCodeForm';
import { Button } from '../../components/Button';
import { LiveText } from '../../components/LiveText';
import { Notice } from '../../components/Notice';
import type { RootScreenProps } from '../../navigation/routes';

const DEFAULT_HINT = { textKey: 'account.code.hint', color: 'textMuted' } as const;
const RESENT_HINT = { textKey: 'account.code.resent', color: 'strong' } as const;

export function CodeScreen({ navigation, route }: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { verifyAction, resendAction, ...form } = useCodeForm(email);
  const isInvalid = verifyAction.errorMessage !== undefined;
  const hint = form.codeStatus === 'resent' ? RESENT_HINT : DEFAULT_HINT;

  return (
    <SignInLayout
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle', { email })}
      onBack={navigation.goBack}
    >
      <CodeInput code={form.code} isInvalid={isInvalid} onChange={form.changeCode} />
      <LiveText
        role={isInvalid ? 'alert' : undefined}
        variant="caption"
        color={isInvalid ? 'weak' : hint.color}
        isCentered
      >
        {verifyAction.errorMessage ?? t(hint.textKey)}
      </LiveText>
      {form.codeStatus === 'unusable' ? (
        <Button
          label={t('account.code.resend')}
          isLoading={resendAction.isPending}
          onPress={resendAction.run}
        />
      ) : (
        <>
          <Button
            label={t('account.code.submit')}
            isLoading={verifyAction.isPending}
            onPress={form.submitCode}
          />
          <ResendCodeButton
            key={form.resendAvailableAt}
            availableAt={form.resendAvailableAt}
            isDisabled={resendAction.isPending}
            onPress={resendAction.run}
          />
        </>
      )}
      {resendAction.errorMessage && <Notice variant="error" message={resendAction.errorMessage} />}
    </SignInLayout>
  );
}

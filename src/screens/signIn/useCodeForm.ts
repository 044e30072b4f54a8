import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorCode } from '../../api/ApiError';
import { CODE_LENGTH } from '../../domain/signInInput';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { requestCode, verifyCode } from '../../store/session/signInThunks';
import { useAccountAction } from '../account/useAccountAction';

const RESEND_DELAY_MS = 30_000;

export function useCodeForm(email: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [code, setCode] = useState('');
  const [resendAvailableAt, setResendAvailableAt] = useState(() => clock.now() + RESEND_DELAY_MS);
  const [codeStatus, setCodeStatus] = useState<'sent' | 'resent' | 'unusable'>('sent');

  const verifyAction = useAccountAction(async (completeCode: string) => {
    setCodeStatus('sent');
    try {
      await dispatch(verifyCode(email, completeCode));
    } catch (error) {
      const errorCode = getApiErrorCode(error);
      const isUnusable = errorCode === 'code_expired' || errorCode === 'too_many_attempts';
      if (isUnusable) setCodeStatus('unusable');
      // After any other failure the typed code may still be right.
      if (isUnusable || errorCode === 'code_incorrect') setCode('');
      throw error;
    }
  });

  const resendAction = useAccountAction(async () => {
    await dispatch(requestCode(email));
    changeCode('');
    setResendAvailableAt(clock.now() + RESEND_DELAY_MS);
    setCodeStatus('resent');
  });

  function changeCode(newCode: string) {
    setCode(newCode);
    verifyAction.setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH) void verifyAction.run(newCode);
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) void verifyAction.run(code);
    else verifyAction.setErrorMessage(t('account.errors.incompleteCode'));
  }

  return {
    code,
    changeCode,
    submitCode,
    verifyAction,
    resendAction,
    resendAvailableAt,
    codeStatus,
  };
}

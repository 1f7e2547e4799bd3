import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './use-async-action';
import { useCountdown } from './use-countdown';
import { useAccount } from './use-runtime';
import { SIGN_IN_CODE_LENGTH } from '../constants/limits';

const RESEND_DELAY_SECONDS = 60;

/** Holds the state of signing in as `phoneE164`. A complete code is submitted at once. */
export function useCodeEntry(phoneE164) {
  const { i18n } = useTranslation();
  const account = useAccount();
  const [code, setCode] = useState('');
  const [lockSeconds, startLock] = useCountdown();
  const [resendSeconds, startResendDelay] = useCountdown(RESEND_DELAY_SECONDS);

  function handleLockError(error) {
    if (error.code !== 'too_many_wrong_codes') throw error;
    startLock(error.retryAfterSeconds);
  }

  const verify = useAsyncAction((digits) =>
    account.signIn(phoneE164, digits).catch(handleLockError),
  );

  const resend = useAsyncAction(async () => {
    verify.clearError();
    await account.requestCode(phoneE164, i18n.language).catch(handleLockError);
    setCode('');
    startResendDelay(RESEND_DELAY_SECONDS);
  });

  function changeCode(digits) {
    setCode(digits);
    verify.clearError();
    resend.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH && lockSeconds === 0) verify.run(digits);
  }

  return {
    code,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    error: verify.error ?? resend.error,
    isVerifying: verify.isPending,
    isResending: resend.isPending,
    lockSeconds,
    resendSeconds,
    changeCode,
    submitCode: () => verify.run(code),
    resendCode: resend.run,
  };
}

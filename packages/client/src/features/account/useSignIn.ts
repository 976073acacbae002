import {requestCodeSchema} from '@counterfoil/domain/schemas';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {toApiError, useErrorMessage} from '../../services';
import {useAppDispatch, useAppSelector} from '../../store';
import {useSubmitForm, type SubmitForm} from '../forms';
import {requestCode, selectSignOutReason, verifyCode} from '../session';

export const SIGN_IN_CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export interface SignIn {
  /** The address that a code was requested for. Null on the email step. */
  email: string | null;
  /** Why the user was signed out, when it was not their choice. */
  notice: string | null;
  emailForm: SubmitForm<{email: string}>;
  codeForm: SubmitForm<{code: string}>;
  /** The failure of the current step, including a refused code and a failed resend. */
  errorMessage: string | null;
  resendLabel: string;
  canResend: boolean;
  resendCode(): Promise<void>;
  changeEmail(): void;
}

/** Counts towards a deadline, because timers stop while the user is in their mail app. */
function useCountdown(): [number, (seconds: number) => void] {
  const [countdown, setCountdown] = useState({deadlineMs: 0, seconds: 0});
  useEffect(() => {
    const {deadlineMs, seconds} = countdown;
    if (seconds === 0) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const remainingMs = Math.max(0, deadlineMs - Date.now());
      setCountdown({deadlineMs, seconds: Math.round(remainingMs / 1000)});
    }, 1000);
    return () => clearTimeout(timer);
  }, [countdown]);
  return [
    countdown.seconds,
    seconds => setCountdown({deadlineMs: Date.now() + seconds * 1000, seconds}),
  ];
}

export function useSignIn(): SignIn {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const signOutReason = useAppSelector(selectSignOutReason);
  const [email, setEmail] = useState<string | null>(null);
  const [codeError, setCodeError] = useState<string | null>(null);
  const [resendDelaySeconds, setResendDelaySeconds] = useCountdown();

  const codeForm = useSubmitForm<{code: string}>({
    schema: z.object({
      code: z
        .string()
        .trim()
        .refine(
          code => code.length === SIGN_IN_CODE_LENGTH,
          t('signIn.incompleteCode'),
        ),
    }),
    defaultValues: {code: ''},
    onSubmit: async ({code}) => {
      setCodeError(null);
      try {
        await dispatch(verifyCode({email: email ?? '', code}));
      } catch (error) {
        setCodeError(
          toApiError(error).status === 401
            ? t('signIn.wrongCode')
            : getErrorMessage(error),
        );
      }
    },
  });

  const emailForm = useSubmitForm<{email: string}>({
    schema: requestCodeSchema,
    defaultValues: {email: ''},
    onSubmit: async values => {
      await dispatch(requestCode(values.email));
      resetCodeStep();
      setEmail(values.email);
    },
  });

  function resetCodeStep(): void {
    codeForm.form.reset({code: ''});
    setCodeError(null);
    setResendDelaySeconds(RESEND_DELAY_SECONDS);
  }

  async function resendCode(): Promise<void> {
    resetCodeStep();
    try {
      await dispatch(requestCode(email ?? ''));
    } catch (error) {
      setCodeError(getErrorMessage(error));
      setResendDelaySeconds(0);
    }
  }

  const canResend = resendDelaySeconds === 0;
  return {
    email,
    notice:
      signOutReason && email === null
        ? t(`signIn.notices.${signOutReason}`)
        : null,
    emailForm,
    codeForm,
    errorMessage: email === null ? emailForm.errorMessage : codeError,
    resendLabel: canResend
      ? t('signIn.resend')
      : t('signIn.resendIn', {seconds: resendDelaySeconds}),
    canResend,
    resendCode,
    changeEmail: () => setEmail(null),
  };
}

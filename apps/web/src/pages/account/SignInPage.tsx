import {
  SIGN_IN_CODE_LENGTH,
  useSignIn,
  type SignIn,
} from '@counterfoil/client/features/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Form, TextField} from '../../ui';
import {AccountLayout} from './AccountLayout';

function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

function EmailStep({emailForm, notice, errorMessage}: SignIn): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  return (
    <AccountLayout
      title={t('signIn.title')}
      description={t('signIn.emailHint')}>
      <Form onSubmit={emailForm.submit}>
        {notice && <Banner tone="warning">{notice}</Banner>}
        <TextField
          control={emailForm.control}
          name="email"
          label={t('common:fields.email')}
          type="email"
          autoComplete="email"
          autoFocus
        />
        {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        <Button
          type="submit"
          variant="primary"
          isLoading={emailForm.isSubmitting}>
          {t('signIn.sendCode')}
        </Button>
      </Form>
    </AccountLayout>
  );
}

function CodeStep({
  email,
  codeForm,
  errorMessage,
  resendLabel,
  canResend,
  resendCode,
  changeEmail,
}: SignIn): ReactElement {
  const {t} = useTranslation('account');
  return (
    <AccountLayout
      title={t('signIn.codeTitle')}
      description={t('signIn.codeHint', {email})}>
      <Form onSubmit={codeForm.submit}>
        <TextField
          control={codeForm.control}
          name="code"
          label={t('signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          parseText={extractCodeDigits}
          className="[&_input]:h-14 [&_input]:text-center [&_input]:text-2xl [&_input]:font-black [&_input]:tracking-[0.4em]"
        />
        {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        <Button
          type="submit"
          variant="primary"
          isLoading={codeForm.isSubmitting}>
          {t('signIn.submit')}
        </Button>
        <div className="flex flex-wrap justify-between gap-2">
          <Button variant="ghost" size="small" onClick={changeEmail}>
            {t('signIn.changeEmail')}
          </Button>
          <Button
            variant="ghost"
            size="small"
            disabled={!canResend}
            onClick={resendCode}>
            {resendLabel}
          </Button>
        </div>
      </Form>
    </AccountLayout>
  );
}

export function SignInPage(): ReactElement {
  const signIn = useSignIn();
  return signIn.email === null ? (
    <EmailStep {...signIn} />
  ) : (
    <CodeStep {...signIn} />
  );
}

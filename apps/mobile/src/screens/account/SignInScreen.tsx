import {
  SIGN_IN_CODE_LENGTH,
  useSignIn,
  type SignIn,
} from '@counterfoil/client/features/account';
import {spacing} from '@counterfoil/client/theme';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Column,
  ErrorBanner,
  Screen,
  SubmitFooter,
  TextField,
} from '../../components';
import {Logo} from '../../components/Logo';
import {EMAIL_INPUT_PROPS} from '../../components/fields/TextField';
import {LanguageControl} from '../settings/components/PreferenceControls';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  return signIn.email === null ? (
    <EmailStep {...signIn} />
  ) : (
    <CodeStep {...signIn} />
  );
}

function EmailStep({emailForm, notice}: SignIn): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  return (
    <Screen
      footer={
        <SubmitFooter form={emailForm} submitLabel={t('signIn.sendCode')} />
      }>
      <Column align="center" justify="center" gap="sm" style={styles.brand}>
        <Logo size={72} />
        <AppText role="heading" variant="display">
          {t('common:appName')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('tagline')}
        </AppText>
      </Column>
      <LanguageControl />
      {notice && <Banner tone="warning" message={notice} />}
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={emailForm.control}
        name="email"
        label={t('common:fields.email')}
        hint={t('signIn.emailHint')}
        autoComplete="email"
        onSubmitEditing={emailForm.submit}
      />
    </Screen>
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

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        changeEmail();
        return true;
      },
    );
    return () => subscription.remove();
  }, [changeEmail]);

  return (
    <Screen
      title={t('signIn.codeTitle')}
      onBack={changeEmail}
      footer={
        <Button
          label={t('signIn.submit')}
          isLoading={codeForm.isSubmitting}
          onPress={codeForm.submit}
        />
      }>
      <AppText color="secondaryText">{t('signIn.codeHint', {email})}</AppText>
      <TextField
        control={codeForm.control}
        name="code"
        label={t('signIn.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        parseText={text =>
          text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
        }
        onSubmitEditing={codeForm.submit}
        style={styles.code}
      />
      <ErrorBanner error={errorMessage} />
      <Column gap="sm">
        {canResend ? (
          <Button
            variant="secondary"
            icon="refresh"
            label={resendLabel}
            onPress={resendCode}
          />
        ) : (
          <AppText color="secondaryText" align="center">
            {resendLabel}
          </AppText>
        )}
        <Button
          variant="ghost"
          label={t('signIn.changeEmail')}
          onPress={changeEmail}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {flexGrow: 1, padding: spacing.xl},
  code: {
    fontSize: 26,
    fontWeight: '800',
    letterSpacing: 10,
    textAlign: 'center',
  },
});

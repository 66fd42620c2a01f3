import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CODE_LENGTH, CodeField } from './CodeField';
import { describeSignInFailure } from './describeSignInFailure';
import { SignInFrame } from './SignInFrame';
import { useI18n } from '../../contexts/i18n';
import { useBackButton } from '../../hooks/useBackButton';
import { useCountdown } from '../../hooks/useCountdown';
import type { SignInForm } from '../../hooks/useSignIn';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { formatTimer } from '../ui/formatTimer';
import { Text } from '../ui/Text';

const RESEND_DELAY_SECONDS = 45;

function ResendButton({ form }: { form: SignInForm }): ReactNode {
  const { t } = useI18n();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  if (remainingSeconds === 0 || form.failure?.kind === 'expiredCode' || form.isSending) {
    return (
      <Button
        variant="link"
        label={t('auth.code.resend')}
        isLoading={form.isSending}
        onPress={form.sendCode}
      />
    );
  }
  return (
    <Text color="secondaryText" align="center" style={styles.timer}>
      {t('auth.code.resendIn', { time: formatTimer(remainingSeconds) })}
    </Text>
  );
}

/** Mount it again for each code sent, which empties the field and restarts the timer. */
export function CodeStep({ form }: { form: SignInForm }): ReactNode {
  const { t } = useI18n();
  const [code, setCode] = useState('');
  const { email, failure } = form;
  const [beforeEmail, afterEmail] = t('auth.code.message', { email }).split(email);
  const isCodeRefused = failure?.kind === 'wrongCode' || failure?.kind === 'expiredCode';
  useBackButton(true, form.returnToEmail);

  function changeCode(value: string): void {
    if (form.isVerifying || value === code) return;
    setCode(value);
    form.clearFailure();
    if (value.length === CODE_LENGTH) form.verifyCode(value);
  }

  const message = (
    <>
      {beforeEmail}
      <Text variant="row">{email}</Text>
      {afterEmail}
    </>
  );
  return (
    <SignInFrame title={t('auth.code.title')} message={message} onBack={form.returnToEmail}>
      <CodeField code={code} hasError={isCodeRefused} onChange={changeCode} />
      {failure && <ErrorText>{describeSignInFailure(t, failure)}</ErrorText>}
      <Button
        label={t('auth.code.verify')}
        isDisabled={code.length < CODE_LENGTH || isCodeRefused}
        isLoading={form.isVerifying}
        onPress={() => form.verifyCode(code)}
      />
      <ResendButton form={form} />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  timer: { paddingVertical: 11, fontVariant: ['tabular-nums'] },
});

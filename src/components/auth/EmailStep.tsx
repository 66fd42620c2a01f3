import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSignInFailure } from './describeSignInFailure';
import { DiagnosticsRow } from './DiagnosticsRow';
import { SignInFrame } from './SignInFrame';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import type { SignInForm } from '../../hooks/useSignIn';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

export function EmailStep({ form, onBack }: { form: SignInForm; onBack(): void }): ReactNode {
  const { t } = useI18n();
  return (
    <SignInFrame title={t('auth.signIn')} message={t('auth.email.message')} onBack={onBack}>
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        icon={Mail}
        value={form.emailText}
        error={form.failure ? describeSignInFailure(t, form.failure) : undefined}
        onChangeText={(text) => {
          // The code must go to the address that the next step verifies.
          if (form.isSending) return;
          form.setEmailText(text);
          form.clearFailure();
        }}
        onSubmitEditing={form.sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('auth.email.send')} isLoading={form.isSending} onPress={form.sendCode} />
      <View style={styles.row}>
        <DiagnosticsRow subtitle={t('auth.diagnostics.message')} />
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.lg } });

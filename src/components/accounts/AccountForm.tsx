import { type ReactNode, useState } from 'react';

import { AccountFields } from './AccountFields';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import { type AccountFormValues, toAccountInput } from '../../domain/accountForm';
import { accountNameSchema } from '../../domain/recordSchemas';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSaveAccount } from '../../hooks/useSaveAccount';
import { playSuccessHaptic } from '../../services/haptics';
import { Button } from '../ui/Button';
import { navigateBack } from '../ui/navigateBack';
import { Screen, ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { EditorHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface AccountFormProps {
  /** null creates an account. */
  accountId: string | null;
  initial: AccountFormValues;
  /** Whether the account has records, which fix its currency and its side of the balance sheet. */
  isLocked: boolean;
}

export function AccountForm({ accountId, initial, isLocked }: AccountFormProps): ReactNode {
  const { t } = useI18n();
  const [values, setValues] = useState(initial);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useSaveAccount(accountId);
  const allowLeaving = useDiscardConfirmation(JSON.stringify(values) !== JSON.stringify(initial));
  const isNameValid = accountNameSchema.safeParse(values.name).success;

  function getNameError(): string | undefined {
    if (isNameValid) return undefined;
    if (values.name.trim()) return t('editor.errors.tooLong', { count: MAX_ACCOUNT_NAME_LENGTH });
    return isSubmitted ? t('accounts.editor.nameRequired') : undefined;
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!isNameValid) return;
    saving.mutate(toAccountInput(values, initial), () => {
      playSuccessHaptic();
      allowLeaving();
      navigateBack();
    });
  }

  return (
    <Screen>
      <EditorHeader
        title={t(accountId ? 'accounts.detail.editAccount' : 'accounts.editor.newTitle')}
      />
      <ScreenScrollView>
        <TextField
          label={t('accounts.editor.name')}
          placeholder={t('accounts.editor.namePlaceholder')}
          autoFocus={accountId === null}
          autoCapitalize="words"
          returnKeyType="done"
          value={values.name}
          error={getNameError()}
          onChangeText={(name) => setValues({ ...values, name })}
        />
        <AccountFields values={values} isLocked={isLocked} onChange={setValues} />
        {isLocked && (
          <Text variant="caption" color="secondaryText" align="center">
            {t('accounts.editor.lockedHint')}
          </Text>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} isLoading={saving.isPending} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import type { NewAccount } from '../../domain/csv/plan/types';
import { ACCOUNT_KINDS } from '../../domain/records';
import { accountNameSchema } from '../../domain/recordSchemas';
import { CurrencySheet } from '../pickers/CurrencySheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';
import { SheetRows } from '../ui/SheetRows';
import { TextField } from '../ui/TextField';

interface NewAccountFormProps {
  initialAccount: NewAccount;
  /** The file states the currency. */
  isCurrencyFixed: boolean;
  onSubmit(account: NewAccount): void;
}

export function NewAccountForm({
  initialAccount,
  isCurrencyFixed,
  onSubmit,
}: NewAccountFormProps): ReactNode {
  const { t } = useI18n();
  const [account, setAccount] = useState(initialAccount);
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const validName = accountNameSchema.safeParse(account.name).data;
  const kindOptions = ACCOUNT_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.accountKinds.${kind}`),
    ...ACCOUNT_KIND_APPEARANCE[kind],
  }));
  return (
    <>
      <TextField
        label={t('csv.mapping.accountName')}
        value={account.name}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        onChangeText={(name) => setAccount({ ...account, name })}
      />
      <SheetRows>
        <ChoiceRow
          title={t('accounts.editor.kind')}
          options={kindOptions}
          value={account.kind}
          onSelect={(kind) => setAccount({ ...account, kind })}
        />
        <ListRow
          variant="field"
          title={t('common.fields.currency')}
          value={account.currency}
          hasChevron={!isCurrencyFixed}
          onPress={isCurrencyFixed ? undefined : () => setIsCurrencySheetOpen(true)}
        />
      </SheetRows>
      <Button
        label={t('csv.mapping.createAccount')}
        isDisabled={!validName}
        onPress={() => validName && onSubmit({ ...account, name: validName })}
      />
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        onClose={() => setIsCurrencySheetOpen(false)}
        title={t('common.fields.currency')}
        currency={account.currency}
        onSelect={(currency) => setAccount({ ...account, currency })}
      />
    </>
  );
}

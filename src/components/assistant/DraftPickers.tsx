import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import type { Currency } from '../../domain/currencies';
import type { DraftChanges } from '../../domain/draftEdits';
import { type Draft, isAmountValid } from '../../domain/drafts';
import { type MinorUnits, toDecimalString } from '../../domain/money';
import { FREQUENCIES, TRANSACTION_TYPES } from '../../domain/records';
import { AccountSheet } from '../pickers/AccountSheet';
import { AmountSheet } from '../pickers/AmountSheet';
import { CategorySheet } from '../pickers/CategorySheet';
import { DateSheet } from '../pickers/DateSheet';
import { OptionSheet } from '../ui/OptionSheet';

export type DraftPickerName =
  | 'statedAmount'
  | 'chargedAmount'
  | 'toAmount'
  | 'type'
  | 'category'
  | 'account'
  | 'toAccount'
  | 'date'
  | 'frequency';

export interface DraftFieldProps {
  draft: Draft;
  onOpenPicker(name: DraftPickerName): void;
}

interface DraftPickersProps {
  draft: Draft;
  openPickerName: DraftPickerName | null;
  onChange(changes: DraftChanges): void;
  onClose(): void;
}

/** The sheets that edit a draft's fields. */
export function DraftPickers({
  draft,
  openPickerName,
  onChange,
  onClose,
}: DraftPickersProps): ReactNode {
  const { t } = useI18n();
  const { type, currency, statedCurrency, account, toAccount } = draft;
  const toCurrency = toAccount?.currency ?? currency;

  const getSheetProps = (name: DraftPickerName) => ({ isOpen: openPickerName === name, onClose });
  const getAmountProps = (amount: MinorUnits | null, amountCurrency: Currency) => ({
    amount: isAmountValid(amount, amountCurrency) ? amount : null,
    currency: amountCurrency,
    range: 'amount' as const,
  });

  function changeStatedAmount(amount: MinorUnits): void {
    const conversions = { chargedAmount: undefined, toAmount: undefined };
    onChange({ amount: toDecimalString(amount, statedCurrency), ...conversions });
  }

  /** Choosing the other side's account swaps the two. */
  function changeAccounts(accountId: string | undefined, toAccountId: string | undefined): void {
    const isSwap = accountId === toAccountId && toAccount !== null;
    onChange(
      isSwap ? { accountId: toAccount.id, toAccountId: account?.id } : { accountId, toAccountId },
    );
  }

  return (
    <>
      <AmountSheet
        {...getSheetProps('statedAmount')}
        {...getAmountProps(draft.statedAmount, statedCurrency)}
        title={t('common.fields.amount')}
        onSubmit={changeStatedAmount}
      />
      <AmountSheet
        {...getSheetProps('chargedAmount')}
        {...getAmountProps(draft.amount, currency)}
        title={t('assistant.draft.amountCharged')}
        onSubmit={(amount) => onChange({ chargedAmount: { amount, currency } })}
      />
      <AmountSheet
        {...getSheetProps('toAmount')}
        {...getAmountProps(draft.toAmount, toCurrency)}
        title={t('assistant.draft.amountReceived')}
        onSubmit={(amount) => onChange({ toAmount: { amount, currency: toCurrency } })}
      />
      <OptionSheet
        {...getSheetProps('type')}
        title={t('common.fields.type')}
        options={TRANSACTION_TYPES.map((value) => ({
          value,
          label: t(`common.transactionTypes.${value}`),
        }))}
        value={type}
        onSelect={(value) => onChange({ type: value })}
      />
      <CategorySheet
        {...getSheetProps('category')}
        type={type === 'income' ? 'income' : 'expense'}
        categoryId={draft.categoryId}
        onSelect={(categoryId) => onChange({ type, categoryId })}
      />
      <AccountSheet
        {...getSheetProps('account')}
        accountId={account?.id ?? null}
        onSelect={(accountId) => changeAccounts(accountId, toAccount?.id)}
      />
      <AccountSheet
        {...getSheetProps('toAccount')}
        title={t('assistant.draft.toAccountNeeded')}
        accountId={toAccount?.id ?? null}
        onSelect={(toAccountId) => changeAccounts(account?.id, toAccountId)}
      />
      <DateSheet
        {...getSheetProps('date')}
        date={draft.date}
        onSelect={(date) => onChange({ date })}
      />
      <OptionSheet
        {...getSheetProps('frequency')}
        title={t('assistant.draft.repeat')}
        options={[
          { value: null, label: t('assistant.draft.noRepeat') },
          ...FREQUENCIES.map((value) => ({ value, label: t(`common.frequencies.${value}`) })),
        ]}
        value={draft.frequency}
        onSelect={(frequency) => onChange({ frequency })}
      />
    </>
  );
}

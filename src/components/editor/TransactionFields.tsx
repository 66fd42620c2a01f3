import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { NoteRow } from './NoteRow';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { getFallbackCategoryId } from '../../domain/categories';
import type { ResolvedTransactionForm, TransactionFormValues } from '../../domain/transactionForm';
import { useAccountName } from '../../hooks/useAccountName';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useSheets } from '../../hooks/useSheets';
import { AccountSheet } from '../pickers/AccountSheet';
import { AmountSheet } from '../pickers/AmountSheet';
import { CategorySheet } from '../pickers/CategorySheet';
import { DateSheet } from '../pickers/DateSheet';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { getCategoryColor } from '../ui/recordAppearance';

type SheetName = 'category' | 'account' | 'toAccount' | 'toAmount' | 'date';

interface TransactionFieldsProps {
  values: TransactionFormValues;
  form: ResolvedTransactionForm;
  isSubmitted: boolean;
  dateLabel: string;
  onChange(changes: Partial<TransactionFormValues>): void;
  onNoteFocus(): void;
}

export function TransactionFields({
  values,
  form,
  isSubmitted,
  dateLabel,
  onChange,
  onNoteFocus,
}: TransactionFieldsProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { categoryById } = useReferenceData();
  const getAccountName = useAccountName();
  const formatDay = useFormatDay();
  const { openSheet, getSheetProps } = useSheets<SheetName>();

  const isTransfer = values.type === 'transfer';
  const categoryType = values.type === 'income' ? 'income' : 'expense';
  const category =
    categoryById.get(values.categoryId ?? '') ??
    categoryById.get(getFallbackCategoryId(categoryType));
  const accountLabel = t(isTransfer ? 'common.fields.fromAccount' : 'common.fields.account');

  function describeAccount(id: string | null): string {
    return id === null ? t('editor.choose') : getAccountName(id);
  }

  function getError(field: 'accountId' | 'toAccountId' | 'toAmount'): string | undefined {
    const error = form.errors[field];
    return error && (isSubmitted || error === 'sameAccount')
      ? t(`editor.errors.${error}`)
      : undefined;
  }

  return (
    <Card>
      {!isTransfer && category && (
        <FieldRow
          icon={category.icon}
          color={getCategoryColor(category)}
          title={t('common.fields.category')}
          value={category.name}
          onPress={() => openSheet('category')}
        />
      )}
      <FieldRow
        icon={Wallet}
        title={accountLabel}
        value={describeAccount(values.accountId)}
        error={getError('accountId')}
        onPress={() => openSheet('account')}
      />
      {isTransfer && (
        <FieldRow
          icon={ArrowDownLeft}
          color="income"
          title={t('common.fields.toAccount')}
          value={describeAccount(values.toAccountId)}
          error={getError('toAccountId')}
          onPress={() => openSheet('toAccount')}
        />
      )}
      {form.toCurrency && (
        <FieldRow
          icon={Coins}
          color="violet"
          title={t('editor.amountReceived')}
          value={
            form.toAmount === null ? form.toCurrency : formatMoney(form.toAmount, form.toCurrency)
          }
          error={getError('toAmount')}
          onPress={() => openSheet('toAmount')}
        />
      )}
      <FieldRow
        icon={Calendar}
        color="blue"
        title={dateLabel}
        value={formatDay(values.date)}
        onPress={() => openSheet('date')}
      />
      <NoteRow
        note={values.note}
        isTooLong={form.errors.note !== undefined}
        onChange={(note) => onChange({ note })}
        onFocus={onNoteFocus}
      />

      <CategorySheet
        {...getSheetProps('category')}
        type={categoryType}
        categoryId={category?.id ?? null}
        onSelect={(categoryId) => onChange({ categoryId })}
      />
      <AccountSheet
        {...getSheetProps('account')}
        title={accountLabel}
        accountId={values.accountId}
        onSelect={(accountId) => onChange({ accountId, toAmount: null })}
      />
      <AccountSheet
        {...getSheetProps('toAccount')}
        title={t('common.fields.toAccount')}
        accountId={values.toAccountId}
        onSelect={(toAccountId) => onChange({ toAccountId, toAmount: null })}
      />
      <AmountSheet
        {...getSheetProps('toAmount')}
        title={t('editor.amountReceived')}
        amount={form.toAmount}
        currency={form.toCurrency ?? form.currency}
        range="amount"
        onSubmit={(toAmount) => onChange({ toAmount })}
      />
      <DateSheet
        {...getSheetProps('date')}
        title={dateLabel}
        date={values.date}
        onSelect={(date) => onChange({ date })}
      />
    </Card>
  );
}

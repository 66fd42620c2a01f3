import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Flag from 'lucide-react-native/icons/flag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { type AccountFormValues, changeCurrency } from '../../domain/accountForm';
import { ACCOUNT_KINDS, isLiabilityKind } from '../../domain/records';
import { useSheets } from '../../hooks/useSheets';
import { AmountSheet } from '../pickers/AmountSheet';
import { CurrencySheet } from '../pickers/CurrencySheet';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { OptionSheet } from '../ui/OptionSheet';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';

type SheetName = 'kind' | 'currency' | 'openingBalance' | 'marketValue';

interface AccountFieldsProps {
  values: AccountFormValues;
  isLocked: boolean;
  onChange(values: AccountFormValues): void;
}

export function AccountFields({ values, isLocked, onChange }: AccountFieldsProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { openSheet, getSheetProps } = useSheets<SheetName>();

  const { kind, currency, openingBalance, marketValue } = values;
  const formatAmount = (amount: number): string => formatMoney(amount, currency);
  const openingLabel = t(
    isLiabilityKind(kind) ? 'accounts.editor.openingDebt' : 'accounts.editor.openingBalance',
  );
  const kinds = ACCOUNT_KINDS.filter(
    (other) => !isLocked || isLiabilityKind(other) === isLiabilityKind(kind),
  );

  return (
    <Card>
      <FieldRow
        {...ACCOUNT_KIND_APPEARANCE[kind]}
        title={t('accounts.editor.kind')}
        value={t(`common.accountKinds.${kind}`)}
        onPress={() => openSheet('kind')}
      />
      <FieldRow
        icon={CircleDollarSign}
        color="income"
        title={t('common.fields.currency')}
        value={currency}
        onPress={isLocked ? undefined : () => openSheet('currency')}
      />
      <FieldRow
        icon={Flag}
        color="blue"
        title={openingLabel}
        value={formatAmount(openingBalance)}
        onPress={() => openSheet('openingBalance')}
      />
      {kind === 'investment' && (
        <FieldRow
          icon={TrendingUp}
          color="orange"
          title={t('accounts.detail.marketValue')}
          value={marketValue === null ? t('accounts.editor.notSet') : formatAmount(marketValue)}
          onPress={() => openSheet('marketValue')}
        />
      )}

      <OptionSheet
        {...getSheetProps('kind')}
        title={t('accounts.editor.kind')}
        options={kinds.map((value) => ({
          value,
          label: t(`common.accountKinds.${value}`),
          ...ACCOUNT_KIND_APPEARANCE[value],
        }))}
        value={kind}
        onSelect={(selectedKind) => onChange({ ...values, kind: selectedKind })}
      />
      <CurrencySheet
        {...getSheetProps('currency')}
        title={t('common.fields.currency')}
        currency={currency}
        onSelect={(selectedCurrency) => onChange(changeCurrency(values, selectedCurrency))}
      />
      <AmountSheet
        {...getSheetProps('openingBalance')}
        title={openingLabel}
        amount={openingBalance}
        currency={currency}
        range="balance"
        onSubmit={(amount) => onChange({ ...values, openingBalance: amount })}
      />
      <AmountSheet
        {...getSheetProps('marketValue')}
        title={t('accounts.detail.marketValue')}
        amount={marketValue}
        currency={currency}
        range="balance"
        onSubmit={(amount) => onChange({ ...values, marketValue: amount })}
      />
    </Card>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import type { DraftFieldProps, DraftPickerName } from './DraftPickers';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { isAmountValid } from '../../domain/drafts';
import { useFormatDay } from '../../hooks/useFormatDay';
import { Chip, ChipRow } from '../ui/Chip';

const ALWAYS_VISIBLE = { isAlwaysVisible: true };

/** One chip for each field of a draft but its note and amount. */
export function DraftChips({ draft, onOpenPicker }: DraftFieldProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const formatDay = useFormatDay();
  const { categoryById, activeAccounts } = useReferenceData();
  const { type, account, toAccount, toAmount, statedAmount, statedCurrency, frequency } = draft;
  const category = categoryById.get(draft.categoryId ?? '');
  const isTransfer = type === 'transfer';

  function renderField(
    name: DraftPickerName,
    field: string,
    value: string,
    icon?: LucideIcon,
  ): ReactNode {
    const isDoubtful = draft.doubtfulFields.some((doubtfulField) => doubtfulField === name);
    const labelKey = isDoubtful ? 'assistant.draft.doubtfulField' : 'assistant.draft.field';
    return (
      <Chip
        label={value}
        accessibilityLabel={t(labelKey, { field, value })}
        icon={isDoubtful ? CircleQuestionMark : icon}
        tone={isDoubtful ? 'warning' : 'neutral'}
        onPress={() => onOpenPicker(name)}
      />
    );
  }

  function renderMissingField(name: DraftPickerName, label: string): ReactNode {
    return <Chip tone="warning" label={label} onPress={() => onOpenPicker(name)} />;
  }

  function renderDestination(): ReactNode {
    if (!isTransfer || activeAccounts.length < 2) return null;
    if (!toAccount) return renderMissingField('toAccount', t('assistant.draft.toAccountNeeded'));
    return renderField('toAccount', t('common.fields.toAccount'), toAccount.name, ArrowRight);
  }

  function renderToAmount(): ReactNode {
    if (!toAccount || toAccount.currency === draft.currency || statedAmount === null) return null;
    const field = t('assistant.draft.amountReceived');
    // The stated amount's own chip shows it then.
    if (toAccount.currency === statedCurrency) return null;
    if (toAmount === null || !isAmountValid(toAmount, toAccount.currency)) {
      return renderMissingField('toAmount', field);
    }
    const value = formatMoney(toAmount, toAccount.currency, ALWAYS_VISIBLE);
    return renderField('toAmount', field, value, ArrowDownLeft);
  }

  function renderOriginalAmount(): ReactNode {
    if (statedCurrency === draft.currency) return null;
    if (statedAmount === null || !isAmountValid(statedAmount, statedCurrency)) return null;
    const value = formatMoney(statedAmount, statedCurrency, ALWAYS_VISIBLE);
    return renderField('statedAmount', t('assistant.draft.originalAmount'), value, Globe);
  }

  const accountField = t(isTransfer ? 'common.fields.fromAccount' : 'common.fields.account');
  return (
    <ChipRow>
      {renderField('type', t('common.fields.type'), t(`common.transactionTypes.${type}`))}
      {category && renderField('category', t('common.fields.category'), category.name)}
      {account && renderField('account', accountField, account.name)}
      {renderDestination()}
      {renderField('date', t('common.fields.date'), formatDay(draft.date))}
      {renderOriginalAmount()}
      {renderToAmount()}
      {frequency &&
        renderField(
          'frequency',
          t('assistant.draft.repeat'),
          t(`common.frequencies.${frequency}`),
          Repeat,
        )}
    </ChipRow>
  );
}

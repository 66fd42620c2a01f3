import { type ReactNode, useState } from 'react';

import { useI18n } from '../../contexts/i18n';
import { CURRENCIES, type Currency } from '../../domain/currencies';
import { normalizeText } from '../../domain/text';
import { OptionList } from '../ui/OptionSheet';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'CAD', 'AUD', 'CHF', 'BRL', 'MXN'];

interface CurrencyListProps {
  title: string;
  currency: Currency;
  onSelect(currency: Currency): void;
}

function CurrencyList({ title, currency, onSelect }: CurrencyListProps): ReactNode {
  const { t, getCurrencyName } = useI18n();
  const [searchText, setSearchText] = useState('');
  const query = normalizeText(searchText.trim());
  const options = [...new Set([currency, ...COMMON_CURRENCIES, ...CURRENCIES])]
    .map((code) => ({ value: code, label: getCurrencyName(code), detail: code }))
    .filter(({ value, label }) => normalizeText(`${value} ${label}`).includes(query));
  return (
    <>
      <SearchField
        label={t('common.searchCurrencies')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {options.length > 0 ? (
        <OptionList title={title} options={options} value={currency} onSelect={onSelect} />
      ) : (
        <Text color="secondaryText" align="center">
          {t('common.noMatches')}
        </Text>
      )}
    </>
  );
}

export function CurrencySheet({
  isOpen,
  onClose,
  onSelect,
  ...props
}: CurrencyListProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={props.title} height="90%">
      <CurrencyList
        {...props}
        onSelect={(currency) => {
          onClose();
          onSelect(currency);
        }}
      />
    </Sheet>
  );
}

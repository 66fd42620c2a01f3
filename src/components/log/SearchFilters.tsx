import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { TransactionFilter } from '../../db/transactionFilter';
import { TRANSACTION_TYPES } from '../../domain/records';
import { Chip, ChipRow } from '../ui/Chip';
import { type Option, OptionSheet } from '../ui/OptionSheet';
import { ACCOUNT_KIND_APPEARANCE, getCategoryColor } from '../ui/recordAppearance';

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value | null): void;
}

/** Opens its options while unset, and clears itself once set. */
function FilterChip<Value>({ title, options, value, onChange }: FilterChipProps<Value>): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      {selected ? (
        <Chip
          tone="selected"
          icon={X}
          label={selected.label}
          accessibilityLabel={t('log.search.clearFilter', { filter: selected.label })}
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip icon={ChevronDown} label={title} onPress={() => setIsOpen(true)} />
      )}
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

interface SearchFiltersProps {
  filter: TransactionFilter;
  onChange(changes: TransactionFilter): void;
}

/** Archived accounts and categories are offered too, since they keep their history. */
export function SearchFilters({ filter, onChange }: SearchFiltersProps): ReactNode {
  const { t } = useI18n();
  const { accounts, categories } = useReferenceData();
  return (
    <ChipRow>
      <FilterChip
        title={t('common.fields.category')}
        options={categories.map((category) => ({
          value: category.id,
          label: category.name,
          icon: category.icon,
          color: getCategoryColor(category),
        }))}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      {accounts.length > 0 && (
        <FilterChip
          title={t('common.fields.account')}
          options={accounts.map(({ id, name, kind }) => ({
            value: id,
            label: name,
            ...ACCOUNT_KIND_APPEARANCE[kind],
          }))}
          value={filter.accountId}
          onChange={(accountId) => onChange({ accountId })}
        />
      )}
      <FilterChip
        title={t('common.fields.type')}
        options={TRANSACTION_TYPES.map((type) => ({
          value: type,
          label: t(`common.transactionTypes.${type}`),
        }))}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
    </ChipRow>
  );
}

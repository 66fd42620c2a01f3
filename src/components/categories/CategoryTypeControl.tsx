import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { CATEGORY_TYPES, type CategoryType } from '../../domain/records';
import { SegmentedControl } from '../ui/SegmentedControl';

interface CategoryTypeControlProps {
  value: CategoryType;
  onChange(type: CategoryType): void;
}

export function CategoryTypeControl(props: CategoryTypeControlProps): ReactNode {
  const { t } = useI18n();
  const options = CATEGORY_TYPES.map((value) => ({
    value,
    label: t(`common.transactionTypes.${value}`),
  }));
  return <SegmentedControl {...props} label={t('common.fields.type')} options={options} />;
}

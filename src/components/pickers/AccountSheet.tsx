import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { OptionSheet } from '../ui/OptionSheet';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';
import type { SheetProps } from '../ui/Sheet';

interface AccountSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  title?: string;
  accountId: string | null;
  onSelect(accountId: string): void;
}

/** A list of the active accounts. */
export function AccountSheet({ title, accountId, ...props }: AccountSheetProps): ReactNode {
  const { t } = useI18n();
  const options = useReferenceData().activeAccounts.map(({ id, name, kind, currency }) => ({
    value: id,
    label: name,
    detail: currency,
    ...ACCOUNT_KIND_APPEARANCE[kind],
  }));
  return (
    <OptionSheet
      {...props}
      title={title ?? t('common.fields.account')}
      options={options}
      value={accountId}
    />
  );
}

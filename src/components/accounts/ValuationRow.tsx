import { type ReactNode, useState } from 'react';

import { AccountIcon } from './AccountIcon';
import { describeBalance } from './balanceText';
import { ValuationSheet } from './ValuationSheet';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { Valuation } from '../../domain/records';
import { useFormatDay } from '../../hooks/useFormatDay';
import { ListRow } from '../ui/ListRow';

interface ValuationRowProps {
  valuation: Valuation;
  /** On the account's own screen, the row shows only the date and the value. */
  isAccountHidden?: boolean;
}

/** A valuation that opens its own edit sheet. */
export function ValuationRow({ valuation, isAccountHidden = false }: ValuationRowProps): ReactNode {
  const i18n = useI18n();
  const formatDay = useFormatDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const account = useReferenceData().accountById.get(valuation.accountId);
  if (!account) return null;

  const { value, qualifier } = describeBalance(
    i18n,
    valuation.value,
    account.currency,
    account.kind,
  );
  const day = formatDay(valuation.date);
  return (
    <>
      <ListRow
        {...(isAccountHidden
          ? { variant: 'field', title: day, hasChevron: true }
          : { leading: <AccountIcon kind={account.kind} />, title: account.name, subtitle: day })}
        value={value}
        valueCaption={qualifier ?? undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <ValuationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        account={account}
        value={valuation.value}
        valuation={valuation}
      />
    </>
  );
}

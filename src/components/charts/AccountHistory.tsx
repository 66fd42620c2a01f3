import { type ReactNode, useState } from 'react';

import { HistoryPanel } from './HistoryPanel';
import { useReferenceData } from '../../contexts/referenceData';
import { negateAmount } from '../../domain/money';
import { isLiabilityKind } from '../../domain/records';
import { DEFAULT_HISTORY_RANGE, useAccountHistory } from '../../hooks/useHistory';

/** An account's balance over time, for a SummaryCard. A liability is drawn as positive debt. */
export function AccountHistory({ accountId }: { accountId: string }): ReactNode {
  const account = useReferenceData().accountById.get(accountId);
  const [range, setRange] = useState(DEFAULT_HISTORY_RANGE);
  const query = useAccountHistory(accountId, range);
  if (!account) return null;

  const points = isLiabilityKind(account.kind)
    ? query.data?.map(({ date, value }) => ({ date, value: negateAmount(value) }))
    : query.data;
  return (
    <HistoryPanel
      query={query}
      points={points}
      currency={account.currency}
      range={range}
      onRangeChange={setRange}
    />
  );
}

import { type ReactNode, useState } from 'react';

import { HistoryPanel } from './HistoryPanel';
import { useReferenceData } from '../../contexts/referenceData';
import { applyKindSign } from '../../domain/netWorth';
import { DEFAULT_HISTORY_RANGE, useAccountHistory } from '../../hooks/useHistory';

/** An account's balance over time, for a SummaryCard. A liability is drawn as positive debt. */
export function AccountHistory({ accountId }: { accountId: string }): ReactNode {
  const account = useReferenceData().accountById.get(accountId);
  const [range, setRange] = useState(DEFAULT_HISTORY_RANGE);
  const query = useAccountHistory(accountId, range);
  if (!account) return null;

  const points = query.data?.map(({ date, value }) => ({
    date,
    value: applyKindSign(value, account.kind),
  }));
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

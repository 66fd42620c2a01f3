import { type ReactNode, useState } from 'react';

import { ChangeBreakdown } from './ChangeBreakdown';
import { CheckInCard } from './CheckInCard';
import { InsightsTile } from './InsightsTile';
import { KindBreakdown } from './KindBreakdown';
import { NetWorthSummary } from './NetWorthSummary';
import { RateBanners } from './RateBanners';
import { useReferenceData } from '../../contexts/referenceData';
import { DEFAULT_HISTORY_RANGE, useNetWorthHistory } from '../../hooks/useHistory';
import { useNetWorth } from '../../hooks/useNetWorth';
import { ValuationSection } from '../accounts/ValuationSection';
import { HistoryPanel } from '../charts/HistoryPanel';
import { IndependenceCard } from '../independence/IndependenceCard';
import { QueryState } from '../ui/QueryState';

/** The tab's cards, for a ledger that has an account. */
export function NetWorthOverview(): ReactNode {
  const { activeAccounts, baseCurrency } = useReferenceData();
  const [range, setRange] = useState(DEFAULT_HISTORY_RANGE);
  const netWorthQuery = useNetWorth();
  const historyQuery = useNetWorthHistory(range);
  const netWorth = netWorthQuery.data;
  const history = historyQuery.data;
  if (!netWorth) return <QueryState query={netWorthQuery} />;

  return (
    <>
      <RateBanners excludedAccounts={netWorth.excludedAccounts} />
      <NetWorthSummary netWorth={netWorth}>
        <HistoryPanel
          query={historyQuery}
          points={history?.points}
          currency={baseCurrency}
          range={range}
          onRangeChange={setRange}
        />
      </NetWorthSummary>
      <IndependenceCard />
      {history && <ChangeBreakdown history={history} />}
      <KindBreakdown byKind={netWorth.byKind} />
      {activeAccounts.length > 0 && <CheckInCard />}
      <ValuationSection />
      <InsightsTile />
    </>
  );
}

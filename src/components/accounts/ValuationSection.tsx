import type { ReactNode } from 'react';

import { ValuationRow } from './ValuationRow';
import { useI18n } from '../../contexts/i18n';
import { listValuations } from '../../db/valuations';
import { usePagedLedgerQuery } from '../../hooks/useLedger';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 24;

/** The latest valuations of one account, or of all accounts. Renders nothing when there is none. */
export function ValuationSection({ accountId }: { accountId?: string }): ReactNode {
  const { t } = useI18n();
  const query = usePagedLedgerQuery(['valuationPages', accountId], (session, cursor) =>
    listValuations(session, { accountId }, { limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE, cursor }),
  );
  if (!query.data?.length) return null;
  return (
    <Section title={t('accounts.valuations.title')}>
      {query.data.map((valuation) => (
        <ValuationRow
          key={valuation.id}
          valuation={valuation}
          isAccountHidden={accountId !== undefined}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('accounts.valuations.showMore')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

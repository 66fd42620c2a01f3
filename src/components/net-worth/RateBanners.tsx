import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useToday } from '../../contexts/today';
import { getYear } from '../../domain/dates';
import type { Account } from '../../domain/records';
import { useRateStatus, useRequestRates } from '../../hooks/useRates';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';

/** Says when the total uses an earlier day's rates, and which accounts it leaves out. */
export function RateBanners({ excludedAccounts }: { excludedAccounts: Account[] }): ReactNode {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { accounts, baseCurrency, rateTables } = useReferenceData();
  const status = useRateStatus().data;
  const requestRates = useRequestRates();

  const isFetchDue = status !== undefined && status.fetchDate !== today;
  const hasForeignAccount = accounts.some(({ currency }) => currency !== baseCurrency);
  const staleDate = isFetchDue && hasForeignAccount ? rateTables.at(-1)?.date : undefined;
  const retryAction = {
    label: t('common.retry'),
    async onPress(): Promise<void> {
      if (!(await requestRates())) showToast({ message: t('netWorth.rates.refreshFailed') });
    },
  };

  return (
    <>
      {staleDate && (
        <Banner
          icon={CloudOff}
          message={t('netWorth.rates.stale', {
            date: formatDate(staleDate, getYear(staleDate) === getYear(today) ? 'short' : 'medium'),
          })}
        />
      )}
      {excludedAccounts.length > 0 && (
        <Banner
          icon={TriangleAlert}
          message={t('netWorth.rates.missing', {
            accounts: excludedAccounts.map(({ name }) => name).join(', '),
          })}
          action={isFetchDue ? retryAction : undefined}
        />
      )}
    </>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { Currency } from '../../domain/currencies';
import { Banner } from '../ui/Banner';

/** Names the accounts that a total leaves out for lack of a rate. */
export function IncompleteTotalBanner({
  currencies,
}: {
  currencies: readonly Currency[];
}): ReactNode {
  const { t } = useI18n();
  const accounts = useReferenceData().accounts.filter(({ currency }) =>
    currencies.includes(currency),
  );
  if (accounts.length === 0) return null;
  const names = accounts.map(({ name }) => name).join(', ');
  return <Banner icon={CloudOff} message={t('log.incompleteTotal', { accounts: names })} />;
}

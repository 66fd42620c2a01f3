import type { ImportSummary } from '../../db/csvImport';
import type { Translate } from '../../i18n/translate';

/** Returns, for example, `412 entries · 2 new accounts`. */
export function describeCounts(
  {
    transactionCount,
    valuationCount,
    accountCount,
  }: Pick<ImportSummary, 'transactionCount' | 'valuationCount' | 'accountCount'>,
  t: Translate,
): string {
  const records =
    valuationCount > 0
      ? t('csv.valuationCount', { count: valuationCount })
      : t('common.entryCount', { count: transactionCount });
  return accountCount > 0
    ? `${records} · ${t('csv.accountCount', { count: accountCount })}`
    : records;
}

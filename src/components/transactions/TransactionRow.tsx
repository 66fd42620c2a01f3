import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { getFallbackCategoryId } from '../../domain/categories';
import type { TransactionTemplate } from '../../domain/records';
import { useAccountName } from '../../hooks/useAccountName';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { getCategoryColor } from '../ui/recordAppearance';

interface TransactionRowProps {
  transaction: TransactionTemplate;
  /** On an account's own screen, a transfer is signed as that account sees it. */
  viewedAccountId?: string;
  /** Replaces the account line. */
  subtitle?: string;
  onPress?(): void;
}

function CategoryRow({
  transaction,
  viewedAccountId,
  subtitle,
  onPress,
}: TransactionRowProps): ReactNode {
  const { formatMoney } = useI18n();
  const { accountById, categoryById } = useReferenceData();
  const { amount, currency, note } = transaction;
  const isIncome = transaction.type === 'income';
  // Another phone may have deleted the category while this one used it.
  const category =
    categoryById.get(transaction.categoryId ?? '') ??
    categoryById.get(getFallbackCategoryId(isIncome ? 'income' : 'expense'));
  if (!category) return null;
  const defaultSubtitle = viewedAccountId
    ? note && category.name
    : accountById.get(transaction.accountId)?.name;
  return (
    <ListRow
      leading={<IconBadge icon={category.icon} color={getCategoryColor(category)} />}
      title={note || category.name}
      subtitle={subtitle ?? defaultSubtitle}
      value={formatMoney(isIncome ? amount : -amount, currency, { isSigned: true })}
      valueColor={isIncome ? 'income' : 'text'}
      onPress={onPress}
    />
  );
}

function TransferRow({
  transaction,
  viewedAccountId,
  subtitle,
  onPress,
}: TransactionRowProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { accountById } = useReferenceData();
  const getAccountName = useAccountName();
  const { amount, currency } = transaction;
  const destination = accountById.get(transaction.toAccountId ?? '');
  const sourceName = getAccountName(transaction.accountId);
  const destinationName = getAccountName(transaction.toAccountId ?? '');

  function describeTransfer() {
    if (viewedAccountId === transaction.accountId) {
      return {
        subtitle: t('log.transferTo', { account: destinationName }),
        value: formatMoney(-amount, currency),
      };
    }
    if (destination && viewedAccountId === destination.id) {
      return {
        subtitle: t('log.transferFrom', { account: sourceName }),
        value: formatMoney(transaction.toAmount ?? amount, destination.currency, {
          isSigned: true,
        }),
        valueColor: 'income' as const,
      };
    }
    return {
      subtitle: `${sourceName} → ${destinationName}`,
      value: formatMoney(amount, currency),
      valueColor: 'secondaryText' as const,
    };
  }

  return (
    <ListRow
      leading={<IconBadge icon={ArrowLeftRight} />}
      title={transaction.note || t('common.transactionTypes.transfer')}
      {...describeTransfer()}
      {...(subtitle && { subtitle })}
      onPress={onPress}
    />
  );
}

export function TransactionRow(props: TransactionRowProps): ReactNode {
  return props.transaction.type === 'transfer' ? (
    <TransferRow {...props} />
  ) : (
    <CategoryRow {...props} />
  );
}

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { getFallbackCategoryId } from '../../domain/categories';
import type { RowError } from '../../domain/csv/errors';
import type { ImportPlan, PlannedTransaction, PlannedValuation } from '../../domain/csv/plan/types';
import { AccountIcon } from '../accounts/AccountIcon';
import { IconBadge } from '../ui/IconBadge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { getCategoryColor } from '../ui/recordAppearance';

export type PreviewItem = PlannedTransaction | PlannedValuation | RowError;

interface PreviewRowProps<Item> {
  item: Item;
  plan: ImportPlan;
  /** Replaces parts of the row. */
  rowProps?: Partial<ListRowProps>;
}

function TransactionPreviewRow({
  item,
  plan,
  rowProps,
}: PreviewRowProps<PlannedTransaction>): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { accountById, categoryById } = useReferenceData();
  const { type, note, amount, currency, categoryId } = item;
  const date = formatDate(item.date, 'medium');

  if (type === 'transfer') {
    const accountNames = [item.accountId, item.toAccountId].map((id) => {
      const account = plan.accountById.get(id ?? '');
      if (account?.isPlaceholder) return t('common.otherAccount');
      return (account ?? accountById.get(id ?? ''))?.name;
    });
    const label =
      item.completion && !item.match
        ? t('csv.rows.completion')
        : t('common.transactionTypes.transfer');
    return (
      <ListRow
        leading={<IconBadge icon={ArrowLeftRight} />}
        title={accountNames.join(' → ')}
        subtitle={`${label} · ${date}`}
        value={formatMoney(amount, currency)}
        {...rowProps}
      />
    );
  }
  const category =
    categoryById.get(categoryId ?? '') ?? categoryById.get(getFallbackCategoryId(type));
  const categoryName =
    plan.categories.find(({ id }) => id === categoryId)?.name ?? category?.name ?? '';
  return (
    <ListRow
      leading={category && <IconBadge icon={category.icon} color={getCategoryColor(category)} />}
      title={note || categoryName}
      subtitle={`${categoryName} · ${date}`}
      value={formatMoney(type === 'income' ? amount : -amount, currency, { isSigned: true })}
      valueColor={type === 'income' ? 'income' : 'text'}
      {...rowProps}
    />
  );
}

function ValuationPreviewRow({
  item,
  plan,
  rowProps,
}: PreviewRowProps<PlannedValuation>): ReactNode {
  const { formatDate, formatMoney } = useI18n();
  const account = plan.accountById.get(item.accountId);
  return (
    <ListRow
      leading={account && <AccountIcon kind={account.kind} />}
      title={account?.name ?? ''}
      subtitle={formatDate(item.date, 'medium')}
      value={formatMoney(item.value, item.currency)}
      {...rowProps}
    />
  );
}

export function PreviewRow({ item, plan, rowProps }: PreviewRowProps<PreviewItem>): ReactNode {
  const { t } = useI18n();
  if ('code' in item) {
    return (
      <ListRow
        leading={<IconBadge icon={TriangleAlert} color="warning" />}
        title={t('csv.rows.line', { line: item.line })}
        subtitle={t(`csv.errors.${item.code}`, { value: item.value })}
      />
    );
  }
  const props = {
    plan,
    rowProps: { ...(item.isStored && { subtitle: t('csv.rows.stored') }), ...rowProps },
  };
  return 'value' in item ? (
    <ValuationPreviewRow item={item} {...props} />
  ) : (
    <TransactionPreviewRow item={item} {...props} />
  );
}

import { type ReactNode, useState } from 'react';

import { CheckMark } from './CheckMark';
import { type PreviewItem, PreviewRow } from './PreviewRow';
import { useI18n } from '../../contexts/i18n';
import type { ImportPlan } from '../../domain/csv/plan/types';
import { Button } from '../ui/Button';
import type { ListRowProps } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SheetRows } from '../ui/SheetRows';
import { Text } from '../ui/Text';

export type RowGroup = 'new' | 'duplicates' | 'errors';

interface RowListProps {
  group: RowGroup;
  items: readonly PreviewItem[];
  plan: ImportPlan;
  rejectedMatchIds: ReadonlySet<string>;
  onChangeRejectedMatchIds(ids: ReadonlySet<string>): void;
}

const PAGE_SIZE = 40;

function RowList({
  group,
  items,
  plan,
  rejectedMatchIds,
  onChangeRejectedMatchIds,
}: RowListProps): ReactNode {
  const { t, formatDate } = useI18n();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function getMatchProps(item: PreviewItem | undefined): Partial<ListRowProps> | undefined {
    if (group !== 'duplicates' || !item || !('match' in item) || !item.match) return undefined;
    const { id, match } = item;
    const isRejected = rejectedMatchIds.has(id);
    const note = match.note || t(`common.transactionTypes.${item.type}`);
    const otherIds = [...rejectedMatchIds].filter((otherId) => otherId !== id);
    return {
      role: 'checkbox',
      'aria-checked': isRejected,
      subtitle: isRejected
        ? t('csv.rows.rejectedMatch')
        : t('csv.rows.match', { note, date: formatDate(match.date, 'short') }),
      subtitleColor: isRejected ? 'primary' : 'secondaryText',
      trailing: <CheckMark isChecked={isRejected} />,
      onPress: () => onChangeRejectedMatchIds(new Set(isRejected ? otherIds : [...otherIds, id])),
    };
  }

  if (items.length === 0) return <Text color="secondaryText">{t('csv.rows.empty')}</Text>;
  return (
    <>
      {group === 'errors' && <Text color="secondaryText">{t('csv.rows.errorsHint')}</Text>}
      {getMatchProps(items[0]) && <Text color="secondaryText">{t('csv.rows.duplicatesHint')}</Text>}
      <SheetRows>
        {items.slice(0, visibleCount).map((item, index) => (
          <PreviewRow key={index} item={item} plan={plan} rowProps={getMatchProps(item)} />
        ))}
      </SheetRows>
      {items.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('csv.rows.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Lists the rows that are new, already here, or unreadable. */
export function RowGroupSheet({
  isOpen,
  onClose,
  ...listProps
}: RowListProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useI18n();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`csv.review.${listProps.group}`)}>
      <RowList {...listProps} />
    </Sheet>
  );
}

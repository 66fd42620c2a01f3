import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import {
  archiveCategory,
  deleteCategory,
  getCategoryUsage,
  unarchiveCategory,
} from '../../db/categories';
import { restoreRecord } from '../../db/records';
import { isFallbackCategory } from '../../domain/categories';
import { useLedgerMutation, useLedgerQuery } from '../../hooks/useLedger';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';

interface CategoryActionsProps {
  id: string;
  onDeleted(): void;
}

/** Archive and delete, or the reason why one is unavailable. */
export function CategoryActions({ id, onDeleted }: CategoryActionsProps): ReactNode {
  const { t } = useI18n();
  const isArchived = useReferenceData().categoryById.get(id)?.status === 'archived';
  const usage = useLedgerQuery(['categoryUsage', id], (session) =>
    getCategoryUsage(session, id),
  ).data;
  const statusChange = useLedgerMutation(isArchived ? unarchiveCategory : archiveCategory);
  const deletion = useUndoableDelete(
    deleteCategory,
    (session) => restoreRecord(session, 'category', id),
    t('categories.deleted'),
  );

  if (isFallbackCategory(id)) {
    return <Banner tone="neutral" icon={Info} message={t('categories.fallbackHint')} />;
  }
  if (!usage) return null;
  const isInUse = usage.transactionCount + usage.recurringRuleCount > 0;
  const usageMessage =
    usage.transactionCount > 0
      ? t('categories.usedByEntries', { count: usage.transactionCount })
      : t('categories.usedByRules');
  return (
    <>
      <Card>
        <FieldRow
          icon={isArchived ? ArchiveRestore : Archive}
          color="secondaryText"
          title={t(isArchived ? 'categories.unarchive' : 'categories.archive')}
          subtitle={isArchived ? undefined : t('categories.archiveHint')}
          hasChevron={false}
          onPress={() => statusChange.mutate(id)}
        />
        {!isInUse && (
          <FieldRow
            icon={Trash}
            color="error"
            titleColor="error"
            title={t('categories.delete')}
            hasChevron={false}
            onPress={() => deletion.mutate(id, onDeleted)}
          />
        )}
      </Card>
      {isInUse && <Banner tone="neutral" icon={Info} message={usageMessage} />}
    </>
  );
}

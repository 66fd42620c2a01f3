import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { type ReferenceData, useReferenceData } from '../../contexts/referenceData';
import { listRecordsInState } from '../../db/syncStates';
import type { SyncRecord } from '../../domain/records';
import { useLedgerQuery } from '../../hooks/useLedger';
import { SYNC_QUERY_KEY } from '../../hooks/useSyncCounts';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetRows } from '../ui/SheetRows';
import { Text } from '../ui/Text';

const MAX_LISTED_COUNT = 50;

function getRecordName(record: SyncRecord, references: ReferenceData): string | undefined {
  switch (record.recordType) {
    case 'account':
      return record.data.name;
    case 'category':
      return references.categoryById.get(record.id)?.name;
    case 'transaction':
    case 'recurringRule':
      return record.data.note;
    case 'valuation':
      return references.accountById.get(record.data.accountId)?.name;
    default:
      return undefined;
  }
}

function RejectedRecordRow({ record }: { record: SyncRecord }): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const typeName = t(`auth.rejected.types.${record.recordType}`);
  const { data } = record;
  return (
    <ListRow
      leading={<IconBadge icon={CloudAlert} color="warning" />}
      title={getRecordName(record, useReferenceData()) || typeName}
      subtitle={'date' in data ? `${typeName} · ${formatDate(data.date, 'medium')}` : typeName}
      value={'amount' in data ? formatMoney(data.amount, data.currency) : undefined}
    />
  );
}

/** Lists the records that the server refused. Writing one again sends it again. */
export function RejectedRecordsSheet(props: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useI18n();
  const query = useLedgerQuery([SYNC_QUERY_KEY, 'rejected'], (session) =>
    listRecordsInState(session, 'rejected', MAX_LISTED_COUNT),
  );
  return (
    <Sheet {...props} title={t('auth.rejected.title')}>
      <Text color="secondaryText">{t('auth.rejected.message')}</Text>
      <SheetRows>
        {query.data?.map((record) => (
          <RejectedRecordRow key={`${record.recordType}/${record.id}`} record={record} />
        ))}
      </SheetRows>
    </Sheet>
  );
}

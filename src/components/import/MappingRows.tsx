import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { ColumnRows } from './ColumnRows';
import type { MappingEditor } from './mappingEditor';
import { AmountFields, DateFields, OtherFields } from './MappingFields';
import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import type { ListRowProps } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetRows } from '../ui/SheetRows';

/** A summary of one part of the mapping, which opens that part's fields in a sheet. */
function MappingRow({
  children,
  ...rowProps
}: ComponentProps<typeof FieldRow> & { children: ReactNode }): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={rowProps.title}>
        <SheetRows>{children}</SheetRows>
        <Button variant="secondary" label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function MappingRows({ editor }: { editor: MappingEditor }): ReactNode {
  const { t } = useI18n();
  const { content, columns, valueColumns, dateOrder, isSignFlipped } = editor.mapping;

  function describeColumns(
    indexes: (number | undefined)[],
    detail?: string,
  ): Partial<ListRowProps> {
    const names = indexes
      .filter((index) => index !== undefined)
      .map(editor.getColumnName)
      .join(', ');
    if (names === '') return { value: t('csv.mapping.choose'), valueColor: 'primary' };
    return { subtitle: detail ? `${names} · ${detail}` : names };
  }
  const hasAmbiguousDates = columns.date !== undefined && dateOrder !== 'yearFirst';

  return (
    <>
      <MappingRow
        icon={Calendar}
        color="blue"
        title={t('common.fields.date')}
        {...describeColumns([columns.date], hasAmbiguousDates ? t(`csv.mapping.${dateOrder}`) : '')}
      >
        <DateFields editor={editor} />
      </MappingRow>
      <MappingRow
        icon={Coins}
        color="income"
        title={content === 'valuations' ? t('csv.mapping.valuations') : t('common.fields.amount')}
        {...describeColumns(
          [columns.amount, columns.debit, columns.credit, columns.fee, ...valueColumns],
          isSignFlipped ? t('csv.mapping.flipped') : '',
        )}
      >
        <AmountFields editor={editor} />
      </MappingRow>
      {content === 'transactions' && (
        <MappingRow
          icon={Pencil}
          color="orange"
          title={t('common.fields.note')}
          {...describeColumns([columns.payee, columns.description, columns.memo])}
        >
          <ColumnRows editor={editor} roles={['payee', 'description', 'memo']} />
        </MappingRow>
      )}
      <MappingRow
        icon={SlidersHorizontal}
        color="secondaryText"
        title={t('csv.mapping.more')}
        subtitle={[t('csv.roles.category'), t('csv.roles.currency'), editor.table.encoding].join(
          ' · ',
        )}
      >
        <OtherFields editor={editor} />
      </MappingRow>
    </>
  );
}

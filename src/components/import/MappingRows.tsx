import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { ColumnRows } from './ChoiceRow';
import type { MappingEditor } from './mappingEditor';
import { AmountFields, DateFields, OtherFields } from './MappingFields';
import { SheetRows } from './SheetRows';
import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import { Sheet } from '../ui/Sheet';

const MAX_LISTED_COLUMN_COUNT = 2;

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

  function listNames(indexes: (number | undefined)[]): string {
    const names = indexes.filter((index) => index !== undefined).map(editor.getColumnName);
    const hiddenCount = names.length - MAX_LISTED_COLUMN_COUNT;
    return (
      names.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ') +
      (hiddenCount > 0 ? ` +${hiddenCount}` : '')
    );
  }
  const describeRequired = (names: string): { value: string; valueColor?: 'warning' } =>
    names ? { value: names } : { value: t('csv.mapping.choose'), valueColor: 'warning' };
  const hasAmbiguousDates = columns.date !== undefined && dateOrder !== 'yearFirst';

  return (
    <>
      <MappingRow
        icon={Calendar}
        color="blue"
        title={t('common.fields.date')}
        {...describeRequired(listNames([columns.date]))}
        valueCaption={hasAmbiguousDates ? t(`csv.mapping.${dateOrder}`) : undefined}
      >
        <DateFields editor={editor} />
      </MappingRow>
      <MappingRow
        icon={Coins}
        color="income"
        title={content === 'valuations' ? t('csv.mapping.valuations') : t('common.fields.amount')}
        {...describeRequired(
          listNames([columns.amount, columns.debit, columns.credit, columns.fee, ...valueColumns]),
        )}
        valueCaption={isSignFlipped ? t('csv.mapping.flipped') : undefined}
      >
        <AmountFields editor={editor} />
      </MappingRow>
      {content === 'transactions' && (
        <MappingRow
          icon={Pencil}
          color="orange"
          title={t('common.fields.note')}
          value={
            listNames([columns.payee, columns.description, columns.memo]) || t('csv.mapping.none')
          }
        >
          <ColumnRows editor={editor} roles={['payee', 'description', 'memo']} />
        </MappingRow>
      )}
      <MappingRow
        icon={SlidersHorizontal}
        color="secondaryText"
        title={t('csv.mapping.more')}
        value={editor.table.encoding}
      >
        <OtherFields editor={editor} />
      </MappingRow>
    </>
  );
}

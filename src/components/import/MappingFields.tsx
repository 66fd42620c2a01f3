import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ChoiceRow } from './ChoiceRow';
import { ColumnRows, listColumnOptions } from './ColumnRows';
import type { MappingEditor } from './mappingEditor';
import { useI18n } from '../../contexts/i18n';
import { ENCODINGS } from '../../domain/csv/decode';
import { DATE_ORDERS, type DecimalMark } from '../../domain/csv/types';
import { SwitchRow } from '../ui/FieldRow';
import { ListRow } from '../ui/ListRow';

interface FieldsProps {
  editor: MappingEditor;
}

const DECIMAL_MARK_OPTIONS: { value: DecimalMark; label: string }[] = [
  { value: '.', label: '1,234.56' },
  { value: ',', label: '1.234,56' },
];
const DELIMITER_NAMES = [
  [',', 'comma'],
  [';', 'semicolon'],
  ['\t', 'tab'],
  ['|', 'bar'],
] as const;

export function DateFields({ editor }: FieldsProps): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <ColumnRows editor={editor} roles={['date']} />
      <ChoiceRow
        title={t('csv.mapping.dateOrder')}
        options={DATE_ORDERS.map((value) => ({ value, label: t(`csv.mapping.${value}`) }))}
        value={editor.mapping.dateOrder}
        onSelect={(dateOrder) => editor.setOverrides({ dateOrder })}
      />
    </>
  );
}

function ValueColumnRows({ editor }: FieldsProps): ReactNode {
  const { columns, valueColumns } = editor.mapping;
  const options = listColumnOptions(editor).filter(({ value }) => value !== columns.date);
  return options.map(({ value, label, description }) => {
    const isChecked = valueColumns.includes(value);
    const otherColumns = valueColumns.filter((index) => index !== value);
    return (
      <ListRow
        key={value}
        role="checkbox"
        aria-checked={isChecked}
        variant="field"
        title={label}
        subtitle={description}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() =>
          editor.setColumnMapping({
            valueColumns: isChecked ? otherColumns : [...otherColumns, value],
          })
        }
      />
    );
  });
}

export function AmountFields({ editor }: FieldsProps): ReactNode {
  const { t } = useI18n();
  const { content, decimalMark, isSignFlipped } = editor.mapping;
  return (
    <>
      {content === 'valuations' ? (
        <ValueColumnRows editor={editor} />
      ) : (
        <ColumnRows editor={editor} roles={['amount', 'direction', 'debit', 'credit', 'fee']} />
      )}
      <ChoiceRow
        title={t('csv.mapping.decimalMark')}
        options={DECIMAL_MARK_OPTIONS}
        value={decimalMark}
        onSelect={(mark) => editor.setOverrides({ decimalMark: mark })}
      />
      <SwitchRow
        icon={ArrowUpDown}
        title={t('csv.mapping.flipSigns')}
        subtitle={t('csv.mapping.flipSignsMessage')}
        isOn={isSignFlipped}
        onChange={(isOn) => editor.setOverrides({ isSignFlipped: isOn })}
      />
    </>
  );
}

export function OtherFields({ editor }: FieldsProps): ReactNode {
  const { t } = useI18n();
  const { table, mapping } = editor;
  return (
    <>
      <ChoiceRow
        title={t('csv.mapping.content')}
        options={(['transactions', 'valuations'] as const).map((value) => ({
          value,
          label: t(`csv.mapping.${value}`),
        }))}
        value={mapping.content}
        onSelect={editor.setContent}
      />
      <ColumnRows
        editor={editor}
        roles={
          mapping.content === 'valuations'
            ? ['account', 'currency']
            : ['category', 'account', 'currency', 'status']
        }
      />
      <ChoiceRow
        title={t('csv.mapping.encoding')}
        options={ENCODINGS.map((value) => ({ value, label: value }))}
        value={table.encoding}
        onSelect={(encoding) => editor.setTableOptions({ encoding })}
      />
      <ChoiceRow
        title={t('csv.mapping.delimiter')}
        options={DELIMITER_NAMES.map(([value, name]) => ({
          value,
          label: t(`csv.mapping.${name}`),
        }))}
        value={table.delimiter}
        onSelect={(delimiter) => editor.setTableOptions({ delimiter })}
      />
    </>
  );
}

import type { ReactNode } from 'react';

import { ChoiceRow } from './ChoiceRow';
import type { MappingEditor } from './mappingEditor';
import { useI18n } from '../../contexts/i18n';
import { sampleColumn } from '../../domain/csv/cells';
import { truncateText } from '../../domain/text';
import type { EnglishMessages } from '../../i18n/messages';
import type { Option } from '../ui/OptionSheet';

type EditableRole = keyof EnglishMessages['csv']['roles'];

const NO_COLUMN = -1;
const MAX_SAMPLE_LENGTH = 60;

/** Describes each column by its name and its first values. */
export function listColumnOptions({ table, getColumnName }: MappingEditor): Option<number>[] {
  return Array.from({ length: table.columnCount }, (_, index) => {
    const samples = [...new Set(sampleColumn(table, index))]
      .slice(0, 2)
      .join('  ·  ')
      .replaceAll('\n', ' ');
    return {
      value: index,
      label: getColumnName(index),
      description: truncateText(samples, MAX_SAMPLE_LENGTH),
    };
  });
}

export function ColumnRows({
  roles,
  editor,
}: {
  roles: EditableRole[];
  editor: MappingEditor;
}): ReactNode {
  const { t } = useI18n();
  const options = [
    { value: NO_COLUMN, label: t('csv.mapping.none') },
    ...listColumnOptions(editor),
  ];
  return roles.map((role) => (
    <ChoiceRow
      key={role}
      title={t(`csv.roles.${role}`)}
      options={options}
      value={editor.mapping.columns[role] ?? NO_COLUMN}
      onSelect={(index) => editor.setColumn(role, index === NO_COLUMN ? undefined : index)}
    />
  ));
}

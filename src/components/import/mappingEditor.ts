import { findValueColumns } from '../../domain/csv/guessColumns';
import type { TableOptions } from '../../domain/csv/readTable';
import type {
  ColumnMapping,
  ColumnRole,
  Mapping,
  MappingOverrides,
  Table,
} from '../../domain/csv/types';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportAnalysis,
  type ImportOptions,
} from '../../hooks/useImportAnalysis';
import type { Translate } from '../../i18n/translate';

export interface MappingEditor {
  table: Table;
  /** Includes the changes that are still being applied. */
  mapping: Mapping;
  getColumnName(columnIndex: number): string;
  setOverrides(changes: MappingOverrides): void;
  setColumnMapping(changes: Partial<ColumnMapping>): void;
  setColumn(role: ColumnRole, columnIndex: number | undefined): void;
  setContent(content: ColumnMapping['content']): void;
  /** Also discards the other changes, which refer to the old columns. */
  setTableOptions(changes: TableOptions): void;
}

/** A file has either one amount column or a pair. */
const EXCLUDED_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount', 'direction'],
  credit: ['amount', 'direction'],
};

export function createMappingEditor(
  { table, reading }: ImportAnalysis,
  { tableOptions, overrides }: ImportOptions,
  changeOptions: (changes: Partial<ImportOptions>) => void,
  t: Translate,
): MappingEditor {
  const { columnMapping, ...formatOverrides } = overrides;
  const mapping = { ...reading.mapping, ...columnMapping, ...formatOverrides };
  const { content, columns, valueColumns } = mapping;
  const setOverrides = (changes: MappingOverrides): void =>
    changeOptions({ overrides: { ...overrides, ...changes } });
  const setColumnMapping = (changes: Partial<ColumnMapping>): void =>
    setOverrides({ columnMapping: { content, columns, valueColumns, ...changes } });

  return {
    table,
    mapping,
    setOverrides,
    setColumnMapping,
    getColumnName: (index) => table.header[index] || t('csv.mapping.column', { number: index + 1 }),
    setColumn(role, columnIndex) {
      const excludedRoles = columnIndex === undefined ? [] : (EXCLUDED_ROLES[role] ?? []);
      const keptEntries = Object.entries(columns).filter(
        ([otherRole, index]) =>
          index !== columnIndex && !excludedRoles.includes(otherRole as ColumnRole),
      );
      setColumnMapping({ columns: { ...Object.fromEntries(keptEntries), [role]: columnIndex } });
    },
    setContent(newContent) {
      if (newContent === content) return;
      const { date, account, currency, balance } = columns;
      const balanceColumns = balance === undefined ? findValueColumns(table, date) : [balance];
      setColumnMapping({
        content: newContent,
        columns:
          newContent === 'valuations'
            ? { date, account, currency }
            : { ...columns, amount: valueColumns[0] },
        valueColumns: newContent === 'valuations' ? balanceColumns : [],
      });
    },
    setTableOptions: (changes) =>
      changeOptions({ ...DEFAULT_IMPORT_OPTIONS, tableOptions: { ...tableOptions, ...changes } }),
  };
}

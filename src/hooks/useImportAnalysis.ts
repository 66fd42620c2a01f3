import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { usePhraseParser } from './usePhraseParser';
import { MAX_IMPORT_BYTE_COUNT } from '../constants/limits';
import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { planImport } from '../db/csvImportPlan';
import { getPreviousAccountIds } from '../db/csvImportTargets';
import { findDefaultCategoryKey } from '../domain/categories';
import { createSubtaskControl, type TaskControl } from '../domain/chunks';
import { FileRefusedError } from '../domain/csv/errors';
import { interpretTable } from '../domain/csv/interpretTable';
import { deriveAccountName } from '../domain/csv/plan/resolveAccounts';
import type { AccountChoice, ImportPlan } from '../domain/csv/plan/types';
import { readTable, type TableOptions } from '../domain/csv/readTable';
import type { MappingOverrides, Reading, Table } from '../domain/csv/types';
import { LANGUAGES } from '../domain/languages';
import type { Category } from '../domain/records';
import { loadLanguage } from '../i18n/messages';
import type { PickedFile } from '../services/files';

/** Everything that the user has changed about how a file is read. */
export interface ImportOptions {
  tableOptions: TableOptions;
  overrides: MappingOverrides;
  accountChoices: Record<string, AccountChoice>;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  tableOptions: {},
  overrides: {},
  accountChoices: {},
};

export interface ImportAnalysis {
  table: Table;
  reading: Reading;
  plan: ImportPlan;
}

type FileReader = (
  options: ImportOptions,
  control: TaskControl,
) => Promise<Omit<ImportAnalysis, 'plan'>>;

function listCategoryNames({ id, name }: Category): string[] {
  const key = findDefaultCategoryKey(id);
  if (name !== null || !key) return [name ?? ''];
  return LANGUAGES.map((language) => loadLanguage(language).messages.common.defaultCategories[key]);
}

/** Keeps its last result, so that a change of options repeats only the stages that it affects. */
function createFileReader(file: PickedFile): FileReader {
  let previous: (ImportOptions & Omit<ImportAnalysis, 'plan'>) | undefined;
  return async (options, control) => {
    if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new FileRefusedError('fileTooLarge');
    const table =
      previous?.tableOptions === options.tableOptions
        ? previous.table
        : await readTable(
            await file.readBytes(),
            options.tableOptions,
            createSubtaskControl(control, 0, 0.25),
          );
    const reading =
      previous?.table === table && previous.overrides === options.overrides
        ? previous.reading
        : await interpretTable(table, options.overrides, createSubtaskControl(control, 0.25, 1));
    previous = { ...options, table, reading };
    return { table, reading };
  };
}

/** Reads file and plans its import. file must not change while the caller is mounted. */
export function useImportAnalysis(
  file: PickedFile,
  options: ImportOptions,
): { query: UseQueryResult<ImportAnalysis>; progress: number } {
  const { t } = useI18n();
  const database = useDatabase();
  const { baseCurrency } = useReferenceData();
  const today = useToday();
  const { categorizeNote } = usePhraseParser();
  const [readFile] = useState(() => createFileReader(file));
  const [progress, setProgress] = useState(0);

  async function analyzeFile(signal: AbortSignal): Promise<ImportAnalysis> {
    const control = { signal, onProgress: setProgress };
    const { table, reading } = await readFile(options, createSubtaskControl(control, 0, 0.45));
    const planOptions = {
      listCategoryNames,
      categorizeNote,
      baseCurrency,
      today,
      likelyCurrency: reading.likelyCurrency,
      defaultAccountName: deriveAccountName(file.name) || t('common.fields.account'),
      isCardStatement: reading.mapping.isSignFlipped,
      accountChoices: options.accountChoices,
      previousAccountIds: await database.read((session) =>
        getPreviousAccountIds(session, table.header),
      ),
    };
    const plan = await planImport(
      database,
      reading,
      planOptions,
      createSubtaskControl(control, 0.45, 1),
    );
    return { table, reading, plan };
  }

  const query = useQuery({
    queryKey: ['importAnalysis', useId(), options],
    queryFn: ({ signal }) => analyzeFile(signal),
    placeholderData: keepPreviousData,
    // The result can hold 250,000 rows: too many to compare or to keep.
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, progress };
}

import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import type { Page, PageCursor } from '../db/paging';
import type { Session, WriteSession } from '../db/session';
import { showToast } from '../stores/toast';

/** Every committed write invalidates the queries under this key. */
export const LEDGER_QUERY_KEY = 'ledger';
export const REFERENCE_DATA_QUERY_KEY = [LEDGER_QUERY_KEY, 'referenceData'];
/** Outside the ledger's key: ten years of tables are too many to read again after every write. */
export const RATE_TABLES_QUERY_KEY = ['rateTables'];

interface LedgerQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's data while a new key loads, instead of a spinner. */
  keepsPreviousData?: boolean;
}

/** Reads from the database. key must hold every value that read depends on. */
export function useLedgerQuery<Data>(
  key: readonly unknown[],
  read: (session: Session) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, ...key],
    queryFn: () => database.read(read),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Reads a list page by page. Its data is the items of every page loaded so far. */
export function usePagedLedgerQuery<Item>(
  key: readonly unknown[],
  readPage: (session: Session, cursor: PageCursor | null) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [LEDGER_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => database.read((session) => readPage(session, pageParam)),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });
}

export interface LedgerMutation<Input, Result> {
  /** Calls onSuccess after the commit, even if the caller has unmounted. */
  mutate(input: Input, onSuccess?: (result: Result) => void): void;
  isPending: boolean;
}

/**
 * Runs write in one database transaction. A failure shows a message and changes nothing. A call is
 * ignored while the previous one is pending, so a double tap saves once.
 */
export function useLedgerMutation<Input = void, Result = void>(
  write: (session: WriteSession, input: Input) => Promise<Result>,
): LedgerMutation<Input, Result> {
  const { t } = useI18n();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const isRunning = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => database.write((session) => write(session, input)),
    // onSuccess may navigate to a record that it expects in the reference data.
    onSuccess: () =>
      queryClient.refetchQueries({ queryKey: REFERENCE_DATA_QUERY_KEY }, { cancelRefetch: false }),
  });

  function mutate(input: Input, onSuccess?: (result: Result) => void): void {
    if (isRunning.current) return;
    isRunning.current = true;
    void mutateAsync(input)
      .finally(() => (isRunning.current = false))
      .then(onSuccess, () => showToast({ message: t('common.errors.saveFailed') }));
  }
  return { mutate, isPending };
}

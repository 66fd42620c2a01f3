import { listAccounts } from './accountQueries';
import { listCategories } from './categories';
import type { PageCursor } from './paging';
import type { Session } from './session';
import { listTransactions } from './transactionQueries';
import { CHUNK_ITEM_COUNT, reportProgress } from '../domain/csv/chunks';
import { createExportFormatter, EXPORT_HEADER } from '../domain/csv/exportFormat';
import type { Category } from '../domain/records';

/** Returns every visible transaction as CSV text, newest first. */
export async function exportCsv(
  session: Session,
  getCategoryName: (category: Category) => string,
): Promise<string> {
  const categories = await listCategories(session);
  const formatLines = createExportFormatter(
    await listAccounts(session),
    new Map(categories.map((category) => [category.id, getCategoryName(category)])),
  );
  const parts = [EXPORT_HEADER];
  let cursor: PageCursor | null = null;
  do {
    if (cursor) await reportProgress({}, 0);
    const page = await listTransactions(session, {}, { limit: CHUNK_ITEM_COUNT, cursor });
    parts.push(formatLines(page.items));
    cursor = page.nextCursor;
  } while (cursor);
  return parts.join('');
}

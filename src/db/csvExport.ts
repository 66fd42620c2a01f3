import { listAccounts } from './accountQueries';
import { listCategories } from './categories';
import type { PageCursor } from './paging';
import type { Session } from './session';
import { listTransactions } from './transactionQueries';
import { CHUNK_ITEM_COUNT, yieldToInterface } from '../domain/chunks';
import { createExportFormatter, EXPORT_HEADER } from '../domain/csv/exportFormat';
import type { Category } from '../domain/records';

/** Passes every visible transaction to appendText as CSV, newest first, a page at a time. */
export async function exportCsv(
  session: Session,
  getCategoryName: (category: Category) => string,
  appendText: (text: string) => void,
): Promise<void> {
  const categories = await listCategories(session);
  const formatLines = createExportFormatter(
    await listAccounts(session),
    new Map(categories.map((category) => [category.id, getCategoryName(category)])),
  );
  appendText(EXPORT_HEADER);
  let cursor: PageCursor | null = null;
  do {
    if (cursor) await yieldToInterface();
    const page = await listTransactions(session, {}, { limit: CHUNK_ITEM_COUNT, cursor });
    appendText(formatLines(page.items));
    cursor = page.nextCursor;
  } while (cursor);
}

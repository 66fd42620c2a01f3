import { type Column, type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';

import type { Session } from './session';

export type Columns = Record<string, Column>;

export function joinColumnNames(columns: Columns): SQL {
  const names = Object.values(columns).map(({ name }) => name);
  return sql.raw(names.join());
}

/**
 * Returns columns of each row of query, in its order. Each column crosses the native bridge as one
 * JSON array, which is faster than a value a cell.
 */
export async function selectRows<Selection extends Columns>(
  session: Session,
  columns: Selection,
  query: SQL,
): Promise<InferColumnsDataTypes<Selection>[]> {
  const entries = Object.entries(columns);
  const aggregates = entries.map(([, { name }]) => `json_group_array(${name})`);
  const [jsonArrays = []] = await session.orm.values<string[]>(
    sql`select ${sql.raw(aggregates.join())} from (${query})`,
  );
  const valuesByColumn = jsonArrays.map((json): unknown[] => JSON.parse(json));

  // Copying a complete object is faster than adding its keys one by one.
  const emptyRow: Record<string, unknown> = Object.fromEntries(entries.map(([key]) => [key, null]));
  const rows = (valuesByColumn[0] ?? []).map(() => ({ ...emptyRow }));
  entries.forEach(([key, column], columnIndex) => {
    const values = valuesByColumn[columnIndex] ?? [];
    rows.forEach((row, rowIndex) => {
      const value = values[rowIndex];
      if (value !== null) row[key] = column.mapFromDriverValue(value);
    });
  });
  return rows as InferColumnsDataTypes<Selection>[];
}

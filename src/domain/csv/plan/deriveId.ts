import { v5 as createNameBasedUuid, parse as parseUuid } from 'uuid';

import { removeUnstorableCharacters } from '../../text';

/** Changing it would make every file that was imported before look new. */
const NAMESPACE = parseUuid('e3be7106-c5f0-4000-8000-000000000001');

/** Returns the same UUID for the same parts on every phone. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(removeUnstorableCharacters(parts.join('\n')), NAMESPACE);
}

/** Returns a deriveId that also counts its calls, so that identical rows get different ids. */
export function createRowIdDeriver(): (...parts: (string | number)[]) => string {
  const countByKey = new Map<string, number>();
  return (...parts) => {
    const key = parts.join('\n');
    const index = countByKey.get(key) ?? 0;
    countByKey.set(key, index + 1);
    return deriveId(key, index);
  };
}

/** Returns the id that createRowIdDeriver gives the first row with these parts. */
export function deriveFirstRowId(...parts: (string | number)[]): string {
  return deriveId(...parts, 0);
}

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL and unpaired surrogates, which PostgreSQL refuses. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns at most maxLength code points of text, never splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Folds case, accents and character width, so that "CAFÉ" and "cafe" compare equal. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

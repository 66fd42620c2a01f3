import { normalizeText } from '../../text';

export interface NormalizedText {
  text: string;
  /** The source offset of each code unit of text, then the source length. null when unchanged. */
  sourceOffsets: number[] | null;
}

const ASCII_ONLY = /^[\0-\x7f]*$/;
/** One character with the marks that normalization folds into it. */
const CHARACTER = /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]?/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** NFKD would turn it into an ASCII comma, and "156，10" into a decimal. */
const FULL_WIDTH_LIST_COMMA = /，(?![\d０-９]{3}(?![\d０-９]))/g;

/** A few ligatures normalize to a whole sentence, which would multiply the input's length. */
const MAX_EXPANSION_LENGTH = 4;

const REPLACEMENTS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  '´': "'",
  '–': '-',
  '—': '-',
  '−': '-',
  œ: 'oe',
  Œ: 'oe',
  '₨': 'rs',
  '\ufe0f': '',
};

/** Applies normalizeText by character, so that a match can be traced back to the source. */
export function normalizePhrase(source: string): NormalizedText {
  if (ASCII_ONLY.test(source)) return { text: source.toLowerCase(), sourceOffsets: null };

  let text = '';
  let sourceOffset = 0;
  const sourceOffsets: number[] = [];
  for (const character of source.replace(FULL_WIDTH_LIST_COMMA, '、').match(CHARACTER) ?? []) {
    text += normalizeCharacter(character);
    while (sourceOffsets.length < text.length) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }
  sourceOffsets.push(sourceOffset);
  return { text, sourceOffsets };
}

function normalizeCharacter(character: string): string {
  if (character.length === 1) {
    if (character < '\x80') return character.toLowerCase();
    // Kana and ideographs are already in normal form.
    if (character >= 'ぁ' && character <= '\u9fff') return character;
  }
  const normalized = REPLACEMENTS[character] ?? normalizeText(character);
  return normalized.length > MAX_EXPANSION_LENGTH ? character : normalized;
}

/** Converts katakana to hiragana, so that either spelling of a word has the same key. */
export function foldKana(text: string): string {
  return text.replace(KATAKANA, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

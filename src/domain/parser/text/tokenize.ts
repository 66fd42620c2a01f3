import { foldKana, normalizePhrase } from './normalize';

export type Script = 'letters' | 'digits' | 'han' | 'hiragana' | 'katakana' | 'symbol';

/** A run of letters, a numeral with its separators, one CJK character or one symbol. */
export interface Token {
  /** Normalized. Grammar matches on it, since a Japanese particle is never in katakana. */
  text: string;
  /** text with kana folded. Vocabulary matches on it. */
  key: string;
  script: Script;
  /** Offsets in the source; end is exclusive. */
  start: number;
  end: number;
  hasSpaceBefore: boolean;
}

const TOKEN =
  /[a-z\u00df-\u00f6\u00f8-\u024f\u0370-\u052f]+(?:'s(?![a-z]))?|(?:\d+|(?<![^ $€£])[.,]\d+)(?:[.,:'/-]\d+)*|[^\t\r "'()[\]_*「」・-]/gu;
const LETTER = /^[a-z\u00df-\u00f6\u00f8-\u024f\u0370-\u052f]/;
const NUMERAL = /^[.,]?\d/;
const MAX_ABBREVIATION_LENGTH = 3;

export function tokenizeText(source: string): Token[] {
  const { text, sourceOffsets } = normalizePhrase(source);
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const start = match.index;
    const end = TOKEN.lastIndex;
    if (match[0] === '.' && isDotInsideName(tokens.at(-1), text[end])) continue;
    const script = getScript(match[0]);
    const tokenText = script === 'letters' ? match[0].replace("'", '') : match[0];
    tokens.push({
      text: tokenText,
      key: script === 'katakana' ? foldKana(tokenText) : tokenText,
      script,
      start: sourceOffsets?.[start] ?? start,
      end: sourceOffsets?.[end] ?? end,
      hasSpaceBefore: start === 0 || text[start - 1] === ' ',
    });
  }
  return tokens;
}

export function isCjkScript(script: Script): boolean {
  return script === 'han' || script === 'hiragana' || script === 'katakana';
}

function getScript(text: string): Script {
  if (LETTER.test(text)) return 'letters';
  if (NUMERAL.test(text)) return 'digits';
  if (text >= 'ぁ' && text <= 'ゟ') return 'hiragana';
  if (text >= 'ァ' && text <= 'ヿ') return 'katakana';
  if ((text >= '\u3400' && text <= '\u9fff') || text === '々' || text === '〇') return 'han';
  return 'symbol';
}

/** The dots of "Dr. Lee" and "booking.com" end no sentence. */
function isDotInsideName(previous: Token | undefined, nextCharacter = ' '): boolean {
  return (
    previous?.script === 'letters' &&
    (previous.text.length <= MAX_ABBREVIATION_LENGTH || LETTER.test(nextCharacter))
  );
}

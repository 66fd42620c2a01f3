/** The width of a bold Inter digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
/** Chinese and Japanese characters are as wide as the font size. */
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9fff\uff00-\uff60]/g;

/** Returns the width of one line of text as a multiple of its font size, erring on the wide side. */
export function estimateTextWidth(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  return fullWidthCount + (text.length - fullWidthCount) * CHARACTER_WIDTH_RATIO;
}

export const TEXT_WIDTH_EM = 17;
export const MIN_WORD_GAP_EM = 0.2;

const ROW_COUNT = 15;
const MIN_ROW_HEIGHT_EM = 1.6;
const MAX_LINE_SCALE = 1.2;

/** Returns the largest font size at which a printed page fits `width` × `height` points. */
export function getPageFontSize({ width, height }: { width: number; height: number }): number {
  return Math.min(width / TEXT_WIDTH_EM, height / (ROW_COUNT * MIN_ROW_HEIGHT_EM));
}

/**
 * Returns the horizontal scale that fits a line to the text width.
 * `widthEm` is the sum of the advances of its `tokenCount` words and ayah markers.
 */
export function getLineScale(widthEm: number, tokenCount: number): number {
  const gapsEm = MIN_WORD_GAP_EM * (tokenCount - 1);
  return Math.min(MAX_LINE_SCALE, TEXT_WIDTH_EM / (widthEm + gapsEm));
}

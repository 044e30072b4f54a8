export const MIN_WORD_GAP_EM = 0.2;

const TEXT_WIDTH_EM = 17;
/** Pages 1 and 2 have fewer and shorter lines, which leaves room for larger text. */
const OPENING_PAGE = { rowCount: 8, textWidthEm: 15.2 };
const MIN_ROW_HEIGHT_EM = 1.6;
const MAX_LINE_SCALE = 1.2;

export function getTextWidthEm(rowCount: number): number {
  return rowCount === OPENING_PAGE.rowCount ? OPENING_PAGE.textWidthEm : TEXT_WIDTH_EM;
}

/** Returns the largest font size at which `rowCount` printed rows fit `width` × `height` points. */
export function getPageFontSize(
  { width, height }: { width: number; height: number },
  rowCount: number,
): number {
  return Math.min(width / getTextWidthEm(rowCount), height / (rowCount * MIN_ROW_HEIGHT_EM));
}

/**
 * Returns the horizontal scale that fits a line to the text width.
 * `widthEm` is the sum of the advances of its `tokenCount` words and ayah markers.
 */
export function getLineScale(widthEm: number, tokenCount: number): number {
  const gapsEm = MIN_WORD_GAP_EM * (tokenCount - 1);
  return Math.min(MAX_LINE_SCALE, TEXT_WIDTH_EM / (widthEm + gapsEm));
}

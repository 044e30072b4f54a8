/**
 * Runs in the browser. It opens each of `pages` in the reader, and describes each word or marker
 * that is outside the page or is not wholly to the left of the one before it.
 */
export async function inspectPages(pages: number[]) {
  const TOLERANCE_PX = 0.5;
  const MIN_ROW_HEIGHT_EM = 1.6;
  const faults: string[] = [];
  const tokenIds = new Set<string | null>();

  const waitForFrame = () => new Promise(requestAnimationFrame);

  async function openPage(page: number) {
    const findPageElement = () =>
      [...document.querySelectorAll('[data-testid="mushaf-page"]')].find((element) =>
        element.checkVisibility(),
      );
    const previousElement = findPageElement();
    devControls.openReader(page);
    while (findPageElement() === previousElement) await waitForFrame();
    return findPageElement()!;
  }

  function isFontSizeFitted(line: Element) {
    const fontSize = parseFloat(getComputedStyle(line.children[0]!).fontSize);
    return line.getBoundingClientRect().height + TOLERANCE_PX >= MIN_ROW_HEIGHT_EM * fontSize;
  }

  function inspectLine(line: Element, pageBox: DOMRect) {
    const scale = new DOMMatrix(getComputedStyle(line).transform).a;
    let rightLimit = pageBox.right;
    for (const token of line.children) {
      // A token's box includes spaces on each side, which its negative margins offset.
      const spaceWidth = -scale * parseFloat(getComputedStyle(token).marginLeft);
      const { x, y, width, height } = token.getBoundingClientRect();
      const left = x + spaceWidth;
      const right = x + width - spaceWidth;
      const centerY = y + height / 2;
      const id = token.getAttribute('data-testid');
      if (right <= left) faults.push(`${id} has no width`);
      if (right > rightLimit + TOLERANCE_PX) faults.push(`${id} overlaps on its right`);
      if (left < pageBox.left - TOLERANCE_PX || centerY < pageBox.top || centerY > pageBox.bottom) {
        faults.push(`${id} is outside the page`);
      }
      rightLimit = left;
      tokenIds.add(id);
    }
  }

  for (const page of pages) {
    const pageElement = await openPage(page);
    const lines = [...pageElement.querySelectorAll('[data-testid="mushaf-line"]')];
    // On a short screen, the font size is fitted after the first layout.
    while (!isFontSizeFitted(lines[0]!)) await waitForFrame();
    for (const line of lines) inspectLine(line, pageElement.getBoundingClientRect());
  }
  return { faults, tokenCount: tokenIds.size };
}

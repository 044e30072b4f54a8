/**
 * Runs in the browser. It rates each page from `firstPage` to `lastPage`, which the reader must
 * open in turn, and describes each word that is outside the page or not left of the word before.
 * Playwright's own clicks would wait for 1,208 sheet animations.
 */
export async function inspectPages([firstPage, lastPage]: readonly [number, number]) {
  const TOLERANCE_PX = 0.5;
  const faults: string[] = [];
  let tokenCount = 0;

  async function waitForElement(selector: string, text = '') {
    for (;;) {
      const elements = [...document.querySelectorAll<HTMLElement>(selector)];
      const element = elements.find(({ textContent }) => textContent?.includes(text));
      if (element) return element;
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  function inspectLine(line: Element, pageBox: DOMRect) {
    let rightLimit = pageBox.right;
    for (const token of line.children) {
      const { left, right, y, height } = token.getBoundingClientRect();
      const centerY = y + height / 2;
      const id = token.getAttribute('data-testid');
      if (right <= left) faults.push(`${id} has no width`);
      if (right > rightLimit + TOLERANCE_PX) faults.push(`${id} overlaps on its right`);
      if (left < pageBox.left - TOLERANCE_PX || centerY < pageBox.top || centerY > pageBox.bottom) {
        faults.push(`${id} is outside the page`);
      }
      rightLimit = left;
      tokenCount += 1;
    }
  }

  for (let page = firstPage; page <= lastPage; page++) {
    await waitForElement('#root', `Page ${page} · Juz`);
    const pageElement = await waitForElement('[data-testid="mushaf-page"]');
    for (const line of pageElement.querySelectorAll('[data-testid="mushaf-line"]')) {
      inspectLine(line, pageElement.getBoundingClientRect());
    }
    (await waitForElement('[aria-label="Finish"]')).click();
    (await waitForElement('[aria-label="Strong"]')).click();
    while (pageElement.isConnected) await new Promise((resolve) => setTimeout(resolve));
  }
  return { faults, tokenCount };
}

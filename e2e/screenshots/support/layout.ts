import type { Page } from '@playwright/test';

const MAX_PART_COUNT = 4;
const MIN_SCROLL_DISTANCE = 32;
const STABLE_FRAME_COUNT = 5;
const MAX_FRAME_COUNT = 45;

/** Waits for a few frames without a DOM change. A level meter never stops, so this is bounded. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frame = 0; frame < maxFrameCount; frame++) {
        await new Promise(requestAnimationFrame);
        if (++unchangedFrameCount > stableFrameCount) break;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Saves what scrolls below the viewport as `<pathPrefix>.scroll2.png` and so on. */
export async function saveLowerParts(page: Page, pathPrefix: string, style: string): Promise<void> {
  const scrollView = await page.evaluateHandle(findScrollView, MIN_SCROLL_DISTANCE);
  const initialOffset = await scrollView.evaluate((element) => element?.scrollTop);
  if (initialOffset === undefined) return;

  for (let part = 2; part <= MAX_PART_COUNT; part++) {
    const distance = await scrollView.evaluate(scrollDown, part === MAX_PART_COUNT);
    if (distance < MIN_SCROLL_DISTANCE) break;
    await waitForStableLayout(page);
    await page.screenshot({ path: `${pathPrefix}.scroll${part}.png`, style });
  }
  await scrollView.evaluate((element, offset) => void (element.scrollTop = offset), initialOffset);
}

/** Runs in the page. A screen behind a sheet or another screen is `aria-hidden`. */
function findScrollView(minDistance: number): Element | undefined {
  return [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight - element.clientHeight - element.scrollTop >= minDistance &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"]'),
  );
}

/** Runs in the page. Returns the distance scrolled. */
function scrollDown(element: Element, isLastPart: boolean): number {
  const previousOffset = element.scrollTop;
  element.scrollTop += isLastPart ? element.scrollHeight : element.clientHeight * 0.9;
  return element.scrollTop - previousOffset;
}

import { AxeBuilder } from '@axe-core/playwright';

import { VIEWPORTS, LIVE_URL } from './actions';
import { expect, test } from './fixtures';
import { visitStates } from './visitStates';

test.describe.configure({ timeout: 300_000 });

test.beforeEach(({ usgs }) => {
  // Gives the strongest event a neighbour, so that its detail has a chart.
  usgs.features.find(({ id }) => id === 'tonga').geometry.coordinates = [179.6, -17.1, 500];
});

for (const device of ['phone', 'tablet']) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing serious on a ${colorScheme} ${device}`, async ({ page, usgs }) => {
      await page.setViewportSize(VIEWPORTS[device]);
      await page.emulateMedia({ colorScheme });
      await visitStates(page, usgs, LIVE_URL, async (stateName) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(serious, stateName).toEqual([]);
      });
    });
  }
}

/** Runs in the page. Returns the words that are truncated, split, or outside the window's width. */
function findCutOffWords() {
  const cutOffWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!parentElement.checkVisibility({ visibilityProperty: true })) continue;
    if (parentElement.closest('.maplibregl-map')) continue;
    const isTruncated =
      getComputedStyle(parentElement).overflowY !== 'visible' &&
      parentElement.scrollHeight > parentElement.clientHeight + 2;
    for (const { 0: word, index } of textContent.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const isSplit = range.getClientRects().length > 1;
      if (isTruncated || isSplit || left < 0 || right > window.innerWidth) cutOffWords.push(word);
    }
  }
  return cutOffWords;
}

test('no word is cut off at 200% text and 320 pt', async ({ page, usgs }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await visitStates(page, usgs, `${LIVE_URL}&textScale=2`, async (stateName) => {
    expect.soft(await page.evaluate(findCutOffWords), stateName).toEqual([]);
  });
});

import { grantLocation, launchApp, VIEWPORTS, LIVE_URL } from './actions';
import { expect, test } from './fixtures';
import { readCapture, SAMPLE_CAPTURE_PATH } from '../../scripts/readCapture';
import { shiftCapture } from '../fakes/features';
import { createRandomGenerator } from '../fakes/random';

const SEED = 19060418;
const TAP_COUNT = 500;
const TAPS_PER_PHASE = 25;

/** Runs in the page. Returns the centre of each app control that a finger could reach. */
function findTapTargets() {
  const selector = 'button, input, canvas, [role=radio], [role=switch], [role=slider]';
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const target = {
      x: left + width / 2,
      y: top + height / 2,
      isName: element.ariaLabel === 'Name',
    };
    const isReachable = element.contains(document.elementFromPoint(target.x, target.y));
    return isReachable && element.textContent !== 'Live data' ? [target] : [];
  });
}

test(`${TAP_COUNT} seeded random taps with an unreliable feed cause no error`, async ({
  page,
  usgs,
}) => {
  test.setTimeout(900_000);
  const getRandom = createRandomGenerator(SEED);
  usgs.features = shiftCapture(readCapture(SAMPLE_CAPTURE_PATH), Date.now());
  page.on('popup', (popup) => popup.close());
  await grantLocation(page);
  await launchApp(page, LIVE_URL);

  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
    if (tapIndex % TAPS_PER_PHASE === 0) {
      usgs.isFailing = getRandom() < 0.3;
      await page.setViewportSize(getRandom() < 0.3 ? VIEWPORTS.tablet : VIEWPORTS.phone);
      await page.clock.setSystemTime(Date.now() + tapIndex * 5000);
    }
    let targets = [];
    await expect.poll(async () => (targets = await page.evaluate(findTapTargets))).not.toEqual([]);
    const { x, y, isName } = targets[Math.floor(getRandom() * targets.length)];
    await page.mouse.click(x, y);
    if (isName) await page.keyboard.type('Area');
    expect(await page.innerText('body'), `after tap ${tapIndex}`).not.toMatch(
      /Something went wrong|\bnull\b|NaN|undefined|-0\.0\b/,
    );
  }
});

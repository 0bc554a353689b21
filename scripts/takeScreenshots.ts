import { chromium, type Page } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { startPreviewServer } from './previewServer';
import {
  applyFilter,
  getButton,
  getRadio,
  grantLocation,
  launchApp,
  openStrongestEvent,
  VIEWPORTS,
} from '../test/e2e/actions';

const MAP_RENDER_MS = 3000;

const { baseURL, stopServer } = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());

async function openApp(device: keyof typeof VIEWPORTS, colorScheme: 'light' | 'dark') {
  const page = await browser.newPage({
    baseURL,
    viewport: VIEWPORTS[device],
    colorScheme,
    deviceScaleFactor: 2,
  });
  await launchApp(page);
  return page;
}

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(MAP_RENDER_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

try {
  const phone = await openApp('phone', 'light');
  await saveScreenshot(phone, 'phone-main');
  await openStrongestEvent(phone);
  await saveScreenshot(phone, 'phone-detail');

  const tablet = await openApp('tablet', 'dark');
  await grantLocation(tablet);
  await getRadio(tablet, 'Near me').click();
  await applyFilter(tablet, '2.5+', 'Week');
  await getButton(tablet, 'Zoom out').dblclick();
  await saveScreenshot(tablet, 'tablet-near-me');
} finally {
  await browser.close();
  stopServer();
}

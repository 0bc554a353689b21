import type { BrowserContext, Page } from '@playwright/test';

import { getFeedKey, MAG_FILTERS, TIMEFRAMES } from '@lib/feed/filter';
import type { FeedSource } from '@lib/feed/types';

/** Runs the real USGS client. Use it with `routeUsgsRequests`. */
export const LIVE_URL = '/?feed=live';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};

export const ANCHORAGE = { latitude: 61.2181, longitude: -149.9003 };

/** Answers feed requests from `source`, and aborts every other external request. */
export async function routeUsgsRequests(context: BrowserContext, source: FeedSource) {
  const filters = MAG_FILTERS.flatMap((magFilter) =>
    TIMEFRAMES.map((timeframe) => ({ magFilter, timeframe })),
  );
  await context.route(/^https:/, async (route) => {
    const url = route.request().url();
    const filter = filters.find((candidate) => url.endsWith(`/${getFeedKey(candidate)}.geojson`));
    const result = filter && (await source.fetchFeed(filter));
    await (result?.ok ? route.fulfill({ body: result.value }) : route.abort());
  });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getRows(page: Page) {
  return page.getByTestId(/^quake-row-/);
}

export async function launchApp(page: Page, url = '/') {
  await page.goto(url);
  await getButton(page, 'I understand').click();
}

export async function applyFilter(page: Page, magnitude: string, timeframe: string) {
  await page.getByTestId('filter-chip').click();
  await getRadio(page, magnitude).click();
  await getRadio(page, timeframe).click();
  await getButton(page, 'Apply').click();
}

export async function grantLocation(page: Page, position = ANCHORAGE) {
  await page.context().setGeolocation(position);
  await page.context().grantPermissions(['geolocation']);
}

export async function fillAreaForm(page: Page, name: string, latitude: string, longitude: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Latitude').fill(latitude);
  await page.getByLabel('Longitude').fill(longitude);
}

export async function createArea(page: Page, name: string, latitude: string, longitude: string) {
  await getRadio(page, 'Watch area').click();
  await fillAreaForm(page, name, latitude, longitude);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
}

export async function turnNoticesOn(page: Page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Notices of new events' }).click();
}

export async function openStrongestEvent(page: Page) {
  await page
    .getByTestId('feed-summary')
    .getByRole('button', { name: /Strongest/ })
    .click();
  await page.getByTestId('quake-detail').waitFor();
}

export async function loadFeedText(page: Page, text: string) {
  await getButton(page, 'Sample data').click();
  const file = { name: 'feed.geojson', mimeType: 'application/json', buffer: Buffer.from(text) };
  await page.getByLabel('Load a GeoJSON file').setInputFiles(file);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Returns the mounted rows' event ids in display order, which differs from DOM order. */
export function getRowIds(page: Page): Promise<string[]> {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((row) => String(row.dataset.testid).replace('quake-row-', '')),
  );
}

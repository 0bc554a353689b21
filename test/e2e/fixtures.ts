import { test as base, expect } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@lib/time';

import { routeUsgsRequests, VIEWPORTS } from './actions';
import { startPreviewServer } from '../../scripts/previewServer';
import { createFakeFeed } from '../fakes/fakeFeed';
import { createFeature } from '../fakes/features';

export { expect };

function createCatalogue(now) {
  return [
    {
      id: 'fiji',
      time: now - 3 * HOUR_MS,
      mag: 6.2,
      lat: -17,
      lon: 179.5,
      place: '12 km N of Example, Fiji',
    },
    { id: 'fairbanks', time: now - 12 * MINUTE_MS, mag: 2.45, lat: 64.8, lon: -147.7 },
    { id: 'tonga', time: now - 2 * HOUR_MS, mag: 4.6, lat: -18, lon: -178 },
    { id: 'anchorage', time: now - 5 * HOUR_MS, mag: 3.3, lat: 61.5, lon: -150 },
    { id: 'minor', time: now - HOUR_MS, mag: 2.4 },
    { id: 'yesterday', time: now - 25 * HOUR_MS, mag: 5 },
  ].map(createFeature);
}

export const test = base.extend({
  viewport: VIEWPORTS.phone,

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  baseURL: async ({}, provideValue) => {
    const { baseURL, stopServer } = await startPreviewServer();
    await provideValue(baseURL);
    stopServer();
  },

  // Automatic, so that no test can send a request beyond the preview server.
  usgs: [
    async ({ context }, provideValue) => {
      const feed = createFakeFeed({ getTime: Date.now }, createCatalogue(Date.now()));
      await routeUsgsRequests(context, feed);
      await provideValue(feed);
    },
    { auto: true },
  ],

  consoleErrors: [
    async ({ page }, provideValue) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        const isAbortedRequest = message.text().includes('net::ERR_FAILED');
        if (message.type() === 'error' && !isAbortedRequest) errors.push(message.text());
      });
      await provideValue(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

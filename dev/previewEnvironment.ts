import type { FeedSource } from '@lib/feed/types';
import type { Services } from '@lib/services';

import { browserLinks, browserSharing, previewClock } from './browserServices';
import { deviceLocation } from '../adapters/deviceLocation';
import { createUsgsClient } from '../adapters/usgsClient';
import { BrowserMap } from './map/BrowserMap';
import { clearNamespace, createNamespacedStorage } from './previewStorage';
import { simulation } from './simulation';
import { TEXT_SCALE } from './textScale';
import { getUrlParameter } from './urlParameters';
import { createFakeFeed, type FakeFeed } from '../test/fakes/fakeFeed';
import { createFakeNotices, type FakeNotices } from '../test/fakes/fakeNotices';
import { type Capture, shiftCapture } from '../test/fakes/features';

// The package's `exports` map hides its data files.
const SAMPLE_CAPTURE: Capture = require('../node_modules/vega-datasets/data/earthquakes.json');

const SIMULATED_DELAY_MS = 3000;

export type DataSource = { kind: 'sample' } | { kind: 'live' } | { kind: 'file'; capture: Capture };

export type PreviewEnvironment = {
  id: number;
  sourceKind: DataSource['kind'];
  services: Services;
  /** Null when the source is live. */
  fakeFeed: FakeFeed | null;
  fakeNotices: FakeNotices;
};

let nextEnvironmentId = 0;

export function getInitialSource(): DataSource {
  return { kind: getUrlParameter('feed') === 'live' ? 'live' : 'sample' };
}

export function createPreviewEnvironment(source: DataSource): PreviewEnvironment {
  const capture = source.kind === 'file' ? source.capture : SAMPLE_CAPTURE;
  const fakeFeed =
    source.kind === 'live'
      ? null
      : createFakeFeed(previewClock, shiftCapture(capture, previewClock.getTime()));
  const fakeNotices = createFakeNotices();
  const hasPermission = async () => !simulation.areNoticesBlocked;
  // The cache of a previously loaded file must not appear under this one.
  clearNamespace('file');

  const services: Services = {
    feed: addSimulatedFaults(fakeFeed ?? createUsgsClient()),
    MapSurface: BrowserMap,
    notices: { ...fakeNotices, hasPermission, requestPermission: hasPermission },
    location: deviceLocation,
    sharing: browserSharing,
    links: browserLinks,
    storage: createNamespacedStorage(source.kind),
    clock: previewClock,
    display: { getFontScale: () => TEXT_SCALE },
  };
  return { id: nextEnvironmentId++, sourceKind: source.kind, services, fakeFeed, fakeNotices };
}

function addSimulatedFaults(source: FeedSource): FeedSource {
  return {
    async fetchFeed(filter) {
      if (simulation.isDelayed)
        await new Promise((resolve) => setTimeout(resolve, SIMULATED_DELAY_MS));
      return simulation.isFailing
        ? { ok: false, failure: { kind: 'network' } }
        : source.fetchFeed(filter);
    },
  };
}

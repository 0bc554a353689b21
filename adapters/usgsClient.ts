import { getFeedKey, type Timeframe } from '@lib/feed/filter';
import { MAX_FEED_SIZE } from '@lib/feed/parseFeed';
import type { FeedResult, FeedSource } from '@lib/feed/types';

const USGS_BASE_URL = 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary';

/** A month feed is 7 to 14 MB before compression. */
const TIMEOUTS_MS: Record<Timeframe, number> = {
  hour: 15_000,
  day: 15_000,
  week: 25_000,
  month: 60_000,
};

export function createUsgsClient(baseUrl = USGS_BASE_URL, timeoutsMs = TIMEOUTS_MS): FeedSource {
  return {
    async fetchFeed(filter) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutsMs[filter.timeframe]);
      try {
        const result = await fetchText(
          `${baseUrl}/${getFeedKey(filter)}.geojson`,
          controller.signal,
        );
        // Stops the download of a body that will not be read.
        if (!result.ok) controller.abort();
        return result;
      } catch {
        return { ok: false, failure: { kind: controller.signal.aborted ? 'timeout' : 'network' } };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

async function fetchText(url: string, signal: AbortSignal): Promise<FeedResult<string>> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (response.status !== 200) {
    return { ok: false, failure: { kind: 'http-status', statusCode: response.status } };
  }
  if (Number(response.headers.get('content-length')) > MAX_FEED_SIZE) {
    return { ok: false, failure: { kind: 'too-large' } };
  }
  return { ok: true, value: await response.text() };
}

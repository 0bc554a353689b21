import { once } from 'node:events';
import { createServer } from 'node:http';

import { MAG_FILTERS, TIMEFRAMES } from '@lib/feed/filter';
import { parseFeed } from '@lib/feed/parseFeed';

import { createUsgsClient } from '../../adapters/usgsClient';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeFeed } from '../fakes/fakeFeed';
import { createFeedText } from '../fakes/features';
import { createFeatures, NOW } from '../support/quakes';

const FILTER = { magFilter: '2.5', timeframe: 'day' };
const FEATURES = createFeatures(1, () => ({ place: 'Pāhala, Hawaii' }));

let server, baseUrl, handleRequest;

beforeEach(async () => {
  handleRequest = (_, response) => response.end(createFeedText(FEATURES, NOW));
  server = createServer((request, response) => handleRequest(request, response)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe.each([
  {
    name: 'USGS client',
    createSource: () => createUsgsClient(baseUrl),
    disconnectSource: () => (handleRequest = (request) => request.socket.destroy()),
  },
  {
    name: 'fake feed',
    createSource: () => createFakeFeed(createFakeClock(NOW), FEATURES),
    disconnectSource: (source) => (source.isFailing = true),
  },
])('FeedSource contract: $name', ({ createSource, disconnectSource }) => {
  test('resolves with feed text', async () => {
    const { value: text } = await createSource().fetchFeed(FILTER);
    expect(parseFeed(text).value).toMatchObject({
      generatedAt: NOW,
      quakes: [{ place: 'Pāhala, Hawaii' }],
    });
  });

  test('resolves with a failure when the connection is lost', async () => {
    const source = createSource();
    disconnectSource(source);
    expect(await source.fetchFeed(FILTER)).toEqual({ ok: false, failure: { kind: 'network' } });
  });
});

test('requests the path of each of the 20 feeds', async () => {
  handleRequest = (request, response) => response.end(request.url);
  for (const magFilter of MAG_FILTERS) {
    for (const timeframe of TIMEFRAMES) {
      const { value } = await createUsgsClient(baseUrl).fetchFeed({ magFilter, timeframe });
      expect(value).toBe(`/${magFilter}_${timeframe}.geojson`);
    }
  }
});

test.each([204, 404, 503])('reports status %d as a failure', async (statusCode) => {
  handleRequest = (_, response) => response.writeHead(statusCode).end();
  const { failure } = await createUsgsClient(baseUrl).fetchFeed(FILTER);
  expect(failure).toEqual({ kind: 'http-status', statusCode });
});

test.each([
  ['headers', () => undefined],
  ['body', (_, response) => response.write('{')],
])('times out while waiting for the %s', async (_, handler) => {
  handleRequest = handler;
  const { failure } = await createUsgsClient(baseUrl, { day: 100 }).fetchFeed(FILTER);
  expect(failure).toEqual({ kind: 'timeout' });
});

test('refuses an oversized response without reading it', async () => {
  handleRequest = (_, response) =>
    response.writeHead(200, { 'content-length': 40_000_001 }).write('{');
  const { failure } = await createUsgsClient(baseUrl).fetchFeed(FILTER);
  expect(failure).toEqual({ kind: 'too-large' });
});

import { getReportUrl } from '@lib/quake/reportUrl';

import { createQuake } from '../../support/quakes';

test('upgrades a USGS http URL to https', () => {
  const quake = createQuake({ url: 'http://earthquake.usgs.gov/earthquakes/eventpage/ak1' });
  expect(getReportUrl(quake)).toBe('https://earthquake.usgs.gov/earthquakes/eventpage/ak1');
});

test.each([
  null,
  'javascript:void(0)',
  'https://earthquake.usgs.gov.example.com/a',
  'https://earthquake.usgs.gov@example.com/a',
  'https://earthquake.usgs.gov/a\nhttps://example.com',
])('replaces url %p with the event page', (url) => {
  expect(getReportUrl(createQuake({ url }))).toBe(
    'https://earthquake.usgs.gov/earthquakes/eventpage/us1',
  );
});

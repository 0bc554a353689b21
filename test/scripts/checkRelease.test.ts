import {
  findAndroidViolations,
  findBundleViolations,
  findIosViolations,
} from '../../scripts/checkRelease/findViolations';

describe('bundle', () => {
  const bundle = Buffer.from('https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary');

  test('rejects sample data, which the source map does not list', () => {
    const bundleWithData = Buffer.from(
      'https://earthquake.usgs.gov/earthquakes/feed/v1.0/detail/us1.geojson',
    );
    expect(findBundleViolations(['/index.ts'], bundleWithData)).toEqual([
      'The bundle contains a captured feed',
    ]);
  });

  test('accepts the local notice service and the fonts in use', () => {
    const modulePaths = [
      '/index.ts',
      '/dev/notices/localNoticeService.ts',
      '/node_modules/a/Inter_400Regular.ttf',
    ];
    expect(findBundleViolations(modulePaths, bundle)).toEqual([]);
  });

  test.each([
    '/test/fakes/fakeFeed.ts',
    '/dev/panel/DevTools.tsx',
    '/node_modules/maplibre-gl/dist/maplibre-gl.js',
    '/node_modules/vega-datasets/data/earthquakes.json',
    '/node_modules/a/Inter_900Black.ttf',
  ])('rejects %s', (modulePath) => {
    expect(findBundleViolations(['/index.ts', modulePath], bundle)).toEqual([
      expect.stringContaining(modulePath),
    ]);
  });

  test('rejects a source map whose paths have another form', () => {
    expect(findBundleViolations(['/home/project/index.ts'], bundle)).toHaveLength(1);
  });
});

describe('iOS config', () => {
  test.each([
    ['NSLocationAlwaysUsageDescription', 'text'],
    ['NSMotionUsageDescription', 'text'],
    ['NSLocationDefaultAccuracyReduced', false],
    ['UIBackgroundModes', ['processing', 'location']],
  ])('rejects %s set to %p', (key, value) => {
    const infoPlist = { NSLocationDefaultAccuracyReduced: true, [key]: value };
    expect(findIosViolations({ infoPlist, entitlements: {} })).toEqual([
      expect.stringContaining(key),
    ]);
  });

  test('rejects the push entitlement', () => {
    const config = { infoPlist: {}, entitlements: { 'aps-environment': 'development' } };
    expect(findIosViolations(config)).toContain('The entitlements have aps-environment');
  });
});

test.each([
  'The manifest requests ACCESS_BACKGROUND_LOCATION',
  'The manifest does not block ACCESS_FINE_LOCATION',
  'The manifest does not block READ_EXTERNAL_STORAGE',
  'The manifest does not block SYSTEM_ALERT_WINDOW',
  'android:allowBackup is not false',
  'AsyncStorage_db_size_in_MB is not 24',
])('an unrestricted Android config gives "%s"', (expectedViolation) => {
  const manifest = {
    'uses-permission': [{ $: { 'android:name': 'android.permission.ACCESS_BACKGROUND_LOCATION' } }],
    application: [{ $: { 'android:allowBackup': 'true' } }],
  };
  expect(findAndroidViolations({ manifest: { manifest }, gradleProperties: [] })).toContain(
    expectedViolation,
  );
});

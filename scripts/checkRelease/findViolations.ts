type ManifestElement = { $: Record<string, string | undefined> };

/** The parts of `expo config --type introspect` that the rules read. */
export type NativeConfig = {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] };
    };
    gradleProperties: { key?: string; value?: string }[];
  };
};

const FORBIDDEN_MODULE_PATTERN =
  /^\/(test|bench|scripts|dev(?!\/notices\/))\/|\/node_modules\/(maplibre-gl|supercluster|topojson-client|us-atlas|vega-datasets|world-atlas)\//;
/** JSON modules are absent from a Hermes source map. Every USGS feature contains this URL path. */
const CAPTURED_FEED_TEXT = '/feed/v1.0/detail/';
const EXPECTED_FONTS = [
  'Inter_400Regular.ttf',
  'Inter_600SemiBold.ttf',
  'JetBrainsMono_600SemiBold.ttf',
  'MaterialIcons.ttf',
];

const ALLOWED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE'];
/** Library manifests add these at build time, so the app manifest must remove them explicitly. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
/** expo-dev-client adds the local network key, and strips it from release builds. */
const ALLOWED_IOS_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSLocalNetworkUsageDescription',
];

/** `modulePaths` is a source map's `sources`: paths from the project root, with a leading slash. */
export function findBundleViolations(modulePaths: string[], bundle: Buffer): string[] {
  const isUnusedFont = (modulePath: string) =>
    /\.(ttf|otf)$/.test(modulePath) &&
    !EXPECTED_FONTS.some((font) => modulePath.endsWith(`/${font}`));
  return [
    ...collectFailures({
      'The source map does not list /index.ts': modulePaths.includes('/index.ts'),
      'The bundle contains a captured feed': !bundle.includes(CAPTURED_FEED_TEXT),
    }),
    ...modulePaths
      .filter((path) => FORBIDDEN_MODULE_PATTERN.test(path))
      .map((path) => `Forbidden module ${path}`),
    ...modulePaths.filter(isUnusedFont).map((path) => `Unused font ${path}`),
  ];
}

export function findIosViolations({ infoPlist, entitlements }: NativeConfig['ios']): string[] {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  return [
    ...usageKeys
      .filter((key) => !ALLOWED_IOS_USAGE_KEYS.includes(key))
      .map((key) => `Info.plist has ${key}`),
    ...collectFailures({
      'NSLocationDefaultAccuracyReduced is not true':
        infoPlist.NSLocationDefaultAccuracyReduced === true,
      'UIBackgroundModes has location or remote-notification': !/location|remote/.test(
        String(infoPlist.UIBackgroundModes),
      ),
      'The entitlements have aps-environment': !('aps-environment' in entitlements),
    }),
  ];
}

export function findAndroidViolations({
  manifest: { manifest },
  gradleProperties,
}: NativeConfig['android']): string[] {
  const getPermissions = (isRemoved: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => String($['android:name']).replace('android.permission.', ''));
  const storageSize = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  return [
    ...getPermissions(false)
      .filter((name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name))
      .map((name) => `The manifest requests ${name}`),
    ...BLOCKED_ANDROID_PERMISSIONS.filter((name) => !getPermissions(true).includes(name)).map(
      (name) => `The manifest does not block ${name}`,
    ),
    ...collectFailures({
      'android:allowBackup is not false':
        manifest.application[0].$['android:allowBackup'] === 'false',
      'AsyncStorage_db_size_in_MB is not 24': storageSize?.value === '24',
    }),
  ];
}

function collectFailures(isValidByMessage: Record<string, boolean>): string[] {
  return Object.keys(isValidByMessage).filter((message) => !isValidByMessage[message]);
}

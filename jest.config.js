// A zone with an offset makes the tests distinguish local time from UTC.
process.env.TZ = 'Asia/Tokyo';

const moduleNameMapper = { '^@(components|contexts|hooks|lib|screens)/(.*)$': '<rootDir>/$1/$2' };

const ESM_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@rneui',
  '@shopify/flash-list',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/test/lib/', '/test/scripts/', '\\.node\\.test\\.'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro reads the package's "react-native" entry, which Jest ignores.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{lib,scripts}/**/*.test.ts', '<rootDir>/test/**/*.node.test.ts'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

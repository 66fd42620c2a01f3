const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'color',
  'make-plural',
  '@exodus/bytes',
  'uuid',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
];

/** Tests that render (`.test.tsx`) run once under each phone's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  // With a cold cache, the first test that renders also compiles every route.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/tests'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

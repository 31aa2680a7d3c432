const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@formatjs',
  'd3-',
  'entities',
  'fast-check',
  'pure-rand',
  'standard-navigation',
  'yoga-layout',
];

const sharedOptions = {
  // With the default root, each project would also crawl node_modules.
  roots: ['src', 'tests', 'dev', 'benchmarks', 'plugins'].map((name) => `<rootDir>/${name}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    // These files are published as plain CommonJS.
    '/node_modules/.*/lib/commonjs/',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    // These are part of the transformer.
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  // Reading a global through Node's VM context is much slower than reading a parameter.
  sandboxInjectedGlobals: ['Array', 'Map', 'Math', 'Number', 'Object'],
  setupFiles: ['<rootDir>/tests/support/setUpIdleCallbacks.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpLanguage.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Jest adds these to the transforms of the preset.
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.(gdz|bin)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      ...sharedOptions.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/tests/support/setUpNativeMocks.ts',
    ],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
  };
}

module.exports = {
  // The default leaves a core to the main process, which only waits.
  maxWorkers: '100%',
  // With an empty cache, a worker's first test includes the transform of the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/device/'],
    },
    createPlatformProject('ios'),
    {
      ...createPlatformProject('android'),
      // These take a third of the total time, so jest.android.config.js runs them separately.
      testPathIgnorePatterns: ['<rootDir>/tests/acceptance/'],
    },
  ],
};

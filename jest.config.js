const packagesWithUntranspiledCode = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'd3-[^/]*',
  'internmap',
  'uuid',
  'standard-navigation',
];

/** The files whose code branches on the platform. Every file runs on iOS. */
const androidTestFiles = [
  '**/*.android.test.tsx',
  '**/platform/native/*.test.{ts,tsx}',
  '**/Sheet.test.tsx',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    './test/libraryMocks.tsx',
  ],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesWithUntranspiledCode.join('|')})/)`,
  ],
  clearMocks: true,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {
        defaultPlatform: 'android',
        platforms: ['android', 'ios', 'native'],
      },
      testMatch: process.env.ALL_ANDROID_TESTS
        ? ['**/*.test.{ts,tsx}']
        : androidTestFiles,
    },
  ],
};

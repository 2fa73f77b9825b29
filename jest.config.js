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

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/libraryMocks.tsx',
  ],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesWithUntranspiledCode.join('|')})/)`,
  ],
  clearMocks: true,
  testTimeout: 60_000,
};

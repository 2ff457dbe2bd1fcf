const UNTRANSPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  'd3-[^/]*',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
];

const shared = {
  roots: ['src', 'native', 'dev', 'test'].map(folder => `<rootDir>/${folder}`),
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};

module.exports = {
  // Generous, because a slow machine must not fail a test.
  testTimeout: 120_000,
  projects: [
    {...shared, displayName: 'logic', testMatch: ['**/*.test.ts']},
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['./test/setup.js'],
    },
  ],
};

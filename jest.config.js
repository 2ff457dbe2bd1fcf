const UNTRANSPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  'd3-[^/]*',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
];

const SCRIPTS = '\\.(m?js|tsx?)$';

// Node needs only the types removed, which is much quicker than a phone build.
const FOR_NODE = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

const shared = {
  roots: ['src', 'native', 'dev', 'test'].map(folder => `<rootDir>/${folder}`),
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};

module.exports = {
  // Generous, because a slow machine must not fail a test.
  testTimeout: 300_000,
  // Jest's default would leave one of two cores idle.
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: {[SCRIPTS]: ['babel-jest', FOR_NODE]},
      // Jest's sandbox makes each look-up of a global slow.
      sandboxInjectedGlobals: [
        'Array',
        'BigInt',
        'Math',
        'Number',
        'Object',
        'String',
      ],
    },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      transform: {[SCRIPTS]: 'babel-jest'},
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['./test/setup.js'],
    },
  ],
};

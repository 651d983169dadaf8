const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@bacons',
  '@react-navigation',
  '@rnmapbox',
  'cborg',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setup.js',
  ],
  // cborg exports only the `import` condition, which Jest does not resolve.
  moduleNameMapper: {
    '^cborg$': '<rootDir>/../../node_modules/cborg/cborg.js',
  },
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { cwd: __dirname }] },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // The first test of a run includes a cold Babel transform of React Native.
  testTimeout: 120_000,
};

require('./scripts/licences.mjs').writeAppNotices();

const transform = { '\\.[mc]?[jt]sx?$': 'babel-jest' };
const PUBLISHED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@op-engineering',
  '@exodus',
  '@legendapp',
  'mobx',
  'uuid',
  'nanoid',
  'd3-',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/src/{domain,formats,cli}/**/*.test.ts'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/{storage,state,screens,app}/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/test/phone/nativeModules.ts'],
      transform,
      transformIgnorePatterns,
      moduleNameMapper: {
        // The package's own Node backend behaves unlike a phone, so tests run its phone code over a real SQLite.
        '^@op-engineering/op-sqlite$': '<rootDir>/node_modules/@op-engineering/op-sqlite/src/functions.ts',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};

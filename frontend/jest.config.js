/** Packages that ship only modern syntax, by the start of their names. */
const TRANSFORMED = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: [
    '<rootDir>/test/**/*.spec.ts?(x)',
    `<rootDir>/test/**/*.spec.${platform}.ts?(x)`,
  ],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@food-delivery/domain$': '<rootDir>/../domain/src',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFilesAfterEnv: [
    '<rootDir>/test/support/mockNative.tsx',
    '<rootDir>/test/support/mockPhone.ts',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // A file's first test also compiles the whole app.
  testTimeout: 180_000,
};

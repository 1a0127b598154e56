const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Dependencies that ship only ES modules, which Jest must compile as it does React Native. */
const ES_MODULES = [
  'ky',
  'nanoid',
  'lucide-react-native',
  'country-flag-icons',
  '@shopify/flash-list',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  })),
};

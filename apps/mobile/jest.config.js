/** Published only as ES modules, or in a syntax that Jest must compile. */
const COMPILED = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  '@legendapp',
  '@noble',
  '@bugsnag',
  '@point-of-sale',
  'gifted-charts-core',
  'lucide-react-native',
  'uuid',
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/.expo/'],
    setupFiles: ['<rootDir>/testing/hermes.ts', '<rootDir>/testing/device-apis.ts'],
  };
};

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000 };

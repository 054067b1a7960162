// These packages publish ES modules, JSX or TypeScript, which Jest cannot run untransformed.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first render also transforms React Native.
  testTimeout: 300_000,
};
